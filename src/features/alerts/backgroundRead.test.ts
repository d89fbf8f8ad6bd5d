import {setTimeout as sleep} from 'node:timers/promises';
import {createFakeServices} from '../../../dev/fakes/createFakeServices';
import {buildCartridge, buildPrinter, buildWorkspace} from '../../../dev/testing/builders';
import {createTestApp, startTestApp} from '../../../dev/testing/startTestApp';
import {ConnectionError} from '../../services/api/errors';
import {signOut} from '../session/sessionThunks';
import {setPhoneAlerts} from './alertThunks';
import {runBackgroundRead} from './backgroundRead';

const ADDRESS = '192.0.2.10';
const PRO = buildWorkspace({plan: 'pro'});
const LAPSED = buildWorkspace({plan: 'pro', pro_expires_at: '2020-01-01T00:00:00.000Z'});
const printer = buildPrinter({auto_read: true, ip_address: ADDRESS});
const cartridge = buildCartridge(printer, {marker_index: 0});
const records = {workspace: PRO, printers: [printer], cartridges: [cartridge]};

function createBackgroundServices(overrides = {}) {
  const services = createFakeServices(overrides);
  services.lifecycle.setForeground(false);
  services.notifications.permission = 'granted';
  services.printerReader.setLevels(ADDRESS, [8]);
  return services;
}

/** A new process over the stored state of `app`, as a headless task gets it. */
function recreateApp({runtime, services: {storage, secureStorage}}, workspace = PRO) {
  runtime.stop();
  const services = createBackgroundServices({storage, secureStorage});
  return createTestApp({records: {...records, workspace}, services});
}

async function createHeadlessApp({cachedWorkspace = PRO, serverWorkspace = PRO} = {}) {
  const app = await startTestApp({
    records: {...records, workspace: cachedWorkspace},
    services: createBackgroundServices(),
  });
  await app.runtime.sync.writeCache();
  return recreateApp(app, serverWorkspace);
}

describe('runBackgroundRead', () => {
  test('starts the runtime, reads the printers and notifies', async () => {
    const {runtime, services} = await createHeadlessApp();
    await runBackgroundRead(runtime);
    expect(services.notifications.shown).toMatchObject([{body: '8% left. Order W2030A.'}]);
  });

  test('does not settle before a slow notification is shown', async () => {
    const {runtime, services} = await createHeadlessApp();
    let isShown = false;
    services.notifications.showNotification = async () => {
      await sleep(100);
      isShown = true;
    };
    await runBackgroundRead(runtime);
    expect(isShown).toBe(true);
  });

  test('stores its read while the server is unreachable', async () => {
    const app = await createHeadlessApp();
    app.api.sendWrite.mockRejectedValue(new ConnectionError());
    await runBackgroundRead(app.runtime);
    const {runtime, store} = recreateApp(app);
    await runtime.start();
    expect(store.getState().view.cartridges[cartridge.id].level_pct).toBe(8);
  });

  test('reads no printer on mobile data', async () => {
    const {runtime, services} = await createHeadlessApp();
    services.network.setConnection('cellular');
    await runBackgroundRead(runtime);
    expect(services.printerReader.targets).toEqual([]);
  });

  test('keeps running when the cached expiry precedes a renewal', async () => {
    const {runtime, services} = await createHeadlessApp({cachedWorkspace: LAPSED});
    const cancelTask = jest.spyOn(services.backgroundTasks, 'cancelTask');
    await runBackgroundRead(runtime);
    expect(services.printerReader.targets).toHaveLength(1);
    expect(cancelTask).not.toHaveBeenCalled();
  });

  test('cancels itself without reading once the server confirms a lapse', async () => {
    const {runtime, services} = await createHeadlessApp({
      cachedWorkspace: LAPSED,
      serverWorkspace: LAPSED,
    });
    const cancelTask = jest.spyOn(services.backgroundTasks, 'cancelTask');
    await runBackgroundRead(runtime);
    expect(services.printerReader.targets).toEqual([]);
    expect(cancelTask).toHaveBeenCalled();
  });
});

describe('watchBackgroundSchedule', () => {
  test.each([
    ['Pro', PRO, true],
    ['free', buildWorkspace(), false],
    ['lapsed', LAPSED, false],
  ])('schedules the task only with a running plan: %s', async (_, workspace, isExpected) => {
    const {services} = await startTestApp({records: {workspace}});
    expect(services.backgroundTasks.isScheduled()).toBe(isExpected);
  });

  test.each([
    ['alerts are turned off', setPhoneAlerts(false)],
    ['the user signs out', signOut()],
  ])('cancels the task when %s', async (_, thunk) => {
    const {services, store} = await startTestApp({records: {workspace: PRO}});
    await store.dispatch(thunk);
    expect(services.backgroundTasks.isScheduled()).toBe(false);
  });
});
