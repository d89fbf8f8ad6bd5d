import {buildCartridge, buildPrinter} from '../../../dev/testing/builders';
import {buildAutoReadPrinter, buildMarker} from '../../../dev/testing/readingBuilders';
import {startTestApp, type TestApp} from '../../../dev/testing/startTestApp';
import type {Cartridge, Printer} from '../../services/api/types';
import {waitForState} from '../../sync/state/syncState';
import {saveLevel} from '../cartridges/cartridgeThunks';
import {updatePrinter} from '../printers/printerThunks';
import {readPrinterNow, refreshPrinters} from './autoReadThunks';

const ADDRESS = '192.0.2.1';
const OTHER_ADDRESS = '192.0.2.2';
const printer = buildAutoReadPrinter({ip_address: ADDRESS});
const otherPrinter = buildAutoReadPrinter({name: 'Library', ip_address: OTHER_ADDRESS});
const black = buildCartridge(printer, {name: 'Black'});
const cyan = buildCartridge(printer, {name: 'Cyan'});
const otherBlack = buildCartridge(otherPrinter);

async function startApp(printers: Printer[] = [printer], cartridges: Cartridge[] = [black, cyan]) {
  const app = await startTestApp({records: {printers, cartridges}});
  return {
    ...app,
    reader: app.services.printerReader,
    saveEdits: jest.spyOn(app.runtime.sync, 'saveEdits'),
  };
}

const refresh = ({store}: TestApp, isAutomatic = false) =>
  store.dispatch(refreshPrinters({isAutomatic}));
const getPrinter = ({store}: TestApp) => store.getState().view.printers[printer.id];
const getCartridge = ({store}: TestApp, {id}: Cartridge) => store.getState().view.cartridges[id];
const waitForRead = ({store}: TestApp) =>
  waitForState(store, state => printer.id in state.autoRead.activeReads);

describe('refreshPrinters', () => {
  test('stores a reported level as automatic', async () => {
    const app = await startApp();
    await refresh(app);
    expect(getCartridge(app, black)).toMatchObject({level_pct: 60, level_source: 'auto'});
  });

  test('keeps the level of a cartridge whose level is unknown, and flags it', async () => {
    const app = await startApp();
    await refresh(app);
    expect(getCartridge(app, cyan)).toMatchObject({
      level_pct: 50,
      level_source: 'manual',
      level_unreported: true,
    });
  });

  test('skips a printer whose auto-read is off', async () => {
    const app = await startApp([buildPrinter({ip_address: ADDRESS})], []);
    await refresh(app);
    expect(app.reader.targets).toEqual([]);
  });

  test("passes the printer's community and protocol to the reader", async () => {
    const app = await startApp([{...printer, snmp_community: 'office', read_protocol: 'snmp'}]);
    await refresh(app);
    expect(app.reader.targets).toEqual([
      {address: ADDRESS, snmpCommunity: 'office', preferredProtocol: 'snmp'},
    ]);
  });

  test('saves the results of all printers as one mutation', async () => {
    const app = await startApp([printer, otherPrinter], [black, otherBlack]);
    await refresh(app);
    expect(app.saveEdits.mock.calls).toMatchObject([
      [[{type: 'addPrinterReads', body: {length: 2}}]],
    ]);
  });

  test('publishes a result while another printer is silent, without changing the view', async () => {
    const app = await startApp([printer, otherPrinter], [black, otherBlack]);
    const {view} = app.store.getState();
    jest.spyOn(app.reader, 'readPrinter').mockImplementationOnce(() => new Promise(() => {}));
    void refresh(app);
    await waitForState(app.store, state => state.autoRead.refresh?.outcomes.length === 1);
    expect(app.store.getState().view).toBe(view);
  });

  test('reads at most 64 printers at a time', async () => {
    const app = await startApp([
      printer,
      ...Array.from({length: 99}, () => buildAutoReadPrinter({name: 'Z'})),
    ]);
    app.reader.reads.stall();
    void refresh(app);
    await waitForRead(app);
    expect(app.reader.targets).toHaveLength(64);
  });

  test('a manual level entered during the read wins', async () => {
    const app = await startApp();
    app.reader.reads.stall();
    const report = refresh(app);
    await waitForRead(app);
    await new Promise(resolve => setTimeout(resolve, 20));
    await app.store.dispatch(saveLevel(black.id, 25));
    app.reader.reads.resume();
    await report;
    expect(getCartridge(app, black)).toMatchObject({level_pct: 25, level_source: 'manual'});
  });

  test('the next read replaces a manual level', async () => {
    const app = await startApp();
    await app.store.dispatch(saveLevel(black.id, 25));
    await refresh(app);
    expect(getCartridge(app, black).level_pct).toBe(60);
  });

  test('drops a read of an address that was changed meanwhile', async () => {
    const app = await startApp();
    app.reader.reads.stall();
    const report = refresh(app);
    await waitForRead(app);
    await app.store.dispatch(updatePrinter(printer.id, {ip_address: OTHER_ADDRESS}));
    app.reader.reads.resume();
    await report;
    expect(getCartridge(app, black).level_pct).toBe(50);
  });

  test('saves nothing after a sign-out during the read', async () => {
    const app = await startApp();
    app.reader.reads.stall();
    const report = refresh(app);
    await waitForRead(app);
    await app.runtime.sync.endSession('workspace_deleted');
    app.reader.reads.resume();
    await report;
    expect(app.saveEdits).not.toHaveBeenCalled();
  });

  test('a manual refresh that reaches no printer stores the error', async () => {
    const app = await startApp();
    app.reader.setFailure(ADDRESS, 'timeout');
    await refresh(app);
    expect(getPrinter(app).last_read_error).toBe('timeout');
  });

  test('an automatic refresh that reaches no printer stores nothing', async () => {
    const app = await startApp();
    app.reader.setFailure(ADDRESS, 'timeout');
    await refresh(app, true);
    expect(app.saveEdits).not.toHaveBeenCalled();
  });

  test("an automatic refresh that reaches one printer stores the other's error", async () => {
    const app = await startApp([printer, otherPrinter]);
    app.reader.setFailure(ADDRESS, 'refused');
    await refresh(app, true);
    expect(getPrinter(app).last_read_error).toBe('refused');
  });

  test('a refresh joins the one in progress', async () => {
    const app = await startApp();
    await Promise.all([refresh(app, true), refresh(app)]);
    expect(app.reader.targets).toHaveLength(1);
  });

  test('an automatic refresh stores its errors once a manual one has joined it', async () => {
    const app = await startApp();
    app.reader.setFailure(ADDRESS, 'timeout');
    await Promise.all([refresh(app, true), refresh(app)]);
    expect(getPrinter(app).last_read_error).toBe('timeout');
  });
});

