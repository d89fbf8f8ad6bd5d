import type {KeyValueStorage} from '../../../src/platform/types';

const STORE_NAME = 'entries';

function getResult<Result>(request: IDBRequest<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });
}

/** IndexedDB rather than localStorage, whose quota is smaller than a large workspace. */
export function createIndexedDbStorage(databaseName: string): KeyValueStorage {
  const openRequest = indexedDB.open(databaseName);
  openRequest.onupgradeneeded = () => openRequest.result.createObjectStore(STORE_NAME);
  const database = getResult(openRequest);

  async function openStore(mode: IDBTransactionMode): Promise<IDBObjectStore> {
    return (await database).transaction(STORE_NAME, mode).objectStore(STORE_NAME);
  }

  async function commitChanges(applyChanges: (store: IDBObjectStore) => void): Promise<void> {
    const store = await openStore('readwrite');
    applyChanges(store);
    await new Promise((resolve, reject) => {
      store.transaction.oncomplete = resolve;
      store.transaction.onabort = () => reject(store.transaction.error);
    });
  }

  return {
    async getAllKeys() {
      const store = await openStore('readonly');
      return (await getResult(store.getAllKeys())).map(String);
    },
    async getMany(keys) {
      const store = await openStore('readonly');
      const values = await Promise.all(keys.map(key => getResult(store.get(key))));
      return Object.fromEntries(keys.map((key, index) => [key, values[index] ?? null]));
    },
    setMany: entries =>
      commitChanges(store => {
        Object.entries(entries).forEach(([key, value]) => store.put(value, key));
      }),
    removeMany: keys => commitChanges(store => keys.forEach(key => store.delete(key))),
  };
}
