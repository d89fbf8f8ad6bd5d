import {legacy_createStore as createStore} from '@reduxjs/toolkit';
import {persistStore} from 'redux-persist';
import {createFakeServices} from '../../../dev/fakes/createFakeServices';
import {createCipher} from '../../services/storage/createCipher';
import {createEncryptedStorage} from '../../services/storage/createEncryptedStorage';
import {isRehydrated, waitForState} from '../state/syncState';
import {CacheStorage} from './CacheStorage';
import {ReadRecovery} from './ReadRecovery';

const OLD_STATE = {title: 'Front desk', _persist: {version: 0, rehydrated: true}};

async function openOldSlice(migration, onFailureChanged = jest.fn()) {
  const services = createFakeServices();
  const storage = createEncryptedStorage(
    services.storage,
    createCipher(services.crypto, services.secureStorage),
  );
  await storage.writeValues({'cache/slice': OLD_STATE});
  const cache = new CacheStorage(storage, new ReadRecovery(onFailureChanged));
  const store = createStore(
    cache.persistSlice('slice', (state = {name: ''}) => state, {migrations: {1: migration}}),
  );
  const persistor = persistStore(store);
  async function writeAndRead() {
    await persistor.flush();
    await cache.writeChanges();
    return storage.readValue('cache/slice');
  }
  return {store, writeAndRead};
}

test('migrates an older slice and stores it at the current version', async () => {
  const {store, writeAndRead} = await openOldSlice(({title, ...state}) => ({
    ...state,
    name: title,
  }));
  await waitForState(store, isRehydrated);
  expect(await writeAndRead()).toMatchObject({name: 'Front desk', _persist: {version: 1}});
});

test('a failed migration leaves the stored slice unchanged', async () => {
  let reportFailure;
  const failure = new Promise(resolve => (reportFailure = resolve));
  const {writeAndRead} = await openOldSlice(() => {
    throw new Error('Migration failed');
  }, reportFailure);
  await failure;
  expect(await writeAndRead()).toEqual(OLD_STATE);
});
