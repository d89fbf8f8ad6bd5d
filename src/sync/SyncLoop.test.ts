import {waitFor} from '@testing-library/react-native';
import {
  buildCartridge,
  buildPrinter,
  buildSession,
  buildSnapshot,
} from '../../dev/testing/builders';
import {startTestApp} from '../../dev/testing/startTestApp';
import {saveLevel, updateCartridge} from '../features/cartridges/cartridgeThunks';
import {ApiError, ConnectionError} from '../services/api/errors';
import {DAY_MS} from '../utils/dates';

const printer = buildPrinter();
const black = buildCartridge(printer);
const cyan = buildCartridge(printer, {name: 'Cyan'});
const records = {printers: [printer], cartridges: [black, cyan]};

function createApiError(status) {
  return new ApiError(status, {code: 'not_found', message: `Status ${status}`});
}

function getLevel({store}, cartridge) {
  return store.getState().view.cartridges[cartridge.id].level_pct;
}

/** Queues one level per entry of `levels` while the server is unreachable. */
async function startWithQueuedLevels(levels) {
  const app = await startTestApp({records});
  app.api.sendWrite.mockRejectedValue(new ConnectionError());
  for (const [cartridge, levelPct] of levels) {
    await app.store.dispatch(saveLevel(cartridge.id, levelPct));
  }
  await app.runtime.sync.syncNow();
  app.api.sendWrite.mockReset().mockResolvedValue({revision: 9});
  return app;
}

afterEach(() => jest.useRealTimers());

test.each([new ConnectionError(), createApiError(429), createApiError(500), createApiError(503)])(
  'keeps a mutation after %s',
  async error => {
    const app = await startWithQueuedLevels([[black, 10]]);
    app.api.sendWrite.mockRejectedValue(error);
    await app.runtime.sync.syncNow();
    expect(app.store.getState().queue.pending).toHaveLength(1);
  },
);

test.each([403, 404, 422])('rolls a mutation back after status %d', async status => {
  const app = await startWithQueuedLevels([[black, 10]]);
  app.api.sendWrite.mockRejectedValue(createApiError(status));
  await app.runtime.sync.syncNow();
  expect(getLevel(app, black)).toBe(50);
});

test('reports a run of rejections once', async () => {
  const app = await startWithQueuedLevels([
    [black, 10],
    [cyan, 20],
  ]);
  app.api.sendWrite.mockRejectedValue(createApiError(422));
  await app.runtime.sync.syncNow();
  expect(app.store.getState().syncStatus.rejection).toEqual({message: 'Status 422', count: 2});
});

test('sends consecutive level events in one request', async () => {
  const app = await startWithQueuedLevels([
    [black, 10],
    [cyan, 20],
  ]);
  await app.runtime.sync.syncNow();
  expect(app.api.sendWrite.mock.calls.map(([request]) => request.data.length)).toEqual([2]);
});

test('drops only the refused level event of a rejected batch', async () => {
  const app = await startWithQueuedLevels([
    [black, 10],
    [cyan, 20],
    [black, 5],
  ]);
  app.api.sendWrite.mockImplementation(async ({data}) => {
    if (data.some(event => event.cartridge_id === cyan.id)) {
      throw createApiError(404);
    }
    return {revision: 9};
  });
  await app.runtime.sync.syncNow();
  expect([getLevel(app, black), getLevel(app, cyan)]).toEqual([5, 50]);
});

test('retries a mutation with the same idempotency key', async () => {
  const {api, store, runtime} = await startTestApp({records});
  api.sendWrite.mockRejectedValueOnce(new ConnectionError());
  await store.dispatch(updateCartridge(black.id, {ordered: true}));
  await runtime.sync.syncNow();
  await runtime.sync.syncNow();
  const [first, second] = api.sendWrite.mock.calls.map(([request]) => request.idempotencyKey);
  expect(first).toEqual(expect.any(String));
  expect(second).toBe(first);
});

