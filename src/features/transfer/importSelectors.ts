import {createSelector} from '@reduxjs/toolkit';
import type {RootState} from '../../store';
import {selectIsOffline} from '../workspace/workspaceSelectors';
import {selectInventory} from './exportSelectors';
import {findExceededLimit, type SizeLimit} from './importLimits';
import type {ParsedInventory} from './parseInventory';
import {planImport, type ImportPlan} from './planImport';
import {sortByRow} from './rowMessages';

export interface ImportPreview extends ImportPlan {
  exceededLimit: SizeLimit | null;
}

/** One of the records that an import created. The import is atomic, so it stands for all. */
export interface ImportMarker {
  collection: 'printers' | 'cartridges';
  id: string;
}

export type ImportStatus = 'saving' | 'syncing' | 'offline' | 'synced' | 'rejected';

/** `errors` includes those of `parsed`. */
export const selectImportPreview: (state: RootState, parsed: ParsedInventory) => ImportPreview =
  createSelector(
    selectInventory,
    (_state: RootState, parsed: ParsedInventory) => parsed,
    (inventory, parsed) => {
      const plan = planImport(parsed.printers, inventory);
      return {
        ...plan,
        errors: sortByRow([...parsed.errors, ...plan.errors]),
        exceededLimit: findExceededLimit(plan.additions, inventory),
      };
    },
  );

/** `marker` is null until the import has been stored on the phone. */
export function selectImportStatus(state: RootState, marker: ImportMarker | null): ImportStatus {
  if (!marker) {
    return 'saving';
  }
  if (marker.id in state.records[marker.collection]) {
    return 'synced';
  }
  if (!(marker.id in state.view[marker.collection])) {
    return 'rejected';
  }
  return selectIsOffline(state) ? 'offline' : 'syncing';
}
