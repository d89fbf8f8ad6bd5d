import {getSnapshot} from '../dev/api/accounts';
import {unwrapResponse} from '../dev/api/apiClient';
import {seedPrinter, seedPrinters} from '../dev/api/seeding';
import {DEMO_ADDRESSES} from '../dev/printers/demoPrinters';
import {EPSON_INKJET, HP_LASER} from '../dev/printers/printerFixtures';
import {getButton, getRow} from './support/coreActions';
import {expect, test} from './support/fixtures';
import type {Phone} from './support/phone';

const UNREACHABLE_MESSAGE = "Couldn't reach printer – enter levels manually";
const CARTRIDGES = [
  {name: 'Black', level_pct: 90},
  {name: 'Cyan', part_number: 'W2031A', level_pct: 40},
];

function buildSeed(ip_address: string, fields = {}) {
  return {auto_read: true, ip_address, cartridges: CARTRIDGES, ...fields};
}

/** For a phone opened on cellular. Joining in the background starts no automatic refresh. */
function joinWifi(phone: Phone) {
  return phone.withServices(({lifecycle, network}) => {
    const {isInForeground} = lifecycle;
    lifecycle.isInForeground = () => false;
    network.setConnection('wifi');
    lifecycle.isInForeground = isInForeground;
  });
}

