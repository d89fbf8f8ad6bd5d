import fc from 'fast-check';
import Papa from 'papaparse';
import {buildCartridge, buildPrinter, buildReplacement} from '../../../dev/testing/builders';
import {parseCsvText} from '../../../dev/testing/csvFiles';
import {toAmount} from '../../utils/money';
import {cleanText} from './cellText';
import {formatInventoryCsv, formatReplacementsCsv, formatTemplateCsv} from './exportCsv';
import {planImport} from './planImport';

const SPECIAL_TEXTS = [
  ...['=1+1', "'=1", '="A"', '@x', '-', '+1', "'007", '007', 'n/a', "'n/a", '"', 'a, "b"', 'a;b'],
  ...['1E+5', '#REF!', '(no cartridges)', 'Total', 'Printer', 'Cartridge', 'Part number', 'A', 'a'],
  ...['Location', 'Note: x', '# 1', '===', 'sep=;'],
];

const textArbitrary = fc
  .oneof(
    fc.constantFrom(...SPECIAL_TEXTS),
    fc.string({maxLength: 12}),
    fc.string({unit: 'grapheme', maxLength: 4}),
  )
  .filter(text => text !== '' && text === cleanText(text) && !text.includes('\uFFFD'));
const percentArbitrary = fc.integer({min: 0, max: 100});

const inventoryArbitrary = fc.array(
  fc.record({
    printer: fc.record({
      name: textArbitrary,
      location: fc.option(textArbitrary),
      brand: fc.option(textArbitrary),
      model: fc.option(textArbitrary),
      ip_address: fc.option(fc.integer({min: 1, max: 9}).map(host => `192.0.2.${host}`)),
    }),
    cartridges: fc.array(
      fc.record({
        name: textArbitrary,
        part_number: textArbitrary,
        threshold_pct: percentArbitrary,
        unit_cost: fc.option(fc.integer({min: 0, max: 99_999_999_999}).map(toAmount)),
        level_pct: percentArbitrary,
      }),
      {maxLength: 3},
    ),
  }),
  {minLength: 1, maxLength: 6},
);

function buildInventory(specifications) {
  return specifications.map(specification => {
    const printer = buildPrinter(specification.printer);
    return {
      printer,
      cartridges: specification.cartridges.map(fields => buildCartridge(printer, fields)),
    };
  });
}

it('parses an exported inventory to the same values', () => {
  fc.assert(
    fc.property(inventoryArbitrary, specifications => {
      const {printers, errors} = parseCsvText(formatInventoryCsv(buildInventory(specifications)));

      expect(errors).toEqual([]);
      expect(
        printers.map(({fields, cartridges}) => ({
          printer: fields,
          cartridges: cartridges.map(item => item.fields),
        })),
      ).toMatchObject(specifications);
    }),
    {numRuns: 300},
  );
});

it('plans no additions for an export of the same workspace', () => {
  fc.assert(
    fc.property(inventoryArbitrary, specifications => {
      const inventory = buildInventory(specifications);

      const {printers} = parseCsvText(formatInventoryCsv(inventory));

      expect(planImport(printers, inventory)).toMatchObject({additions: [], errors: []});
    }),
  );
});

it('exports no cell that begins like a formula', () => {
  fc.assert(
    fc.property(inventoryArbitrary, specifications => {
      const {data} = Papa.parse<string[]>(formatInventoryCsv(buildInventory(specifications)), {
        delimiter: ',',
      });

      expect(data.flat().filter(cell => /^[=+\-@]/.test(cell))).toEqual([]);
    }),
  );
});

it('parses the template without errors or notices', () => {
  expect(parseCsvText(formatTemplateCsv())).toMatchObject({
    printers: {length: 2},
    errors: [],
    notices: [],
  });
});

it('exports a replacement with its own part number and an escaped note', () => {
  const printer = buildPrinter({location: 'Hall'});
  const cartridge = buildCartridge(printer);
  const replacement = buildReplacement(cartridge, {
    replaced_on: '2026-03-04',
    part_number: 'W2030X',
    note: '=1+1',
  });

  expect(formatReplacementsCsv([{replacement, cartridge, printer}], 'EUR')).toBe(
    '\uFEFFDate,Printer,Location,Cartridge,Part number,Cost,Currency,Note\r\n' +
      "2026-03-04,Front desk,Hall,Black,W2030X,80.00,EUR,'=1+1\r\n",
  );
});
