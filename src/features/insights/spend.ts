import type {Replacement} from '../../services/api/types';
import {toCents} from '../../utils/money';

export interface Spend {
  /** A missing cost counts as 0. */
  cents: number;
  replacementCount: number;
  missingCostCount: number;
}

export function createEmptySpend(): Spend {
  return {cents: 0, replacementCount: 0, missingCostCount: 0};
}

/** Mutates `spend`. */
export function addToSpend(spend: Spend, {cost}: Replacement): void {
  spend.replacementCount += 1;
  if (cost === null) {
    spend.missingCostCount += 1;
  } else {
    spend.cents += toCents(cost);
  }
}

export function sumSpend(replacements: Replacement[]): Spend {
  const spend = createEmptySpend();
  replacements.forEach(replacement => addToSpend(spend, replacement));
  return spend;
}
