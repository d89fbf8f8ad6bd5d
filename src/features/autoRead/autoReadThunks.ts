import type {AppThunk, RootState} from '../../store';
import {createTimestamp} from '../../sync/state/clockSlice';
import type {SyncEngine} from '../../sync/SyncEngine';
import {selectPrinterCartridges} from '../cartridges/cartridgeSelectors';
import {isReadable, selectReadablePrinters, type ReadablePrinter} from './autoReadSelectors';
import {
  readFinished,
  readStarted,
  refreshAdvanced,
  refreshFinished,
  refreshStarted,
  type ReadOutcome,
} from './autoReadSlice';
import {hasAnswered, runOnLocalNetwork, type ReadBlocker} from './localNetwork';
import {buildReadEdits, getReadError, type CompletedRead} from './readEdits';

/** A read holds two sockets, and iOS limits a process to 256 file descriptors. */
const MAX_CONCURRENT_READS = 64;

export interface ReadReport {
  blocker: ReadBlocker | null;
  /** Empty when the reads were blocked or no printer has auto-read on. */
  outcomes: ReadOutcome[];
}

type Read = CompletedRead & {outcome: ReadOutcome};

interface RefreshOptions {
  isAutomatic: boolean;
}

const activeRefreshes = new WeakMap<
  SyncEngine,
  {options: RefreshOptions; report: Promise<ReadReport>}
>();

/** The current time, and later than every level that the printer's cartridges have now. */
export function createReadTimestamp(state: RootState, printerId: string): string {
  const instants = selectPrinterCartridges(state, printerId).map(
    ({level_updated_at}) => level_updated_at,
  );
  return createTimestamp(state, instants.sort().pop());
}

function readPrinter(printer: ReadablePrinter): AppThunk<Promise<Read>> {
  return async (dispatch, getState, {platform}) => {
    const {id: printerId, ip_address: address} = printer;
    const at = createReadTimestamp(getState(), printerId);
    dispatch(readStarted(printerId));
    const result = await platform.printerReader.readPrinter({
      address,
      snmpCommunity: printer.snmp_community,
      preferredProtocol: printer.read_protocol,
    });
    const reading = result.isSuccess ? result.reading : null;
    const outcome = {printerId, error: getReadError(printer, result), reading};
    dispatch(readFinished(outcome));
    return {printerId, address, at, result, outcome};
  };
}

function readConcurrently(
  printers: ReadablePrinter[],
  {isAutomatic}: RefreshOptions,
): AppThunk<Promise<Read[]>> {
  return async dispatch => {
    dispatch(refreshStarted({isAutomatic, printerCount: printers.length}));
    const queue = [...printers];
    const reads: Read[] = [];

    async function runWorker(): Promise<void> {
      for (let printer = queue.shift(); printer; printer = queue.shift()) {
        const read = await dispatch(readPrinter(printer));
        reads.push(read);
        dispatch(refreshAdvanced(read.outcome));
      }
    }

    await Promise.all(Array.from({length: MAX_CONCURRENT_READS}, runWorker));
    return reads;
  };
}

/** On another Wi-Fi, an unrelated printer may have the address of one of the workspace's. */
function hasReachedOwnPrinter(reads: Read[]): boolean {
  return reads.some(
    ({result, outcome}) => hasAnswered(result) && outcome.error !== 'device_mismatch',
  );
}

function saveReads(reads: Read[], options?: {acceptsOtherDevice?: boolean}): AppThunk {
  return async (_dispatch, getState, {sync}) => {
    const edits = buildReadEdits(getState(), reads, options);
    // Empty after a sign-out during the read, when `saveEdits` would reject.
    if (edits.length > 0) {
      await sync.saveEdits(edits);
    }
  };
}

function runRefresh(options: RefreshOptions): AppThunk<Promise<ReadReport>> {
  return async (dispatch, getState, {platform}) => {
    const printers = selectReadablePrinters(getState());
    if (printers.length === 0) {
      return {blocker: null, outcomes: []};
    }
    try {
      const attempt = await runOnLocalNetwork(
        platform,
        () => dispatch(readConcurrently(printers, options)),
        hasReachedOwnPrinter,
      );
      if (attempt.blocker) {
        return {blocker: attempt.blocker, outcomes: []};
      }
      if (!options.isAutomatic || hasReachedOwnPrinter(attempt.value)) {
        await dispatch(saveReads(attempt.value));
      }
      return {blocker: null, outcomes: attempt.value.map(({outcome}) => outcome)};
    } finally {
      dispatch(refreshFinished());
    }
  };
}

/**
 * Reads every auto-read printer and saves the results together. An automatic refresh that reaches
 * no printer saves nothing. A call during a refresh joins it.
 */
export function refreshPrinters({isAutomatic}: RefreshOptions): AppThunk<Promise<ReadReport>> {
  return (dispatch, _getState, {sync}) => {
    const active = activeRefreshes.get(sync);
    if (active) {
      active.options.isAutomatic &&= isAutomatic;
      return active.report;
    }
    const options = {isAutomatic};
    const report = dispatch(runRefresh(options)).finally(() => activeRefreshes.delete(sync));
    activeRefreshes.set(sync, {options, report});
    return report;
  };
}

/** With `acceptsOtherDevice`, whichever device answers becomes the printer's device. */
export function readPrinterNow(
  printerId: string,
  options?: {acceptsOtherDevice?: boolean},
): AppThunk<Promise<ReadReport>> {
  return async (dispatch, getState, {platform}) => {
    const printer = getState().view.printers[printerId];
    if (!isReadable(printer)) {
      return {blocker: null, outcomes: []};
    }
    const attempt = await runOnLocalNetwork(
      platform,
      () => dispatch(readPrinter(printer)),
      ({result}) => hasAnswered(result),
    );
    if (attempt.blocker) {
      return {blocker: attempt.blocker, outcomes: []};
    }
    await dispatch(saveReads([attempt.value], options));
    return {blocker: null, outcomes: [attempt.value.outcome]};
  };
}
