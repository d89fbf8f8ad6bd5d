import type {Reducer} from '@reduxjs/toolkit';
import {shallowEqual} from 'react-redux';
import {
  createMigrate,
  persistReducer,
  type MigrationManifest,
  type PersistConfig,
  type PersistedState,
} from 'redux-persist';
import type {EncryptedStorage} from '../../services/storage/createEncryptedStorage';
import type {Persisted} from '../state/syncState';
import type {ReadRecovery} from './ReadRecovery';

/** Increment when the shape of a persisted slice changes, and pass that slice a migration. */
const CACHE_VERSION = 1;
const KEY_PREFIX = 'cache/';

type StoredState = NonNullable<PersistedState>;

interface SliceOptions {
  migrations?: MigrationManifest;
  /** The slice is read only after this promise resolves. */
  waitUntilReadable?: () => Promise<void>;
}

function isSameState(left: StoredState | undefined, right: StoredState): boolean {
  return (
    left?._persist.version === right._persist.version &&
    shallowEqual({...left, _persist: null}, {...right, _persist: null})
  );
}

/**
 * The storage engine behind redux-persist. It only collects changed slices; `writeChanges` then
 * stores them in one atomic write, so that the cursor is never stored without its records.
 */
export class CacheStorage {
  /** Called when a slice differs from its stored value. */
  onChange: () => void = () => undefined;
  /** True once the user has discarded an unreadable slice. */
  hasDiscardedSlice = false;

  private readonly storage: EncryptedStorage;
  private readonly recovery: ReadRecovery;
  private readonly storedStates = new Map<string, StoredState>();
  private readonly currentStates = new Map<string, StoredState>();

  constructor(storage: EncryptedStorage, recovery: ReadRecovery) {
    this.storage = storage;
    this.recovery = recovery;
  }

  persistSlice<State>(
    key: string,
    reducer: Reducer<State>,
    {migrations = {}, waitUntilReadable}: SliceOptions = {},
  ): Reducer<Persisted<State>> {
    const migrate = createMigrate(migrations);
    const config: PersistConfig<State> = {
      key,
      keyPrefix: KEY_PREFIX,
      version: CACHE_VERSION,
      // With a timeout, redux-persist replaces a slowly read slice with its initial state.
      timeout: 0,
      serialize: false,
      getStoredState: async () => {
        // redux-persist calls this inside a reducer, where the store must not be used.
        await Promise.resolve().then(waitUntilReadable);
        return this.recovery.readWithRecovery(
          async () => migrate(await this.readSlice(KEY_PREFIX + key), CACHE_VERSION),
          () => this.discardSlice(KEY_PREFIX + key),
        );
      },
      storage: {
        getItem: storageKey => this.readSlice(storageKey),
        setItem: async (storageKey, state) => this.stageSlice(storageKey, state),
        removeItem: storageKey => this.storage.removeValues([storageKey]),
      },
    };
    return persistReducer(config, reducer) as Reducer<Persisted<State>>;
  }

  /** Calls must not overlap. After a failure, the next call writes the same slices again. */
  async writeChanges(): Promise<void> {
    const changes = [...this.currentStates].filter(
      ([key, state]) => !isSameState(this.storedStates.get(key), state),
    );
    if (changes.length > 0) {
      await this.storage.writeValues(Object.fromEntries(changes));
      changes.forEach(([key, state]) => this.storedStates.set(key, state));
    }
  }

  private async readSlice(key: string): Promise<PersistedState> {
    const state = (await this.storage.readValue(key)) as PersistedState;
    if (state) {
      this.storedStates.set(key, state);
    }
    return state;
  }

  private async discardSlice(key: string): Promise<void> {
    this.hasDiscardedSlice = true;
    await this.storage.removeValues([key]);
  }

  private stageSlice(key: string, state: StoredState): void {
    // redux-persist reuses the `state` object for its next call.
    this.currentStates.set(key, {...state});
    if (!isSameState(this.storedStates.get(key), state)) {
      this.onChange();
    }
  }
}
