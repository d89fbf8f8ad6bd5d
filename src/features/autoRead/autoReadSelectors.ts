import type {PrinterReading} from '../../platform/printerTypes';
import type {Printer} from '../../services/api/types';
import type {RootState} from '../../store';
import {getServerTime} from '../../sync/state/clockSlice';
import {MINUTE_MS} from '../../utils/dates';
import {selectPrinters} from '../printers/printerSelectors';
import type {Refresh} from './autoReadSlice';

const MAX_READ_AGE_MS = 15 * MINUTE_MS;

export type ReadablePrinter = Printer & {ip_address: string};

/** The form, the import and the server accept only a valid IPv4 `ip_address`. */
export function isReadable(printer: Printer | undefined): printer is ReadablePrinter {
  return printer !== undefined && printer.auto_read && printer.ip_address !== null;
}

export function selectReadablePrinters(state: RootState): ReadablePrinter[] {
  return selectPrinters(state).filter(isReadable);
}

/** A printer that keeps failing is read along with the others, and causes no refresh by itself. */
export function selectIsRefreshDue(state: RootState): boolean {
  const printers = selectReadablePrinters(state);
  const stalePrinters = printers.filter(
    ({last_read_at}) =>
      last_read_at === null || getServerTime(state) - Date.parse(last_read_at) > MAX_READ_AGE_MS,
  );
  const isAllStale = stalePrinters.length === printers.length;
  return stalePrinters.some(({last_read_error}) => isAllStale || last_read_error === null);
}

export function selectRefresh(state: RootState): Refresh | null {
  return state.autoRead.refresh;
}

export function selectIsReading(state: RootState, printerId: string): boolean {
  return printerId in state.autoRead.activeReads;
}

export function selectLatestReading(state: RootState, printerId: string): PrinterReading | null {
  return state.autoRead.readings[printerId] ?? null;
}
