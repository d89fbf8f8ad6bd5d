import type {Api} from '../services/api/createApi';
import {ApiError, isRejection} from '../services/api/errors';
import {getBackoffDelayMs} from './backoff';
import {buildRequest, getFirstBatch, type Batch} from './mutationRequests';
import type {Mutation} from './mutations';
import {changesPulled} from './state/actions';
import {mutationRejected, mutationsAccepted} from './state/queueReducer';
import {offlineChanged} from './state/statusSlice';
import type {SyncStore} from './state/syncState';

/** A request that takes longer shows the offline banner, but is not cancelled. */
const SLOW_REQUEST_MS = 5000;

export interface SyncLoopOptions {
  store: SyncStore;
  api: Api;
  /** `mutations` have left the queue: they were rejected, or a pull has delivered their effect. */
  onSettled(mutations: Mutation[]): void;
}

/** Pushes the queue and then pulls, with one request in flight, for the length of one session. */
export class SyncLoop {
  private readonly options: SyncLoopOptions;
  private runningLoop: Promise<boolean> | null = null;
  private abortController = new AbortController();
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  private failureCount = 0;
  private isSyncRequested = false;
  private announcedRevision = 0;
  private isStopped = false;

  constructor(options: SyncLoopOptions) {
    this.options = options;
  }

  /** Resolves to true after a push and a pull that started after this call, and never rejects. */
  requestSync(): Promise<boolean> {
    this.isSyncRequested = true;
    return this.startLoop();
  }

  /** Pulls unless the cache has reached `revision`, or reaches it in the pull that is under way. */
  announceRevision(revision: number): void {
    this.announcedRevision = Math.max(this.announcedRevision, revision);
    if (this.hasWork()) {
      this.startLoop();
    }
  }

  /** Abandons the request in flight, whose connection a network change has probably ended. */
  async restartSync(): Promise<boolean> {
    this.abortController.abort();
    await this.runningLoop;
    this.failureCount = 0;
    return this.requestSync();
  }

  stop(): void {
    this.isStopped = true;
    this.abortController.abort();
    clearTimeout(this.retryTimer);
  }

  private hasWork(): boolean {
    const {revision} = this.options.store.getState().records;
    return this.isSyncRequested || this.announcedRevision > (revision ?? 0);
  }

  private startLoop(): Promise<boolean> {
    if (this.isStopped) {
      return Promise.resolve(false);
    }
    this.runningLoop ??= this.runLoop();
    return this.runningLoop;
  }

  private async runLoop(): Promise<boolean> {
    clearTimeout(this.retryTimer);
    this.abortController = new AbortController();
    try {
      do {
        await this.pushAndPull();
      } while (this.hasWork());
      this.failureCount = 0;
      return true;
    } catch {
      this.scheduleRetry();
      return false;
    } finally {
      this.runningLoop = null;
    }
  }

  private scheduleRetry(): void {
    if (this.abortController.signal.aborted) {
      return;
    }
    this.options.store.dispatch(offlineChanged(true));
    this.failureCount += 1;
    this.retryTimer = setTimeout(() => this.requestSync(), getBackoffDelayMs(this.failureCount));
  }

  private async pushAndPull(): Promise<void> {
    try {
      await this.pushQueue();
    } catch (error) {
      // A write that the server keeps failing must not hide the team's changes.
      if (error instanceof ApiError) {
        await this.pullChanges();
      }
      throw error;
    }
    await this.pullChanges();
    this.options.store.dispatch(offlineChanged(false));
  }

  private async pushQueue(): Promise<void> {
    for (;;) {
      this.isSyncRequested = false;
      const batch = getFirstBatch(this.options.store.getState().queue.pending);
      if (batch.length === 0) {
        return;
      }
      await this.pushBatch(batch);
    }
  }

  private async pushBatch(batch: Batch): Promise<void> {
    const {store, api, onSettled} = this.options;
    try {
      await this.sendRequest(signal => api.sendWrite(buildRequest(batch), signal));
      store.dispatch(mutationsAccepted(batch));
      store.dispatch(offlineChanged(false));
    } catch (error) {
      if (!isRejection(error) || this.isStopped) {
        throw error;
      }
      if (batch.length === 1) {
        store.dispatch(mutationRejected({message: error.message}));
        onSettled(batch);
        return;
      }
      // Bisect, so that only the level events that the server refuses are dropped.
      const middleIndex = Math.ceil(batch.length / 2);
      await this.pushBatch(batch.slice(0, middleIndex));
      await this.pushBatch(batch.slice(middleIndex));
    }
  }

  private async pullChanges(): Promise<void> {
    const {store, api, onSettled} = this.options;
    const {records, queue} = store.getState();
    this.announcedRevision = 0;
    const startTime = Date.now();
    const response = await this.sendRequest(signal => api.pullChanges(records.revision, signal));
    store.dispatch(changesPulled({response, startTime, endTime: Date.now()}));
    onSettled(queue.accepted);
  }

  /** Rejects once the loop is aborted, so that no late response reaches another session's state. */
  private async sendRequest<Body>(send: (signal: AbortSignal) => Promise<Body>): Promise<Body> {
    const {signal} = this.abortController;
    const slowTimer = setTimeout(() => this.reportSlowRequest(), SLOW_REQUEST_MS);
    const body = await send(signal).finally(() => clearTimeout(slowTimer));
    if (signal.aborted) {
      throw new Error('Sync request was aborted');
    }
    return body;
  }

  /** The first snapshot is exempt: it can be large, and its screens would show a load failure. */
  private reportSlowRequest(): void {
    const {store} = this.options;
    if (store.getState().records.revision !== null) {
      store.dispatch(offlineChanged(true));
    }
  }
}
