import {getSnapshot} from '../dev/api/accounts';
import {seedPrinter} from '../dev/api/seeding';
import {saveLevel} from '../src/features/cartridges/cartridgeThunks';
import {getRow} from './support/coreActions';
import {expect, test} from './support/fixtures';

const OFFLINE_BANNER = 'Offline – changes will sync';

async function openPrinter(page) {
  await getRow(page, 'Front desk').click();
}

async function saveQuarterLevel(page) {
  await openPrinter(page);
  await getRow(page, 'Black').click();
  await page.getByRole('button', {name: /25%/}).click();
  await expect(getQuarterCartridge(page)).toBeVisible();
}

function getQuarterCartridge(page) {
  return page.getByRole('button', {name: /^Black.*25%/});
}

test('acceptance 10: a level saved offline reaches a second phone after reconnecting', async ({
  backend,
  openPhone,
}) => {
  const owner = await backend.createAccount();
  await seedPrinter(owner);
  const phone = await openPhone({account: owner});
  const secondPhone = await openPhone({account: await backend.createMember(owner)});
  await openPrinter(secondPhone.page);

  await phone.setConnection('offline');
  await saveQuarterLevel(phone.page);
  await expect(phone.page.getByText(OFFLINE_BANNER).last()).toBeVisible();
  await phone.setConnection('wifi');

  await expect(getQuarterCartridge(secondPhone.page)).toBeVisible();
});

test('an offline edit survives a restart and then syncs', async ({backend, openPhone}) => {
  const owner = await backend.createAccount();
  await seedPrinter(owner);
  const phone = await openPhone({account: owner});
  await phone.setConnection('offline');
  await saveQuarterLevel(phone.page);

  await phone.restart();
  await openPrinter(phone.page);
  await expect(getQuarterCartridge(phone.page)).toBeVisible();
  await phone.setConnection('wifi');

  await expect.poll(async () => (await getSnapshot(owner)).cartridges[0].level_pct).toBe(25);
});

test('the banner shows while Wi-Fi is up and the server is down', async ({backend, openPhone}) => {
  const {page} = await openPhone({account: await backend.createAccount()});

  await backend.server.stop();
  await expect(page.getByText(OFFLINE_BANNER)).toBeVisible();
  await backend.server.start();

  await expect(page.getByText(OFFLINE_BANNER)).toBeHidden({timeout: 40_000});
});

test('a save reaches a phone that is connected to another instance', async ({
  backend,
  startApp,
}) => {
  const owner = await backend.createAccount();
  const [{id}] = (await seedPrinter(owner)).cartridges;
  const secondInstance = await backend.startInstance();
  const writer = await startApp({account: owner});
  const reader = await startApp({account: owner, services: {serverUrl: secondInstance.url}});

  await writer.store.dispatch(saveLevel(id, 25));

  await expect.poll(() => reader.store.getState().view.cartridges[id].level_pct).toBe(25);
  await secondInstance.stop();
});
