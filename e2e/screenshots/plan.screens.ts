import type {Page} from '@playwright/test';
import {subDays} from 'date-fns/subDays';
import {grantPro} from '../../dev/api/accounts';
import {seedPrinter, seedReplacement} from '../../dev/api/seeding';
import {seedDemoWorkspace} from '../../dev/demo/loadDemoData';
import {toDate} from '../../src/utils/dates';
import {getButton} from '../support/coreActions';
import {expect, test} from '../support/fixtures';
import {openPaywall, openTab} from '../support/planActions';
import {captureScreen} from '../support/screenshots';

function scrollTo(page: Page, text: string | RegExp) {
  const locator = page.getByText(text).filter({visible: true}).last();
  return {prepare: () => locator.evaluate(element => element.scrollIntoView({block: 'center'}))};
}

test('paywall', async ({backend, openPhone}) => {
  const phone = await openPhone({account: await backend.createAccount(), billingOutcome: 'fail'});
  const {page} = phone;
  await openPaywall(page);
  await captureScreen(page, 'paywall');
  await getButton(page, /^Subscribe/).click();
  await captureScreen(page, 'paywall-failed', scrollTo(page, 'Privacy'));

  await phone.withServices(({billing}) => (billing.outcome = 'succeed'));
  await page.route('**/api/workspace/entitlement', route => route.abort());
  await getButton(page, /^Subscribe/).click();
  await expect(page.getByText('Your purchase is safe')).toBeVisible();
  await captureScreen(page, 'paywall-pending');
});

test('paywall without plans', async ({backend, openPhone}) => {
  const phone = await openPhone({account: await backend.createAccount()});
  const {page} = phone;
  await phone.withServices(({billing}) => billing.calls.stall());
  await openPaywall(page);
  await captureScreen(page, 'paywall-loading');

  await phone.withServices(({billing}) => {
    billing.calls.resume();
    billing.calls.fail(new Error("The store isn't responding."));
  });
  await expect(page.getByText("Couldn't load the plans")).toBeVisible();
  await captureScreen(page, 'paywall-error', scrollTo(page, 'Privacy'));

  await phone.withServices(({billing}) => {
    billing.plans = [];
    billing.calls.resume();
  });
  await getButton(page, 'Try again').click();
  await captureScreen(page, 'paywall-unavailable', scrollTo(page, 'Privacy'));
});

test('paywall of a member', async ({backend, openPhone}) => {
  const member = await backend.createMember(await backend.createAccount());
  const {page} = await openPhone({account: member});
  await openPaywall(page);
  await captureScreen(page, 'paywall-member');
});

test('active and lapsed plan', async ({backend, openPhone}) => {
  const owner = await backend.createAccount({isPro: true});
  const {page} = await openPhone({account: owner});
  await openPaywall(page);
  await captureScreen(page, 'paywall-active');
  await grantPro(owner, subDays(new Date(), 2));
  await expect(page.getByText(/Renew to get/)).toBeVisible();
  await captureScreen(page, 'paywall-lapsed');
});

test('alert settings', async ({backend, openPhone}) => {
  const owner = await backend.createAccount();
  const {page} = await openPhone({account: owner, notificationPromptAnswer: 'denied'});
  await openTab(page, 'Settings');
  await captureScreen(page, 'alerts-locked', scrollTo(page, 'Low-stock alerts'));
  await grantPro(owner);
  await captureScreen(page, 'alerts-permission', scrollTo(page, 'E-mail alerts'));
  await getButton(page, 'Allow notifications').click();
  await captureScreen(page, 'alerts-denied', scrollTo(page, 'E-mail alerts'));
});

test('insights', async ({backend, openPhone}) => {
  const owner = await backend.createAccount();
  await seedDemoWorkspace(owner);
  const {page} = await openPhone({account: owner});
  await openTab(page, 'Insights');
  await captureScreen(page, 'insights');
  await captureScreen(page, 'insights-intervals', scrollTo(page, /^Average days/));
  await getButton(page, /, [3-9] replacements$/)
    .last()
    .click();
  await captureScreen(page, 'month-replacements');
  await page.getByRole('radio', {name: 'By printer'}).click();
  await captureScreen(page, 'month-printers');
});

test('insights locked and empty', async ({backend, openPhone}) => {
  const owner = await backend.createAccount();
  const {page} = await openPhone({account: owner});
  await openTab(page, 'Insights');
  await captureScreen(page, 'insights-locked');
  await grantPro(owner);
  await expect(page.getByText('No replacements yet')).toBeVisible();
  await captureScreen(page, 'insights-empty');
});

test('insights with the longest names and amounts', async ({backend, openPhone}) => {
  const owner = await backend.createAccount({isPro: true});
  const {cartridges} = await seedPrinter(owner, {
    name: 'Second floor north wing accounts payable colour laser copier',
    cartridges: [{name: 'Extra high yield photo black cartridge 2', part_number: 'W2030X-2PK-EU'}],
  });
  await seedReplacement(owner, cartridges[0].id, {cost: '999999999.99'});
  await seedReplacement(owner, cartridges[0].id);
  await seedReplacement(owner, cartridges[0].id, {replaced_on: toDate(subDays(new Date(), 90))});
  const phone = await openPhone({account: owner});
  const {page} = phone;
  await phone.setConnection('offline');
  await openTab(page, 'Insights');
  await captureScreen(page, 'insights-long-offline');
  await getButton(page, /^Spend in/).click();
  await captureScreen(page, 'month-long', scrollTo(page, 'Cost missing'));
  await getButton(page, 'Previous month').click();
  await captureScreen(page, 'month-empty');
});
