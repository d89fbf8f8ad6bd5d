import type {AppThunk} from '../../store';
import {createId} from '../../utils/ids';
import {importPrinters} from '../printers/printerThunks';
import type {ImportMarker} from './importSelectors';
import {buildImportedPrinters, type PlannedPrinter} from './planImport';
import {MAX_FILE_BYTE_COUNT, readTable, type TableResult} from './readTable';
import {createMessage} from './rowMessages';

export type PickedTable = TableResult & {fileName: string};

/** Resolves to null when the user dismisses the picker. */
export function pickTable(): AppThunk<Promise<PickedTable | null>> {
  return async (_dispatch, _getState, {platform}) => {
    const file = await platform.files.pickCsvFile();
    if (!file) {
      return null;
    }
    const fileName = file.name;
    if ((file.byteCount ?? 0) > MAX_FILE_BYTE_COUNT) {
      return {fileName, table: null, error: createMessage(null, 'fileTooLarge')};
    }
    const bytes = await file.readBytes().catch(() => null);
    return bytes
      ? {fileName, ...readTable(bytes)}
      : {fileName, table: null, error: createMessage(null, 'unreadable')};
  };
}

/** Queues `additions`, which must not be empty, as one mutation. */
export function saveImport(additions: PlannedPrinter[]): AppThunk<Promise<ImportMarker>> {
  return async dispatch => {
    const printers = buildImportedPrinters(additions, createId);
    await dispatch(importPrinters(printers));
    const [{id, cartridges}] = printers;
    return cartridges.length > 0
      ? {collection: 'cartridges', id: cartridges[0].id}
      : {collection: 'printers', id};
  };
}
