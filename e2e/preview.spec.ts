import {requestCode} from '../dev/api/accounts';
import {DEMO_ADDRESSES} from '../dev/printers/demoPrinters';
import {createEmail} from './support/backend';
import {expect, test} from './support/fixtures';

const WIDE_VIEWPORT = {width: 1280, height: 900};

test('a wide window shows each sign-in code beside the phone', async ({backend, preview, page}) => {
  await page.setViewportSize(WIDE_VIEWPORT);
  await page.goto(preview.url);

  const code = await requestCode(backend, createEmail());

  await expect(page.getByRole('region', {name: 'Inbox'})).toContainText(code);
});

test('an offline phone cannot reach the API', async ({openPhone}) => {
  const phone = await openPhone();

  await phone.setConnection('offline');

  await expect(phone.withServices(({serverUrl}) => fetch(`${serverUrl}/health`))).rejects.toThrow(
    'Failed to fetch',
  );
});

test('a phone reaches the API again after it reconnects', async ({openPhone}) => {
  const phone = await openPhone({connection: 'offline'});

  await phone.setConnection('wifi');

  const status = await phone.withServices(
    async ({serverUrl}) => (await fetch(`${serverUrl}/health`)).status,
  );
  expect(status).toBe(200);
});

test('the preview reads a simulated printer with the real reader', async ({openPhone}) => {
  const phone = await openPhone();

  const result = await phone.withServices(
    ({printerReader}, address) => printerReader.readPrinter({address}),
    DEMO_ADDRESSES.namelessMarkers,
  );

  expect(result).toMatchObject({reading: {markers: [{levelPct: 60}, {levelPct: null}]}});
});
