import {subDays} from 'date-fns/subDays';
import {inviteMember} from '../../dev/api/accounts';
import {unwrapResponse} from '../../dev/api/apiClient';
import {
  seedLevel,
  seedPrinter,
  seedPrinters,
  seedReplacement,
  seedSpares,
} from '../../dev/api/seeding';
import {seedDemoWorkspace} from '../../dev/demo/loadDemoData';
import {createId} from '../../src/utils/ids';
import {createEmail} from '../support/backend';
import {
  chooseCartridgeAction,
  getButton,
  getRow,
  getTextbox,
  swipeRow,
} from '../support/coreActions';
import {expect, test} from '../support/fixtures';
import {captureScreen} from '../support/screenshots';

const LONG_PRINTER_NAME = 'Second floor finance and administration shared colour copier';
const LONG_CARTRIDGE_NAME = 'High-yield photo black replacement toner';

test('sign-in', async ({backend, openPhone}) => {
  const {page} = await openPhone();
  await captureScreen(page, 'sign-in');

  await getTextbox(page, 'E-mail').fill('owner@example');
  await getButton(page, 'Send code').click();
  await captureScreen(page, 'sign-in-invalid-email');

  const email = createEmail();
  await getTextbox(page, 'E-mail').fill(email);
  const code = await backend.inbox.captureCode(email, () => getButton(page, 'Send code').click());
  await captureScreen(page, 'sign-in-code');

  await getTextbox(page, 'Six-digit code').fill(code === '123456' ? '654321' : '123456');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'sign-in-wrong-code');
});

test('sign-in after the workspace was deleted', async ({backend, openPhone}) => {
  const owner = await backend.createAccount();
  const {page} = await openPhone({account: owner});
  await unwrapResponse(owner.api.POST('/workspace/delete', {body: {confirmation: 'DELETE'}}));
  await expect(getButton(page, 'Send code')).toBeVisible();
  await captureScreen(page, 'sign-in-signed-out');
});

test('dashboard', async ({backend, openPhone}) => {
  const owner = await backend.createAccount();
  await seedDemoWorkspace(owner);
  const phone = await openPhone({account: owner});
  const {page} = phone;
  await captureScreen(page, 'dashboard');

  await getButton(page, 'Search').click();
  await page.getByRole('searchbox').fill('w2031');
  await captureScreen(page, 'dashboard-search');
  await page.getByRole('searchbox').fill('plotter');
  await captureScreen(page, 'dashboard-no-results');
  await getButton(page, 'Close search').click();

  await phone.setConnection('offline');
  await swipeRow(page, getRow(page, 'Front desk'));
  await captureScreen(page, 'dashboard-offline-swiped');
  await getButton(page, 'Delete').click();
  await captureScreen(page, 'printer-delete');
});

test('dashboard before the first pull', async ({backend, openPhone}) => {
  const owner = await backend.createAccount();
  const phone = await openPhone();
  const {page} = phone;
  await page.route('**/api/sync*', () => undefined);
  phone.signIn(owner.email).catch(() => undefined);
  await expect(page.getByRole('progressbar', {name: 'Loading'})).toBeVisible();
  await captureScreen(page, 'dashboard-loading');

  await phone.setConnection('offline');
  await expect(getButton(page, 'Try again')).toBeVisible();
  await captureScreen(page, 'dashboard-error');
});

test('empty dashboard', async ({backend, openPhone}) => {
  const {page} = await openPhone({account: await backend.createAccount()});
  await captureScreen(page, 'dashboard-empty');
});

test('500 printers, as a new member', async ({backend, openPhone}) => {
  const owner = await backend.createAccount({isPro: true});
  const colors = ['black', 'cyan', 'magenta', 'yellow'] as const;
  const seeds = Array.from({length: 500}, (_, index) => ({
    name: `Room ${index + 1}`,
    cartridges: colors.map((color, offset) => ({
      name: color,
      color,
      level_pct: (index * 7 + offset * 29) % 101,
    })),
  }));
  await seedPrinters(owner, seeds);
  const email = createEmail();
  await inviteMember(owner, email);
  const {page} = await openPhone({account: {email}});
  await captureScreen(page, 'dashboard-500-printers');
});

