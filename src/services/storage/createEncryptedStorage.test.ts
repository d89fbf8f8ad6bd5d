import {createFakeServices} from '../../../dev/fakes/createFakeServices';
import {createCipher} from './createCipher';
import {createEncryptedStorage, MAX_CHUNK_LENGTH, StorageError} from './createEncryptedStorage';

const LARGE_TEXT = 'é'.repeat(MAX_CHUNK_LENGTH);

function createStorage(services = createFakeServices()) {
  const cipher = createCipher(services.crypto, services.secureStorage);
  return {
    services,
    entries: services.storage.entries,
    ...createEncryptedStorage(services.storage, cipher),
  };
}

test('another instance reads a value back with the stored key', async () => {
  const storage = createStorage();
  await storage.writeValues({key: {name: 'Büro 🖨️'}});
  expect(await createStorage(storage.services).readValue('key')).toEqual({name: 'Büro 🖨️'});
});

test('a missing key reads as undefined', async () => {
  expect(await createStorage().readValue('key')).toBeUndefined();
});

test('equal values have different ciphertexts', async () => {
  const {writeValues, entries} = createStorage();
  await writeValues({first: 'text', second: 'text'});
  expect(entries.get('first#0')).not.toBe(entries.get('second#0'));
});

test('a large value is read back whole', async () => {
  const {writeValues, readValue} = createStorage();
  await writeValues({key: LARGE_TEXT});
  expect((await readValue('key')) === LARGE_TEXT).toBe(true);
});

test('no entry exceeds MAX_CHUNK_LENGTH', async () => {
  const {writeValues, entries} = createStorage();
  await writeValues({key: LARGE_TEXT});
  expect(Math.max(...[...entries.values()].map(value => value.length))).toBe(MAX_CHUNK_LENGTH);
});

test('a smaller value leaves no chunk of the previous one', async () => {
  const {writeValues, entries} = createStorage();
  await writeValues({key: LARGE_TEXT});
  await writeValues({key: 'small'});
  expect([...entries.keys()].sort()).toEqual(['key', 'key#0']);
});

test('removing a value removes all of its chunks', async () => {
  const {writeValues, removeValues, entries} = createStorage();
  await writeValues({key: LARGE_TEXT});
  await removeValues(['key']);
  expect(entries.size).toBe(0);
});

test('a modified ciphertext is a StorageError', async () => {
  const {writeValues, readValue, entries} = createStorage();
  await writeValues({key: 'text'});
  entries.set('key#0', 'A'.repeat(16) + entries.get('key#0').slice(16));
  await expect(readValue('key')).rejects.toThrow(StorageError);
});

test('a failed keychain read does not replace the key', async () => {
  const storage = createStorage();
  await storage.writeValues({key: 'text'});
  const restarted = createStorage(storage.services);
  storage.services.secureStorage.reads.fail();
  await expect(restarted.readValue('key')).rejects.toThrow(StorageError);
  storage.services.secureStorage.reads.resume();
  expect(await restarted.readValue('key')).toBe('text');
});
