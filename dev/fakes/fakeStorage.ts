import type {KeyValueStorage, SecureStorage} from '../../src/platform/types';
import {createGate, type Gate} from './createGate';

interface StorageControls {
  entries: Map<string, string>;
  reads: Gate;
  writes: Gate;
}

export interface FakeStorage extends KeyValueStorage, StorageControls {}

export interface FakeSecureStorage extends SecureStorage, StorageControls {}

export function createFakeStorage(entries = new Map<string, string>()): FakeStorage {
  const reads = createGate();
  const writes = createGate();
  return {
    entries,
    reads,
    writes,
    async getAllKeys() {
      await reads.pass();
      return [...entries.keys()];
    },
    async getMany(keys) {
      await reads.pass();
      return Object.fromEntries(keys.map(key => [key, entries.get(key) ?? null]));
    },
    async setMany(newEntries) {
      await writes.pass();
      Object.entries(newEntries).forEach(([key, value]) => entries.set(key, value));
    },
    async removeMany(keys) {
      await writes.pass();
      keys.forEach(key => entries.delete(key));
    },
  };
}

export function toSecureStorage(storage: KeyValueStorage): SecureStorage {
  return {
    getItem: async key => (await storage.getMany([key]))[key],
    setItem: (key, value) => storage.setMany({[key]: value}),
    removeItem: key => storage.removeMany([key]),
  };
}

export function createFakeSecureStorage(entries = new Map<string, string>()): FakeSecureStorage {
  const storage = createFakeStorage(entries);
  return {entries, reads: storage.reads, writes: storage.writes, ...toSecureStorage(storage)};
}
