import type {Persistor} from 'redux-persist';
import {createSerialExecutor} from '../../utils/createSerialExecutor';
import type {CacheStorage} from './CacheStorage';

/** Coalesces bursts of changes. The stored queue covers every edit in the meantime. */
const WRITE_DELAY_MS = 500;
const RETRY_DELAY_MS = 10_000;

type Callback = () => Promise<void>;

/** Decides when the cache is written, and what may happen only after that. */
export class CacheWriter {
  private readonly persistor: Persistor;
  private readonly cacheStorage: CacheStorage;
  private readonly onFailureChanged: (hasFailure: boolean) => void;
  private readonly runSerially = createSerialExecutor();
  private callbacks: Callback[] = [];
  private timer: ReturnType<typeof setTimeout> | undefined;
  private isStopped = false;

  constructor(
    persistor: Persistor,
    cacheStorage: CacheStorage,
    onFailureChanged: (hasFailure: boolean) => void,
  ) {
    this.persistor = persistor;
    this.cacheStorage = cacheStorage;
    this.onFailureChanged = onFailureChanged;
    cacheStorage.onChange = () => this.scheduleWrite(WRITE_DELAY_MS);
  }

  /** Runs `callback` once the current state is stored, and again later if it rejects. */
  runAfterWrite(callback: Callback): void {
    this.callbacks.push(callback);
    this.scheduleWrite(WRITE_DELAY_MS);
  }

  /** Resolves to false when the write failed. It is then reported and retried. */
  writeCache(): Promise<boolean> {
    return this.runSerially(async () => {
      if (this.isStopped) {
        return false;
      }
      const callbacks = [...this.callbacks];
      try {
        // `flush` stages every slice synchronously, so both calls see the same state.
        await Promise.all([this.persistor.flush(), this.cacheStorage.writeChanges()]);
        for (const callback of callbacks) {
          await callback();
          this.callbacks.shift();
        }
        this.onFailureChanged(false);
        return true;
      } catch {
        this.onFailureChanged(true);
        this.scheduleWrite(RETRY_DELAY_MS);
        return false;
      }
    });
  }

  stop(): void {
    this.isStopped = true;
    clearTimeout(this.timer);
  }

  private scheduleWrite(delayMs: number): void {
    if (this.timer === undefined && !this.isStopped) {
      this.timer = setTimeout(() => {
        this.timer = undefined;
        this.writeCache();
      }, delayMs);
    }
  }
}
