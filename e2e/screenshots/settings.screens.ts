import {inviteMember} from '../../dev/api/accounts';
import {seedPrinter} from '../../dev/api/seeding';
import {createEmail} from '../support/backend';
import {expect, test} from '../support/fixtures';
import {captureScreen} from '../support/screenshots';

async function openSettings(openPhone, account) {
  const phone = await openPhone({account});
  await phone.page.getByRole('tab', {name: 'Settings'}).click();
  return phone;
}

test('settings', async ({backend, openPhone}) => {
  const {page} = await openSettings(openPhone, await backend.createAccount({isPro: true}));
  await captureScreen(page, 'settings');
  await captureScreen(page, 'settings-end', {
    prepare: () => page.getByRole('button', {name: 'Delete all data'}).scrollIntoViewIfNeeded(),
  });
});

test('currency', async ({backend, openPhone}) => {
  const {page} = await openSettings(openPhone, await backend.createAccount());
  await page.getByRole('button', {name: /^Currency/}).click();
  await captureScreen(page, 'currency');
  await page.getByRole('searchbox').fill('doubloon');
  await captureScreen(page, 'currency-no-results');
});

test('deletion', async ({backend, openPhone}) => {
  const phone = await openSettings(openPhone, await backend.createAccount());
  await phone.page.getByRole('button', {name: 'Delete all data'}).click();
  await captureScreen(phone.page, 'delete-all-data');
  await phone.setConnection('offline');
  await phone.page.getByLabel('Type DELETE to confirm').fill('DELETE');
  await captureScreen(phone.page, 'delete-all-data-offline');
});

test('team', async ({backend, openPhone}) => {
  const owner = await backend.createAccount();
  const member = await backend.createMember(owner);
  await inviteMember(owner, createEmail('facilities.and.operations.coordinator.north.campus'));
  const {page} = await openSettings(openPhone, owner);
  await page.getByRole('button', {name: /^Team/}).click();
  await captureScreen(page, 'team-owner');

  const memberPhone = await openSettings(openPhone, member);
  await memberPhone.page.getByRole('button', {name: /^Team/}).click();
  await captureScreen(memberPhone.page, 'team-member');
});

test('invitation', async ({backend, openPhone}) => {
  const invitee = await backend.createAccount();
  await seedPrinter(invitee);
  await inviteMember(await backend.createAccount(), invitee.email);
  const {page} = await openPhone({account: invitee});
  await expect(page.getByRole('button', {name: 'See invitation'})).toBeVisible();
  await captureScreen(page, 'invitation-banner');
  await page.getByRole('button', {name: 'See invitation'}).click();
  await captureScreen(page, 'invitation');
});

test('storage failure', async ({backend, openPhone}) => {
  const phone = await openPhone({account: await backend.createAccount()});
  await phone.withServices(({storage}) =>
    storage.setMany({'cache/history': '1', 'cache/history#0': 'corrupt'}),
  );
  await phone.page.reload();
  await expect(phone.page.getByText("Couldn't open your saved data")).toBeVisible();
  await captureScreen(phone.page, 'storage-read-failure');
});
