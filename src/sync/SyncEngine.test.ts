import {
  buildCartridge,
  buildPrinter,
  buildReplacement,
  buildSession,
  MEMBER_USER_ID,
} from '../../dev/testing/builders';
import {createTestApp, startTestApp} from '../../dev/testing/startTestApp';
import {saveLevel} from '../features/cartridges/cartridgeThunks';
import {preferencesChanged} from '../features/preferences/preferencesSlice';
import {ConnectionError} from '../services/api/errors';
import {StorageError} from '../services/storage/createEncryptedStorage';
import {waitForState} from './state/syncState';

const printer = buildPrinter({name: 'Confidential printer'});
const cartridge = buildCartridge(printer);
const records = {printers: [printer], cartridges: [cartridge]};
const memberSession = buildSession({user_id: MEMBER_USER_ID, email: 'member@example.com'});

function disconnectServer({api}) {
  api.sendWrite.mockRejectedValue(new ConnectionError());
  api.pullChanges.mockRejectedValue(new ConnectionError());
}

function getLevel({store}) {
  return store.getState().view.cartridges[cartridge.id]?.level_pct;
}

function getQueueKeys({services}) {
  return [...services.storage.entries.keys()].filter(key => key.startsWith('queue/'));
}

async function startWithPendingEdit() {
  const app = await startTestApp({records});
  await app.runtime.sync.writeCache();
  disconnectServer(app);
  await app.store.dispatch(saveLevel(cartridge.id, 10));
  return app;
}

/** Kills `app`, and creates an offline one on the same storage. */
function recreateApp(app) {
  app.runtime.stop();
  const next = createTestApp({records, services: app.services});
  disconnectServer(next);
  return next;
}

async function restartApp(app) {
  const next = recreateApp(app);
  await next.runtime.start();
  return next;
}

async function startUntilReadFails({runtime, store}) {
  runtime.start();
  await waitForState(store, state => state.syncStatus.hasReadFailure);
}

afterEach(() => jest.useRealTimers());

describe('after a restart without a connection', () => {
  test('the cache is shown', async () => {
    const app = await startTestApp({records});
    await app.runtime.sync.writeCache();
    expect((await restartApp(app)).store.getState().view.printers).toEqual({[printer.id]: printer});
  });

  test('the replacements are shown', async () => {
    const replacement = buildReplacement(cartridge);
    const app = await startTestApp({records: {...records, replacements: [replacement]}});
    await app.runtime.sync.writeCache();
    const {view} = (await restartApp(app)).store.getState();
    expect(view.replacements).toEqual({[replacement.id]: replacement});
  });

  test('a pending edit is applied', async () => {
    expect(getLevel(await restartApp(await startWithPendingEdit()))).toBe(10);
  });

  test('new edits follow the stored ones', async () => {
    const app = await restartApp(await startWithPendingEdit());
    await app.store.dispatch(saveLevel(cartridge.id, 5));
    const {pending} = (await restartApp(app)).store.getState().queue;
    expect(pending.map(({body}) => body.level_pct)).toEqual([10, 5]);
  });

  test('a synced edit is applied although the cache was not written', async () => {
    const app = await startTestApp({records});
    await app.runtime.sync.writeCache();
    await app.store.dispatch(saveLevel(cartridge.id, 10));
    await app.runtime.sync.syncNow();
    expect(getLevel(await restartApp(app))).toBe(10);
  });

  test('nothing is written again', async () => {
    const app = await startTestApp({records});
    await app.runtime.sync.writeCache();
    const entriesBefore = new Map(app.services.storage.entries);
    await (await restartApp(app)).runtime.sync.writeCache();
    expect(app.services.storage.entries).toEqual(entriesBefore);
  });
});