test('acceptance 8: a refresh stores the reported level and keeps the unknown one', async ({
  backend,
  openPhone,
}) => {
  const owner = await backend.createAccount();
  await seedPrinter(owner, buildSeed(DEMO_ADDRESSES.namelessMarkers));
  const phone = await openPhone({account: owner, connection: 'cellular'});
  const {page} = phone;
  await joinWifi(phone);
  await getButton(page, 'Refresh levels').click();
  await expect(page.getByText('Levels read from 1 printer')).toBeVisible();
  await getRow(page, 'Front desk').click();

  await expect(getRow(page, 'Black')).toHaveAccessibleName(/60%.*Auto/);
  await expect(getRow(page, 'Cyan')).toHaveAccessibleName(/40%.*Manual.*doesn't report/);
  await expect
    .poll(async () => (await getSnapshot(owner)).cartridges)
    .toEqual(
      expect.arrayContaining([
        expect.objectContaining({name: 'Black', level_pct: 60, level_source: 'auto'}),
        expect.objectContaining({name: 'Cyan', level_pct: 40, level_source: 'manual'}),
      ]),
    );
});

test('acceptance 9: Read now on an unreachable printer shows an error, and manual entry works', async ({
  backend,
  openPhone,
}) => {
  const owner = await backend.createAccount();
  await seedPrinter(owner, buildSeed(DEMO_ADDRESSES.silent));
  const phone = await openPhone({account: owner, connection: 'cellular'});
  const {page} = phone;
  await joinWifi(phone);
  await getRow(page, 'Front desk').click();
  await getButton(page, 'Read now').click();

  await expect(page.getByText(UNREACHABLE_MESSAGE)).toBeVisible();
  // The reader's 5 s timeout elapses once.
  expect(await phone.withServices(({printerReader}) => printerReader.targets)).toHaveLength(1);
  await expect
    .poll(async () => (await getSnapshot(owner)).printers)
    .toMatchObject([{last_read_error: 'timeout'}]);
  await getRow(page, 'Black').click();
  await getButton(page, 'Set to 25%').click();
  await expect(getRow(page, 'Black')).toHaveAccessibleName(/25%.*Manual/);
});

test('opening the app reads a stale printer, and a teammate sees the level', async ({
  backend,
  openPhone,
}) => {
  const owner = await backend.createAccount();
  await seedPrinter(owner, buildSeed(DEMO_ADDRESSES.hp));
  const remotePhone = await openPhone({account: owner, connection: 'cellular'});
  await getRow(remotePhone.page, 'Front desk').click();
  await openPhone({account: owner});
  await expect(getRow(remotePhone.page, 'Cyan')).toHaveAccessibleName(/15%, Low.*Auto/);
});

test('an unchanged level adds no history row', async ({backend, openPhone}) => {
  const owner = await backend.createAccount();
  const {cartridges} = await seedPrinter(owner, buildSeed(DEMO_ADDRESSES.hp));
  const getLastReadAt = async () => (await getSnapshot(owner)).printers[0].last_read_at;
  const {page} = await openPhone({account: owner});
  await expect.poll(getLastReadAt).not.toBeNull();
  const firstReadAt = await getLastReadAt();
  await getButton(page, 'Refresh levels').click();
  await expect.poll(getLastReadAt).not.toBe(firstReadAt);

  const query = {cartridge_id: cartridges[0].id};
  const {events} = await unwrapResponse(owner.api.GET('/level-events', {params: {query}}));
  expect(events.map(({level_pct}) => level_pct)).toEqual([64, 90]);
});

test('a refresh shows a result while another printer is silent', async ({backend, openPhone}) => {
  const owner = await backend.createAccount({isPro: true});
  await seedPrinters(owner, [
    buildSeed(DEMO_ADDRESSES.hp),
    buildSeed(DEMO_ADDRESSES.silent, {name: 'Warehouse'}),
  ]);
  const phone = await openPhone({account: owner, connection: 'cellular'});
  const {page} = phone;
  await joinWifi(phone);
  await getButton(page, 'Refresh levels').click();

  await expect(page.getByText('1 of 2')).toBeVisible();
  await expect(page.getByText('64%')).toBeVisible();
  await expect(page.getByText("Couldn't reach Warehouse")).toBeVisible();
});

test('drops on two printers in one refresh give one notification', async ({backend, openPhone}) => {
  const owner = await backend.createAccount({isPro: true});
  await seedPrinters(owner, [
    buildSeed(DEMO_ADDRESSES.hp),
    buildSeed(DEMO_ADDRESSES.brother, {name: 'Accounts'}),
  ]);
  const phone = await openPhone({
    account: owner,
    connection: 'cellular',
    notificationPermission: 'granted',
  });
  await joinWifi(phone);
  await getButton(phone.page, 'Refresh levels').click();
  await expect
    .poll(async () => (await getSnapshot(owner)).cartridges.filter(({alerted}) => alerted))
    .toHaveLength(2);
  expect(await phone.withServices(({notifications}) => notifications.shown)).toHaveLength(1);
});

test.describe('another device answers at the address', () => {
  const seed = buildSeed(DEMO_ADDRESSES.hp, {device_id: `uuid=${EPSON_INKJET.uuid};serial=`});

  async function readOtherDevice(phone: Phone) {
    await joinWifi(phone);
    await getRow(phone.page, 'Front desk').click();
    await getButton(phone.page, 'Read now').click();
    await expect(phone.page.getByText('A different printer answered')).toBeVisible();
    await expect(getRow(phone.page, 'Black')).toHaveAccessibleName(/90%/);
  }

  test('accepting it stores its levels and identity', async ({backend, openPhone}) => {
    const owner = await backend.createAccount();
    await seedPrinter(owner, seed);
    const phone = await openPhone({account: owner, connection: 'cellular'});
    await readOtherDevice(phone);
    await getButton(phone.page, 'Use this printer').click();

    await expect(getRow(phone.page, 'Black')).toHaveAccessibleName(/64%/);
    await expect
      .poll(async () => (await getSnapshot(owner)).printers)
      .toMatchObject([{device_id: expect.stringContaining(HP_LASER.uuid), last_read_error: null}]);
  });

  test('Find my printer moves the printer to its new address', async ({backend, openPhone}) => {
    const owner = await backend.createAccount();
    await seedPrinter(owner, seed);
    const phone = await openPhone({account: owner, connection: 'cellular'});
    await readOtherDevice(phone);
    await getButton(phone.page, 'Find my printer').click();
    await getButton(phone.page, 'Update the address of Front desk').click();

    await expect(getRow(phone.page, 'Black')).toHaveAccessibleName(/47%/);
    await expect
      .poll(async () => (await getSnapshot(owner)).printers)
      .toMatchObject([{ip_address: DEMO_ADDRESSES.epson, last_read_error: null}]);
  });
});
