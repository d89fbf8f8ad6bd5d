import {createSelector} from '@reduxjs/toolkit';
import type {Cartridge} from '../../services/api/types';
import type {RootState} from '../../store';
import {compareStrings, groupBy, hasSameItems} from '../../utils/collections';

export type CartridgesByPrinter = Map<string, Cartridge[]>;

const NO_CARTRIDGES: Cartridge[] = [];

/** A printer's group as it was last sorted, keyed by the first cartridge of the unsorted group. */
const groupCache = new WeakMap<Cartridge, {unsorted: Cartridge[]; sorted: Cartridge[]}>();

function compareByCreation(left: Cartridge, right: Cartridge): number {
  return compareStrings(left.created_at, right.created_at) || compareStrings(left.id, right.id);
}

/** Returns the same array for the same cartridges, so that unchanged printers do not re-render. */
function sortGroup(unsorted: Cartridge[]): Cartridge[] {
  const cached = groupCache.get(unsorted[0]);
  if (cached && hasSameItems(cached.unsorted, unsorted)) {
    return cached.sorted;
  }
  const sorted = [...unsorted].sort(compareByCreation);
  groupCache.set(unsorted[0], {unsorted, sorted});
  return sorted;
}

export function selectCartridge(state: RootState, cartridgeId: string): Cartridge | undefined {
  return state.view.cartridges[cartridgeId];
}

export const selectCartridges: (state: RootState) => Cartridge[] = createSelector(
  (state: RootState) => state.view.cartridges,
  cartridges => Object.values(cartridges),
);

/** Each printer's cartridges in creation order. */
export const selectCartridgesByPrinter: (state: RootState) => CartridgesByPrinter = createSelector(
  selectCartridges,
  cartridges => {
    const groups = groupBy(cartridges, ({printer_id}) => printer_id);
    groups.forEach((group, printerId) => groups.set(printerId, sortGroup(group)));
    return groups;
  },
);

export function getPrinterCartridges(groups: CartridgesByPrinter, printerId: string): Cartridge[] {
  return groups.get(printerId) ?? NO_CARTRIDGES;
}

export function selectPrinterCartridges(state: RootState, printerId: string): Cartridge[] {
  return getPrinterCartridges(selectCartridgesByPrinter(state), printerId);
}
