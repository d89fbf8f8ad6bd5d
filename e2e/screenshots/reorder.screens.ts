import type {Page} from '@playwright/test';
import {subDays} from 'date-fns/subDays';
import {
  seedOrderLine,
  seedPrinter,
  seedPrinters,
  seedReplacement,
  seedSpares,
} from '../../dev/api/seeding';
import {seedDemoWorkspace} from '../../dev/demo/loadDemoData';
import {expect, test} from '../support/fixtures';
import {
  openPart,
  openReorder,
  pressButton,
  seedMinimum,
  seedSixPrinters,
  showByPart,
} from '../support/reorder';
import {captureScreen} from '../support/screenshots';

const getDaysAgo = (dayCount: number): Date => subDays(new Date(), dayCount);

function scrollTo(page: Page, text: string): {prepare(): Promise<void>} {
  return {
    prepare: () =>
      page
        .getByText(text)
        .last()
        .evaluate(element => element.scrollIntoView({block: 'center'})),
  };
}

test('reorder list', async ({backend, openPhone}) => {
  const owner = await backend.createAccount();
  await seedDemoWorkspace(owner);
  const {page} = await openPhone({account: owner});
  await openReorder(page);
  await captureScreen(page, 'reorder-by-printer');
  await captureScreen(page, 'reorder-by-printer-end', scrollTo(page, 'TK-5240K'));
  await showByPart(page);
  await captureScreen(page, 'reorder-by-part', scrollTo(page, 'By part'));
  await captureScreen(page, 'reorder-by-part-end', scrollTo(page, 'TN-760'));
  await pressButton(page, 'Received: TK-5240K');
  await captureScreen(page, 'reorder-received');
});

test('shared part', async ({backend, openPhone}) => {
  const owner = await backend.createAccount({isPro: true});
  const member = await backend.createMember(owner);
  await seedSixPrinters(owner);
  await seedSpares(owner, 'W2030A', 4);
  await seedOrderLine(member, 'W2030A', 2, getDaysAgo(2));
  const {page} = await openPhone({account: owner});
  await openReorder(page);
  await captureScreen(page, 'reorder-shared-part');
  await showByPart(page);
  await captureScreen(page, 'reorder-covered');
  await pressButton(page, 'Cancel order of 2 × W2030A');
  await captureScreen(page, 'reorder-cancel-order');
});

test('spares', async ({backend, openPhone}) => {
  const owner = await backend.createAccount();
  await seedDemoWorkspace(owner);
  const {cartridges} = await seedPrinter(owner, {name: 'Accounts'});
  await seedReplacement(owner, cartridges[0].id, {
    stock_use: {part_number: 'W2030A', takes_spare: true},
  });
  await seedMinimum(owner, 'W2030A', 2);
  await seedMinimum(owner, 'W2031A', 1);
  const {page} = await openPhone({account: owner});
  await openReorder(page);
  await pressButton(page, 'Spares');
  await captureScreen(page, 'spares');
  await page.getByRole('searchbox').fill('LC3219');
  await captureScreen(page, 'spares-no-results');
  await pressButton(page, 'Show all parts');
  await openPart(page, 'W2030A');
  await captureScreen(page, 'part-detail');
  await pressButton(page, 'Minimum to keep, 2');
  await captureScreen(page, 'part-minimum');
  await pressButton(page, 'Close');
  await page.getByRole('radio', {name: 'Used by'}).click();
  await captureScreen(page, 'part-used-by', scrollTo(page, 'Accounts'));
});

test('empty', async ({backend, openPhone}) => {
  const owner = await backend.createAccount();
  const {page} = await openPhone({account: owner});
  await openReorder(page);
  await captureScreen(page, 'reorder-empty');
  await pressButton(page, 'Spares');
  await captureScreen(page, 'spares-empty');
});

test('stale levels', async ({backend, openPhone}) => {
  const owner = await backend.createAccount();
  const cartridges = [
    {color: 'black' as const},
    {name: 'Cyan', part_number: 'W2031A', color: 'cyan' as const},
  ];
  await seedPrinter(owner, {cartridges}, getDaysAgo(45));
  const {page} = await openPhone({account: owner});
  await openReorder(page);
  await captureScreen(page, 'reorder-stocked-stale');
  await pressButton(page, 'Check old levels');
  await captureScreen(page, 'reorder-stale-levels');
  await pressButton(page, 'Back');
  await pressButton(page, 'Spares');
  await captureScreen(page, 'spares-first-use');
  await openPart(page, 'W2030A');
  await captureScreen(page, 'part-detail-first-use');
});

test('longest names while offline', async ({backend, openPhone}) => {
  const owner = await backend.createAccount();
  const partNumber = 'WWW-MMM-0123456789-'.repeat(4).slice(0, 60);
  await seedPrinter(
    owner,
    {
      name: 'Second floor administration and finance colour multifunction',
      location: 'Behind the mail room in the east wing',
      cartridges: [
        {
          name: 'Extra high yield photo black, left slot',
          part_number: partNumber,
          level_pct: 3,
          unit_cost: '12345.67',
        },
        {name: 'Drum', part_number: 'DR-730', level_pct: 0},
      ],
    },
    getDaysAgo(40),
  );
  await seedSpares(owner, partNumber, 1200);
  await seedOrderLine(owner, partNumber, 3400);
  await seedMinimum(owner, partNumber, 9999);
  const phone = await openPhone({account: owner});
  const {page} = phone;
  await openReorder(page);
  await phone.setConnection('offline');
  await captureScreen(page, 'reorder-longest', scrollTo(page, 'left slot 3%'));
  await showByPart(page);
  await captureScreen(page, 'reorder-longest-total', scrollTo(page, 'Estimated total'));
  await captureScreen(page, 'reorder-longest-by-part', scrollTo(page, 'Buy 5400'));
  await openPart(page, partNumber);
  await captureScreen(page, 'part-detail-longest');
});

test('500 printers', async ({backend, openPhone}) => {
  const owner = await backend.createAccount({isPro: true});
  await seedPrinters(
    owner,
    Array.from({length: 500}, (_, index) => ({
      name: `Room ${index + 1}`,
      cartridges: [
        {part_number: `TN-${200 + (index % 40)}`, color: 'black', level_pct: index % 50},
      ],
    })),
  );
  const {page} = await openPhone({account: owner});
  await openReorder(page);
  await expect(page.getByText('210 cartridges · 210 to buy')).toBeVisible();
  await captureScreen(page, 'reorder-500-printers');
});

test('before the first sync', async ({backend, openPhone}) => {
  const owner = await backend.createAccount();
  const phone = await openPhone();
  const {page} = phone;
  let abortPull = (): Promise<void> => Promise.resolve();
  await page.route('**/api/sync*', route => {
    abortPull = () => route.abort();
  });
  phone.signIn(owner.email).catch(() => undefined);
  await openReorder(page);
  await captureScreen(page, 'reorder-loading');
  await abortPull();
  await expect(page.getByRole('button', {name: 'Try again'})).toBeVisible();
  await captureScreen(page, 'reorder-load-failure');
});
