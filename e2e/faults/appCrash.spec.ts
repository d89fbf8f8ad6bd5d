import {createFakeSecureStorage, createFakeStorage} from '../../dev/fakes/fakeStorage';
import {waitUntil} from '../../dev/waitUntil';
import {expect, test} from './support/fixtures';
import {
  createWorkspace,
  expectStoredOnce,
  saveReplacement,
  waitForEmptyQueue,
} from './support/writes';

async function startProxiedApp(backend, startApp, startProxy) {
  const workspace = await createWorkspace(backend);
  const proxy = await startProxy(backend.serverUrl);
  const serverUrl = new URL(proxy.url).origin;
  const app = await startApp({account: workspace.owner, services: {serverUrl}});
  await app.sync.writeCache();
  return {workspace, proxy, app};
}

/** Returns a copy of the app's storage, which no unfinished write of the app can reach. */
function killApp({services, stop}) {
  const storage = createFakeStorage(new Map(services.storage.entries));
  const secureStorage = createFakeSecureStorage(new Map(services.secureStorage.entries));
  stop();
  return {storage, secureStorage};
}

async function expectRecovered(app, workspace, id) {
  expect(Object.keys(app.store.getState().view.replacements)).toEqual([id]);
  await waitForEmptyQueue(app);
  await expectStoredOnce(workspace, [id]);
}

test('a save that was queued but not sent is sent after a relaunch', async ({
  backend,
  startApp,
  startProxy,
}) => {
  const {workspace, proxy, app} = await startProxiedApp(backend, startApp, startProxy);
  proxy.setMode('stall');
  const id = await saveReplacement(app, workspace);

  const services = killApp(app);
  await expectStoredOnce(workspace, []);

  await expectRecovered(await startApp({services}), workspace, id);
});

test('a save whose response never arrived is not doubled by a relaunch', async ({
  backend,
  startApp,
  startProxy,
}) => {
  const {workspace, proxy, app} = await startProxiedApp(backend, startApp, startProxy);
  proxy.setMode('dropResponses');
  const id = await saveReplacement(app, workspace);
  await waitUntil('the commit', async () => {
    return (await backend.database.query('SELECT id FROM replacements')).length > 0;
  });

  const services = killApp(app);

  await expectRecovered(await startApp({services}), workspace, id);
});

test('a save that was pulled but not cached is not doubled by a relaunch', async ({
  backend,
  startApp,
  startProxy,
}) => {
  const {workspace, app} = await startProxiedApp(backend, startApp, startProxy);
  const id = await saveReplacement(app, workspace);
  app.services.storage.writes.stall();
  expect(await app.sync.syncNow()).toBe(true);

  const services = killApp(app);

  await expectRecovered(await startApp({services}), workspace, id);
});
