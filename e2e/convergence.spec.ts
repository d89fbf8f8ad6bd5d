import {AsyncLocalStorage} from 'node:async_hooks';
import {setTimeout as sleep} from 'node:timers/promises';
import fc from 'fast-check';
import {getSnapshot} from '../dev/api/accounts';
import {unwrapResponse} from '../dev/api/apiClient';
import {seedPrinter} from '../dev/api/seeding';
import {waitUntil} from '../dev/waitUntil';
import {
  createCartridge,
  deleteCartridge,
  saveLevel,
  updateCartridge,
} from '../src/features/cartridges/cartridgeThunks';
import {logReplacement} from '../src/features/replacements/replacementThunks';
import {DAY_MS, MINUTE_MS} from '../src/utils/dates';
import {startFaultProxy} from './support/faultProxy';
import {expect, test as baseTest} from './support/fixtures';

const SEEDS = [1, 2, 3, 4, 5];
const STEP_COUNT = 150;
const CLOCK_OFFSETS_MS = [0, DAY_MS, -DAY_MS];
/** Each phone edits its own field of the shared cartridges, so its last edit must survive. */
const FIELD_EDITS = [
  value => ({name: `Name ${value}`}),
  value => ({threshold_pct: value}),
  value => ({unit_cost: `${value}.00`}),
];

// The phones share this process, so each one's asynchronous context carries its clock offset.
const clockOffset = new AsyncLocalStorage<number>();

// A worker fixture gives this file a process of its own. After a fast clock, the process's UUIDs
// stay a day ahead, which would reorder the records of other tests.
const test = baseTest.extend({
  offsetClock: [
    async ({}, provide) => {
      const getRealTime = Date.now;
      Date.now = () => getRealTime() + (clockOffset.getStore() ?? 0);
      await provide();
    },
    {scope: 'worker', auto: true},
  ],
});

async function createPhone(backend, startApp, account, index) {
  const proxy = await startFaultProxy(Number(new URL(backend.serverUrl).port));
  const serverUrl = `http://127.0.0.1:${proxy.port}`;
  const app = await clockOffset.run(CLOCK_OFFSETS_MS[index], () =>
    startApp({account, services: {serverUrl}}),
  );
  await app.sync.writeCache();
  return {index, proxy, app, ownCartridgeIds: []};
}

function createActions(printer, startApp, expected) {
  function setMode(mode) {
    return ({proxy, app}) => {
      proxy.setMode(mode);
      app.services.network.setConnection(mode === 'refuse' ? 'offline' : 'wifi');
    };
  }
  return {
    async saveLevel({app}, cartridgeId, value) {
      await app.store.dispatch(saveLevel(cartridgeId, value));
      expected.levels[cartridgeId].push(value);
    },
    async editField({app, index}, cartridgeId, value) {
      await app.store.dispatch(updateCartridge(cartridgeId, FIELD_EDITS[index](value)));
      Object.assign(expected.fields[cartridgeId], FIELD_EDITS[index](value));
    },
    async tickOrdered({app}, cartridgeId, value) {
      await app.store.dispatch(updateCartridge(cartridgeId, {ordered: value % 2 === 0}));
    },
    async logReplacement({app}, cartridgeId) {
      const stock_use = {part_number: 'W2030A', takes_spare: true};
      const thunk = logReplacement(cartridgeId, {replaced_on: '2025-06-01', stock_use});
      expected.replacementIds.push(await app.store.dispatch(thunk));
      expected.levels[cartridgeId].push(100);
    },
    async createCartridge({app, ownCartridgeIds}) {
      const thunk = createCartridge(printer.id, {name: 'Drum', part_number: 'DR-730'});
      ownCartridgeIds.push(await app.store.dispatch(thunk));
    },
    async deleteCartridge({app, ownCartridgeIds}) {
      for (const id of ownCartridgeIds.splice(0, 1)) {
        await app.store.dispatch(deleteCartridge(id));
      }
    },
    goOffline: setMode('refuse'),
    loseResponses: setMode('dropResponses'),
    goOnline: setMode('forward'),
    writeCache: ({app}) => app.sync.writeCache(),
    async restart(phone) {
      phone.app.stop();
      const {serverUrl, storage, secureStorage} = phone.app.services;
      phone.app = await startApp({services: {serverUrl, storage, secureStorage}});
    },
  };
}

