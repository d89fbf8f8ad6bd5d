import {buildCartridge, buildPrinter, buildReplacement} from '../../../dev/testing/builders';
import {buildMonthReport} from './buildMonthReport';

/** One printer with one replacement for each row of name, location and cost. */
function buildReport(rows) {
  const printers = {};
  const cartridges = {};
  const replacements = rows.map(([name, location, cost]) => {
    const printer = buildPrinter({name, location});
    const cartridge = buildCartridge(printer);
    printers[printer.id] = printer;
    cartridges[cartridge.id] = cartridge;
    return buildReplacement(cartridge, {cost});
  });
  return buildMonthReport(replacements, cartridges, printers);
}

test('sorts printers by the highest spend', () => {
  const {printers} = buildReport([
    ['Library', null, '45.00'],
    ['Office', null, '80.00'],
  ]);
  expect(printers).toMatchObject([
    {name: 'Office', cents: 8000},
    {name: 'Library', cents: 4500},
  ]);
});

test('keeps two printers of the same name apart', () => {
  const {printers} = buildReport([
    ['Laser', 'North', '45.00'],
    ['Laser', 'South', '80.00'],
  ]);
  expect(printers).toHaveLength(2);
});

test('merges locations that differ only in case', () => {
  const {locations} = buildReport([
    ['Laser', 'Reception', '45.00'],
    ['Inkjet', 'reception', '80.00'],
  ]);
  expect(locations).toMatchObject([{name: 'Reception', cents: 12500, replacementCount: 2}]);
});

test('groups the printers without a location', () => {
  const {locations} = buildReport([
    ['Laser', null, '45.00'],
    ['Inkjet', null, null],
  ]);
  expect(locations).toMatchObject([{name: '', cents: 4500, missingCostCount: 1}]);
});
