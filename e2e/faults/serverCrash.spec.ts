import {getSnapshot} from '../../dev/api/accounts';
import {waitUntil} from '../../dev/waitUntil';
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

const CLIENT_COUNT = 4;
const CRASH_COUNT = 3;
const WRITES_PER_CRASH = 20;

/** Resolves to the id of the write that got no response. */
async function writeUntilDisconnected(workspace, acknowledgedIds) {
  for (;;) {
    const id = createId();
    const status = await sendReplacement(workspace, id).catch(() => null);
    if (status === null) {
      return id;
    }
    expect(status).toBe(200);
    acknowledgedIds.push(id);
  }
}

async function crashDuringWrites(server, workspace) {
  const acknowledgedIds = [];
  const interruptedIds = [];
  for (let crashNumber = 1; crashNumber <= CRASH_COUNT; crashNumber++) {
    const clients = Array.from({length: CLIENT_COUNT}, () =>
      writeUntilDisconnected(workspace, acknowledgedIds),
    );
    await waitUntil('writes', () => acknowledgedIds.length >= crashNumber * WRITES_PER_CRASH);
    await server.stop('SIGKILL');
    interruptedIds.push(...(await Promise.all(clients)));
    await server.start();
  }
  return {acknowledgedIds, interruptedIds};
}

test('acknowledged writes survive SIGKILL during concurrent writes', async ({backend}) => {
  const workspace = await createWorkspace(backend);

  const {acknowledgedIds} = await crashDuringWrites(backend.server, workspace);

  const {replacements} = await getSnapshot(workspace.owner);
  expect(replacements.map(({id}) => id)).toEqual(expect.arrayContaining(acknowledgedIds));
});

test('writes that SIGKILL interrupted are stored once after a retry', async ({backend}) => {
  const workspace = await createWorkspace(backend);
  const {acknowledgedIds, interruptedIds} = await crashDuringWrites(backend.server, workspace);

  for (const id of interruptedIds) {
    expect(await sendReplacement(workspace, id)).toBe(200);
  }

  await expectStoredOnce(workspace, [...acknowledgedIds, ...interruptedIds]);
});

test('the app resends a save whose transaction SIGKILL rolled back', async ({
  backend,
  startApp,
}) => {
  const workspace = await createWorkspace(backend);
  const app = await startApp({account: workspace.owner});
  const write = await startBlockedWrite(backend.database, () => saveReplacement(app, workspace));

  await backend.server.stop('SIGKILL');
  await write.unblockWrite();
  expect(await backend.database.query('SELECT id FROM replacements')).toEqual([]);
  await backend.server.start();

  await waitForEmptyQueue(app);
  await expectStoredOnce(workspace, [await write.result]);
});
