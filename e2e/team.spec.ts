import {getSnapshot, inviteMember} from '../dev/api/accounts';
import {seedLevel, seedPrinter} from '../dev/api/seeding';
import {createEmail} from './support/backend';
import {chooseCartridgeAction, getRow} from './support/coreActions';
import {expect, test} from './support/fixtures';

async function openSettingsRow(page, name) {
  await page.getByRole('tab', {name: 'Settings'}).click();
  await page.getByRole('button', {name}).click();
}

async function deleteAllData(page) {
  await openSettingsRow(page, 'Delete all data');
  await page.getByLabel('Type DELETE to confirm').fill('DELETE');
  await page.getByRole('button', {name: 'Delete all data'}).click();
}

test('an invited address gets an e-mail and joins at sign-in', async ({backend, openPhone}) => {
  const owner = await backend.createAccount();
  await seedPrinter(owner, {name: 'Shared printer'});
  const email = createEmail('invitee');
  const {page} = await openPhone({account: owner});

  await openSettingsRow(page, /^Team/);
  await page.getByLabel('Invite by e-mail').fill(email);
  await page.getByRole('button', {name: 'Send invitation'}).click();
  await backend.inbox.waitForMessage(email, /invited/i);
  const invitee = await openPhone({account: {email}});

  await expect(invitee.page.getByText(`This is ${owner.email}'s workspace`)).toBeVisible();
  await expect(invitee.page.getByText('Shared printer')).toBeVisible();
});

test('an owner with data moves only after confirming its deletion', async ({
  backend,
  openPhone,
}) => {
  const [inviter, invitee] = [await backend.createAccount(), await backend.createAccount()];
  await seedPrinter(inviter, {name: 'Shared printer'});
  await seedPrinter(invitee, {name: 'Own printer'});
  await inviteMember(inviter, invitee.email);
  const {page} = await openPhone({account: invitee});
  await expect(page.getByText('Own printer')).toBeVisible();

  await page.getByRole('button', {name: 'See invitation'}).click();
  await page.getByRole('button', {name: 'Delete mine and join'}).click();
  await page.getByRole('dialog').getByRole('button', {name: 'Delete mine and join'}).click();

  await expect(page.getByText('Shared printer')).toBeVisible();
  await expect(page.getByText('Own printer')).toBeHidden();
});

test('a removed member is signed out at once', async ({backend, openPhone}) => {
  const owner = await backend.createAccount();
  const member = await backend.createMember(owner);
  const memberPhone = await openPhone({account: member});
  const {page} = await openPhone({account: owner});

  await openSettingsRow(page, /^Team/);
  await page.getByRole('button', {name: `Options for ${member.email}`}).click();
  await page.getByRole('button', {name: 'Remove from team'}).click();
  await page.getByRole('button', {name: 'Remove', exact: true}).click();

  await expect(memberPhone.page.getByText(/no longer a member/)).toBeVisible();
});

test('a change of a member who deleted their account shows "Former member"', async ({
  backend,
  openPhone,
}) => {
  const owner = await backend.createAccount();
  const member = await backend.createMember(owner);
  const printer = await seedPrinter(owner);
  await seedLevel(member, printer.cartridges[0].id, 40);
  const memberPhone = await openPhone({account: member});
  await openSettingsRow(memberPhone.page, 'Delete my account');
  await memberPhone.page.getByLabel('Type DELETE to confirm').fill('DELETE');
  await memberPhone.page.getByRole('button', {name: 'Delete my account'}).click();
  await expect(memberPhone.page.getByText('Your account was deleted.')).toBeVisible();

  const {page} = await openPhone({account: owner});
  await getRow(page, 'Front desk').click();
  await chooseCartridgeAction(page, 'Black', 'History');

  await expect(page.getByText(/Former member/)).toBeVisible();
});

test('acceptance 11: Delete all data signs out, and the next sign-in is empty', async ({
  backend,
  openPhone,
}) => {
  const owner = await backend.createAccount();
  await seedPrinter(owner);
  const phone = await openPhone({account: owner});

  await deleteAllData(phone.page);
  await expect(phone.page.getByRole('button', {name: 'Send code'})).toBeVisible();
  await phone.signIn(owner.email);

  await expect(phone.page.getByRole('button', {name: 'Add your first printer'})).toBeVisible();
});

test("Delete all data erases a member's cache and queue when they reconnect", async ({
  backend,
  openPhone,
}) => {
  const owner = await backend.createAccount();
  await seedPrinter(owner);
  const memberPhone = await openPhone({account: await backend.createMember(owner)});
  await memberPhone.setConnection('offline');
  await getRow(memberPhone.page, 'Front desk').click();
  await getRow(memberPhone.page, 'Black').click();
  await memberPhone.page.getByRole('button', {name: /25%/}).click();
  const {page} = await openPhone({account: owner});

  await deleteAllData(page);
  await expect(page.getByRole('button', {name: 'Send code'})).toBeVisible();
  await memberPhone.setConnection('wifi');

  await expect(memberPhone.page.getByText(/all its data were deleted/)).toBeVisible();
  await expect
    .poll(() => memberPhone.withServices(({storage}) => storage.getAllKeys()))
    .not.toContainEqual(expect.stringMatching(/^queue/));
});

test('acceptance 12: a user in workspace B sees no printer of workspace A', async ({
  backend,
  openPhone,
}) => {
  const [ownerA, ownerB] = [await backend.createAccount(), await backend.createAccount()];
  await seedPrinter(ownerA, {name: 'Printer of A'});
  await seedPrinter(ownerB, {name: 'Printer of B'});
  const [phoneA, phoneB] = [await openPhone({account: ownerA}), await openPhone({account: ownerB})];

  await expect(phoneA.page.getByText('Printer of A')).toBeVisible();
  await expect(phoneB.page.getByText('Printer of B')).toBeVisible();
  await expect(phoneB.page.getByText('Printer of A')).toBeHidden();
});

test("the next user of a phone sees none of the previous user's printers", async ({
  backend,
  openPhone,
}) => {
  const [ownerA, ownerB] = [await backend.createAccount(), await backend.createAccount()];
  await seedPrinter(ownerA, {name: 'Printer of A'});
  const phone = await openPhone({account: ownerA});

  await openSettingsRow(phone.page, 'Sign out');
  await phone.signIn(ownerB.email);

  await expect(phone.page.getByRole('button', {name: 'Add your first printer'})).toBeVisible();
});

test('the owner sets the currency', async ({backend, openPhone}) => {
  const owner = await backend.createAccount();
  const {page} = await openPhone({account: owner});

  await openSettingsRow(page, /^Currency/);
  await page.getByRole('button', {name: /^Euro/}).click();

  await expect(page.getByRole('button', {name: 'Currency, EUR'})).toBeVisible();
  expect((await getSnapshot(owner)).workspace.currency).toBe('EUR');
});
