import {listPrinters, parseCsvLines} from '../../../dev/testing/csvFiles';

const SHORT_HEADER = 'Printer,Cartridge,Part number';
const LOCATED_HEADER = 'Printer,Location,Cartridge,Part number';
const VALUE_HEADER = `${SHORT_HEADER},Threshold,Unit cost,Level`;

function getValues({printers}, key) {
  return printers.flatMap(({cartridges}) => cartridges.map(({fields}) => fields[key]));
}

function matchMessage(row, text) {
  return {row, message: expect.stringContaining(text)};
}

describe('values', () => {
  it('applies the defaults when only the required columns exist', () => {
    const {printers} = parseCsvLines(SHORT_HEADER, 'A,Black,X1');

    expect(printers[0].cartridges[0].fields).toMatchObject({
      threshold_pct: 20,
      unit_cost: null,
      level_pct: 100,
    });
  });

  it.each([
    ['15%', 'threshold_pct', 'A,Black,X1,15%,,', 15],
    ['$80.00', 'unit_cost', 'A,Black,X1,,$80.00,', '80.00'],
    ['a decimal comma', 'unit_cost', 'A,Black,X1,,"1\u202F280,5 €",', '1280.50'],
    ['n/a', 'unit_cost', 'A,Black,X1,,n/a,', null],
    ['full-width digits', 'unit_cost', 'A,Black,X1,,８０．５０,', '80.50'],
    ['leading zeros', 'part_number', 'A,Black,00123', '00123'],
    ['a text formula', 'part_number', 'A,Black,="00123"', '00123'],
    ['a text apostrophe', 'part_number', "A,Black,'00123", '00123'],
    ['a letter E between digits', 'part_number', 'A,Black,1E10', '1E10'],
  ])('reads %s', (_name, key, line, expected) => {
    expect(getValues(parseCsvLines(VALUE_HEADER, line), key)).toEqual([expected]);
  });

  it.each([
    ['A,Black,,,,', 'Part number is empty'],
    ['A,Black,TBD,,,', 'Fill in the real one'],
    ['A,Black,4.5E+11,,,', 'Format the column as text'],
    ['A,Black,#REF!,,,', 'spreadsheet error'],
    ['A,Black,X1,,"1,234",', 'thousands or decimals'],
    ['A,Black,X1,,,120', 'Level "120"'],
    ['A,Black,X1,20,80,50,64', '7 cells'],
    ['A,Black,X1,20,80,50,', '7 cells'],
  ])('excludes the row %s', (line, text) => {
    const parsed = parseCsvLines(VALUE_HEADER, line);

    expect(parsed).toMatchObject({printers: [], errors: [matchMessage(2, text)]});
  });

  it('reads a column of fractions as percentages', () => {
    const parsed = parseCsvLines(VALUE_HEADER, 'A,Black,X1,,,0.07', 'A,Cyan,X2,,,1');

    expect(getValues(parsed, 'level_pct')).toEqual([7, 100]);
  });

  it('rejects fractions among percentages', () => {
    const {errors} = parseCsvLines(VALUE_HEADER, 'A,Black,X1,,,0.5', 'A,Cyan,X2,,,80');

    expect(errors).toEqual([matchMessage(2, 'fraction or a percentage')]);
  });

  it('rejects a cost in a second currency', () => {
    const {errors} = parseCsvLines(
      VALUE_HEADER,
      'A,Black,X1,,$80,',
      'A,Cyan,X2,,80 USD,',
      'A,Yellow,X3,,€80,',
    );

    expect(errors).toEqual([matchMessage(4, 'in €')]);
  });

  it('notes a clamped threshold', () => {
    const {notices} = parseCsvLines(VALUE_HEADER, 'A,Black,X1,150,,50');

    expect(notices).toEqual([matchMessage(2, 'becomes 100%')]);
  });

  it.each([
    ['192.000.002.010', {ip_address: '192.0.2.10', auto_read: true}],
    ['USB', {ip_address: null, auto_read: false}],
  ])('derives auto-read from the address %s', (address, expected) => {
    const {printers} = parseCsvLines(`${SHORT_HEADER},IP`, `A,Black,X1,${address}`);

    expect(printers[0].fields).toMatchObject(expected);
  });
});

describe('columns', () => {
  it('names a missing required column', () => {
    expect(parseCsvLines('Printer,Cartridge', 'A,Black').errors).toEqual([
      matchMessage(1, '"Part number"'),
    ]);
  });

  it('does not choose between two cost columns', () => {
    const {errors} = parseCsvLines(`${SHORT_HEADER},Cost,Price`, 'A,Black,X1,1,2');

    expect(errors).toEqual([matchMessage(1, 'Cost (D), Price (E)')]);
  });

  it('takes the currency from a row of units', () => {
    const parsed = parseCsvLines(VALUE_HEADER, ',,,%,EUR,%', 'A,Black,X1,20,80,50');

    expect(parsed).toMatchObject({currencyMark: 'EUR', errors: []});
  });

  it('does not take "VAT" in a header for a currency', () => {
    const parsed = parseCsvLines(`${SHORT_HEADER},Price ex VAT`, 'A,Black,X1,£80');

    expect(parsed).toMatchObject({currencyMark: '£', errors: []});
  });

  it('notes an unknown column', () => {
    const {notices} = parseCsvLines(`${SHORT_HEADER},Owner`, 'A,Black,X1,Sam');

    expect(notices).toContainEqual(matchMessage(null, 'Owner (D)'));
  });
});

