import {createSelector} from '@reduxjs/toolkit';
import type {Cartridge, Printer} from '../../services/api/types';
import type {RootState} from '../../store';
import {getStatus, type CartridgeStatus} from '../../sync/cartridgeRules';
import {compareNames, compareStrings} from '../../utils/collections';
import {getPrinterCartridges, selectCartridgesByPrinter} from '../cartridges/cartridgeSelectors';

export type StatusCounts = Record<CartridgeStatus, number>;

export interface PrinterSummary {
  printer: Printer;
  /** In creation order. */
  cartridges: Cartridge[];
  counts: StatusCounts;
  /** Null for a printer without cartridges. */
  worstStatus: CartridgeStatus | null;
}

export type StatusFilter = 'all' | 'low' | 'out';

const STATUSES_WORST_FIRST: CartridgeStatus[] = ['out', 'low', 'ok'];

/** Keeps a summary's identity while its inputs are the same, so that its row does not re-render. */
const summaryCache = new WeakMap<Printer, PrinterSummary>();

function getSummary(printer: Printer, cartridges: Cartridge[]): PrinterSummary {
  const cached = summaryCache.get(printer);
  if (cached?.cartridges === cartridges) {
    return cached;
  }
  const counts: StatusCounts = {ok: 0, low: 0, out: 0};
  for (const cartridge of cartridges) {
    counts[getStatus(cartridge)] += 1;
  }
  const worstStatus = STATUSES_WORST_FIRST.find(status => counts[status] > 0) ?? null;
  const summary = {printer, cartridges, counts, worstStatus};
  summaryCache.set(printer, summary);
  return summary;
}

export function selectPrinter(state: RootState, printerId: string): Printer | undefined {
  return state.view.printers[printerId];
}

/** In alphabetical order. */
export const selectPrinters: (state: RootState) => Printer[] = createSelector(
  (state: RootState) => state.view.printers,
  printers =>
    Object.values(printers).sort(
      (left, right) => compareNames(left.name, right.name) || compareStrings(left.id, right.id),
    ),
);

/** Worst status first, and alphabetical within a status. */
export const selectPrinterSummaries: (state: RootState) => PrinterSummary[] = createSelector(
  selectPrinters,
  selectCartridgesByPrinter,
  (printers, cartridgesByPrinter) => {
    const summaries = printers.map(printer =>
      getSummary(printer, getPrinterCartridges(cartridgesByPrinter, printer.id)),
    );
    return [...STATUSES_WORST_FIRST, null].flatMap(status =>
      summaries.filter(({worstStatus}) => worstStatus === status),
    );
  },
);

/** Cartridges of the whole workspace in each status. */
export const selectStatusCounts: (state: RootState) => StatusCounts = createSelector(
  selectPrinterSummaries,
  summaries => {
    const totals: StatusCounts = {ok: 0, low: 0, out: 0};
    for (const {counts} of summaries) {
      totals.ok += counts.ok;
      totals.low += counts.low;
      totals.out += counts.out;
    }
    return totals;
  },
);
