import {createSelector} from '@reduxjs/toolkit';
import type {Cartridge, Printer} from '../../services/api/types';
import type {RootState} from '../../store';
import {getStatus} from '../../sync/cartridgeRules';
import {compareStrings} from '../../utils/collections';
import {selectPrinterSummaries} from '../printers/printerSelectors';
import {getDaysUntilLow, isLevelStale} from './forecast';

const LOW_SOON_DAYS = 14;

export interface LowSoonItem {
  printer: Printer;
  cartridge: Cartridge;
  daysUntilLow: number;
}

export interface StalePrinter {
  printer: Printer;
  /** The stale cartridges only. */
  cartridges: Cartridge[];
  oldestLevelAt: string;
}

function getNow(_state: RootState, now: number): number {
  return now;
}

/** OK cartridges that are expected to reach their threshold within `LOW_SOON_DAYS`, soonest first. */
export const selectLowSoonItems: (state: RootState, now: number) => LowSoonItem[] = createSelector(
  selectPrinterSummaries,
  getNow,
  (summaries, now) => {
    const items: LowSoonItem[] = [];
    for (const {printer, cartridges} of summaries) {
      for (const cartridge of cartridges) {
        const daysUntilLow = getStatus(cartridge) === 'ok' ? getDaysUntilLow(cartridge, now) : null;
        if (daysUntilLow !== null && daysUntilLow <= LOW_SOON_DAYS) {
          items.push({printer, cartridge, daysUntilLow});
        }
      }
    }
    return items.sort((left, right) => left.daysUntilLow - right.daysUntilLow);
  },
);

/** Printers with a stale level, oldest level first. */
export const selectStalePrinters: (state: RootState, now: number) => StalePrinter[] =
  createSelector(selectPrinterSummaries, getNow, (summaries, now) =>
    summaries
      .flatMap(summary => {
        const cartridges = summary.cartridges.filter(cartridge => isLevelStale(cartridge, now));
        const [oldestLevelAt] = cartridges.map(({level_updated_at}) => level_updated_at).sort();
        return oldestLevelAt ? [{printer: summary.printer, cartridges, oldestLevelAt}] : [];
      })
      .sort((left, right) => compareStrings(left.oldestLevelAt, right.oldestLevelAt)),
  );

export function selectStaleLevelCount(state: RootState, now: number): number {
  return selectStalePrinters(state, now).reduce((sum, {cartridges}) => sum + cartridges.length, 0);
}
