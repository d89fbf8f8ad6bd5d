import {waitUntil} from '../../dev/waitUntil';
import {selectIsOffline} from '../../src/features/workspace/workspaceSelectors';
import {createId} from '../../src/utils/ids';
import {expect, test} from './support/fixtures';
import {
  createWorkspace,
  expectStoredOnce,
  saveReplacement,
  sendReplacement,
  startBlockedWrite,
  waitForEmptyQueue,
} from './support/writes';

async function getHealthStatus({serverUrl}) {
  return (await fetch(`${serverUrl}/health`)).status;
}

async function retryUntilAccepted(workspace, id) {
  await expect.poll(() => sendReplacement(workspace, id)).toBe(200);
}

test('a save during a database outage is stored after it, without a restart', async ({
  backend,
  databaseProxy,
  startApp,
}) => {
  const workspace = await createWorkspace(backend);
  const app = await startApp({account: workspace.owner});

  databaseProxy.setMode('refuse');
  const id = await saveReplacement(app, workspace);
  await waitUntil('the offline state', () => selectIsOffline(app.store.getState()));
  expect(await getHealthStatus(backend)).toBe(503);
  databaseProxy.setMode('forward');

  await waitForEmptyQueue(app);
  await expectStoredOnce(workspace, [id]);
});

test('a connection cut inside a transaction gives 503, and the retry is stored once', async ({
  backend,
  databaseProxy,
}) => {
  const workspace = await createWorkspace(backend);
  const id = createId();
  const write = await startBlockedWrite(backend.database, () => sendReplacement(workspace, id));

  databaseProxy.setMode('refuse');
  expect(await write.result).toBe(503);
  await write.unblockWrite();
  databaseProxy.setMode('forward');

  await retryUntilAccepted(workspace, id);
  await expectStoredOnce(workspace, [id]);
});

test('a lost COMMIT response gives 503, and the retry changes nothing', async ({
  backend,
  databaseProxy,
}) => {
  const workspace = await createWorkspace(backend);
  const id = createId();

  databaseProxy.setMode('dropResponses', 'COMMIT');
  expect(await sendReplacement(workspace, id)).toBe(503);
  expect(await backend.database.query('SELECT id FROM replacements')).toHaveLength(1);
  databaseProxy.setMode('forward');

  await retryUntilAccepted(workspace, id);
  await expectStoredOnce(workspace, [id]);
});

test('a database that stops answering gives 503, and the retry is stored once', async ({
  backend,
  databaseProxy,
}) => {
  const workspace = await createWorkspace(backend);
  const id = createId();
  const write = await startBlockedWrite(backend.database, () => sendReplacement(workspace, id));

  databaseProxy.setMode('stall');
  await write.unblockWrite();
  expect(await Promise.all([write.result, getHealthStatus(backend)])).toEqual([503, 503]);
  databaseProxy.setMode('forward');

  await retryUntilAccepted(workspace, id);
  await expectStoredOnce(workspace, [id]);
});
