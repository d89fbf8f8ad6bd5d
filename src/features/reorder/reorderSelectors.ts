import {createSelector} from '@reduxjs/toolkit';
import type {Cartridge, Printer} from '../../services/api/types';
import type {RootState} from '../../store';
import {selectPrinterSummaries, selectStatusCounts} from '../printers/printerSelectors';
import type {Part} from '../stock/parts';
import {selectParts} from '../stock/partSelectors';

export interface ReorderItem {
  printer: Printer;
  cartridge: Cartridge;
  part: Part;
}

export interface ReorderGroup {
  printer: Printer;
  items: ReorderItem[];
}

export interface Purchase {
  /** The parts with something to buy. */
  parts: Part[];
  unitCount: number;
  /** The sum over the parts that have a cost. */
  totalCents: number;
  missingCostCount: number;
}

/** The number of low and out cartridges. It reuses the Dashboard's counts. */
export function selectReorderCount(state: RootState): number {
  const {low, out} = selectStatusCounts(state);
  return low + out;
}

/** How many of the low and out cartridges have a unit on order. */
export function selectOrderedCount(state: RootState): number {
  return selectParts(state).reduce(
    (sum, {lowCartridges, onOrderCount}) => sum + Math.min(lowCartridges.length, onOrderCount),
    0,
  );
}

/** The low and out cartridges of each printer, worst printer first and lowest level first. */
export const selectReorderGroups: (state: RootState) => ReorderGroup[] = createSelector(
  selectPrinterSummaries,
  selectParts,
  (summaries, parts) => {
    const partsByCartridge = new Map(
      parts.flatMap(part => part.lowCartridges.map(({id}) => [id, part] as const)),
    );
    return summaries
      .map(({printer, cartridges}) => ({
        printer,
        items: cartridges
          .flatMap(cartridge => {
            const part = partsByCartridge.get(cartridge.id);
            return part ? [{printer, cartridge, part}] : [];
          })
          .sort((left, right) => left.cartridge.level_pct - right.cartridge.level_pct),
      }))
      .filter(({items}) => items.length > 0);
  },
);

export const selectPurchase: (state: RootState) => Purchase = createSelector(
  selectParts,
  allParts => {
    const parts = allParts.filter(({toBuyCount}) => toBuyCount > 0);
    return {
      parts,
      unitCount: parts.reduce((sum, {toBuyCount}) => sum + toBuyCount, 0),
      totalCents: parts.reduce((sum, part) => sum + part.toBuyCount * (part.unitCents ?? 0), 0),
      missingCostCount: parts.filter(({unitCents}) => unitCents === null).length,
    };
  },
);
