import {subDays} from 'date-fns/subDays';
import {getSnapshot} from '../dev/api/accounts';
import {seedLevel, seedPrinter} from '../dev/api/seeding';
import {expect, test} from './support/fixtures';
import {openReorder, pressButton, seedSixPrinters, showByPart} from './support/reorder';

const LOW_BLACK = {name: 'Black', part_number: 'TN-760 xl', level_pct: 10};

test('acceptance 4: copy puts the exact part number on the clipboard, and a toast confirms it', async ({
  backend,
  openPhone,
}) => {
  const owner = await backend.createAccount();
  await seedPrinter(owner, {cartridges: [LOW_BLACK]});
  const phone = await openPhone({account: owner});
  await openReorder(phone.page);

  await pressButton(phone.page, 'Copy TN-760 xl');

  await expect(phone.page.getByText('Copied TN-760 xl')).toBeVisible();
  expect(await phone.readClipboard()).toBe('TN-760 xl');
});

test("a teammate's phone shows when and by whom a cartridge was ordered", async ({
  backend,
  openPhone,
}) => {
  const owner = await backend.createAccount();
  const member = await backend.createMember(owner);
  await seedPrinter(owner, {cartridges: [LOW_BLACK]});
  const {page: ownerPage} = await openPhone({account: owner});
  const {page: memberPage} = await openPhone({account: member});
  await openReorder(ownerPage);
  await openReorder(memberPage);

  await memberPage.getByRole('checkbox', {name: 'Ordered: Black, Front desk'}).click();

  await expect(ownerPage.getByRole('checkbox')).toBeChecked();
  await expect(ownerPage.getByText(/^Ordered \w+ \d+ by/)).toContainText(member.email);
});

test('"Mark all ordered" ticks every cartridge on the server', async ({backend, openPhone}) => {
  const owner = await backend.createAccount({isPro: true});
  await seedSixPrinters(owner);
  const {page} = await openPhone({account: owner});
  await openReorder(page);
  await showByPart(page);

  await pressButton(page, 'Mark all ordered');

  await expect(page.getByText('Nothing more to buy')).toBeVisible();
  await expect
    .poll(async () => (await getSnapshot(owner)).cartridges.filter(({ordered}) => ordered))
    .toHaveLength(6);
});

test('"Running low soon" uses the usage rate from the server', async ({backend, openPhone}) => {
  const owner = await backend.createAccount();
  const {cartridges} = await seedPrinter(owner, {}, subDays(new Date(), 35));
  for (const dayCount of [28, 21, 14, 7, 0]) {
    const at = subDays(new Date(), dayCount).toISOString();
    await seedLevel(owner, cartridges[0].id, 30 + 2 * dayCount, {at});
  }
  const {page} = await openPhone({account: owner});

  await openReorder(page);

  await expect(page.getByText('Low in about 5 days')).toBeVisible();
});

test('"Everything is stocked" leads to the printer with a stale level', async ({
  backend,
  openPhone,
}) => {
  const owner = await backend.createAccount();
  await seedPrinter(owner, {}, subDays(new Date(), 45));
  const {page} = await openPhone({account: owner});
  await openReorder(page);
  await expect(
    page.getByText("But 1 level hasn't been updated for 30 days or more."),
  ).toBeVisible();

  await pressButton(page, 'Check old levels');
  await pressButton(page, 'Front desk, Black · 45 days ago');

  await expect(page.getByRole('heading', {name: 'Front desk'})).toBeVisible();
});
