import {screen} from '@testing-library/react-native';
import {buildCartridge} from '../../../dev/testing/builders';
import {renderPrinterRoute, testPrinter} from '../../../dev/testing/cartridgeScreens';
import {pressControl} from '../../../dev/testing/interactions';

const cartridge = buildCartridge(testPrinter, {level_pct: 21});

async function openSheet() {
  const app = await renderPrinterRoute(
    {name: 'PrinterDetail', params: {printerId: testPrinter.id}},
    {cartridges: [cartridge]},
  );
  await pressControl(/^Black,/);
  return app;
}

test('a quick button saves and closes the sheet', async () => {
  await openSheet();
  await pressControl('Set to 10%');
  expect(await screen.findByRole('button', {name: /^Black, W2030A, 10%, Low/})).toBeOnTheScreen();
});

test('previews the status of the chosen level', async () => {
  await openSheet();
  await pressControl('Decrease Level');
  expect(screen.getByText('Low')).toBeOnTheScreen();
});

test('Save stores the chosen level', async () => {
  await openSheet();
  await pressControl('Increase Level');
  await pressControl('Save 22%');
  expect(await screen.findByRole('button', {name: /^Black, W2030A, 22%/})).toBeOnTheScreen();
});

test('closing the sheet saves nothing', async () => {
  const {store} = await openSheet();
  await pressControl('Decrease Level');
  await pressControl('Close');
  expect(store.getState().view.cartridges[cartridge.id].level_pct).toBe(21);
});

test('a failed save shows the error and keeps the chosen level', async () => {
  const {services} = await openSheet();
  services.storage.writes.fail();
  await pressControl('Set to 10%');
  expect(await screen.findByText(/^Not saved/)).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Save 10%'})).toBeEnabled();
});
