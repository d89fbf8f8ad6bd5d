import {grantPro} from '../../dev/api/accounts';
import {createFleetCsv} from '../../dev/csv/createFleetCsv';
import {seedDemoWorkspace} from '../../dev/demo/loadDemoData';
import {expect, test} from '../support/fixtures';
import {captureScreen} from '../support/screenshots';
import {chooseFile, openImport, openImportExport} from '../support/transfer';

const SCHOOL_CSV = `Printer list, spring term
Printer Name;Room;Make;Model;IP;Colour;Part No.;Price;Level;Owner
Art room;Second floor;Epson;WF-C5790;192.0.2.77;Black;T902XL120;$52,00;40%;Sam
;;;;;Cyan;T902XL220;$61,50;n/a
Science department workroom, behind the chemistry store cupboard;;;;;Black;CF258X
Nurse's office by the main entrance, next to the visitors;East wing, ground floor, room 12;Kyocera;ECOSYS M5526cdw;;Photo black extra high yield cartridge;TK-5240K-EXTRA-HIGH-YIELD-2-PACK;1234,50;5%
Front desk;Reception;;;;Drum;W2090A;;80%
Gym;;;;;Black;4.5E+11;1,234;half
`;

test('import and export', async ({backend, openPhone}) => {
  const owner = await backend.createAccount({isPro: true});
  await seedDemoWorkspace(owner);
  const {page} = await openPhone({account: owner});
  await openImportExport(page);
  await captureScreen(page, 'transfer');
  await page.getByRole('button', {name: /^Replacements/}).click();
  await captureScreen(page, 'export');
  await page.getByRole('radio', {name: 'Choose dates'}).click();
  await captureScreen(page, 'export-dates');
});

test('nothing to export', async ({backend, openPhone}) => {
  const {page} = await openPhone({account: await backend.createAccount()});
  await openImportExport(page);
  await captureScreen(page, 'transfer-empty');
  await page.getByRole('button', {name: /^Replacements/}).click();
  await captureScreen(page, 'export-empty');
});

test('choosing a file', async ({backend, openPhone}) => {
  const phone = await openPhone({account: await backend.createAccount()});
  await openImport(phone.page);
  await captureScreen(phone.page, 'import');
  await chooseFile(phone, 'Printers.xlsx', 'PK\u0003\u0004\0\0');
  await captureScreen(phone.page, 'import-unreadable');
  await chooseFile(phone, 'list.csv', 'Front desk,Black,W2030A\nFront desk,Cyan,W2031A\n');
  await captureScreen(phone.page, 'import-columns-missing');
  await phone.page.getByRole('button', {name: /^Part number/}).click();
  await captureScreen(phone.page, 'import-column-sheet');
});

test('review', async ({backend, openPhone}) => {
  const owner = await backend.createAccount({isPro: true});
  await seedDemoWorkspace(owner);
  const phone = await openPhone({account: owner});
  const {page} = phone;
  await openImport(page);
  await chooseFile(phone, 'School printers, spring term (final).csv', SCHOOL_CSV);
  await captureScreen(page, 'import-problems');
  await page.getByRole('radio', {name: /^To add/}).click();
  await captureScreen(page, 'import-notes');
  await captureScreen(page, 'import-long-names', {
    prepare: () => page.getByText('W2090A').scrollIntoViewIfNeeded(),
  });
  await page.getByRole('radio', {name: 'Columns'}).click();
  await captureScreen(page, 'import-columns');
  await phone.setConnection('offline');
  await page.getByRole('button', {name: /^Import \d/}).click();
  await expect(page.getByText('Waiting for a connection')).toBeVisible();
  await captureScreen(page, 'import-offline');
});

test('limits', async ({backend, openPhone}) => {
  const phone = await openPhone({account: await backend.createAccount()});
  await openImport(phone.page);
  await chooseFile(phone, 'school.csv', createFleetCsv(45, 3));
  await captureScreen(phone.page, 'import-plan-limit');
  await chooseFile(phone, 'school.csv', createFleetCsv(1, 3).replaceAll('$', '€'));
  await captureScreen(phone.page, 'import-currency');
  await chooseFile(phone, 'district.csv', createFleetCsv(2001, 1));
  await captureScreen(phone.page, 'import-size-limit');
});

test('progress', async ({backend, openPhone}) => {
  const phone = await openPhone({account: await backend.createAccount({isPro: true})});
  const {page} = phone;
  await openImport(page);
  await chooseFile(phone, 'school.csv', createFleetCsv(500, 5));
  await captureScreen(page, 'import-review');
  await chooseFile(phone, 'school.csv', createFleetCsv(45, 3));
  await page.getByRole('button', {name: /^Import 45/}).click();
  await expect(page.getByText('Import complete')).toBeVisible();
  await captureScreen(page, 'import-complete');
  await page.getByRole('button', {name: 'Show my printers'}).click();
  await openImport(page);
  await chooseFile(phone, 'school.csv', createFleetCsv(45, 3));
  await captureScreen(page, 'import-nothing-new');
});

test('rejection', async ({backend, openPhone}) => {
  const owner = await backend.createAccount({isPro: true});
  const phone = await openPhone({account: owner});
  const {page} = phone;
  await openImport(page);
  await chooseFile(phone, 'school.csv', createFleetCsv(45, 3));
  await page.route('**/api/printer-imports', () => {});
  await page.getByRole('button', {name: /^Import 45/}).click();
  await captureScreen(page, 'import-syncing');
  await phone.setConnection('offline');
  await page.unroute('**/api/printer-imports');
  await grantPro(owner, new Date(Date.now() - 1000));
  await phone.setConnection('wifi');
  await expect(page.getByText('Nothing was imported')).toBeVisible({timeout: 30_000});
  await captureScreen(page, 'import-rejected');
});
