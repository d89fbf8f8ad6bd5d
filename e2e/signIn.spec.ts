import {createEmail, type Backend} from './support/backend';
import {getButton, getTextbox} from './support/coreActions';
import {expect, test} from './support/fixtures';
import type {Phone} from './support/phone';

async function requestCode(backend: Backend, {page}: Phone, email: string) {
  await getTextbox(page, 'E-mail').fill(email);
  return backend.inbox.captureCode(email, () => getButton(page, 'Send code').click());
}

test('acceptance 1: a new address signs in to an empty workspace', async ({backend, openPhone}) => {
  const phone = await openPhone();
  const {page} = phone;
  const code = await requestCode(backend, phone, createEmail());
  await getTextbox(page, 'Six-digit code').fill(code);

  await expect(getButton(page, 'Add your first printer')).toBeVisible();
  await page.getByRole('tab', {name: 'Reorder'}).click();
  await expect(page.getByText('Everything is stocked')).toBeVisible();
});

test('the right code works after a wrong one', async ({backend, openPhone}) => {
  const phone = await openPhone();
  const {page} = phone;
  const code = await requestCode(backend, phone, createEmail());
  await getTextbox(page, 'Six-digit code').fill(code === '000000' ? '111111' : '000000');
  await expect(page.getByRole('alert')).toContainText("That code isn't right");

  await getTextbox(page, 'Six-digit code').fill(code);
  await expect(getButton(page, 'Add your first printer')).toBeVisible();
});

test('a new code replaces an expired one', async ({backend, openPhone}) => {
  const email = createEmail();
  const phone = await openPhone();
  const {page} = phone;
  const expiredCode = await requestCode(backend, phone, email);
  await backend.database.query("UPDATE sign_in_codes SET expires_at = '2020-01-01'");
  await getTextbox(page, 'Six-digit code').fill(expiredCode);
  await expect(page.getByRole('alert')).toContainText('expired');

  const code = await backend.inbox.captureCode(email, () =>
    getButton(page, 'Send a new code').click(),
  );
  await expect(getTextbox(page, 'Six-digit code')).toBeEmpty();
  await getTextbox(page, 'Six-digit code').fill(code);
  await expect(getButton(page, 'Add your first printer')).toBeVisible();
});
