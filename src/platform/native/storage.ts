import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import type {KeyValueStorage} from '../types';

/** The library binds one SQL variable per key, and SQLite allows 999 before Android 12. */
const MAX_KEYS_PER_QUERY = 900;

function splitIntoBatches(keys: string[]): string[][] {
  const batches: string[][] = [];
  for (let start = 0; start < keys.length; start += MAX_KEYS_PER_QUERY) {
    batches.push(keys.slice(start, start + MAX_KEYS_PER_QUERY));
  }
  return batches;
}

/**
 * A named database is SQLite on both platforms, and `setMany` is one transaction. The library's
 * default export writes separate files on iOS, which is not atomic.
 */
export function createNativeStorage(databaseName: string): KeyValueStorage {
  const database = createAsyncStorage(databaseName);
  return {
    getAllKeys: () => database.getAllKeys(),
    setMany: entries => database.setMany(entries),
    async getMany(keys) {
      const batches = await Promise.all(splitIntoBatches(keys).map(database.getMany));
      return Object.assign({}, ...batches);
    },
    async removeMany(keys) {
      for (const batch of splitIntoBatches(keys)) {
        await database.removeMany(batch);
      }
    },
  };
}
