import {buildCartridge, buildPrinter} from '../../../dev/testing/builders';
import {listPrinters, parseCsvLines} from '../../../dev/testing/csvFiles';
import {findExceededLimit} from './importLimits';
import {buildImportedPrinters, planImport} from './planImport';

const HEADER = 'Printer,Location,Cartridge,Part number,IP';

function buildEntry(overrides = {}) {
  const printer = buildPrinter({
    name: 'A',
    location: 'Hall',
    ip_address: '192.0.2.1',
    ...overrides,
  });
  return {printer, cartridges: [buildCartridge(printer, {name: 'Black', part_number: 'TN-760'})]};
}

function planLines(inventory, ...lines) {
  return planImport(parseCsvLines(HEADER, ...lines).printers, inventory);
}

it.each([
  ['another spelling', 'a,HALL,black,tn760'],
  ['no location', 'A,,Black,TN-760'],
  ['a renamed printer at the same address', 'Old name,Gym,Black,TN-760,192.0.2.1'],
  ['a renamed cartridge', 'A,Hall,K,TN-760'],
  ['another part number for the same colour', 'A,Hall,Black,TN-730'],
])('skips an existing record with %s', (_name, line) => {
  expect(planLines([buildEntry()], line)).toMatchObject({additions: [], skipped: [{row: 2}]});
});

it('adds only the new cartridges to an existing printer', () => {
  const entry = buildEntry();

  const {additions} = planLines([entry], 'A,Hall,Black,TN-760', 'A,Hall,Drum,DR-730');

  expect(additions).toMatchObject([{existingId: entry.printer.id, cartridges: [{row: 3}]}]);
});

it('adds the second of two identical cartridges', () => {
  const {additions} = planLines([buildEntry()], 'A,Hall,Black,TN-760', 'A,Hall,Black,TN-760');

  expect(listPrinters(additions)).toEqual(['A@Hall: TN-760']);
});

it('creates a printer of the same name in another location', () => {
  expect(planLines([buildEntry()], 'A,Gym,Black,TN-760').additions).toMatchObject([
    {existingId: null},
  ]);
});

it('reports a printer that fits two existing ones', () => {
  const plan = planLines([buildEntry(), buildEntry({location: 'Gym'})], 'A,,Cyan,X1');

  expect(plan).toMatchObject({additions: [], errors: [{row: 2}]});
});

it('infers colours and supply types from names', () => {
  const {additions} = planLines([], 'A,,Cyan ink,X1', 'A,,Waste box,X2');

  expect(buildImportedPrinters(additions, () => 'id')[0].cartridges).toMatchObject([
    {color: 'cyan', supply_type: 'ink'},
    {color: null, supply_type: 'waste'},
  ]);
});

describe('findExceededLimit', () => {
  function buildAdditions(printerCount, cartridgeCount, line = 'A,,Black,X1') {
    const [printer] = planLines([], line).additions;
    const cartridges = Array(cartridgeCount).fill(printer.cartridges[0]);
    return Array(printerCount).fill({...printer, cartridges});
  }

  it.each([
    [1999, 1, null],
    [2000, 1, 'printerCount'],
    [1000, 20, 'cartridgeCount'],
    [1, 2001, 'cartridgesPerPrinter'],
  ])(
    'judges %i printers of %i cartridges beside an existing one',
    (printers, cartridges, limit) => {
      expect(findExceededLimit(buildAdditions(printers, cartridges), [buildEntry()])).toBe(limit);
    },
  );

  it('measures the request body in bytes', () => {
    const additions = buildAdditions(1000, 20, `A,,${'黒'.repeat(40)},${'番'.repeat(60)}`);

    expect(findExceededLimit(additions, [])).toBe('bodySize');
  });
});
