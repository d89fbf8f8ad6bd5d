import type {Store} from '@reduxjs/toolkit';
import type {PersistState} from 'redux-persist';
import type {View} from '../view';
import type {HistoryState, RecordsState} from './cacheReducers';
import type {ClockState} from './clockSlice';
import type {QueueState} from './queueReducer';
import type {SessionState} from './sessionSlice';
import type {SyncStatusState} from './statusSlice';

export type Persisted<State> = State & {_persist?: PersistState};

/** The part of the app's state that the sync engine reads and writes. */
export interface SyncState {
  session: SessionState;
  records: Persisted<RecordsState>;
  history: Persisted<HistoryState>;
  clock: Persisted<ClockState>;
  queue: QueueState;
  syncStatus: SyncStatusState;
  view: View;
}

export type SyncStore = Store<SyncState>;

export function isRehydrated(state: Persisted<object>): boolean {
  return state._persist?.rehydrated === true;
}

export function waitForState<State>(
  store: Pick<Store<State>, 'getState' | 'subscribe'>,
  isExpected: (state: State) => boolean,
): Promise<void> {
  return new Promise(resolve => {
    const unsubscribe = store.subscribe(checkState);
    function checkState(): void {
      if (isExpected(store.getState())) {
        unsubscribe();
        resolve();
      }
    }
    checkState();
  });
}
