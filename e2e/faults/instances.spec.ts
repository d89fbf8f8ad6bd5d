import {createApiClient, unwrapResponse} from '../../dev/api/apiClient';
import {seedLevel} from '../../dev/api/seeding';
import {createId} from '../../src/utils/ids';
import {expect, getPort, test} from './support/fixtures';
import {
  createWorkspace,
  expectStoredOnce,
  saveReplacement,
  sendReplacement,
  startBlockedWrite,
  waitForEmptyQueue,
} from './support/writes';

/** The app is connected to `instance`. `failOver` kills it, which leaves `backend.server`. */
async function startCluster(backend, startApp, startProxy) {
  const workspace = await createWorkspace(backend);
  const instance = await backend.startInstance();
  const loadBalancer = await startProxy(instance.url);
  const serverUrl = new URL(loadBalancer.url).origin;
  const app = await startApp({account: workspace.owner, services: {serverUrl}});
  async function failOver() {
    await instance.stop('SIGKILL');
    loadBalancer.setTargetPort(getPort(backend.serverUrl));
  }
  return {workspace, app, failOver};
}

test('a save in flight on a killed instance is stored once by the other', async ({
  backend,
  startApp,
  startProxy,
}) => {
  const {workspace, app, failOver} = await startCluster(backend, startApp, startProxy);
  const write = await startBlockedWrite(backend.database, () => saveReplacement(app, workspace));

  await failOver();
  await write.unblockWrite();

  await waitForEmptyQueue(app);
  await expectStoredOnce(workspace, [await write.result]);
});

test('live updates continue on the other instance', async ({backend, startApp, startProxy}) => {
  const {workspace, app, failOver} = await startCluster(backend, startApp, startProxy);

  await failOver();

  // The pull after the reconnection can deliver the first write, but not the second.
  for (const id of [createId(), createId()]) {
    await sendReplacement(workspace, id);
    await expect.poll(() => app.store.getState().view.replacements).toHaveProperty(id);
  }
});

test('an alert that a killed instance recorded is e-mailed by the other', async ({backend}) => {
  const {owner, cartridgeId} = await createWorkspace(backend);
  await unwrapResponse(owner.api.PATCH('/account', {body: {email_alerts: true}}));
  const instance = await backend.startInstance({env: {DIGEST_DELAY_SECONDS: '3600'}});
  const api = createApiClient(instance.url, owner.session.token);
  await seedLevel({...owner, api}, cartridgeId, 10);

  await instance.stop('SIGKILL');

  const digest = await backend.inbox.waitForMessage(owner.email, /running low/);
  expect(digest.text).toContain('W2030A');
});
