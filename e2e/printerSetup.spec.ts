import {getSnapshot, type Account} from '../dev/api/accounts';
import {seedPrinter} from '../dev/api/seeding';
import {DEMO_ADDRESSES} from '../dev/printers/demoPrinters';
import {getButton, getRow, getTextbox} from './support/coreActions';
import {expect, test} from './support/fixtures';
import {PHONE_VIEWPORTS} from './support/phone';

async function getCartridges(account: Account) {
  const {cartridges} = await getSnapshot(account);
  return cartridges.sort((left, right) => left.id.localeCompare(right.id));
}

test('Find printers sets a printer up without typing', async ({backend, openPhone}) => {
  const owner = await backend.createAccount();
  const {page} = await openPhone({account: owner});
  await getButton(page, 'Add your first printer').click();
  await getButton(page, 'Find printers').click();
  await getRow(page, 'ECOSYS M5526cdw').click();
  await getButton(page, 'Add printer and 4 cartridges').click();

  await expect(getRow(page, 'Black')).toHaveAccessibleName(/TK-5240K, 91%.*Auto/);
  await expect
    .poll(async () => (await getSnapshot(owner)).printers)
    .toMatchObject([
      {
        brand: 'Kyocera',
        model: 'ECOSYS M5526cdw',
        location: 'Second floor',
        ip_address: DEMO_ADDRESSES.kyocera,
        read_protocol: 'snmp',
        device_id: expect.stringContaining('VCF0000024'),
        last_read_at: expect.any(String),
      },
    ]);
  expect(await getCartridges(owner)).toMatchObject([
    {color: 'black', part_number: 'TK-5240K', level_pct: 91, marker_index: 0},
    {color: 'cyan', part_number: 'TK-5240C', level_pct: 55, marker_index: 1},
    {color: 'magenta', part_number: 'TK-5240M', level_pct: 48, marker_index: 2},
    {color: 'yellow', part_number: 'TK-5240Y', level_pct: 73, marker_index: 3},
  ]);
});

test('the result of a connection test scrolls into view on a small phone', async ({
  backend,
  openPhone,
}) => {
  const {page} = await openPhone({account: await backend.createAccount()});
  await page.setViewportSize(PHONE_VIEWPORTS.small);
  await getButton(page, 'Add your first printer').click();
  await getButton(page, 'Find printers').click();
  await getRow(page, 'ECOSYS M5526cdw').click();

  await expect(page.getByText(/4 cartridges found/)).toBeInViewport({ratio: 1});
});

test('a part number that the printer does not report is asked for in place', async ({
  backend,
  openPhone,
}) => {
  const owner = await backend.createAccount();
  const {page} = await openPhone({account: owner});
  await getButton(page, 'Add your first printer').click();
  await page.getByRole('switch', {name: 'Read levels automatically'}).click();
  await getTextbox(page, 'IP address').fill(DEMO_ADDRESSES.brother);
  await getButton(page, 'Test connection').click();
  await getButton(page, 'Add printer and 1 cartridge').click();
  await expect(getTextbox(page, 'Black part number')).toBeFocused();
  await getTextbox(page, 'Black part number').fill('TN-760');
  await getButton(page, 'Add printer and 1 cartridge').click();

  await expect
    .poll(() => getCartridges(owner))
    .toMatchObject([{part_number: 'TN-760', level_pct: 10, level_source: 'auto'}]);
});

test("Test connection on a free plan's printer adds the cartridges that it lacks", async ({
  backend,
  openPhone,
}) => {
  const owner = await backend.createAccount();
  await seedPrinter(owner);
  const {page} = await openPhone({account: owner});
  await getRow(page, 'Front desk').click();
  await getButton(page, 'Set up auto-read').click();
  await getTextbox(page, 'IP address').fill(DEMO_ADDRESSES.hp);
  await getButton(page, 'Test connection').click();
  await getButton(page, 'Save and add 3 cartridges').click();

  await expect
    .poll(async () =>
      (await getCartridges(owner)).map(({name, level_pct}) => `${name} ${level_pct}`),
    )
    .toEqual(['Black 64', 'Cyan 15', 'Magenta 0', 'Yellow 82']);
});

test('the colour set creates four cartridges in one form', async ({backend, openPhone}) => {
  const owner = await backend.createAccount();
  const {page} = await openPhone({account: owner});
  await getButton(page, 'Add your first printer').click();
  await getTextbox(page, 'Name').fill('Art room');
  await page.getByRole('radio', {name: 'Colour (CMYK)'}).click();
  await getTextbox(page, 'Black part number').focus();
  for (const partNumber of ['K1', 'C1', 'M1', 'Y1']) {
    await page.keyboard.type(partNumber);
    await page.keyboard.press('Enter');
  }
  await getButton(page, 'Add printer and 4 cartridges').click();

  await expect
    .poll(async () =>
      (await getCartridges(owner)).map(({color, part_number}) => `${color} ${part_number}`),
    )
    .toEqual(['black K1', 'cyan C1', 'magenta M1', 'yellow Y1']);
});

test('Duplicate copies the cartridges without the address or the levels', async ({
  backend,
  openPhone,
}) => {
  const owner = await backend.createAccount({isPro: true});
  await seedPrinter(owner, {
    model: 'M479fdw',
    auto_read: true,
    ip_address: DEMO_ADDRESSES.hp,
    cartridges: [{threshold_pct: 35, unit_cost: '89.00', level_pct: 64}],
  });
  const {page} = await openPhone({account: owner});
  await getRow(page, 'Front desk').click();
  await getButton(page, 'More actions').click();
  await getRow(page, 'Duplicate').click();
  await getButton(page, 'Add printer and 1 cartridge').click();

  await expect.poll(() => getCartridges(owner)).toHaveLength(2);
  expect((await getCartridges(owner))[1]).toMatchObject({
    part_number: 'W2030A',
    threshold_pct: 35,
    unit_cost: '89.00',
    level_pct: 100,
  });
  expect((await getSnapshot(owner)).printers).toContainEqual(
    expect.objectContaining({
      name: 'Front desk (copy)',
      model: 'M479fdw',
      ip_address: null,
      device_id: null,
    }),
  );
});

test("the form survives the Paywall that a teammate's printer causes", async ({
  backend,
  openPhone,
}) => {
  const owner = await backend.createAccount();
  const {page} = await openPhone({account: owner});
  await getButton(page, 'Add your first printer').click();
  await getTextbox(page, 'Name').fill('Art room');
  await seedPrinter(owner);
  await expect(page.getByText(/needs Tonerly Pro/)).toBeVisible();
  await getButton(page, 'Add printer').click();
  await expect(getTextbox(page, 'Name')).toBeHidden();
  await getButton(page, 'Back').click();

  await expect(getTextbox(page, 'Name')).toHaveValue('Art room');
  expect((await getSnapshot(owner)).printers).toHaveLength(1);
});
