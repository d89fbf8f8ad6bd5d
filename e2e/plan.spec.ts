import type {Page} from '@playwright/test';
import {addYears} from 'date-fns/addYears';
import {subDays} from 'date-fns/subDays';
import {getSnapshot, grantPro, type Account} from '../dev/api/accounts';
import {unwrapResponse} from '../dev/api/apiClient';
import {seedPrinter, seedPrinters} from '../dev/api/seeding';
import {BILLING_FAILURE_MESSAGE, createReceipt} from '../dev/fakes/fakeBilling';
import {getButton, getRow, getTextbox} from './support/coreActions';
import {expect, test} from './support/fixtures';
import {openPaywall, openTab} from './support/planActions';

const NEXT_YEAR = addYears(new Date(), 1);

function getSubscribeButton(page: Page) {
  return getButton(page, /^Subscribe for/);
}

async function getPlan(account: Account) {
  return (await getSnapshot(account)).workspace.plan;
}

test('acceptance 2: a second printer on the free plan opens the Paywall', async ({
  backend,
  openPhone,
}) => {
  const owner = await backend.createAccount();
  await seedPrinter(owner);
  const {page} = await openPhone({account: owner});

  await getButton(page, 'Add printer').click();

  await expect(page.getByRole('heading', {name: 'Tonerly Pro'})).toBeVisible();
  await expect(getSubscribeButton(page)).toBeVisible();
  expect((await getSnapshot(owner)).printers).toHaveLength(1);
});

test('a purchase continues to the printer that the user wanted to add', async ({
  backend,
  openPhone,
}) => {
  const owner = await backend.createAccount();
  await seedPrinter(owner);
  const {page} = await openPhone({account: owner});

  await getButton(page, 'Add printer').click();
  await getSubscribeButton(page).click();
  await getTextbox(page, 'Name').fill('Library');
  await getButton(page, 'Add printer').click();

  await expect.poll(async () => (await getSnapshot(owner)).printers.length).toBe(2);
  expect(await getPlan(owner)).toBe('pro');
});

test('a cancelled purchase changes nothing', async ({backend, openPhone}) => {
  const owner = await backend.createAccount();
  const {page} = await openPhone({account: owner, billingOutcome: 'cancel'});
  await openPaywall(page);

  await Promise.all([page.waitForResponse('**/api/sync*'), getSubscribeButton(page).click()]);

  await expect(getSubscribeButton(page)).toBeEnabled();
  await expect(page.getByRole('alert')).toHaveCount(0);
  expect(await getPlan(owner)).toBe('free');
});

test('a failed purchase changes nothing and says why', async ({backend, openPhone}) => {
  const owner = await backend.createAccount();
  const {page} = await openPhone({account: owner, billingOutcome: 'fail'});
  await openPaywall(page);

  await getSubscribeButton(page).click();

  await expect(page.getByRole('alert')).toHaveText(BILLING_FAILURE_MESSAGE);
  expect(await getPlan(owner)).toBe('free');
});

test('restoring upgrades the workspace', async ({backend, openPhone}) => {
  const owner = await backend.createAccount();
  const phone = await openPhone({account: owner});
  await openTab(phone.page, 'Settings');
  await phone.withServices(
    ({billing}, receipt) => (billing.entitlement = {receipt}),
    createReceipt(NEXT_YEAR),
  );

  await getButton(phone.page, 'Restore purchases').click();

  await expect(phone.page.getByText('Tonerly Pro is active')).toBeVisible();
  expect(await getPlan(owner)).toBe('pro');
});

test("another workspace's receipt is refused", async ({backend, openPhone}) => {
  const [buyer, owner] = [await backend.createAccount(), await backend.createAccount()];
  const receipt = createReceipt(NEXT_YEAR);
  await unwrapResponse(buyer.api.PUT('/workspace/entitlement', {body: {receipt}}));
  const {page} = await openPhone({account: owner, entitlement: {receipt}});
  await openPaywall(page);

  await getButton(page, 'Restore purchases').click();

  await expect(page.getByRole('alert')).toContainText('belongs to another workspace');
  expect(await getPlan(owner)).toBe('free');
});

test('a purchase that the server missed is delivered on reconnection', async ({
  backend,
  openPhone,
}) => {
  const owner = await backend.createAccount();
  const phone = await openPhone({account: owner});
  const {page} = phone;
  await openPaywall(page);
  await expect(getSubscribeButton(page)).toBeVisible();
  await phone.withServices(({billing}) => billing.calls.stall());
  await Promise.all([page.waitForResponse('**/api/sync*'), getSubscribeButton(page).click()]);
  await backend.server.stop();
  await phone.withServices(({billing}) => billing.calls.resume());
  await expect(page.getByText('Your purchase is safe')).toBeVisible();

  await backend.server.start();

  await expect(page.getByText('Welcome to Tonerly Pro')).toBeVisible({timeout: 30_000});
  expect(await getPlan(owner)).toBe('pro');
});

test('a purchase that the server missed is delivered after a restart', async ({
  backend,
  openPhone,
}) => {
  const owner = await backend.createAccount();
  const phone = await openPhone({account: owner});
  await phone.page.route('**/api/workspace/entitlement', route => route.abort());
  await openPaywall(phone.page);
  await getSubscribeButton(phone.page).click();
  await expect(phone.page.getByText('Your purchase is safe')).toBeVisible();
  await phone.page.unrouteAll();

  await phone.restart();

  await expect.poll(() => getPlan(owner)).toBe('pro');
});

test('a lapse locks the Pro features and keeps every printer editable', async ({
  backend,
  openPhone,
}) => {
  const owner = await backend.createAccount({isPro: true});
  await seedPrinters(owner, [{name: 'Front desk'}, {name: 'Library'}]);
  const phone = await openPhone({account: owner, notificationPermission: 'granted'});
  const {page} = phone;

  await grantPro(owner, subDays(new Date(), 1));

  await test.step('Insights is locked', async () => {
    await openTab(page, 'Insights');
    await expect(page.getByText('Insights is locked')).toBeVisible();
  });
  await test.step('no printer can be added', async () => {
    await openTab(page, 'Dashboard');
    await getButton(page, 'Add printer').click();
    await expect(getSubscribeButton(page)).toBeVisible();
    await getButton(page, 'Back').click();
  });
  await test.step('a drop is saved without an alert', async () => {
    await getRow(page, 'Library').click();
    await getRow(page, 'Black').click();
    await getButton(page, 'Set to 10%').click();
    const getLevels = async () => (await getSnapshot(owner)).cartridges.map(item => item.level_pct);
    await expect.poll(getLevels).toContain(10);
    expect(await phone.withServices(({notifications}) => notifications.shown)).toEqual([]);
  });
});

test('a member is told to ask the owner', async ({backend, openPhone}) => {
  const owner = await backend.createAccount();
  const {page} = await openPhone({account: await backend.createMember(owner)});

  await openPaywall(page);

  await expect(page.getByText(`Only ${owner.email} can buy it`)).toBeVisible();
  await expect(getSubscribeButton(page)).toHaveCount(0);
});
