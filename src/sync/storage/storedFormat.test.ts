// Each fixture is a phone's storage as one format version wrote it: a dark appearance, a printer
// with one cartridge and one replacement, and a queued level of 10 and ordered mark.
import {createFakeServices} from '../../../dev/fakes/createFakeServices';
import {createFakeSecureStorage, createFakeStorage} from '../../../dev/fakes/fakeStorage';
import {createTestApp} from '../../../dev/testing/startTestApp';
import {ConnectionError} from '../../services/api/errors';
import version1 from './fixtures/version1.json';

test.each([[1, version1]])('storage of format version %d opens whole', async (_, fixture) => {
  const services = createFakeServices({
    storage: createFakeStorage(new Map(Object.entries(fixture.storage))),
    secureStorage: createFakeSecureStorage(new Map(Object.entries(fixture.secureStorage))),
  });
  const {api, runtime, store} = createTestApp({services});
  api.sendWrite.mockRejectedValue(new ConnectionError());

  await runtime.start();

  const {session, preferences, view, queue} = store.getState();
  expect({
    email: session.current.email,
    appearance: preferences.appearance,
    printers: Object.values(view.printers),
    cartridges: Object.values(view.cartridges),
    replacements: Object.values(view.replacements),
    pendingCount: queue.pending.length,
  }).toMatchObject({
    email: 'owner@example.com',
    appearance: 'dark',
    printers: [{name: 'Büro'}],
    cartridges: [{level_pct: 10, ordered: true}],
    replacements: [{cost: '80.00'}],
    pendingCount: 2,
  });
});
