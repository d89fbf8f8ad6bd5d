import type {Page} from '@playwright/test';
import {getSnapshot} from '../dev/api/accounts';
import {seedPrinter} from '../dev/api/seeding';
import {getButton, getRow} from './support/coreActions';
import {expect, test} from './support/fixtures';

async function saveLevelOf25(page: Page) {
  await getRow(page, 'Front desk').click();
  await getRow(page, 'Black').click();
  await getButton(page, 'Set to 25%').click();
  await expect(getRow(page, 'Black')).toContainText('25%');
}

async function getStoredLevel(account) {
  return (await getSnapshot(account)).cartridges[0].level_pct;
}

test('a saved level survives a restart of the app and the server', async ({backend, openPhone}) => {
  const owner = await backend.createAccount();
  await seedPrinter(owner);
  const phone = await openPhone({account: owner});
  await saveLevelOf25(phone.page);
  await expect.poll(() => getStoredLevel(owner)).toBe(25);

  await backend.server.restart();
  await phone.restart();

  await expect(getRow(phone.page, 'Front desk')).toContainText('25%');
  const newPhone = await openPhone({account: owner});
  await expect(getRow(newPhone.page, 'Front desk')).toContainText('25%');
});

test('a level saved while the server is down is sent after both restart', async ({
  backend,
  openPhone,
}) => {
  const owner = await backend.createAccount();
  await seedPrinter(owner);
  const phone = await openPhone({account: owner});
  await backend.server.stop();
  await saveLevelOf25(phone.page);

  await phone.restart();
  await backend.server.start();

  await expect.poll(() => getStoredLevel(owner), {timeout: 30_000}).toBe(25);
});
