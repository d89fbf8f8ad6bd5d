import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {splitIntoChunks} from '../../utils/collections';
import type {KeyValueStorage} from '../types';

/** The library binds one SQL variable per key, and SQLite allows 999 before Android 12. */
const MAX_KEYS_PER_QUERY = 900;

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
      const batches = await Promise.all(
        splitIntoChunks(keys, MAX_KEYS_PER_QUERY).map(database.getMany),
      );
      return Object.assign({}, ...batches);
    },
    async removeMany(keys) {
      for (const batch of splitIntoChunks(keys, MAX_KEYS_PER_QUERY)) {
        await database.removeMany(batch);
      }
    },
  };
}
