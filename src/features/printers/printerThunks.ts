import type {ImportedPrinter, PrinterPatch} from '../../services/api/types';
import type {AppThunk} from '../../store';
import {createTimestamp} from '../../sync/state/clockSlice';

export type PrinterChanges = Omit<PrinterPatch, 'updated_at'>;

/** One transaction. A printer whose id exists is left unchanged, and gets its new cartridges. */
export function importPrinters(printers: ImportedPrinter[]): AppThunk {
  return (_dispatch, getState, {sync}) =>
    sync.saveEdits([
      {type: 'importPrinters', body: {printers, updated_at: createTimestamp(getState())}},
    ]);
}

/** `changes` holds only the fields that the user changed, so that a teammate's edits survive. */
export function updatePrinter(printerId: string, changes: PrinterChanges): AppThunk {
  return async (_dispatch, getState, {sync}) => {
    if (Object.keys(changes).length === 0) {
      return;
    }
    const state = getState();
    const updated_at = createTimestamp(state, state.view.printers[printerId]?.updated_at);
    await sync.saveEdits([
      {type: 'updatePrinter', recordId: printerId, body: {...changes, updated_at}},
    ]);
  };
}

export function deletePrinter(printerId: string): AppThunk {
  return (_dispatch, _getState, {sync}) =>
    sync.saveEdits([{type: 'deletePrinter', recordId: printerId}]);
}