test('keeps an accepted mutation applied until a pull succeeds', async () => {
  const app = await startWithQueuedLevels([[black, 10]]);
  app.api.pullChanges.mockRejectedValue(new ConnectionError());
  await app.runtime.sync.syncNow();
  expect(app.store.getState().queue.pending).toEqual([]);
  expect(getLevel(app, black)).toBe(10);
});

test("pulls a teammate's change while the server fails a write", async () => {
  const app = await startWithQueuedLevels([[black, 10]]);
  app.api.sendWrite.mockRejectedValue(createApiError(500));
  app.setRecords({cartridges: [black, {...cyan, level_pct: 33}]});
  await app.runtime.sync.syncNow();
  expect(getLevel(app, cyan)).toBe(33);
});

test('pushes the queue when the network returns', async () => {
  const app = await startWithQueuedLevels([[black, 10]]);
  app.services.network.setConnection('wifi');
  await waitFor(() => expect(app.api.sendWrite).toHaveBeenCalledTimes(1), {timeout: 300});
});

test('pulls when the app returns to the foreground', async () => {
  const {api, services} = await startTestApp({records});
  services.lifecycle.setForeground(false);
  api.pullChanges.mockClear();
  services.lifecycle.setForeground(true);
  await waitFor(() => expect(api.pullChanges).toHaveBeenCalled());
});

test('retries by itself after a failure', async () => {
  const {api, runtime} = await startTestApp({records});
  jest.useFakeTimers();
  api.pullChanges.mockClear().mockRejectedValueOnce(new ConnectionError());
  await runtime.sync.syncNow();
  await jest.advanceTimersByTimeAsync(1000);
  expect(api.pullChanges).toHaveBeenCalledTimes(2);
});

test('counts as offline while the server is slow', async () => {
  const {api, runtime, store} = await startTestApp({records});
  jest.useFakeTimers();
  api.pullChanges.mockReturnValue(new Promise(() => undefined));
  runtime.sync.syncNow();
  await jest.advanceTimersByTimeAsync(5000);
  expect(store.getState().syncStatus.isOffline).toBe(true);
});

test("stamps an edit with the server's time when the device clock is a day slow", async () => {
  const {api, runtime, store} = await startTestApp({records});
  const serverTime = Date.now() + DAY_MS;
  api.pullChanges.mockResolvedValue(
    buildSnapshot({...records, server_time: new Date(serverTime).toISOString()}),
  );
  await runtime.sync.syncNow();
  await store.dispatch(saveLevel(black.id, 10));
  await runtime.sync.syncNow();
  const [event] = api.sendWrite.mock.calls[0][0].data;
  expect(Math.abs(Date.parse(event.at) - serverTime)).toBeLessThan(60_000);
});

test('keeps the clock offset when the app is suspended during a pull', async () => {
  const {api, runtime, store} = await startTestApp({records});
  jest.useFakeTimers();
  api.pullChanges.mockImplementation(async () => {
    const response = buildSnapshot({...records, server_time: new Date().toISOString()});
    jest.setSystemTime(Date.now() + DAY_MS);
    return response;
  });
  await runtime.sync.syncNow();
  expect(store.getState().clock.offsetMs).toBe(0);
});

test('stamps an edit later than the value that it replaces', async () => {
  const future = new Date(Date.now() + DAY_MS).toISOString();
  const cartridge = {...black, updated_at: future, level_updated_at: future};
  const app = await startTestApp({records: {printers: [printer], cartridges: [cartridge]}});
  await app.store.dispatch(saveLevel(black.id, 10));
  expect(getLevel(app, black)).toBe(10);
});

test('does not count as offline while the first snapshot downloads', async () => {
  const {api, runtime, store} = await startTestApp({session: null});
  jest.useFakeTimers();
  api.pullChanges.mockReturnValue(new Promise(() => undefined));
  await runtime.sync.beginSession(buildSession());
  await jest.advanceTimersByTimeAsync(30_000);
  expect(store.getState().syncStatus.isOffline).toBe(false);
});
