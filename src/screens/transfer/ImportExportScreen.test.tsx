import {screen} from '@testing-library/react-native';
import {buildCartridge, buildPrinter, buildReplacement} from '../../../dev/testing/builders';
import {pressControl} from '../../../dev/testing/interactions';
import {renderApp} from '../../../dev/testing/renderApp';

async function renderScreen() {
  const printer = buildPrinter();
  const cartridge = buildCartridge(printer);
  const replacements = [
    buildReplacement(cartridge, {cost: '80.00'}),
    buildReplacement(cartridge, {cost: '45.00', replaced_on: '2001-02-03'}),
  ];
  const {services} = await renderApp({
    records: {printers: [printer], cartridges: [cartridge], replacements},
    route: {name: 'ImportExport'},
  });
  return services.files.sharedFiles;
}

it('shares the template', async () => {
  const sharedFiles = await renderScreen();

  await pressControl(/^Share a template/);

  expect(sharedFiles).toMatchObject([{fileName: 'tonerly-template.csv'}]);
});

it('shares the inventory on the free plan', async () => {
  const sharedFiles = await renderScreen();

  await pressControl(/^Printers and cartridges/);

  expect(sharedFiles[0].text).toContain('Front desk,,,,,Black,W2030A,20,,50');
});

it.each([
  ['This month', ['80.00']],
  ['All time', ['45.00', '80.00']],
])('shares the replacements of "%s", oldest first', async (period, expectedCosts) => {
  const sharedFiles = await renderScreen();

  await pressControl(/^Replacements/);
  await pressControl(period, 'radio');
  await pressControl('Share CSV file');

  expect(sharedFiles[0].text.match(/\d+\.00/g)).toEqual(expectedCosts);
});

it('disables sharing for a period without replacements', async () => {
  await renderScreen();

  await pressControl(/^Replacements/);
  await pressControl('Last year', 'radio');

  expect(screen.getByRole('button', {name: 'Share CSV file'})).toBeDisabled();
});