describe('rows that hold no data', () => {
  it.each([
    ['a repeated header', ['A,Black,X1', SHORT_HEADER, 'A,Cyan,X2']],
    ['a totals row', ['A,Black,X1', 'A,Cyan,X2', 'Total,2,']],
    ['a footer', ['A,Black,X1', 'A,Cyan,X2', ',,', 'Printed on Monday,,']],
    ['a comment', ['A,Black,X1', '# checked', 'A,Cyan,X2']],
    ['trailing delimiters', ['A,Black,X1,', 'A,Cyan,X2,']],
  ])('ignores %s', (_name, lines) => {
    const {printers, errors} = parseCsvLines(SHORT_HEADER, ...lines);

    expect([listPrinters(printers), errors]).toEqual([['A: X1, X2'], []]);
  });

  it('keeps a printer whose name begins with "Total"', () => {
    expect(parseCsvLines(SHORT_HEADER, 'Total care,Black,X1').printers).toHaveLength(1);
  });

  it('stops at a second table with other columns', () => {
    const parsed = parseCsvLines(
      SHORT_HEADER,
      'A,Black,X1',
      'Part number,Cartridge,Printer',
      'X2,Cyan,B',
    );

    expect([listPrinters(parsed.printers), parsed.errors]).toEqual([
      ['A: X1'],
      [matchMessage(3, 'different columns')],
    ]);
  });
});

describe('printers', () => {
  it.each([
    ['merged cells', ['A,Hall,Black,X1', ',,Cyan,X2']],
    ['a heading row', ['A,Hall,,', ',,Black,X1', ',,Cyan,X2']],
    ['a location on the first row only', ['A,Hall,Black,X1', 'A,,Cyan,X2']],
    ['a stray full stop', ['A,Hall,Black,X1', 'A,Hall.,Cyan,X2']],
    ['other letter case', ['A,Hall,Black,X1', 'a,HALL,Cyan,X2']],
  ])('reads one printer from %s', (_name, lines) => {
    expect(listPrinters(parseCsvLines(LOCATED_HEADER, ...lines).printers)).toEqual([
      'A@Hall: X1, X2',
    ]);
  });

  it('reports an empty name where the file repeats names', () => {
    const {errors} = parseCsvLines(SHORT_HEADER, 'A,Black,X1', 'A,Cyan,X2', ',Black,X3');

    expect(errors).toEqual([matchMessage(4, 'Printer is empty')]);
  });

  it('reports an empty name whose row repeats a cartridge of the printer above', () => {
    const {errors} = parseCsvLines(SHORT_HEADER, 'A,Black,X1', ',Black,X2');

    expect(errors).toEqual([matchMessage(3, 'Printer is empty')]);
  });

  it('reports a cartridge that was sorted above the header', () => {
    const {errors} = parseCsvLines('Hall,Black,CF410A', SHORT_HEADER, 'Studio,Black,TN-760');

    expect(errors).toEqual([matchMessage(1, 'above the column names in row 2')]);
  });

  it('reports an empty name beside another location', () => {
    const {errors} = parseCsvLines(LOCATED_HEADER, 'A,Hall,Black,X1', ',Gym,Black,X2');

    expect(errors).toEqual([matchMessage(3, 'Printer is empty')]);
  });

  it('separates printers of one name by location', () => {
    const {printers} = parseCsvLines(
      LOCATED_HEADER,
      'A,Hall,Black,X1',
      'A,Gym,Black,X2',
      'A,,Cyan,X3',
    );

    expect(listPrinters(printers)).toEqual(['A@Hall: X1', 'A@Gym: X2, X3']);
  });

  it('reports a row that fits two printers', () => {
    const {errors} = parseCsvLines(
      LOCATED_HEADER,
      'A,,Cyan,X3',
      'A,Hall,Black,X1',
      'A,Gym,Black,X2',
    );

    expect(errors).toEqual([matchMessage(2, 'More than one printer')]);
  });

  it('excludes a printer whose rows conflict', () => {
    const parsed = parseCsvLines(`${SHORT_HEADER},Model`, 'A,Black,X1,M404', 'A,Cyan,X2,M479');

    expect(parsed).toMatchObject({printers: [], errors: [matchMessage(3, '"M404" in row 2')]});
  });

  it('reports a printer without a cartridge', () => {
    const {errors} = parseCsvLines(SHORT_HEADER, 'A,Black,X1', 'B,,');

    expect(errors).toEqual([matchMessage(3, 'no cartridge')]);
  });

  it('keeps two identical cartridges', () => {
    const {printers} = parseCsvLines(SHORT_HEADER, 'A,Black,X1', 'A,Black,X1');

    expect(listPrinters(printers)).toEqual(['A: X1, X1']);
  });

  it('notes two identical cartridges', () => {
    const {notices} = parseCsvLines(SHORT_HEADER, 'A,Black,X1', 'A,Black,X1');

    expect(notices).toContainEqual(matchMessage(3, 'repeats row 2'));
  });
});
