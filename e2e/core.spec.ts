import {getSnapshot} from '../dev/api/accounts';
import {seedOrderedMark, seedPrinter} from '../dev/api/seeding';
import {createEmail} from './support/backend';
import {
  chooseCartridgeAction,
  getButton,
  getRow,
  getTextbox,
  moveSlider,
  swipeRow,
} from './support/coreActions';
import {expect, test} from './support/fixtures';

test('a new user tracks a cartridge from sign-in to its replacement', async ({
  backend,
  openPhone,
}) => {
  const email = createEmail();
  const phone = await openPhone();
  const {page} = phone;

  await test.step('sign in', async () => {
    await getTextbox(page, 'E-mail').fill(email);
    const code = await backend.inbox.captureCode(email, () => getButton(page, 'Send code').click());
    await getTextbox(page, 'Six-digit code').fill(code);
  });

  await test.step('add a printer and a cartridge', async () => {
    await getButton(page, 'Add your first printer').click();
    await getTextbox(page, 'Name').fill('Front desk');
    await getButton(page, 'Add printer').click();
    await getButton(page, 'Add cartridge').click();
    await page.getByRole('radio', {name: 'Cyan'}).click();
    await getTextbox(page, 'Part number').fill('W2031A');
    await getTextbox(page, 'Unit cost').fill('112');
    await getButton(page, 'Save cartridge').click();
  });

  await test.step('lower the level', async () => {
    await getRow(page, 'Cyan').click();
    await getButton(page, 'Set to 10%').click();
    await getButton(page, 'Back').click();
  });

  await test.step('copy the part number', async () => {
    await page.getByRole('tab', {name: 'Reorder, 1 to reorder'}).click();
    await getButton(page, 'Copy W2031A').click();
    await expect.poll(phone.readClipboard).toBe('W2031A');
  });

  await test.step('log the replacement', async () => {
    await getButton(page, /^Log replacement/).click();
    await getButton(page, 'Save replacement').click();
    await expect(page.getByText('Everything is stocked')).toBeVisible();
  });

  await test.step('find it in the history', async () => {
    await page.getByRole('tab', {name: 'Dashboard'}).click();
    await getRow(page, 'Front desk').click();
    await chooseCartridgeAction(page, 'Cyan', 'History');
    await expect(getRow(page, 'Replaced')).toContainText('$112.00');
    await expect(page.getByText('10%', {exact: true})).toBeVisible();
  });
});

test('acceptance 3: a level under the threshold puts the cartridge on the reorder list', async ({
  backend,
  openPhone,
}) => {
  const owner = await backend.createAccount();
  await seedPrinter(owner, {cartridges: [{threshold_pct: 20, level_pct: 50}]});
  const {page} = await openPhone({account: owner});
  await getRow(page, 'Front desk').click();
  await getRow(page, 'Black').click();
  await moveSlider(page, 15);
  await getButton(page, 'Save 15%').click();

  await expect(getRow(page, 'Black')).toHaveAccessibleName(/15%, Low/);
  await getButton(page, 'Back').click();
  await page.getByRole('tab', {name: 'Reorder'}).click();
  await expect(getButton(page, 'Copy W2030A')).toBeVisible();
});

test('acceptance 5: a replacement fills an ordered cartridge and enters its history', async ({
  backend,
  openPhone,
}) => {
  const owner = await backend.createAccount();
  const {cartridges} = await seedPrinter(owner, {cartridges: [{level_pct: 10}]});
  await seedOrderedMark(owner, cartridges[0].id);
  const {page} = await openPhone({account: owner});
  await getRow(page, 'Front desk').click();
  await expect(getRow(page, 'Black')).toContainText('Ordered');
  await getButton(page, 'Log replacement, Black').click();
  await getTextbox(page, 'Cost').fill('80.00');
  await getButton(page, 'Save replacement').click();

  await expect(getRow(page, 'Black')).toHaveAccessibleName(/100%, OK/);
  await expect
    .poll(async () => (await getSnapshot(owner)).cartridges)
    .toMatchObject([{level_pct: 100, ordered: false}]);
  await chooseCartridgeAction(page, 'Black', 'History');
  await expect(getRow(page, 'Replaced')).toContainText('$80.00');
  await getButton(page, 'Back').click();
  await getButton(page, 'Back').click();
  await page.getByRole('tab', {name: 'Reorder'}).click();
  await expect(page.getByText('Everything is stocked')).toBeVisible();
});

test('a saved level survives a restart of the app and the server', async ({backend, openPhone}) => {
  const owner = await backend.createAccount();
  await seedPrinter(owner);
  const phone = await openPhone({account: owner});
  await getRow(phone.page, 'Front desk').click();
  await getRow(phone.page, 'Black').click();
  await getButton(phone.page, 'Set to 25%').click();
  await expect.poll(async () => (await getSnapshot(owner)).cartridges[0].level_pct).toBe(25);

  await backend.server.restart();
  await phone.restart();
  const newPhone = await openPhone({account: owner});
  await expect(getRow(phone.page, 'Front desk')).toContainText('25%');
  await expect(getRow(newPhone.page, 'Front desk')).toContainText('25%');
});

test('a swipe action deletes a printer with its cartridges', async ({backend, openPhone}) => {
  const owner = await backend.createAccount();
  await seedPrinter(owner);
  const {page} = await openPhone({account: owner});
  await swipeRow(page, getRow(page, 'Front desk'));
  await getButton(page, 'Delete').click();
  await getButton(page, 'Delete printer').click();

  await expect(getButton(page, 'Add your first printer')).toBeVisible();
  await expect.poll(() => getSnapshot(owner)).toMatchObject({printers: [], cartridges: []});
});