describe('local network', () => {
  test('reads nothing on a cellular connection', async () => {
    const app = await startApp();
    app.services.network.setConnection('cellular');
    expect(await refresh(app)).toEqual({blocker: 'not_on_wifi', outcomes: []});
    expect(app.reader.targets).toEqual([]);
  });

  test('reads nothing when access is denied', async () => {
    const app = await startApp();
    app.services.printerDiscovery.access = 'denied';
    expect(await refresh(app)).toEqual({blocker: 'access_denied', outcomes: []});
    expect(app.reader.targets).toEqual([]);
  });

  async function readDuringPrompt(answer: 'granted' | 'denied') {
    const app = await startApp();
    app.services.printerDiscovery.access = 'unknown';
    jest.spyOn(app.reader, 'readPrinter').mockImplementationOnce(async () => {
      app.services.printerDiscovery.access = answer;
      return {isSuccess: false, failure: 'timeout'};
    });
    await app.store.dispatch(readPrinterNow(printer.id));
    return app;
  }

  test('reads again when the prompt was accepted during a failed read', async () => {
    expect(getCartridge(await readDuringPrompt('granted'), black).level_pct).toBe(60);
  });

  test('stores no error when the prompt was declined during a failed read', async () => {
    expect(getPrinter(await readDuringPrompt('denied')).last_read_error).toBeNull();
  });
});

describe('another device at the address', () => {
  async function startWithOtherDevice() {
    const app = await startApp([{...printer, device_id: 'uuid=;serial=OLD'}]);
    app.reader.setReading(ADDRESS, {serialNumber: 'NEW'});
    return app;
  }

  test('writes no level and stores the mismatch', async () => {
    const app = await startWithOtherDevice();
    await refresh(app);
    expect(getCartridge(app, black).level_pct).toBe(50);
    expect(getPrinter(app)).toMatchObject({
      last_read_error: 'device_mismatch',
      device_id: 'uuid=;serial=OLD',
    });
  });

  test('does not count as reached in an automatic refresh', async () => {
    const app = await startWithOtherDevice();
    await refresh(app, true);
    expect(app.saveEdits).not.toHaveBeenCalled();
  });

  test('becomes the printer once accepted', async () => {
    const app = await startWithOtherDevice();
    await app.store.dispatch(readPrinterNow(printer.id, {acceptsOtherDevice: true}));
    expect(getCartridge(app, black).level_pct).toBe(60);
    expect(getPrinter(app)).toMatchObject({last_read_error: null, device_id: 'uuid=;serial=NEW'});
  });
});

describe('a changed protocol', () => {
  const first = buildCartridge(printer, {name: 'BK', marker_index: 0});
  const second = buildCartridge(printer, {name: 'PGBK', marker_index: 1});

  async function readTwiceOverIpp(names: string[]) {
    const app = await startApp([{...printer, read_protocol: 'snmp'}], [first, second]);
    const markers = names.map((name, index) =>
      buildMarker({name, color: 'black', levelPct: 90 - index * 80}),
    );
    app.reader.setReading(ADDRESS, {protocol: 'ipp', markers});
    await refresh(app);
    await refresh(app);
    return [first, second].map(cartridge => getCartridge(app, cartridge));
  }

  test('moves each marker_index to the new order', async () => {
    expect(await readTwiceOverIpp(['PGBK', 'BK'])).toMatchObject([
      {marker_index: 1, level_pct: 10},
      {marker_index: 0, level_pct: 90},
    ]);
  });

  test('writes no level for two blacks that the new list does not tell apart', async () => {
    expect(await readTwiceOverIpp(['Black', 'Black'])).toMatchObject([
      {marker_index: null, level_pct: 50},
      {marker_index: null, level_pct: 50},
    ]);
  });
});