function generateSteps(seed, actionNames, cartridgeIds) {
  const step = fc.record({
    phoneIndex: fc.nat(CLOCK_OFFSETS_MS.length - 1),
    action: fc.constantFrom(...actionNames, 'saveLevel', 'saveLevel', 'editField', 'goOnline'),
    cartridgeId: fc.constantFrom(...cartridgeIds),
    value: fc.nat(100),
    delayMs: fc.nat(15),
  });
  return fc.sample(step, {seed, numRuns: STEP_COUNT, unbiased: true});
}

async function syncAllPhones(phones) {
  phones.forEach(({proxy}) => proxy.setMode('forward'));
  // The first round pushes every queue, and the second pulls what the other phones pushed.
  for (const {app, index} of [...phones, ...phones]) {
    await clockOffset.run(CLOCK_OFFSETS_MS[index], () =>
      waitUntil('a sync', () => app.sync.syncNow()),
    );
  }
}

function indexById(records) {
  return Object.fromEntries(records.map(record => [record.id, record]));
}

async function getLevelEvents(owner, cartridge_id) {
  const query = {cartridge_id, limit: 200};
  return (await unwrapResponse(owner.api.GET('/level-events', {params: {query}}))).events;
}

for (const seed of SEEDS) {
  test(`three phones converge without a lost or doubled edit (seed ${seed})`, async ({
    backend,
    startApp,
  }) => {
    const owner = await backend.createAccount();
    const accounts = [owner, await backend.createMember(owner), await backend.createMember(owner)];
    const printer = await seedPrinter(owner, {cartridges: [{}, {}, {}]});
    const cartridgeIds = printer.cartridges.map(({id}) => id);
    const phones = await Promise.all(
      accounts.map((account, index) => createPhone(backend, startApp, account, index)),
    );
    const expected = {
      levels: Object.fromEntries(cartridgeIds.map(id => [id, [100]])),
      fields: Object.fromEntries(cartridgeIds.map(id => [id, {}])),
      replacementIds: [],
    };
    const actions = createActions(printer, startApp, expected);

    for (const step of generateSteps(seed, Object.keys(actions), cartridgeIds)) {
      await clockOffset.run(CLOCK_OFFSETS_MS[step.phoneIndex], () =>
        actions[step.action](phones[step.phoneIndex], step.cartridgeId, step.value),
      );
      await sleep(step.delayMs);
    }
    await syncAllPhones(phones);

    const snapshot = await getSnapshot(owner);
    const cartridges = indexById(snapshot.cartridges);
    const replacements = indexById(snapshot.replacements);
    const stockMovements = indexById(snapshot.stock_movements);
    for (const {app} of phones) {
      const {view} = app.store.getState();
      expect([view.cartridges, view.replacements, view.stockMovements]).toEqual([
        cartridges,
        replacements,
        stockMovements,
      ]);
    }
    const createdIds = phones.flatMap(phone => phone.ownCartridgeIds);
    expect(Object.keys(cartridges).sort()).toEqual([...cartridgeIds, ...createdIds].sort());
    expect(cartridges).toMatchObject(expected.fields);
    expect(Object.keys(replacements).sort()).toEqual(expected.replacementIds.sort());
    expect(Object.keys(stockMovements).sort()).toEqual(expected.replacementIds);
    for (const id of cartridgeIds) {
      const events = await getLevelEvents(owner, id);
      const newestEvents = events.filter(({at}) => at === events[0].at);
      const oldestTime = Date.parse(events[events.length - 1].at);
      expect(events.map(event => event.level_pct).sort()).toEqual(expected.levels[id].sort());
      expect(newestEvents.map(event => event.level_pct)).toContain(cartridges[id].level_pct);
      expect(oldestTime).toBeGreaterThan(Date.now() - 30 * MINUTE_MS);
    }
    await Promise.all(phones.map(({proxy}) => proxy.stop()));
  });
}
