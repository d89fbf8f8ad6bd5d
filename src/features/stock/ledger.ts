import type {StockMovement} from '../../services/api/types';
import {compareStrings} from '../../utils/collections';

export interface LedgerEntry {
  movement: StockMovement;
  /** The spare count after `movement`. */
  balance: number;
}

export function compareOldestFirst(
  left: {at: string; id: string},
  right: {at: string; id: string},
): number {
  return compareStrings(left.at, right.at) || compareStrings(left.id, right.id);
}

/**
 * Folds one part's `movements` in (at, id) order. The balance stops at zero on each step, so two
 * phones that both took the last spare do not reduce the next delivery.
 */
export function buildLedger(movements: StockMovement[]): LedgerEntry[] {
  let balance = 0;
  return movements
    .filter(({quantity}) => quantity !== 0)
    .sort(compareOldestFirst)
    .map(movement => {
      balance = Math.max(0, balance + movement.quantity);
      return {movement, balance};
    });
}
