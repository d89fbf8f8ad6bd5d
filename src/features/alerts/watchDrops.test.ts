import {setImmediate as flushPromises} from 'node:timers/promises';
import {createFakeServices} from '../../../dev/fakes/createFakeServices';
import {
  buildCartridge,
  buildPrinter,
  buildSession,
  buildWorkspace,
} from '../../../dev/testing/builders';
import {createTestApp, startTestApp} from '../../../dev/testing/startTestApp';
import {ConnectionError} from '../../services/api/errors';
import {saveLevel, updateCartridge} from '../cartridges/cartridgeThunks';
import {setPhoneAlerts} from './alertThunks';

const printer = buildPrinter();
const cyan = buildCartridge(printer, {name: 'Cyan', level_pct: 30});
const black = buildCartridge(printer, {name: 'Black', level_pct: 30});
const records = {
  workspace: buildWorkspace({plan: 'pro'}),
  printers: [printer],
  cartridges: [cyan, black],
};

function toDropped(cartridge) {
  return {...cartridge, level_pct: 10, alerted: true, alert_count: 1};
}

async function startApp(overrides = {}) {
  const app = await startTestApp({records: {...records, ...overrides}});
  async function syncAndFlush() {
    await app.runtime.sync.syncNow();
    await flushPromises();
  }
  async function setLevel(levelPct) {
    await app.store.dispatch(saveLevel(cyan.id, levelPct));
    await syncAndFlush();
  }
  return {...app, notifications: app.services.notifications, syncAndFlush, setLevel};
}

async function restartApp({runtime, services: {storage, secureStorage}}, serverRecords) {
  await runtime.sync.writeCache();
  runtime.stop();
  const services = createFakeServices({storage, secureStorage});
  const app = createTestApp({records: serverRecords, services});
  await app.runtime.start();
  await app.runtime.sync.syncNow();
  await flushPromises();
  return services;
}

test('notifies once for a save and its confirmation', async () => {
  const {setLevel, notifications} = await startApp();
  await setLevel(10);
  expect(notifications.shown).toMatchObject([{title: 'Front desk: Cyan is low'}]);
});

test('does not notify for a further drop', async () => {
  const {setLevel, notifications} = await startApp();
  await setLevel(10);
  await setLevel(0);
  expect(notifications.shown).toHaveLength(1);
});

test('notifies again for a drop after a refill', async () => {
  const {setLevel, notifications} = await startApp();
  await setLevel(10);
  await setLevel(100);
  await setLevel(10);
  expect(notifications.shown).toHaveLength(2);
});

test('notifies when a raised threshold makes a cartridge low', async () => {
  const {store, syncAndFlush, notifications} = await startApp();
  await store.dispatch(updateCartridge(cyan.id, {threshold_pct: 40}));
  await syncAndFlush();
  expect(notifications.shown).toHaveLength(1);
});

test('notifies while offline', async () => {
  const {api, setLevel, notifications} = await startApp();
  api.sendWrite.mockRejectedValue(new ConnectionError());
  await setLevel(10);
  expect(notifications.shown).toHaveLength(1);
});

test("makes one notification of teammates' drops in one pull", async () => {
  const {setRecords, syncAndFlush, notifications} = await startApp();
  setRecords({cartridges: [cyan, black].map(toDropped)});
  await syncAndFlush();
  expect(notifications.shown).toMatchObject([{title: 'Front desk: 2 cartridges to reorder'}]);
});

test('does not notify for the first snapshot after sign-in', async () => {
  const {syncAndFlush, notifications} = await startApp({cartridges: [toDropped(cyan)]});
  await syncAndFlush();
  expect(notifications.shown).toEqual([]);
});

test('does not notify for the first snapshot of a joined workspace', async () => {
  const {runtime, setRecords, syncAndFlush, notifications} = await startApp();
  const workspace = buildWorkspace({id: 'other-workspace', plan: 'pro'});
  setRecords({workspace, cartridges: [toDropped(cyan)]});
  await runtime.sync.beginSession(buildSession({workspace_id: workspace.id}));
  await syncAndFlush();
  expect(notifications.shown).toEqual([]);
});

test('does not repeat a queued drop after a restart', async () => {
  const app = await startApp();
  app.api.sendWrite.mockRejectedValue(new ConnectionError());
  await app.setLevel(10);
  const {notifications} = await restartApp(app, records);
  expect(notifications.shown).toEqual([]);
});

test('notifies of a drop that happened while the app was closed', async () => {
  const app = await startApp();
  const {notifications} = await restartApp(app, {...records, cartridges: [toDropped(cyan)]});
  expect(notifications.shown).toHaveLength(1);
});

test.each([
  ['free', buildWorkspace()],
  ['lapsed', buildWorkspace({plan: 'pro', pro_expires_at: '2020-01-01T00:00:00.000Z'})],
])('neither notifies nor prompts in a %s workspace', async (_, workspace) => {
  const {setLevel, notifications} = await startApp({workspace});
  await setLevel(10);
  expect(notifications).toMatchObject({shown: [], requestCount: 0});
});

test('never notifies of a drop that happened while alerts were off', async () => {
  const {store, setLevel, syncAndFlush, notifications} = await startApp();
  await store.dispatch(setPhoneAlerts(false));
  await setLevel(10);
  await store.dispatch(setPhoneAlerts(true));
  await syncAndFlush();
  expect(notifications.shown).toEqual([]);
});

test('prompts for permission at the first drop, not at launch', async () => {
  const {setLevel, notifications} = await startApp();
  await setLevel(25);
  expect(notifications.requestCount).toBe(0);
  await setLevel(10);
  expect(notifications.requestCount).toBe(1);
});

test('defers the prompt for a background drop until the app is opened', async () => {
  const {services, setLevel, notifications} = await startApp();
  services.lifecycle.setForeground(false);
  await setLevel(10);
  expect(notifications.requestCount).toBe(0);
  services.lifecycle.setForeground(true);
  await flushPromises();
  expect(notifications.requestCount).toBe(1);
});

test('notifies of the first drop after one save raised both threshold and level', async () => {
  const {store, notifications, setLevel} = await startApp();
  await store.dispatch(updateCartridge(cyan.id, {threshold_pct: 40, level_pct: 50}));
  await setLevel(25);
  expect(notifications.shown).toHaveLength(1);
});
