import {expect} from '@playwright/test';
import {getSnapshot, type Account} from '../../../dev/api/accounts';
import {seedPrinter} from '../../../dev/api/seeding';
import type {TestDatabase} from '../../../dev/server/database';
import {waitUntil} from '../../../dev/waitUntil';
import {logReplacement} from '../../../src/features/replacements/replacementThunks';
import {selectPendingCount} from '../../../src/features/workspace/workspaceSelectors';
import type {Backend} from '../../support/backend';
import type {HeadlessApp} from '../../support/headlessApp';

const RECOVERY_TIMEOUT_MS = 60_000;

/** One request that writes a replacement, a level event and a stock movement. */
const REPLACEMENT_FIELDS = {
  replaced_on: '2025-06-01',
  stock_use: {part_number: 'W2030A', takes_spare: true},
};

export interface TestWorkspace {
  owner: Account;
  cartridgeId: string;
  initialRevision: number;
}

export async function createWorkspace(backend: Backend): Promise<TestWorkspace> {
  const owner = await backend.createAccount({isPro: true});
  const {cartridges} = await seedPrinter(owner);
  const {revision} = await getSnapshot(owner);
  return {owner, cartridgeId: cartridges[0].id, initialRevision: revision};
}

/** Sends a replacement without an app. `id` is also the idempotency key. */
export async function sendReplacement(workspace: TestWorkspace, id: string): Promise<number> {
  const {response} = await workspace.owner.api.PUT('/replacements/{id}', {
    params: {path: {id}, header: {'Idempotency-Key': id}},
    body: {
      ...REPLACEMENT_FIELDS,
      cartridge_id: workspace.cartridgeId,
      updated_at: new Date().toISOString(),
    },
  });
  return response.status;
}

/** Resolves to the replacement's id when the app has reported the save to its user. */
export function saveReplacement(app: HeadlessApp, {cartridgeId}: TestWorkspace): Promise<string> {
  return app.store.dispatch(logReplacement(cartridgeId, REPLACEMENT_FIELDS));
}

/** Requests no sync, so only the app's own retries can empty the queue. */
export async function waitForEmptyQueue(app: HeadlessApp): Promise<void> {
  const isEmpty = (): boolean => selectPendingCount(app.store.getState()) === 0;
  await waitUntil('an empty queue', isEmpty, RECOVERY_TIMEOUT_MS);
}

/** Asserts that the server holds exactly the replacements `ids`, each whole and committed once. */
export async function expectStoredOnce(workspace: TestWorkspace, ids: string[]): Promise<void> {
  const snapshot = await getSnapshot(workspace.owner);
  const expectedIds = [...ids].sort();
  expect(snapshot.replacements.map(({id}) => id).sort()).toEqual(expectedIds);
  expect(snapshot.stock_movements.map(({id}) => id).sort()).toEqual(expectedIds);
  expect(snapshot.revision).toBe(workspace.initialRevision + ids.length);
}

/**
 * Calls `startWrite`, and resolves when the replacement's transaction is blocked by a table lock.
 * `unblockWrite` releases the lock.
 */
export async function startBlockedWrite<Result>(
  database: TestDatabase,
  startWrite: () => Promise<Result>,
): Promise<{result: Promise<Result>; unblockWrite(): Promise<unknown>}> {
  await database.query('LOCK TABLES stock_movements READ');
  const result = startWrite();
  await waitUntil('a statement that is blocked by the table lock', async () => {
    const rows = await database.query(
      "SELECT 1 FROM information_schema.processlist WHERE db = DATABASE() AND state LIKE 'Waiting for table%lock'",
    );
    return rows.length > 0;
  });
  return {result, unblockWrite: () => database.query('UNLOCK TABLES')};
}
