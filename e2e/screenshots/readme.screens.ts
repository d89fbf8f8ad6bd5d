// The pictures that the README shows. Copy them from .output/screenshots/readme/ to docs/images/.
import path from 'node:path';
import {seedDemoWorkspace} from '../../dev/demo/loadDemoData';
import {OUTPUT_DIRECTORY} from '../../dev/paths';
import {getButton, getRow} from '../support/coreActions';
import {expect, test} from '../support/fixtures';

const ANIMATION_DURATION_MS = 1000;

async function savePicture(page, name) {
  await page.waitForTimeout(ANIMATION_DURATION_MS);
  await page.screenshot({path: path.join(OUTPUT_DIRECTORY, 'screenshots/readme', `${name}.png`)});
}

test('README pictures', async ({backend, openPhone}) => {
  const owner = await backend.createAccount();
  await seedDemoWorkspace(owner);
  const {page} = await openPhone({
    account: owner,
    connection: 'cellular',
    notificationPermission: 'granted',
    context: {deviceScaleFactor: 2},
  });
  await expect(getRow(page, 'Front desk')).toBeVisible();
  await savePicture(page, 'dashboard');

  await getRow(page, 'Front desk').click();
  await getRow(page, 'Cyan').click();
  await savePicture(page, 'update-level');

  await getButton(page, 'Close').last().click();
  await getButton(page, 'Back').click();
  await page.getByRole('tab', {name: /^Reorder/}).click();
  await page.getByRole('radio', {name: 'By part'}).click();
  await savePicture(page, 'reorder');

  await page.emulateMedia({colorScheme: 'dark'});
  await page.getByRole('tab', {name: 'Insights'}).click();
  await savePicture(page, 'insights');
});
