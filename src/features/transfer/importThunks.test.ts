import {createFleetCsv} from '../../../dev/csv/createFleetCsv';
import {buildWorkspace} from '../../../dev/testing/builders';
import {parseCsvText} from '../../../dev/testing/csvFiles';
import {startTestApp} from '../../../dev/testing/startTestApp';
import {selectImportPreview, selectImportStatus} from './importSelectors';
import {pickTable, saveImport} from './importThunks';
import {MAX_FILE_BYTE_COUNT} from './readTable';

const PARSED = parseCsvText(createFleetCsv(3, 2));

async function importFleet() {
  const app = await startTestApp({records: {workspace: buildWorkspace({plan: 'pro'})}});
  const {additions} = selectImportPreview(app.store.getState(), PARSED);
  const marker = await app.store.dispatch(saveImport(additions));
  await app.runtime.sync.syncNow();
  return {...app, marker};
}

it('sends an import as one request', async () => {
  const {api} = await importFleet();

  expect(api.sendWrite).toHaveBeenCalledTimes(1);
});

it('reports an import as synced once a pull has confirmed it', async () => {
  const {store, marker} = await importFleet();

  expect(selectImportStatus(store.getState(), marker)).toBe('synced');
});

it('plans no additions for a file that was imported', async () => {
  const {store} = await importFleet();

  expect(selectImportPreview(store.getState(), PARSED).additions).toEqual([]);
});

it('rejects an oversized file without reading it', async () => {
  const {store, services} = await startTestApp();
  const readBytes = jest.fn();
  services.files.pickedFile = {name: 'a.csv', byteCount: MAX_FILE_BYTE_COUNT + 1, readBytes};

  const picked = await store.dispatch(pickTable());

  expect(picked?.error?.message).toContain('5 MB');
  expect(readBytes).not.toHaveBeenCalled();
});

it('reports a file that cannot be read', async () => {
  const {store, services} = await startTestApp();
  const readBytes = jest.fn().mockRejectedValue(new Error('read failed'));
  services.files.pickedFile = {name: 'a.csv', byteCount: null, readBytes};

  expect((await store.dispatch(pickTable()))?.error?.message).toContain("couldn't be opened");
});
