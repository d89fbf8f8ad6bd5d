import {createSelector} from '@reduxjs/toolkit';
import type {RootState} from '../../store';
import {getPrinterCartridges, selectCartridgesByPrinter} from '../cartridges/cartridgeSelectors';
import {selectPrinters} from '../printers/printerSelectors';
import {compareNewestFirst, selectReplacements} from '../replacements/replacementSelectors';
import type {InventoryEntry, ReplacementEntry} from './exportCsv';
import type {DateRange} from './periods';

/** In alphabetical order. */
export const selectInventory: (state: RootState) => InventoryEntry[] = createSelector(
  selectPrinters,
  selectCartridgesByPrinter,
  (printers, groups) =>
    printers.map(printer => ({printer, cartridges: getPrinterCartridges(groups, printer.id)})),
);

/** Oldest first. A null `range` selects every replacement. */
export const selectReplacementEntries: (
  state: RootState,
  range: DateRange | null,
) => ReplacementEntry[] = createSelector(
  selectReplacements,
  (state: RootState) => state.view.cartridges,
  (state: RootState) => state.view.printers,
  (_state: RootState, range: DateRange | null) => range,
  (replacements, cartridges, printers, range) =>
    replacements
      .filter(({replaced_on}) => !range || (replaced_on >= range.start && replaced_on <= range.end))
      .sort((left, right) => compareNewestFirst(right, left))
      .flatMap(replacement => {
        const cartridge = cartridges[replacement.cartridge_id];
        const printer = cartridge && printers[cartridge.printer_id];
        return printer ? [{replacement, cartridge, printer}] : [];
      }),
);
