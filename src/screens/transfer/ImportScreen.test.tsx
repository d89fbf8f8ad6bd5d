import {screen} from '@testing-library/react-native';
import {createFleetCsv} from '../../../dev/csv/createFleetCsv';
import {buildWorkspace} from '../../../dev/testing/builders';
import {pressControl} from '../../../dev/testing/interactions';
import {renderApp} from '../../../dev/testing/renderApp';
import {Spinner} from '../../components/Spinner';
import {ApiError, ConnectionError} from '../../services/api/errors';

async function openFile(content, workspace = buildWorkspace({plan: 'pro'})) {
  const app = await renderApp({records: {workspace}, route: {name: 'Import'}});
  app.services.files.setPickedFile('fleet.csv', content);
  await pressControl('Choose a CSV file');
  return app;
}

function getPrinterNames({store}) {
  return Object.values<{name: string}>(store.getState().view.printers).map(({name}) => name);
}

it('imports after confirmation', async () => {
  const app = await openFile(createFleetCsv(2, 2));
  expect(getPrinterNames(app)).toEqual([]);

  await pressControl('Import 2 printers and 4 cartridges');

  expect(await screen.findByText('Import complete')).toBeOnTheScreen();
  expect(getPrinterNames(app)).toEqual(['Classroom 1', 'Classroom 2']);
});

it('shows no spinner once the import is complete', async () => {
  await openFile(createFleetCsv(1, 1));

  await pressControl('Import 1 printer and 1 cartridge');

  await screen.findByText('Import complete');
  expect(screen.UNSAFE_queryByType(Spinner)).toBeNull();
});

it('explains a file that cannot be decoded', async () => {
  await openFile(new Uint8Array([0x50, 0x4b, 0xff]));

  expect(screen.getByRole('alert')).toHaveTextContent(/CSV UTF-8/);
});

it('lists an error with its row number', async () => {
  await openFile('Printer,Cartridge,Part number\nA,Black,X1\nB,Black,');

  expect(screen.getByText('Row 3')).toBeOnTheScreen();
});

it('lets the user map an unrecognized column', async () => {
  await openFile('Printer,Cartridge,What to buy\nA,Black,X1');

  await pressControl(/^Part number, Required/);
  await pressControl(/^What to buy/);

  expect(screen.getByRole('button', {name: 'Import 1 printer and 1 cartridge'})).toBeEnabled();
});

it('counts the first row of a file without a header as data', async () => {
  await openFile('A,Black,X1\nA,Cyan,X2');

  expect(screen.getByText(/^2 rows/)).toBeOnTheScreen();
});

it('imports only what the free plan allows on request', async () => {
  const app = await openFile(createFleetCsv(3, 1), buildWorkspace());

  await pressControl('Import only 1 printer and 1 cartridge');

  await screen.findByText('Import complete');
  expect(getPrinterNames(app)).toEqual(['Classroom 1']);
});

it('blocks costs in another currency until they are left out', async () => {
  await openFile(createFleetCsv(1, 1), buildWorkspace({currency: 'EUR'}));
  expect(screen.getByRole('button', {name: /^Import 1/})).toBeDisabled();

  await pressControl('Leave costs out');

  expect(screen.getByRole('button', {name: /^Import 1/})).toBeEnabled();
});

it('keeps the review when the save fails', async () => {
  const {services} = await openFile(createFleetCsv(1, 1));
  services.storage.writes.fail();

  await pressControl(/^Import 1/);

  expect(await screen.findByRole('button', {name: /^Import 1/})).toBeEnabled();
});

it('waits for a connection when the server is unreachable', async () => {
  const {api} = await openFile(createFleetCsv(1, 1));
  api.sendWrite.mockRejectedValue(new ConnectionError('request timed out'));

  await pressControl(/^Import 1/);

  expect(await screen.findByText('Waiting for a connection')).toBeOnTheScreen();
});

it('reports an import that the server rejects', async () => {
  const {api} = await openFile(createFleetCsv(1, 1));
  api.sendWrite.mockRejectedValue(new ApiError(403, {code: 'plan_limit', message: 'Plan limit'}));

  await pressControl(/^Import 1/);

  expect(await screen.findByText('Nothing was imported')).toBeOnTheScreen();
});
