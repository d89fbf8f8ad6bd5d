import type {KeyValueStorage} from '../../platform/types';
import {splitIntoChunks} from '../../utils/collections';
import type {Cipher} from './createCipher';

/** Android cannot read back a value above about 2 MB. */
export const MAX_CHUNK_LENGTH = 900_000;

/** A read or write of the phone's storage failed. */
export class StorageError extends Error {}

/** JSON values of any size, encrypted. Every failure is a `StorageError`. */
export interface EncryptedStorage {
  listKeys(prefix: string): Promise<string[]>;
  /** Resolves to undefined when `key` does not exist. */
  readValue(key: string): Promise<unknown>;
  /** Serializes `values` before it returns, then writes all of them or none. */
  writeValues(values: Record<string, unknown>): Promise<void>;
  removeValues(keys: string[]): Promise<void>;
}

function getChunkKeys(key: string, chunkCount: number): string[] {
  return Array.from({length: chunkCount}, (_, index) => `${key}#${index}`);
}

function throwStorageError(error: unknown): never {
  throw new StorageError(`Storage operation failed: ${String(error)}`);
}

/** The entry `key` holds a value's chunk count, and `key#0`, `key#1` and so on hold its chunks. */
export function createEncryptedStorage(storage: KeyValueStorage, cipher: Cipher): EncryptedStorage {
  /** Maps each key to its stored chunk count, which is 0 when the key does not exist. */
  async function readChunkCounts(keys: string[]): Promise<Map<string, number>> {
    const entries = await storage.getMany(keys);
    return new Map(keys.map(key => [key, Number(entries[key] ?? 0)]));
  }

  async function listKeys(prefix: string): Promise<string[]> {
    const keys = await storage.getAllKeys();
    return keys.filter(key => key.startsWith(prefix) && !key.includes('#'));
  }

  async function readValue(key: string): Promise<unknown> {
    const chunkCount = (await readChunkCounts([key])).get(key) ?? 0;
    if (chunkCount === 0) {
      return undefined;
    }
    const chunkKeys = getChunkKeys(key, chunkCount);
    const chunks = await storage.getMany(chunkKeys);
    return JSON.parse(await cipher.decryptText(chunkKeys.map(name => chunks[name]).join('')));
  }

  async function writeValues(values: Record<string, unknown>): Promise<void> {
    const texts = Object.entries(values).map(([key, value]) => ({
      key,
      text: JSON.stringify(value),
    }));
    const previousCounts = await readChunkCounts(Object.keys(values));
    const entries: Record<string, string> = {};
    const staleKeys: string[] = [];
    for (const {key, text} of texts) {
      const chunks = splitIntoChunks(await cipher.encryptText(text), MAX_CHUNK_LENGTH);
      entries[key] = String(chunks.length);
      getChunkKeys(key, chunks.length).forEach((chunkKey, index) => {
        entries[chunkKey] = chunks[index] ?? '';
      });
      staleKeys.push(...getChunkKeys(key, previousCounts.get(key) ?? 0).slice(chunks.length));
    }
    await storage.setMany(entries);
    if (staleKeys.length > 0) {
      await storage.removeMany(staleKeys);
    }
  }

  async function removeValues(keys: string[]): Promise<void> {
    const counts = await readChunkCounts(keys);
    await storage.removeMany(
      [...counts].flatMap(([key, count]) => [key, ...getChunkKeys(key, count)]),
    );
  }

  return {
    listKeys: prefix => listKeys(prefix).catch(throwStorageError),
    readValue: key => readValue(key).catch(throwStorageError),
    writeValues: values => writeValues(values).catch(throwStorageError),
    removeValues: keys => removeValues(keys).catch(throwStorageError),
  };
}
