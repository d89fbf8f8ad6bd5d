import {act, fireEvent, screen} from '@testing-library/react-native';
import {buildCartridge, buildPrinter, buildWorkspace} from '../../../dev/testing/builders';
import {buildAutoReadPrinter, buildMarker} from '../../../dev/testing/readingBuilders';
import {renderApp} from '../../../dev/testing/renderApp';
import type {TestApp} from '../../../dev/testing/startTestApp';
import type {SyncResponse} from '../../services/api/types';
import type {PrinterFormParams} from './PrinterFormScreen';

const ADDRESS = '192.0.2.24';
const READING = {
  brand: 'Kyocera',
  model: 'Kyocera M5526cdw',
  serialNumber: 'VCF24',
  markers: [
    buildMarker({name: 'TK-5240K', color: 'black', partNumber: 'TK-5240K', levelPct: 91}),
    buildMarker({name: 'Cyan toner', color: 'cyan', levelPct: null}),
    buildMarker({name: 'Drum', supplyType: 'drum', levelPct: 70}),
  ],
};

const press = (name: string | RegExp, role = 'button') =>
  act(async () => fireEvent.press(screen.getByRole(role, {name})));
const type = (label: string, text: string) =>
  act(async () => fireEvent.changeText(screen.getByLabelText(label), text));
const getPrinters = ({store}: TestApp) => Object.values(store.getState().view.printers);
const getCartridges = ({store}: TestApp) => Object.values(store.getState().view.cartridges);

async function renderForm(params?: PrinterFormParams, records?: Partial<SyncResponse>) {
  const app = await renderApp({records, route: {name: 'PrinterForm', params}});
  app.services.printerReader.setReading(ADDRESS, READING);
  return app;
}

async function testAddress(address = ADDRESS) {
  await type('IP address', address);
  await press('Test connection');
}

async function renderTestedForm(records?: Partial<SyncResponse>) {
  const app = await renderForm({startsAutoRead: true}, records);
  await testAddress();
  return app;
}