test('longest names and every notice', async ({backend, openPhone}) => {
  const owner = await backend.createAccount();
  const printer = await seedPrinter(
    owner,
    {
      name: LONG_PRINTER_NAME,
      location: 'North building, behind the conference rooms',
      brand: 'Canon',
      model: 'imageRUNNER ADVANCE DX C5870i',
      auto_read: true,
      ip_address: '192.0.2.200',
      cartridges: [
        {
          name: LONG_CARTRIDGE_NAME,
          part_number: 'C-EXV58-'.padEnd(60, '3763C002AA'),
          color: 'photoblack',
          level_pct: 5,
        },
        {name: 'Tri-colour', color: 'tri-color', level_pct: 100},
        {name: 'Drum', supply_type: 'drum', level_pct: 12},
        {name: 'Waste box', supply_type: 'waste', level_pct: 55},
        {name: 'Maintenance kit', level_pct: 80},
      ],
    },
    subDays(new Date(), 45),
  );
  const [refilled, unreported] = printer.cartridges;
  await seedLevel(owner, refilled.id, 100, {source: 'auto'});
  const levels = [{id: createId(), cartridge_id: unreported.id, level_pct: null}];
  await unwrapResponse(
    owner.api.POST('/printer-reads', {
      body: [{printer_id: printer.id, at: new Date().toISOString(), levels}],
    }),
  );
  const {page} = await openPhone({account: owner});
  await captureScreen(page, 'dashboard-long-names');

  await page.getByRole('radio', {name: 'Out'}).click();
  await captureScreen(page, 'dashboard-filter-empty');
  await getButton(page, 'Show all printers').click();

  await getRow(page, LONG_PRINTER_NAME).click();
  await captureScreen(page, 'printer-long-names');
  await getRow(page, LONG_CARTRIDGE_NAME).click();
  await captureScreen(page, 'update-level-long-names');
});

test('printer detail', async ({backend, openPhone}) => {
  const owner = await backend.createAccount();
  await seedDemoWorkspace(owner);
  const {page} = await openPhone({account: owner});
  await getRow(page, 'Front desk').click();
  await captureScreen(page, 'printer');

  await getRow(page, 'Cyan').click();
  await captureScreen(page, 'update-level');
  await getButton(page, 'Close').click();

  await getButton(page, 'More actions, Cyan').click();
  await captureScreen(page, 'cartridge-menu');
  await getButton(page, 'Edit cartridge').click();
  await captureScreen(page, 'cartridge-edit');
  await getButton(page, 'Back').click();

  await chooseCartridgeAction(page, 'Cyan', 'History');
  await expect(getRow(page, 'Replaced').first()).toBeVisible();
  await captureScreen(page, 'history');
});

test('new cartridge', async ({backend, openPhone}) => {
  const owner = await backend.createAccount();
  await seedDemoWorkspace(owner);
  const printer = await seedPrinter(owner, {name: 'Workshop', cartridges: []});
  const phone = await openPhone({account: owner});
  const {page} = phone;
  await phone.openLink(`tonerly://printers/${printer.id}`);
  await captureScreen(page, 'printer-empty');

  await getButton(page, 'Add cartridge').click();
  await captureScreen(page, 'cartridge-add');
  await getTextbox(page, 'Part number').fill('W20');
  await getTextbox(page, 'Current level').fill('120');
  await getButton(page, 'Save cartridge').click();
  await captureScreen(page, 'cartridge-add-errors');
  await getButton(page, 'Back').click();
  await captureScreen(page, 'discard-warning');
  await getButton(page, 'Discard').click();

  await unwrapResponse(owner.api.DELETE('/printers/{id}', {params: {path: {id: printer.id}}}));
  await expect(page.getByText('This printer was deleted')).toBeVisible();
  await captureScreen(page, 'printer-deleted');
});

test('replacement', async ({backend, openPhone}) => {
  const owner = await backend.createAccount();
  const {cartridges} = await seedPrinter(owner, {
    cartridges: [{color: 'black', level_pct: 10, unit_cost: '80.00'}],
  });
  await seedSpares(owner, 'W2030A', 2);
  await seedReplacement(owner, cartridges[0].id, {resets_level: false, note: 'Invoice 2291'});
  const phone = await openPhone({account: owner});
  const {page} = phone;
  await getRow(page, 'Front desk').click();
  await getButton(page, 'Log replacement, Black').click();
  await captureScreen(page, 'replacement');

  await getRow(page, 'Date').click();
  await page.getByLabel('Choose a date').fill('2024-03-04');
  await getButton(page, 'OK').click();
  await captureScreen(page, 'replacement-backdated');
  await getButton(page, 'Back').click();
  await getButton(page, 'Discard').click();

  await phone.setConnection('offline');
  await chooseCartridgeAction(page, 'Black', 'History');
  await captureScreen(page, 'history-offline');
  await getRow(page, 'Replaced').click();
  await captureScreen(page, 'replacement-edit');
  await getButton(page, 'Delete replacement').click();
  await getButton(page, 'Delete replacement').click();
  await captureScreen(page, 'replacement-deleted');
  await getButton(page, 'Done').click();
  await captureScreen(page, 'history-error');
});

test('history while it loads', async ({backend, openPhone}) => {
  const owner = await backend.createAccount();
  await seedPrinter(owner);
  const {page} = await openPhone({account: owner});
  await page.route('**/api/level-events*', () => undefined);
  await getRow(page, 'Front desk').click();
  await chooseCartridgeAction(page, 'Black', 'History');
  await captureScreen(page, 'history-loading');
});
