import {getSnapshot} from '../dev/api/accounts';
import {seedPrinter} from '../dev/api/seeding';
import {createFleetCsv} from '../dev/csv/createFleetCsv';
import {expect, test} from './support/fixtures';
import {chooseFile, openImport, openImportExport} from './support/transfer';

const SCHOOL_CSV = createFleetCsv(45, 3);
const IMPORT_BUTTON = {name: 'Import 45 printers and 135 cartridges'};

test('a 45-printer file reaches a second phone', async ({backend, openPhone}) => {
  const owner = await backend.createAccount({isPro: true});
  const phone = await openPhone({account: owner});
  const secondPhone = await openPhone({account: await backend.createMember(owner)});

  await openImport(phone.page);
  await chooseFile(phone, 'school.csv', SCHOOL_CSV);
  await phone.page.getByRole('button', IMPORT_BUTTON).click();

  await expect(phone.page.getByText('Import complete')).toBeVisible();
  await expect(secondPhone.page.getByText(/^45 printers/)).toBeVisible();
  expect((await getSnapshot(owner)).cartridges).toHaveLength(135);
});

test('an offline import syncs after reconnecting', async ({backend, openPhone}) => {
  const owner = await backend.createAccount({isPro: true});
  const phone = await openPhone({account: owner});
  await phone.setConnection('offline');

  await openImport(phone.page);
  await chooseFile(phone, 'school.csv', SCHOOL_CSV);
  await phone.page.getByRole('button', IMPORT_BUTTON).click();
  await expect(phone.page.getByText('Waiting for a connection')).toBeVisible();
  await phone.setConnection('wifi');

  await expect(phone.page.getByText('Import complete')).toBeVisible();
  expect((await getSnapshot(owner)).printers).toHaveLength(45);
});

test('the review survives an upgrade from the free plan', async ({backend, openPhone}) => {
  const owner = await backend.createAccount();
  const phone = await openPhone({account: owner});
  const {page} = phone;
  await openImport(page);
  await chooseFile(phone, 'school.csv', SCHOOL_CSV);

  await page.getByRole('button', {name: 'Get Pro to import everything'}).click();
  await page.getByRole('button', {name: /^Subscribe/}).click();
  await page.getByRole('button', IMPORT_BUTTON).click();

  await expect(page.getByText('Import complete')).toBeVisible();
});

test('a free workspace adds cartridges to its only printer', async ({backend, openPhone}) => {
  const owner = await backend.createAccount();
  await seedPrinter(owner, {
    name: 'Classroom 1',
    cartridges: [{name: 'Black', part_number: 'W2030A'}],
  });
  const phone = await openPhone({account: owner});

  await openImport(phone.page);
  await chooseFile(phone, 'school.csv', createFleetCsv(1, 4));
  await phone.page.getByRole('button', {name: 'Import 3 cartridges'}).click();

  await expect(phone.page.getByText('Import complete')).toBeVisible();
  const {printers, cartridges} = await getSnapshot(owner);
  expect([printers.length, cartridges.length]).toEqual([1, 4]);
});

test('the exported inventory adds nothing when it is imported', async ({backend, openPhone}) => {
  const owner = await backend.createAccount();
  await seedPrinter(owner, {name: '=SUM(A1)', cartridges: [{name: 'Black', part_number: '00123'}]});
  const phone = await openPhone({account: owner});
  await openImportExport(phone.page);
  await phone.page.getByRole('button', {name: /^Printers and cartridges/}).click();
  const [{fileName, text}] = await phone.withServices(services => services.files.sharedFiles);

  await phone.page.getByRole('button', {name: /^Import printers/}).click();
  await chooseFile(phone, fileName, text);

  await expect(phone.page.getByText('Nothing new in this file')).toBeVisible();
});