describe('storage', () => {
  test('holds no readable record or token', async () => {
    const {services} = await startWithPendingEdit();
    const decoded = [...services.storage.entries.values()]
      .map(value => value + Buffer.from(value, 'base64').toString())
      .join();
    expect(decoded).not.toMatch(/Confidential|level_pct|test-token/);
  });

  test('drops a synced edit from the queue once the cache is written', async () => {
    const app = await startTestApp({records});
    await app.store.dispatch(saveLevel(cartridge.id, 10));
    await app.runtime.sync.syncNow();
    await app.runtime.sync.writeCache();
    expect(getQueueKeys(app)).toEqual([]);
  });

  test('keeps a synced edit in the queue while the cache cannot be written', async () => {
    const app = await startTestApp({records});
    await app.store.dispatch(saveLevel(cartridge.id, 10));
    await app.runtime.sync.syncNow();
    jest.spyOn(app.services.storage, 'setMany').mockRejectedValue(new Error('Disk full'));
    await app.runtime.sync.writeCache();
    expect(getQueueKeys(app)).not.toEqual([]);
  });

  test('a failed queue write rejects the save and changes nothing', async () => {
    const app = await startTestApp({records});
    app.services.storage.writes.fail();
    await expect(app.store.dispatch(saveLevel(cartridge.id, 10))).rejects.toThrow(StorageError);
    expect(getLevel(app)).toBe(50);
  });

  test('a save does not wait for a cache write', async () => {
    const app = await startTestApp({records});
    const setMany = jest.spyOn(app.services.storage, 'setMany');
    await new Promise(resolve => {
      setMany.mockImplementationOnce(() => new Promise(resolve));
      app.runtime.sync.writeCache();
    });
    await app.store.dispatch(saveLevel(cartridge.id, 10));
    expect(getLevel(app)).toBe(10);
  });

  test('a failed read erases nothing', async () => {
    const app = recreateApp(await startWithPendingEdit());
    app.services.storage.reads.fail();
    await startUntilReadFails(app);
    app.services.storage.reads.resume();
    await app.runtime.sync.writeCache();
    app.runtime.sync.resumeFailedReads('retry');
    await app.runtime.start();
    expect(getLevel(app)).toBe(10);
  });

  test('a read that takes a minute erases nothing', async () => {
    const app = recreateApp(await startWithPendingEdit());
    jest.useFakeTimers();
    app.services.storage.reads.stall();
    app.runtime.start();
    await jest.advanceTimersByTimeAsync(60_000);
    jest.useRealTimers();
    app.services.storage.reads.resume();
    await app.runtime.start();
    expect(getLevel(app)).toBe(10);
  });

  test('discarding a corrupt cache keeps the queue and resets the cursor', async () => {
    const app = recreateApp(await startWithPendingEdit());
    app.services.storage.entries.set('cache/history#0', 'corrupt');
    await startUntilReadFails(app);
    app.runtime.sync.resumeFailedReads('discard');
    await app.runtime.start();
    expect(app.store.getState().queue.pending).toHaveLength(1);
    expect(app.store.getState().records.revision).toBeNull();
  });
});

describe('ending a session', () => {
  test('erases the stored cache and session', async () => {
    const app = await startWithPendingEdit();
    await app.runtime.sync.endSession('signed_out');
    const {session, view} = (await restartApp(app)).store.getState();
    expect([session.current, view.printers]).toEqual([null, {}]);
  });

  test('keeps the preferences', async () => {
    const app = await startTestApp({records});
    app.store.dispatch(preferencesChanged({appearance: 'dark'}));
    await app.runtime.sync.endSession('signed_out');
    expect((await restartApp(app)).store.getState().preferences.appearance).toBe('dark');
  });

  test.each(['signed_out', 'session_expired'])(
    'by %s keeps the queue for that user',
    async reason => {
      const {runtime, store} = await startWithPendingEdit();
      await runtime.sync.endSession(reason);
      await runtime.sync.beginSession(buildSession());
      expect(store.getState().queue.pending).toHaveLength(1);
    },
  );

  test.each(['workspace_deleted', 'membership_ended'])('by %s erases the queue', async reason => {
    const app = await startWithPendingEdit();
    await app.runtime.sync.endSession(reason);
    expect(getQueueKeys(app)).toEqual([]);
  });

  test('hides the queue from the next user', async () => {
    const {runtime, store} = await startWithPendingEdit();
    await runtime.sync.endSession('session_expired');
    await runtime.sync.beginSession(memberSession);
    expect(store.getState().queue.pending).toEqual([]);
  });

  test('keeps the stored queue when another user signs in', async () => {
    const app = await startWithPendingEdit();
    await app.runtime.sync.endSession('signed_out');
    await app.runtime.sync.beginSession(memberSession);
    expect(getQueueKeys(app)).not.toEqual([]);
  });

  test('erases the queue of a deleted account when its address signs in again', async () => {
    const app = await startWithPendingEdit();
    await app.runtime.sync.endSession('signed_out');
    await app.runtime.sync.beginSession(buildSession({user_id: 'new', workspace_id: 'new'}));
    expect(getQueueKeys(app)).toEqual([]);
  });

  test('discards a pull that arrives afterwards', async () => {
    const {api, runtime, store} = await startTestApp({records});
    const pullChanges = api.pullChanges.getMockImplementation();
    api.pullChanges.mockImplementation(async () => {
      await runtime.sync.endSession('signed_out');
      return pullChanges();
    });
    await runtime.sync.syncNow();
    expect(store.getState().view.printers).toEqual({});
  });
});
