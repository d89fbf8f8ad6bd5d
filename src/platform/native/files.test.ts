import {Share} from 'react-native';
import {nativeFiles} from './files';

const mockPicker = {pick: jest.fn()};
const mockShare = {open: jest.fn()};
jest.mock('react-native/Libraries/TurboModule/TurboModuleRegistry', () => {
  const registry = jest.requireActual('react-native/Libraries/TurboModule/TurboModuleRegistry');
  const modules = {
    RNDocumentPicker: {pick: options => mockPicker.pick(options)},
    RNShare: {getConstants: () => ({}), open: options => mockShare.open(options)},
  };
  return {...registry, getEnforcing: name => modules[name] ?? registry.getEnforcing(name)};
});

const document = {uri: 'file:///inbox/printers.csv', name: 'printers.csv', size: 3};

beforeEach(() => {
  jest.clearAllMocks();
  global.fetch = jest.fn(async () => new Response(Uint8Array.of(0xff, 0xfe, 0x41)));
  mockPicker.pick.mockResolvedValue([document]);
  mockShare.open.mockResolvedValue({success: true});
});

it('returns name and size without reading the file', async () => {
  expect(await nativeFiles.pickCsvFile()).toMatchObject({name: 'printers.csv', byteCount: 3});
  expect(fetch).not.toHaveBeenCalled();
});

it('reads the picked file without decoding it', async () => {
  const file = await nativeFiles.pickCsvFile();

  expect([...(await file.readBytes())]).toEqual([0xff, 0xfe, 0x41]);
  expect(fetch).toHaveBeenCalledWith(document.uri);
});

it('returns null when the picker is dismissed', async () => {
  mockPicker.pick.mockRejectedValue({code: 'OPERATION_CANCELED'});

  expect(await nativeFiles.pickCsvFile()).toBeNull();
});

it('rejects when the picker fails', async () => {
  mockPicker.pick.mockRejectedValue(new Error('no provider'));

  await expect(nativeFiles.pickCsvFile()).rejects.toThrow('no provider');
});

it('shares a named UTF-8 file from the internal cache', async () => {
  await nativeFiles.shareCsvFile('printers.csv', '\uFEFFBüro');

  expect(mockShare.open).toHaveBeenCalledWith(
    expect.objectContaining({
      urls: ['data:text/csv;base64,77u/QsO8cm8='],
      filenames: ['printers.csv'],
      useInternalStorage: true,
    }),
  );
});

it('resolves when the share sheet is dismissed', async () => {
  mockShare.open.mockResolvedValue({success: false});

  await expect(nativeFiles.shareCsvFile('printers.csv', 'name')).resolves.toBeUndefined();
});

it('shares text', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({action: 'sharedAction'});

  await nativeFiles.shareText('2 × TK-5240K');

  expect(share).toHaveBeenCalledWith({message: '2 × TK-5240K'});
});
