import {getSnapshot, type Account} from '../dev/api/accounts';
import {seedLevel, seedPrinter, seedPrinters} from '../dev/api/seeding';
import {getButton, getRow} from './support/coreActions';
import {expect, test} from './support/fixtures';
import type {Phone} from './support/phone';
import {openTab} from './support/planActions';

const CYAN = {name: 'Cyan', part_number: 'W2031A', level_pct: 30, threshold_pct: 20};

function getNotifications(phone: Phone) {
  return phone.withServices(({notifications}) => notifications.shown);
}

async function getNotificationTitles(phone: Phone) {
  return (await getNotifications(phone)).map(({title}) => title);
}

async function waitForLevel(account: Account, levelPct: number) {
  await expect
    .poll(async () => (await getSnapshot(account)).cartridges[0].level_pct)
    .toBe(levelPct);
}

async function lowerCyanTo10({page}: Phone) {
  await getRow(page, 'Front desk').click();
  await getRow(page, 'Cyan').click();
  await getButton(page, 'Set to 10%').click();
}

test('acceptance 7: a drop notifies once, and a further drop does not', async ({
  backend,
  openPhone,
}) => {
  const owner = await backend.createAccount({isPro: true});
  await seedPrinter(owner, {cartridges: [CYAN]});
  const phone = await openPhone({account: owner, notificationPermission: 'granted'});

  await lowerCyanTo10(phone);
  await waitForLevel(owner, 10);
  expect(await getNotifications(phone)).toMatchObject([
    {title: 'Front desk: Cyan is low', body: '10% left. Order W2031A.'},
  ]);

  await getRow(phone.page, 'Cyan').click();
  for (let step = 0; step < 5; step++) {
    await getButton(phone.page, 'Decrease Level').click();
  }
  await getButton(phone.page, 'Save 5%').click();
  await waitForLevel(owner, 5);
  expect(await getNotifications(phone)).toHaveLength(1);
});

test('an offline drop is not repeated by a restart or its sync', async ({backend, openPhone}) => {
  const owner = await backend.createAccount({isPro: true});
  await seedPrinter(owner, {cartridges: [CYAN]});
  const phone = await openPhone({account: owner, notificationPermission: 'granted'});
  await phone.setConnection('offline');
  await lowerCyanTo10(phone);
  await expect.poll(() => getNotifications(phone)).toHaveLength(1);

  await phone.restart();
  await phone.setConnection('wifi');

  await waitForLevel(owner, 10);
  await expect(phone.page.getByText('Offline – changes will sync')).toHaveCount(0);
  expect(await getNotifications(phone)).toEqual([]);
});

test("a teammate's drop notifies this phone, and a tap opens the printer", async ({
  backend,
  openPhone,
}) => {
  const owner = await backend.createAccount({isPro: true});
  const member = await backend.createMember(owner);
  const printer = await seedPrinter(owner, {cartridges: [CYAN]});
  const phone = await openPhone({account: owner, notificationPermission: 'granted'});

  await seedLevel(member, printer.cartridges[0].id, 0);

  await expect.poll(() => getNotificationTitles(phone)).toEqual(['Front desk: Cyan is out']);
  await phone.openLink((await getNotifications(phone))[0].url);
  await expect(phone.page.getByRole('heading', {name: 'Front desk'})).toBeVisible();
});

test('drops from before sign-in do not notify', async ({backend, openPhone}) => {
  const owner = await backend.createAccount({isPro: true});
  const {cartridges} = await seedPrinter(owner, {cartridges: [CYAN, {name: 'Black'}]});
  await seedLevel(owner, cartridges[0].id, 10);
  const phone = await openPhone({account: owner, notificationPermission: 'granted'});

  await seedLevel(owner, cartridges[1].id, 10);

  await expect.poll(() => getNotificationTitles(phone)).toEqual(['Front desk: Black is low']);
});

test('a background read makes one notification for the drops of several printers', async ({
  backend,
  startApp,
}) => {
  const owner = await backend.createAccount({isPro: true});
  const addresses = ['192.0.2.101', '192.0.2.102'];
  await seedPrinters(
    owner,
    addresses.map(ip_address => ({name: ip_address, auto_read: true, ip_address})),
  );
  const app = await startApp();
  const {backgroundTasks, lifecycle, notifications, printerReader} = app.services;
  notifications.permission = 'granted';
  lifecycle.setForeground(false);
  await app.sync.beginSession(owner.session);
  await app.sync.syncNow();
  addresses.forEach(address => printerReader.setLevels(address, [8]));

  await backgroundTasks.runTask();

  expect(notifications.shown).toMatchObject([
    {title: '2 cartridges to reorder', url: 'tonerly://reorder'},
  ]);
  expect((await getSnapshot(owner)).cartridges.map(({level_pct}) => level_pct)).toEqual([8, 8]);
});

test('the e-mail alerts switch is stored on the server', async ({backend, openPhone}) => {
  const owner = await backend.createAccount({isPro: true});
  const {page} = await openPhone({account: owner});
  await openTab(page, 'Settings');
  const emailSwitch = page.getByRole('switch', {name: 'E-mail alerts'});
  await expect(emailSwitch).toBeChecked();

  await emailSwitch.click();

  await expect.poll(async () => (await getSnapshot(owner)).members[0].email_alerts).toBe(false);
  await expect(emailSwitch).not.toBeChecked();
});
