import type {Page} from '@playwright/test';
import {seedPrinter, seedReplacement} from '../dev/api/seeding';
import type {Backend} from './support/backend';
import {getButton, getTextbox} from './support/coreActions';
import {expect, test} from './support/fixtures';
import {openTab} from './support/planActions';

async function createProWorkspace(backend: Backend) {
  const owner = await backend.createAccount({isPro: true});
  const {cartridges} = await seedPrinter(owner, {location: 'Reception'});
  return {owner, cartridgeId: cartridges[0].id};
}

function getCurrentSpend(page: Page) {
  return getButton(page, /^Spend in/);
}

test("acceptance 6: Insights sums this month's replacements", async ({backend, openPhone}) => {
  const {owner, cartridgeId} = await createProWorkspace(backend);
  await seedReplacement(owner, cartridgeId, {cost: '80.00'});
  await seedReplacement(owner, cartridgeId, {cost: '45.00'});
  const {page} = await openPhone({account: owner});

  await openTab(page, 'Insights');

  await expect(getCurrentSpend(page)).toContainText('$125.00');
});

test('a missing cost is added from Insights, offline too', async ({backend, openPhone}) => {
  const {owner, cartridgeId} = await createProWorkspace(backend);
  await seedReplacement(owner, cartridgeId);
  const phone = await openPhone({account: owner});
  const {page} = phone;
  await phone.setConnection('offline');
  await openTab(page, 'Insights');

  await getButton(page, '1 cost missing').click();
  await getTextbox(page, 'Cost').fill('62.50');
  await getButton(page, 'Save replacement').click();

  await expect(getCurrentSpend(page)).toContainText('$62.50');
  await expect(getButton(page, '1 cost missing')).toHaveCount(0);
});

test("a bar opens its month's spend by location", async ({backend, openPhone}) => {
  const {owner, cartridgeId} = await createProWorkspace(backend);
  await seedReplacement(owner, cartridgeId, {cost: '80.00'});
  const {page} = await openPhone({account: owner});
  await openTab(page, 'Insights');

  await page.getByRole('group', {name: 'Spend per month'}).getByRole('button').last().click();
  await page.getByRole('radio', {name: 'By location'}).click();

  await expect(page.getByText('Reception', {exact: true}).filter({visible: true})).toBeVisible();
});

// In each case the device's month differs from the UTC month.
const MONTH_BOUNDARIES = [
  {timezoneId: 'Pacific/Auckland', now: '2025-06-30T13:00:00Z', expected: 'July, $45.00'},
  {timezoneId: 'America/Los_Angeles', now: '2025-07-01T05:00:00Z', expected: 'June, $80.00'},
];

for (const {timezoneId, now, expected} of MONTH_BOUNDARIES) {
  test(`months follow the device's calendar in ${timezoneId}`, async ({backend, openPhone}) => {
    const {owner, cartridgeId} = await createProWorkspace(backend);
    await seedReplacement(owner, cartridgeId, {replaced_on: '2025-05-31', cost: '10.00'});
    await seedReplacement(owner, cartridgeId, {replaced_on: '2025-06-01', cost: '30.00'});
    await seedReplacement(owner, cartridgeId, {replaced_on: '2025-06-30', cost: '50.00'});
    await seedReplacement(owner, cartridgeId, {replaced_on: '2025-07-01', cost: '45.00'});
    const phone = await openPhone({context: {timezoneId}});
    await phone.page.clock.setSystemTime(now);
    await phone.restart();
    await phone.signIn(owner.email);

    await openTab(phone.page, 'Insights');

    await expect(getCurrentSpend(phone.page)).toHaveAccessibleName(`Spend in ${expected}`);
    await expect(getButton(phone.page, 'May 2025, $10.00')).toBeVisible();
    await expect(getButton(phone.page, 'June 2025, $80.00')).toBeVisible();
  });
}
