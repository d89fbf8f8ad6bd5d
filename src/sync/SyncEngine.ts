import {persistStore, type Persistor, type PersistorOptions} from 'redux-persist';
import type {PlatformServices} from '../platform/types';
import type {Api} from '../services/api/createApi';
import type {Session} from '../services/api/types';
import {StorageError, type EncryptedStorage} from '../services/storage/createEncryptedStorage';
import {createSerialExecutor} from '../utils/createSerialExecutor';
import type {Edit} from './mutations';
import {SessionSync} from './SessionSync';
import {cacheCleared} from './state/actions';
import {queueReplaced} from './state/queueReducer';
import {sessionEnded, sessionStarted, type SignOutReason} from './state/sessionSlice';
import {storageLoaded, writeFailureChanged} from './state/statusSlice';
import {isRehydrated, waitForState, type SyncStore} from './state/syncState';
import type {CacheStorage} from './storage/CacheStorage';
import {CacheWriter} from './storage/CacheWriter';
import {QueueStorage} from './storage/QueueStorage';
import type {ReadRecovery, RecoveryChoice} from './storage/ReadRecovery';
import {readSession, removeSession, writeSession} from './storage/sessionStorage';

export interface SyncEngineOptions {
  store: SyncStore;
  api: Api;
  platform: PlatformServices;
  storage: EncryptedStorage;
  cacheStorage: CacheStorage;
  recovery: ReadRecovery;
}

/** After these the same user can sign in to the same workspace, and send the queue then. */
const REASONS_THAT_KEEP_QUEUE: SignOutReason[] = ['signed_out', 'session_expired'];

/** Loads what the phone has stored, and begins and ends sessions. Features use only this class. */
export class SyncEngine {
  private readonly options: SyncEngineOptions;
  private readonly persistor: Persistor;
  private readonly cacheWriter: CacheWriter;
  /** Serializes start-up and every change of session. */
  private readonly runSerially = createSerialExecutor();
  private sessionSync: SessionSync | null = null;
  private startPromise: Promise<void> | null = null;
  private isStopped = false;

  constructor(options: SyncEngineOptions) {
    const {store, cacheStorage} = options;
    this.options = options;
    // redux-persist documents `manualPersist`, but its typings omit it.
    this.persistor = persistStore(store, {manualPersist: true} as PersistorOptions);
    this.cacheWriter = new CacheWriter(this.persistor, cacheStorage, hasFailure =>
      store.dispatch(writeFailureChanged(hasFailure)),
    );
  }

  /** Resolves once all stored state is loaded. Further calls return the same promise. */
  start(): Promise<void> {
    this.startPromise ??= this.runSerially(() => this.loadStoredState());
    return this.startPromise;
  }

  /** Ends all timers and connections without writing anything, as when the process is killed. */
  stop(): void {
    this.isStopped = true;
    this.sessionSync?.stop();
    this.cacheWriter.stop();
  }

  /** Resolves once `edits` are stored and visible. Rejects with a `StorageError`, saving none. */
  async saveEdits(edits: Edit[]): Promise<void> {
    if (!this.sessionSync) {
      throw new Error('saveEdits requires a session');
    }
    if (edits.length > 0) {
      await this.sessionSync.saveEdits(edits);
    }
  }

  /** Pushes the queue and pulls. Resolves to false when the server was not reached. */
  async syncNow(): Promise<boolean> {
    await this.start();
    return this.sessionSync?.requestSync() ?? false;
  }

  /** Writes the cache without the usual delay. Resolves to false when the write failed. */
  writeCache(): Promise<boolean> {
    return this.cacheWriter.writeCache();
  }

  resumeFailedReads(choice: RecoveryChoice): void {
    this.options.recovery.resumeReads(choice);
  }

  /** Replaces the current session, if there is one. */
  beginSession(session: Session): Promise<void> {
    const {platform, storage} = this.options;
    return this.runSerially(async () => {
      await this.closeSession();
      // The stored cache must be empty before the new session is stored beside it.
      if (!(await this.cacheWriter.writeCache())) {
        throw new StorageError('beginSession could not erase the stored cache');
      }
      await new QueueStorage(storage, session).eraseObsoleteQueues();
      await writeSession(platform.secureStorage, session);
      await this.openSession(session);
      this.startSessionSync();
    });
  }

  /** Ends the session that is current at the time of the call, and erases its cache. */
  endSession(reason: SignOutReason): Promise<void> {
    const {store, platform} = this.options;
    const {sessionSync} = this;
    return this.runSerially(async () => {
      if (!sessionSync || sessionSync !== this.sessionSync) {
        return;
      }
      store.dispatch(sessionEnded(reason));
      await this.closeSession();
      this.cacheWriter.runAfterWrite(async () => {
        if (!REASONS_THAT_KEEP_QUEUE.includes(reason)) {
          await sessionSync.eraseQueue();
        }
        await removeSession(platform.secureStorage);
      });
      await this.cacheWriter.writeCache();
    });
  }

  private async loadStoredState(): Promise<void> {
    const {store, platform, recovery, cacheStorage} = this.options;
    this.persistor.persist();
    const session = await recovery.readWithRecovery(
      () => readSession(platform.secureStorage),
      () => removeSession(platform.secureStorage),
    );
    if (session) {
      await this.openSession(session);
    }
    await waitForState(store, ({records, clock}) => isRehydrated(records) && isRehydrated(clock));
    store.dispatch(storageLoaded());

    await waitForState(this.persistor, ({bootstrapped}) => bootstrapped);
    if (!session || cacheStorage.hasDiscardedSlice) {
      store.dispatch(cacheCleared());
    }
    this.startSessionSync();
  }

  private async openSession(session: Session): Promise<void> {
    const {store, api, platform, storage, recovery} = this.options;
    const queueStorage = new QueueStorage(storage, session);
    store.dispatch(queueReplaced(await queueStorage.loadMutations(recovery)));
    const {cacheWriter} = this;
    this.sessionSync = new SessionSync({session, store, api, platform, queueStorage, cacheWriter});
    store.dispatch(sessionStarted(session));
  }

  private startSessionSync(): void {
    if (!this.isStopped) {
      this.sessionSync?.start();
    }
  }

  private async closeSession(): Promise<void> {
    const {store} = this.options;
    const stopped = this.sessionSync?.stop();
    this.sessionSync = null;
    store.dispatch(queueReplaced([]));
    store.dispatch(cacheCleared());
    await stopped;
  }
}
