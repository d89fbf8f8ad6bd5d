// The selectors in this file do not depend on cartridges, so a level save recomputes none of them.
import {createSelector} from '@reduxjs/toolkit';
import type {PartMinimum, StockMovement, StockUse} from '../../services/api/types';
import type {RootState} from '../../store';
import {toDate} from '../../utils/dates';
import {selectCartridge} from '../cartridges/cartridgeSelectors';
import {buildLedger, compareOldestFirst, type LedgerEntry} from './ledger';
import {getOpenLines, type OpenOrder} from './openOrders';
import {getPartKey, groupByPart} from './partKey';

const selectMovements: (state: RootState) => StockMovement[] = createSelector(
  (state: RootState) => state.view.stockMovements,
  movements => Object.values(movements),
);

/** By part key. Each ledger is oldest first. */
export const selectLedgers: (state: RootState) => Map<string, LedgerEntry[]> = createSelector(
  selectMovements,
  movements =>
    new Map([...groupByPart(movements)].map(([key, group]) => [key, buildLedger(group)])),
);

/** By part key. Each part's lines are oldest first. */
export const selectOpenLines: (state: RootState) => Map<string, OpenOrder[]> = createSelector(
  (state: RootState) => state.view.orderLines,
  selectMovements,
  (lines, movements) =>
    groupByPart(getOpenLines(Object.values(lines), movements).sort(compareOldestFirst)),
);

/** By part key. */
export const selectMinimums: (state: RootState) => Map<string, PartMinimum> = createSelector(
  (state: RootState) => state.view.partMinimums,
  minimums =>
    new Map(Object.values(minimums).map(minimum => [getPartKey(minimum.part_number), minimum])),
);

/** Null when the part has never had spares and has no minimum. */
export function selectSpareCount(state: RootState, partNumber: string): number | null {
  const key = getPartKey(partNumber);
  const hasMinimum = Boolean(selectMinimums(state).get(key)?.minimum);
  return selectLedgers(state).get(key)?.at(-1)?.balance ?? (hasMinimum ? 0 : null);
}

/**
 * The `stock_use` of a new replacement. One that takes no spare, on an unticked cartridge, closes
 * a unit of the part's oldest open line, unless that line is later than the date `replacedOn`.
 */
export function selectStockUse(
  state: RootState,
  cartridgeId: string,
  takesSpare: boolean,
  replacedOn?: string,
): StockUse | null {
  const cartridge = selectCartridge(state, cartridgeId);
  if (!cartridge) {
    return null;
  }
  const {part_number} = cartridge;
  if (takesSpare && selectSpareCount(state, part_number)) {
    return {part_number, takes_spare: true};
  }
  const line = selectOpenLines(state).get(getPartKey(part_number))?.[0];
  if (!line || cartridge.ordered || (replacedOn && replacedOn < toDate(Date.parse(line.at)))) {
    return null;
  }
  return {part_number, takes_spare: false, order_line_id: line.id};
}
