import type {Page} from '@playwright/test';
import {seedPrinter, seedPrinters} from '../../dev/api/seeding';
import {DEMO_ADDRESSES} from '../../dev/printers/demoPrinters';
import {EPSON_INKJET} from '../../dev/printers/printerFixtures';
import {getButton, getTextbox} from '../support/coreActions';
import {expect, test} from '../support/fixtures';
import {captureScreen} from '../support/screenshots';

const HP_CARTRIDGES = [
  {name: 'Black', part_number: 'W2030A', color: 'black' as const},
  {name: 'Cyan', part_number: 'W2031A', color: 'cyan' as const},
];
const FRONT_DESK = {auto_read: true, ip_address: DEMO_ADDRESSES.hp, cartridges: HP_CARTRIDGES};
const EPSON_DEVICE_ID = `uuid=${EPSON_INKJET.uuid};serial=`;

function scrollTo(page: Page, text: string | RegExp) {
  const target = page.getByText(text).last();
  return {prepare: () => target.evaluate(element => element.scrollIntoView({block: 'center'}))};
}

async function testAddress(page: Page, address: string) {
  await getTextbox(page, 'IP address').fill(address);
  await getButton(page, 'Test connection').click();
}

test('add printer by hand', async ({backend, openPhone}) => {
  const {page} = await openPhone({account: await backend.createAccount()});
  await getButton(page, 'Add your first printer').click();
  await captureScreen(page, 'printer-form-empty');

  await getTextbox(page, 'Name').fill('Front desk');
  await page.getByRole('radio', {name: 'Colour (CMYK)'}).click();
  await getTextbox(page, 'Black part number').fill('W2030A');
  await getButton(page, 'Add printer and 4 cartridges').click();
  await captureScreen(page, 'printer-form-set-errors', scrollTo(page, /^Black$/));
});

test('test connection', async ({backend, openPhone}) => {
  const phone = await openPhone({account: await backend.createAccount()});
  const {page} = phone;
  await getButton(page, 'Add your first printer').click();
  await page.getByRole('switch', {name: 'Read levels automatically'}).click();
  await getButton(page, 'Advanced').click();
  await phone.withServices(({printerReader}) => printerReader.reads.stall());
  await testAddress(page, DEMO_ADDRESSES.noLevels);
  await captureScreen(page, 'printer-form-testing', scrollTo(page, 'Asking the printer…'));

  await phone.withServices(({printerReader}) => printerReader.reads.resume());
  await getButton(page, 'Advanced').click();
  await captureScreen(page, 'printer-form-failed', scrollTo(page, /doesn't report its levels/));

  await testAddress(page, DEMO_ADDRESSES.brother);
  await captureScreen(page, 'printer-form-part-number', scrollTo(page, /1 cartridge found/));
});

test('find printers', async ({backend, openPhone}) => {
  const owner = await backend.createAccount({isPro: true});
  await seedPrinters(owner, [
    FRONT_DESK,
    {name: 'Art room', ip_address: DEMO_ADDRESSES.silent, device_id: EPSON_DEVICE_ID},
  ]);
  const {page} = await openPhone({account: owner});
  await getButton(page, 'Add printer').click();
  await getButton(page, 'Find printers').click();
  await captureScreen(page, 'find-printers');

  await getButton(page, /^ECOSYS/).click();
  await expect(page.getByText(/4 cartridges found/)).toBeVisible();
  await captureScreen(page, 'printer-form-found');
});

test('find printers without a result', async ({backend, openPhone}) => {
  const phone = await openPhone({account: await backend.createAccount(), connection: 'cellular'});
  const {page} = phone;
  await getButton(page, 'Add your first printer').click();
  await getButton(page, 'Find printers').click();
  await captureScreen(page, 'find-printers-no-wifi');

  await phone.withServices(({printerDiscovery}) => {
    printerDiscovery.access = 'denied';
    printerDiscovery.printers = [];
  });
  await phone.setConnection('wifi');
  await captureScreen(page, 'find-printers-denied');

  await phone.withServices(({printerDiscovery, lifecycle}) => {
    printerDiscovery.access = 'granted';
    lifecycle.setForeground(true);
  });
  await expect(page.getByText('No printers found')).toBeVisible();
  await captureScreen(page, 'find-printers-empty');
});

test('edit and duplicate', async ({backend, openPhone}) => {
  const owner = await backend.createAccount({isPro: true});
  const printer = await seedPrinter(owner, FRONT_DESK);
  const phone = await openPhone({account: owner});
  const {page} = phone;
  await phone.openLink(`tonerly://printers/${printer.id}`);
  await getButton(page, 'More actions').click();
  await getButton(page, /^Duplicate/).click();
  await captureScreen(page, 'printer-form-duplicate');

  await getButton(page, 'Back').click();
  await getButton(page, 'Edit printer').click();
  await getButton(page, 'Test connection').click();
  await expect(page.getByText(/4 cartridges found/)).toBeVisible();
  await captureScreen(page, 'printer-form-edit');
});

test('auto-read card', async ({backend, openPhone}) => {
  const owner = await backend.createAccount({isPro: true});
  const [frontDesk, replaced, refused] = await seedPrinters(owner, [
    FRONT_DESK,
    {...FRONT_DESK, name: 'Art room', device_id: EPSON_DEVICE_ID},
    {name: 'Post room', auto_read: true, ip_address: DEMO_ADDRESSES.noLevels},
  ]);
  const phone = await openPhone({account: owner});
  const {page} = phone;
  await phone.openLink(`tonerly://printers/${replaced.id}`);
  await expect(page.getByText('A different printer answered')).toBeVisible();
  await captureScreen(page, 'auto-read-mismatch');

  await phone.openLink(`tonerly://printers/${refused.id}`);
  await phone.withServices(
    ({printerReader}, address) => printerReader.setFailure(address, 'timeout'),
    DEMO_ADDRESSES.noLevels,
  );
  await getButton(page, 'Read now').click();
  await captureScreen(page, 'auto-read-failed');

  await phone.openLink(`tonerly://printers/${frontDesk.id}`);
  await phone.withServices(({printerDiscovery}) => {
    printerDiscovery.access = 'denied';
  });
  await getButton(page, 'Read now').click();
  await captureScreen(page, 'auto-read-denied');

  await getButton(page, 'Add cartridge').click();
  await getButton(page, /^Level comes from/).click();
  await captureScreen(page, 'auto-read-marker-sheet');
});

test('refresh progress', async ({backend, openPhone}) => {
  const owner = await backend.createAccount({isPro: true});
  await seedPrinters(owner, [
    FRONT_DESK,
    {name: 'Accounts', auto_read: true, ip_address: DEMO_ADDRESSES.brother},
    {name: 'Post room', auto_read: true, ip_address: DEMO_ADDRESSES.noLevels},
    {name: 'Warehouse', auto_read: true, ip_address: DEMO_ADDRESSES.silent},
  ]);
  const phone = await openPhone({account: owner, connection: 'cellular'});
  const {page} = phone;
  await phone.withServices(({printerReader, network}, silentAddress) => {
    const {readPrinter} = printerReader;
    printerReader.readPrinter = target =>
      target.address === silentAddress ? new Promise(() => {}) : readPrinter(target);
    network.getStatus = async () => ({isConnected: true, isWifi: true});
  }, DEMO_ADDRESSES.silent);
  await getButton(page, 'Refresh levels').click();
  await expect(page.getByText('3 of 4')).toBeVisible();
  await captureScreen(page, 'auto-read-refresh');
});
