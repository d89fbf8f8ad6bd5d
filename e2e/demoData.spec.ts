import {getSnapshot, signIn} from '../dev/api/accounts';
import {PRO_FLEET} from '../dev/demo/demoFleet';
import {loadDemoData} from '../dev/demo/loadDemoData';
import {TEST_LOGINS} from '../dev/demo/testLogins';
import {startBackend} from './support/backend';
import {expect, test as base} from './support/fixtures';

// The test logins have fixed addresses, so each test needs a database of its own.
const test = base.extend({
  async backend({}, provide) {
    const backend = await startBackend();
    await loadDemoData(backend);
    await provide(backend);
    await backend.stop();
  },
});

test('the demo member sees the Pro fleet at its stated levels', async ({backend}) => {
  const member = await signIn(backend, TEST_LOGINS.member.email);

  const {cartridges} = await getSnapshot(member);

  const expectedLevels = PRO_FLEET.flatMap(printer =>
    printer.cartridges.map(({partNumber, levelPct}) => [partNumber, levelPct]),
  );
  const levels = cartridges.map(({part_number, level_pct}) => [part_number, level_pct]);
  expect(Object.fromEntries(levels)).toEqual(Object.fromEntries(expectedLevels));
});

test('loading the demo data again changes nothing', async ({backend}) => {
  const owner = await signIn(backend, TEST_LOGINS.owner.email);
  const {revision} = await getSnapshot(owner);

  await loadDemoData(backend);

  expect((await getSnapshot(owner)).revision).toBe(revision);
});