describe('adding', () => {
  test('an empty name blocks saving', async () => {
    const app = await renderForm();
    await press('Add printer');
    expect(screen.getByText('Fill this in.')).toBeVisible();
    expect(getPrinters(app)).toEqual([]);
  });

  test('opens the new printer', async () => {
    await renderForm();
    await type('Name', ' Library ');
    await press('Add printer');
    expect(await screen.findByRole('heading', {name: 'Library'})).toBeVisible();
  });

  test('an invalid address does not block saving once auto-read is off', async () => {
    const app = await renderForm({startsAutoRead: true});
    await type('Name', 'Library');
    await type('IP address', '192.0');
    await press('Read levels automatically', 'switch');
    await press('Add printer');
    expect(getPrinters(app)).toMatchObject([{auto_read: false, ip_address: null}]);
  });

  test('keeps the form when the save fails', async () => {
    const {services} = await renderForm();
    await type('Name', 'Library');
    services.storage.writes.fail();
    await press('Add printer');
    expect(await screen.findByRole('alert')).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Library');
  });

  test('asks before discarding what was typed', async () => {
    await renderForm();
    await type('Name', 'Library');
    await press('Back');
    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('opens the Paywall in place of a second free printer', async () => {
    const app = await renderForm(undefined, {printers: [buildPrinter()]});
    await type('Name', 'Library');
    await press('Add printer');
    expect(screen.getByRole('heading', {name: 'Tonerly Pro'})).toBeOnTheScreen();
    expect(getPrinters(app)).toHaveLength(1);
  });
});

describe('Test connection', () => {
  test('explains an invalid address', async () => {
    await renderForm({startsAutoRead: true});
    await testAddress('192.0.2');
    expect(screen.getByText(/four numbers from 0 to 255/)).toBeVisible();
  });

  test('sends the normalized address and the community', async () => {
    const {services} = await renderForm({startsAutoRead: true});
    await press('Advanced');
    await type('SNMP community', 'office');
    await testAddress('192,000,002,024');
    expect(services.printerReader.targets).toMatchObject([
      {address: ADDRESS, snmpCommunity: 'office'},
    ]);
  });

  test('shows a failure', async () => {
    const {services} = await renderForm({startsAutoRead: true});
    services.printerReader.setFailure(ADDRESS, 'refused');
    await testAddress();
    expect(screen.getByText(/It refused the connection/)).toBeVisible();
  });

  test('fills in the brand and the model, and keeps a typed name', async () => {
    await renderForm({startsAutoRead: true});
    await type('Name', 'Library');
    await testAddress();
    const values = ['Name', 'Brand', 'Model'].map(
      label => screen.getByLabelText(label).props.value,
    );
    expect(values).toEqual(['Library', 'Kyocera', 'M5526cdw']);
  });

  test('creates the selected cartridges, with a level only where one is reported', async () => {
    const app = await renderTestedForm();
    await type('Cyan part number', 'TK-5240C');
    await press('Add printer and 2 cartridges');
    expect(getCartridges(app)).toMatchObject([
      {
        name: 'Black',
        part_number: 'TK-5240K',
        level_pct: 91,
        level_source: 'auto',
        marker_index: 0,
      },
      {name: 'Cyan', part_number: 'TK-5240C', level_source: 'manual', level_unreported: true},
    ]);
  });

  test('an unticked cartridge needs no part number', async () => {
    const app = await renderTestedForm();
    await press(/^Cyan/, 'checkbox');
    await press('Add printer and 1 cartridge');
    expect(getCartridges(app)).toHaveLength(1);
  });

  test('suggests a missing part number from a printer of the same model', async () => {
    const twin = buildPrinter({brand: 'Kyocera', model: 'M5526cdw'});
    const cartridges = [buildCartridge(twin, {name: 'Cyan', part_number: 'TK-5240C'})];
    await renderTestedForm({
      workspace: buildWorkspace({plan: 'pro'}),
      printers: [twin],
      cartridges,
    });
    expect(screen.getByLabelText('Cyan part number')).toHaveDisplayValue('TK-5240C');
  });

  test('its result is withdrawn when the address changes', async () => {
    await renderTestedForm();
    await type('IP address', '192.0.2.25');
    expect(screen.queryByText('TK-5240K')).toBeNull();
  });

  test('a result that arrives after the address has changed is ignored', async () => {
    const {services} = await renderForm({startsAutoRead: true});
    services.printerReader.reads.stall();
    await testAddress();
    await type('IP address', '192.0.2.25');
    await act(async () => services.printerReader.reads.resume());
    expect(screen.queryByText('TK-5240K')).toBeNull();
  });

  test('runs again on returning from Settings with access granted', async () => {
    const {services} = await renderForm({startsAutoRead: true});
    services.printerDiscovery.access = 'denied';
    await testAddress();
    await press('Open Settings');
    services.printerDiscovery.access = 'granted';
    await act(async () => services.lifecycle.setForeground(true));
    expect(screen.getByText('TK-5240K')).toBeVisible();
  });
});

describe('editing', () => {
  const printer = buildAutoReadPrinter({brand: 'HP', model: 'M404', device_id: 'uuid=;serial=OLD'});
  const records = {printers: [printer], cartridges: [buildCartridge(printer)]};

  test('sends only the changed field', async () => {
    const {runtime} = await renderForm({printerId: printer.id}, records);
    const saveEdits = jest.spyOn(runtime.sync, 'saveEdits');
    await type('Location', 'Reception');
    await press('Save');
    expect(saveEdits.mock.calls[0][0].map(edit => 'body' in edit && edit.body)).toEqual([
      {location: 'Reception', updated_at: expect.any(String)},
    ]);
  });

  test('a new address is read after saving, and another device there writes no level', async () => {
    const app = await renderForm({printerId: printer.id}, records);
    await type('IP address', ADDRESS);
    await press('Save');
    expect(getPrinters(app)).toMatchObject([
      {ip_address: ADDRESS, last_read_error: 'device_mismatch'},
    ]);
    expect(getCartridges(app)).toMatchObject([{level_pct: 50}]);
  });

  test('saving a test of another device, after its warning, switches to that device', async () => {
    const app = await renderForm({printerId: printer.id}, records);
    await testAddress();
    expect(screen.getByText(/This is not the printer that Front desk/)).toBeVisible();
    await press(/^Cyan/, 'checkbox');
    await press('Save');
    expect(getPrinters(app)).toMatchObject([{brand: 'Kyocera', device_id: 'uuid=;serial=VCF24'}]);
    expect(getCartridges(app)).toMatchObject([{level_pct: 91}]);
  });

  test('says so when the printer no longer exists', async () => {
    await renderForm({printerId: printer.id});
    expect(screen.getByText('This printer was deleted')).toBeVisible();
  });
});
