import {
  combineReducers,
  configureStore,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import {alertsSlice, type AlertsState} from './features/alerts/alertsSlice';
import {autoReadSlice, type AutoReadState} from './features/autoRead/autoReadSlice';
import {levelHistorySlice, type LevelHistoryState} from './features/levelHistory/levelHistorySlice';
import {preferencesSlice, type PreferencesState} from './features/preferences/preferencesSlice';
import {invitationsSlice} from './features/team/invitationsSlice';
import type {PlatformServices} from './platform/types';
import type {Api} from './services/api/createApi';
import type {Invitation} from './services/api/types';
import {reduceHistory, reduceRecords} from './sync/state/cacheReducers';
import {clockSlice} from './sync/state/clockSlice';
import {reduceQueue} from './sync/state/queueReducer';
import {reduceView} from './sync/state/reduceView';
import {sessionSlice} from './sync/state/sessionSlice';
import {statusSlice} from './sync/state/statusSlice';
import {waitForState, type Persisted, type SyncState} from './sync/state/syncState';
import type {CacheStorage} from './sync/storage/CacheStorage';
import type {SyncEngine} from './sync/SyncEngine';

export interface RootState extends SyncState {
  alerts: AlertsState;
  autoRead: AutoReadState;
  invitations: Invitation[];
  levelHistory: Persisted<LevelHistoryState>;
  preferences: Persisted<PreferencesState>;
}

export interface ThunkServices {
  platform: PlatformServices;
  api: Api;
  sync: SyncEngine;
}

export type AppDispatch = ThunkDispatch<RootState, ThunkServices, UnknownAction>;
export type AppThunk<Result = Promise<void>> = ThunkAction<
  Result,
  RootState,
  ThunkServices,
  UnknownAction
>;
export type AppStore = Omit<Store<RootState>, 'dispatch'> & {dispatch: AppDispatch};

export function createStore(services: ThunkServices, cache: CacheStorage): AppStore {
  /** Large slices that the Dashboard does not need are read after it has rendered. */
  async function waitUntilReadable(): Promise<void> {
    await waitForState(store, state => state.syncStatus.isLoaded);
    await new Promise<void>(resolve => setTimeout(resolve, 0));
  }

  const reduceSlices = combineReducers({
    session: sessionSlice.reducer,
    queue: reduceQueue,
    invitations: invitationsSlice.reducer,
    syncStatus: statusSlice.reducer,
    alerts: alertsSlice.reducer,
    autoRead: autoReadSlice.reducer,
    preferences: cache.persistSlice('preferences', preferencesSlice.reducer),
    clock: cache.persistSlice('clock', clockSlice.reducer),
    records: cache.persistSlice('records', reduceRecords),
    history: cache.persistSlice('history', reduceHistory, {waitUntilReadable}),
    levelHistory: cache.persistSlice('levelHistory', levelHistorySlice.reducer, {
      waitUntilReadable,
    }),
  });

  function reduceRoot(state: RootState | undefined, action: UnknownAction): RootState {
    const {view, ...previousSlices} = state ?? {};
    const slices = reduceSlices(previousSlices, action);
    const nextView = reduceView(state, slices, action);
    return state && slices === previousSlices && nextView === view
      ? state
      : {...slices, view: nextView};
  }

  const store: AppStore = configureStore({
    reducer: reduceRoot,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: {extraArgument: services},
        // Both checks traverse the whole state on each action, which is too slow for a large fleet.
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
  return store;
}
