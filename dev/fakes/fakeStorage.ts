import type {KeyValueStorage, SecureStorage} from '../../src/platform/types';
import {createGate, type Gate} from './createGate';

interface StorageGates {
  reads: Gate;
  writes: Gate;
}

export interface GatedStorage extends KeyValueStorage, StorageGates {}

export interface FakeStorage extends GatedStorage {
  entries: Map<string, string>;
}

export interface FakeSecureStorage extends SecureStorage, StorageGates {
  entries: Map<string, string>;
}

export function withGates(storage: KeyValueStorage): GatedStorage {
  const reads = createGate();
  const writes = createGate();
  return {
    reads,
    writes,
    getAllKeys: () => reads.pass().then(() => storage.getAllKeys()),
    getMany: keys => reads.pass().then(() => storage.getMany(keys)),
    setMany: entries => writes.pass().then(() => storage.setMany(entries)),
    removeMany: keys => writes.pass().then(() => storage.removeMany(keys)),
  };
}

export function createFakeStorage(entries = new Map<string, string>()): FakeStorage {
  const storage = withGates({
    getAllKeys: async () => [...entries.keys()],
    getMany: async keys => Object.fromEntries(keys.map(key => [key, entries.get(key) ?? null])),
    async setMany(newEntries) {
      Object.entries(newEntries).forEach(([key, value]) => entries.set(key, value));
    },
    async removeMany(keys) {
      keys.forEach(key => entries.delete(key));
    },
  });
  return {...storage, entries};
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
