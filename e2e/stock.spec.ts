import type {Page} from '@playwright/test';
import {getSnapshot} from '../dev/api/accounts';
import {unwrapResponse} from '../dev/api/apiClient';
import {
  seedOrderedMark,
  seedOrderLine,
  seedPrinter,
  seedReplacement,
  seedSpares,
} from '../dev/api/seeding';
import {expect, test} from './support/fixtures';
import {
  getPurchaseSum,
  openPart,
  openReorder,
  pressButton,
  seedSixPrinters,
  showByPart,
} from './support/reorder';

const SPARE_USE = {stock_use: {part_number: 'W2030A', takes_spare: true}};

async function logReplacement(page: Page, printerName: string): Promise<void> {
  await pressButton(page, `Log replacement: Black, ${printerName}`);
  await pressButton(page, 'Save replacement');
  await expect(page.getByRole('heading', {name: 'Reorder'})).toBeVisible();
}

async function openSpares(page: Page): Promise<void> {
  await openReorder(page);
  await pressButton(page, 'Spares');
}

async function increaseQuantity(page: Page, stepCount: number): Promise<void> {
  for (let step = 0; step < stepCount; step++) {
    await pressButton(page, 'Increase quantity');
  }
}

test('six low printers and four spares of one part give an order of two', async ({
  backend,
  openPhone,
}) => {
  const owner = await backend.createAccount({isPro: true});
  await seedSixPrinters(owner);
  const phone = await openPhone({account: owner});
  const {page} = phone;
  await openSpares(page);
  await openPart(page, 'W2030A');
  await pressButton(page, 'Add spares');
  await increaseQuantity(page, 3);
  await pressButton(page, 'Add 4 to stock');
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');

  await showByPart(page);
  await pressButton(page, 'Copy order');

  await expect(getPurchaseSum(page)).toHaveAccessibleName(
    '6 low or out, plus a minimum of 0, minus 4 in stock, minus 0 on order: 2 to buy',
  );
  expect(await phone.readClipboard()).toBe(
    'Printer supplies order\n\n2 × W2030A (Black)\n\nEstimated total: $160.00',
  );
});

test('two offline phones that each take a spare end with the right count', async ({
  backend,
  openPhone,
}) => {
  const owner = await backend.createAccount({isPro: true});
  const member = await backend.createMember(owner);
  await seedSixPrinters(owner);
  await seedSpares(owner, 'W2030A', 4);
  const phones = [await openPhone({account: owner}), await openPhone({account: member})];
  for (const [index, phone] of phones.entries()) {
    await phone.setConnection('offline');
    await openReorder(phone.page);
    await logReplacement(phone.page, `Room ${index + 1}`);
    await showByPart(phone.page);
    await expect(getPurchaseSum(phone.page)).toHaveAccessibleName(/minus 3 in stock/);
  }

  await Promise.all(phones.map(phone => phone.setConnection('wifi')));

  for (const {page} of phones) {
    await expect(getPurchaseSum(page)).toHaveAccessibleName(/^4 low or out.*minus 2 in stock/);
  }
});

test('a partial delivery closes the oldest orders and survives a restart', async ({
  backend,
  openPhone,
}) => {
  const owner = await backend.createAccount({isPro: true});
  const [printer] = await seedSixPrinters(owner);
  await seedOrderedMark(owner, printer.cartridges[0].id);
  await seedOrderLine(owner, 'W2030A', 5);
  const phone = await openPhone({account: owner});
  const {page} = phone;
  await openReorder(page);

  await pressButton(page, 'Received: Black, Room 1');
  await pressButton(page, 'Decrease quantity');
  await pressButton(page, 'Add 5 to stock');
  await expect
    .poll(async () => (await getSnapshot(owner)).cartridges.some(({ordered}) => ordered))
    .toBe(false);
  await phone.restart();

  await openReorder(page);
  await showByPart(page);
  await expect(getPurchaseSum(page)).toHaveAccessibleName(
    /minus 5 in stock, minus 1 on order: 0 to buy/,
  );
});

test('a replacement without spares closes one unit of the order line', async ({
  backend,
  openPhone,
}) => {
  const owner = await backend.createAccount({isPro: true});
  await seedSixPrinters(owner);
  await seedOrderLine(owner, 'W2030A', 6);
  const {page} = await openPhone({account: owner});
  await openReorder(page);

  await logReplacement(page, 'Room 2');

  await expect
    .poll(async () => (await getSnapshot(owner)).stock_movements)
    .toMatchObject([{quantity: 0, closed_quantity: 1}]);
  await expect(page.getByText('5 cartridges · 5 ordered · nothing to buy')).toBeVisible();
});

test('deleting a replacement returns its spare', async ({backend, openPhone}) => {
  const owner = await backend.createAccount();
  const {cartridges} = await seedPrinter(owner);
  await seedSpares(owner, 'W2030A', 3);
  const id = await seedReplacement(owner, cartridges[0].id, SPARE_USE);
  const {page} = await openPhone({account: owner});
  await openSpares(page);
  await expect(page.getByText('2 in stock')).toBeVisible();

  await unwrapResponse(owner.api.DELETE('/replacements/{id}', {params: {path: {id}}}));

  await expect(page.getByText('3 in stock')).toBeVisible();
});

test('deleting a printer returns no spare', async ({backend, openPhone}) => {
  const owner = await backend.createAccount();
  const {id, cartridges} = await seedPrinter(owner);
  await seedSpares(owner, 'W2030A', 3);
  await seedReplacement(owner, cartridges[0].id, SPARE_USE);
  const {page} = await openPhone({account: owner});
  await openSpares(page);

  await unwrapResponse(owner.api.DELETE('/printers/{id}', {params: {path: {id}}}));

  await expect(
    page.getByRole('button', {name: 'W2030A, No printer uses this part, 2 spares'}),
  ).toBeVisible();
});

test('two offline phones that set a minimum store one record with the later value', async ({
  backend,
  openPhone,
}) => {
  const owner = await backend.createAccount();
  await seedPrinter(owner);
  const phones = [
    await openPhone({account: owner}),
    await openPhone({account: await backend.createMember(owner)}),
  ];
  for (const [index, phone] of phones.entries()) {
    await phone.setConnection('offline');
    await openSpares(phone.page);
    await openPart(phone.page, 'W2030A');
    await pressButton(phone.page, 'Minimum to keep, None');
    await increaseQuantity(phone.page, index + 1);
    await pressButton(phone.page, `Keep at least ${index + 1}`);
  }

  await Promise.all(phones.map(phone => phone.setConnection('wifi')));

  await expect(phones[0].page.getByRole('button', {name: 'Minimum to keep, 2'})).toBeVisible();
  expect((await getSnapshot(owner)).part_minimums).toMatchObject([{minimum: 2}]);
});
