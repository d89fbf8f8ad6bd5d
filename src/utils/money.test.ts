import {createMoneyFormatter, parseCost, toCents} from './money';

test.each([
  ['80', '80.00'],
  ['0', '0.00'],
  ['80.5', '80.50'],
  ['80,50', '80.50'],
  ['.5', '0.50'],
  ['80.', '80.00'],
  ['80,-', '80.00'],
  [' $80.00 ', '80.00'],
  ['80,00 €', '80.00'],
  ['USD 80', '80.00'],
  ['R$ 80,50', '80.50'],
  ['1,234.50', '1234.50'],
  ['1.234,50', '1234.50'],
  ['1\u202f234,50', '1234.50'],
  ["1'234.50", '1234.50'],
  ['1,234,567', '1234567.00'],
  ['1,23,456.00', '123456.00'],
  ['80.5000', '80.50'],
  ['999999999.99', '999999999.99'],
])('parses %j as %s', (text, cost) => {
  expect(parseCost(text)).toEqual({cost});
});

test.each([
  ['1,234', 'costAmbiguous'],
  ['1.234', 'costAmbiguous'],
  ['-5', 'costNegative'],
  ['$-5', 'costNegative'],
  ['($5.00)', 'costNegative'],
  ['0.125', 'costDecimals'],
  ['1,234.567', 'costDecimals'],
  ['1000000000', 'costTooLarge'],
  ['free', 'costInvalid'],
  ['80k', 'costInvalid'],
  ['1e3', 'costInvalid'],
  ['80 50', 'costInvalid'],
  ['1.2.3', 'costInvalid'],
  ['12,34.50', 'costInvalid'],
  ['80-90', 'costInvalid'],
])('refuses %j with %s', (text, error) => {
  expect(parseCost(text)).toEqual({error});
});

test('toCents is exact for an amount that binary floating point rounds down', () => {
  expect(toCents('19.99')).toBe(1999);
});

test("formats cents in the workspace's currency", () => {
  expect(createMoneyFormatter('GBP', 'en-GB')(123450)).toBe('£1,234.50');
});
