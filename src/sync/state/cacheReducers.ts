// The records that the server has confirmed. These are plain reducers because Immer would freeze
// tens of thousands of records on each snapshot.
import type {UnknownAction} from '@reduxjs/toolkit';
import type {Member, RecordKind, SyncResponse, Workspace} from '../../services/api/types';
import type {RecordMap} from '../../utils/collections';
import type {View} from '../view';
import {cacheCleared, changesPulled} from './actions';

/** What the Dashboard needs, with the cursor of the next pull. */
export interface RecordsState extends Pick<
  View,
  'printers' | 'cartridges' | 'orderLines' | 'partMinimums'
> {
  revision: number | null;
  workspace: Workspace | null;
  members: RecordMap<Member>;
}

/** The collections that grow with time. They load after `RecordsState`. */
export type HistoryState = Pick<View, 'replacements' | 'stockMovements'>;

const EMPTY_RECORDS: RecordsState = {
  revision: null,
  workspace: null,
  members: {},
  printers: {},
  cartridges: {},
  orderLines: {},
  partMinimums: {},
};

const EMPTY_HISTORY: HistoryState = {replacements: {}, stockMovements: {}};

function getDeletedIds({tombstones}: SyncResponse, kind: RecordKind): string[] {
  return tombstones.filter(tombstone => tombstone.kind === kind).map(({id}) => id);
}

/** Returns `current` itself when nothing changes. */
function mergeRecords<Item extends {id: string}>(
  current: RecordMap<Item>,
  changedRecords: Item[],
  deletedIds: string[],
): RecordMap<Item> {
  if (changedRecords.length === 0 && deletedIds.length === 0) {
    return current;
  }
  const merged = {...current};
  for (const record of changedRecords) {
    merged[record.id] = record;
  }
  for (const id of deletedIds) {
    delete merged[id];
  }
  return merged;
}

export function reduceRecords(
  state: RecordsState = EMPTY_RECORDS,
  action: UnknownAction,
): RecordsState {
  if (cacheCleared.match(action)) {
    return EMPTY_RECORDS;
  }
  if (!changesPulled.match(action)) {
    return state;
  }
  const {response} = action.payload;
  if (!response.is_snapshot && response.revision === state.revision) {
    return state;
  }
  const base = response.is_snapshot ? EMPTY_RECORDS : state;
  const isSameWorkspace = JSON.stringify(response.workspace) === JSON.stringify(state.workspace);
  return {
    revision: response.revision,
    workspace: isSameWorkspace ? state.workspace : response.workspace,
    members: mergeRecords(base.members, response.members, getDeletedIds(response, 'member')),
    printers: mergeRecords(base.printers, response.printers, getDeletedIds(response, 'printer')),
    cartridges: mergeRecords(
      base.cartridges,
      response.cartridges,
      getDeletedIds(response, 'cartridge'),
    ),
    orderLines: mergeRecords(
      base.orderLines,
      response.order_lines,
      getDeletedIds(response, 'order_line'),
    ),
    partMinimums: mergeRecords(base.partMinimums, response.part_minimums, []),
  };
}

export function reduceHistory(
  state: HistoryState = EMPTY_HISTORY,
  action: UnknownAction,
): HistoryState {
  if (cacheCleared.match(action)) {
    return EMPTY_HISTORY;
  }
  if (!changesPulled.match(action)) {
    return state;
  }
  const {response} = action.payload;
  const base = response.is_snapshot ? EMPTY_HISTORY : state;
  return {
    replacements: mergeRecords(
      base.replacements,
      response.replacements,
      getDeletedIds(response, 'replacement'),
    ),
    stockMovements: mergeRecords(
      base.stockMovements,
      response.stock_movements,
      getDeletedIds(response, 'stock_movement'),
    ),
  };
}
