import {watchBackgroundSchedule} from './features/alerts/backgroundRead';
import {watchDrops} from './features/alerts/watchDrops';
import {watchForegroundReads} from './features/autoRead/watchForegroundReads';
import {watchEntitlement} from './features/plan/watchEntitlement';
import type {PlatformServices, Unsubscribe} from './platform/types';
import {createApi} from './services/api/createApi';
import {createCipher} from './services/storage/createCipher';
import {createEncryptedStorage} from './services/storage/createEncryptedStorage';
import {createStore, type AppStore, type ThunkServices} from './store';
import {readFailureChanged} from './sync/state/statusSlice';
import {CacheStorage} from './sync/storage/CacheStorage';
import {ReadRecovery} from './sync/storage/ReadRecovery';
import {SyncEngine} from './sync/SyncEngine';

/** The app without its user interface. Screens and the background task share one per process. */
export interface Runtime {
  store: AppStore;
  platform: PlatformServices;
  sync: SyncEngine;
  /** Resolves once all stored state is loaded. Further calls return the same promise. */
  start(): Promise<void>;
  stop(): void;
}

/** Reacts to the store or the phone from start-up until the returned function is called. */
export type Watcher = (runtime: Runtime) => Unsubscribe;

const WATCHERS: Watcher[] = [
  watchDrops,
  watchBackgroundSchedule,
  watchEntitlement,
  watchForegroundReads,
];

export function createRuntime(
  platform: PlatformServices,
  createApiClient: typeof createApi = createApi,
): Runtime {
  const api = createApiClient({
    serverUrl: platform.serverUrl,
    getToken: () => store.getState().session.current?.token ?? null,
    onUnauthorized: ({code}) =>
      sync.endSession(
        code === 'workspace_deleted' || code === 'membership_ended' ? code : 'session_expired',
      ),
  });
  const cipher = createCipher(platform.crypto, platform.secureStorage);
  const storage = createEncryptedStorage(platform.storage, cipher);
  const recovery = new ReadRecovery(hasFailure => store.dispatch(readFailureChanged(hasFailure)));
  const cacheStorage = new CacheStorage(storage, recovery);
  const services: ThunkServices = {
    platform,
    api,
    // The engine needs the store, so it is created after the store that hands it to thunks.
    get sync() {
      return sync;
    },
  };
  const store: AppStore = createStore(services, cacheStorage);
  const sync: SyncEngine = new SyncEngine({store, api, platform, storage, cacheStorage, recovery});
  let subscriptions: Unsubscribe[] | null = null;

  const runtime: Runtime = {
    store,
    platform,
    sync,
    start() {
      subscriptions ??= WATCHERS.map(startWatcher => startWatcher(runtime));
      return sync.start();
    },
    stop() {
      subscriptions?.forEach(unsubscribe => unsubscribe());
      sync.stop();
    },
  };
  return runtime;
}
