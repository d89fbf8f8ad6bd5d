import {waitUntil} from '../../dev/waitUntil';
import {createId} from '../../src/utils/ids';
import {expect, test} from './support/fixtures';
import {
  createWorkspace,
  expectStoredOnce,
  sendReplacement,
  startBlockedWrite,
} from './support/writes';

function isUnreachable(serverUrl) {
  return fetch(`${serverUrl}/health`).then(
    () => false,
    () => true,
  );
}

test('SIGTERM finishes the write in flight while it refuses new requests', async ({backend}) => {
  const workspace = await createWorkspace(backend);
  const id = createId();
  const write = await startBlockedWrite(backend.database, () => sendReplacement(workspace, id));

  const exit = backend.server.stop('SIGTERM');
  await waitUntil('a refused request', () => isUnreachable(backend.serverUrl));
  await write.unblockWrite();

  expect(await write.result).toBe(200);
  await exit;
  await backend.server.start();
  await expectStoredOnce(workspace, [id]);
});
