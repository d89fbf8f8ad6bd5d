import {createNativeStorage} from './storage';

const mockNativeModule = {
  getValues: jest.fn(async (_name, keys) => keys.map(key => ({key, value: `value of ${key}`}))),
  setValues: jest.fn(),
  removeValues: jest.fn(),
  getKeys: jest.fn(async () => ['queue']),
};
jest.mock('react-native/Libraries/TurboModule/TurboModuleRegistry', () => {
  const registry = jest.requireActual('react-native/Libraries/TurboModule/TurboModuleRegistry');
  const lazyModule = new Proxy({}, {get: (_target, method) => mockNativeModule[method]});
  return {...registry, get: name => (name === 'RNAsyncStorage' ? lazyModule : registry.get(name))};
});

const storage = createNativeStorage('tonerly');
const manyKeys = Array.from({length: 2000}, (_, index) => `key${index}`);

beforeEach(() => jest.clearAllMocks());

it('writes all entries in one call to the named database', async () => {
  await storage.setMany({queue: '1', cursor: '2'});

  expect(mockNativeModule.setValues.mock.calls).toEqual([
    [
      'tonerly',
      [
        {key: 'queue', value: '1'},
        {key: 'cursor', value: '2'},
      ],
    ],
  ]);
});

it('rejects when the write fails', async () => {
  mockNativeModule.setValues.mockRejectedValueOnce(new Error('disk full'));

  await expect(storage.setMany({queue: '1'})).rejects.toThrow('disk full');
});

it('lists the keys', async () => {
  expect(await storage.getAllKeys()).toEqual(['queue']);
});

it('reads more keys than one SQLite query accepts', async () => {
  const values = await storage.getMany(manyKeys);

  expect(Object.keys(values)).toEqual(manyKeys);
  expect(mockNativeModule.getValues.mock.calls.map(([, keys]) => keys.length)).toEqual([
    900, 900, 200,
  ]);
});

it('removes more keys than one SQLite query accepts', async () => {
  await storage.removeMany(manyKeys);

  expect(mockNativeModule.removeValues).toHaveBeenCalledTimes(3);
  expect(mockNativeModule.removeValues.mock.calls.flatMap(([, keys]) => keys)).toEqual(manyKeys);
});
