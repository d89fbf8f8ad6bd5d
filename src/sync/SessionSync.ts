import type {PlatformServices, Unsubscribe} from '../platform/types';
import type {Api} from '../services/api/createApi';
import type {Session} from '../services/api/types';
import {createSerialExecutor} from '../utils/createSerialExecutor';
import {createId} from '../utils/ids';
import {LiveConnection} from './LiveConnection';
import type {Edit, Mutation} from './mutations';
import {mutationsQueued} from './state/queueReducer';
import {offlineChanged} from './state/statusSlice';
import type {SyncStore} from './state/syncState';
import type {CacheWriter} from './storage/CacheWriter';
import type {QueueStorage} from './storage/QueueStorage';
import {SyncLoop} from './SyncLoop';

export interface SessionSyncOptions {
  session: Session;
  store: SyncStore;
  api: Api;
  platform: PlatformServices;
  queueStorage: QueueStorage;
  cacheWriter: CacheWriter;
}

/** Queues the edits of one session, and syncs on each edit, notification and reconnection. */
export class SessionSync {
  private readonly options: SessionSyncOptions;
  private readonly loop: SyncLoop;
  private readonly liveConnection: LiveConnection;
  private readonly runSerially = createSerialExecutor();
  private subscriptions: Unsubscribe[] = [];
  private state: 'created' | 'started' | 'stopped' = 'created';

  constructor(options: SessionSyncOptions) {
    const {store, api, session} = options;
    this.options = options;
    this.loop = new SyncLoop({store, api, onSettled: settled => this.removeSettled(settled)});
    this.liveConnection = new LiveConnection({
      openSocket: () => api.openLiveSocket(),
      token: session.token,
      onRevision: revision => this.loop.announceRevision(revision),
      onConnectionChanged: () => this.loop.requestSync(),
    });
  }

  /** Call once the whole cache is loaded, since a pull merges into it. */
  start(): void {
    if (this.state !== 'created') {
      return;
    }
    this.state = 'started';
    const {network, lifecycle} = this.options.platform;
    this.subscriptions = [
      network.subscribe(({isConnected}) => this.handleNetworkChange(isConnected)),
      lifecycle.subscribe(isInForeground => this.handleLifecycleChange(isInForeground)),
    ];
    this.loop.requestSync();
    this.updateLiveConnection();
  }

  /** Resolves once no queue write is in progress. */
  stop(): Promise<void> {
    this.state = 'stopped';
    this.subscriptions.forEach(unsubscribe => unsubscribe());
    this.liveConnection.close();
    this.loop.stop();
    return this.runSerially(async () => undefined);
  }

  saveEdits(edits: Edit[]): Promise<void> {
    const {session, store, queueStorage} = this.options;
    const mutations = edits.map(edit => ({...edit, id: createId(), userId: session.user_id}));
    return this.runSerially(async () => {
      await queueStorage.appendMutations(mutations);
      if (this.state !== 'stopped') {
        store.dispatch(mutationsQueued(mutations));
        this.requestSync();
      }
    });
  }

  requestSync(): Promise<boolean> {
    return this.state === 'started' ? this.loop.requestSync() : Promise.resolve(false);
  }

  eraseQueue(): Promise<void> {
    return this.options.queueStorage.eraseQueue();
  }

  /** A mutation stays in the stored queue until the stored cache holds its effect. */
  private removeSettled(mutations: Mutation[]): void {
    const {cacheWriter, queueStorage} = this.options;
    if (mutations.length > 0) {
      cacheWriter.runAfterWrite(() => queueStorage.removeMutations(mutations));
    }
  }

  private handleNetworkChange(isConnected: boolean): void {
    if (isConnected) {
      this.loop.restartSync();
      this.updateLiveConnection();
    } else {
      this.options.store.dispatch(offlineChanged(true));
    }
  }

  private handleLifecycleChange(isInForeground: boolean): void {
    if (isInForeground) {
      this.loop.requestSync();
    } else {
      this.options.cacheWriter.writeCache();
    }
    this.updateLiveConnection();
  }

  private updateLiveConnection(): void {
    if (this.options.platform.lifecycle.isInForeground()) {
      this.liveConnection.open();
    } else {
      this.liveConnection.close();
    }
  }
}
