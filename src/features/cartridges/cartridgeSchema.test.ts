import {validateFields} from '../validation/validateFields';
import {cartridgeSchema} from './cartridgeSchema';

function validateCartridge(values) {
  return validateFields(cartridgeSchema, {name: 'Black', part_number: '006R04', ...values});
}

test('blank optional fields take their defaults', () => {
  expect(
    validateCartridge({threshold_pct: '', level_pct: ' ', unit_cost: ''}).fields,
  ).toMatchObject({
    threshold_pct: 20,
    level_pct: 100,
    unit_cost: null,
  });
});

test.each(['name', 'part_number'])('a blank %s is an error', field => {
  expect(validateCartridge({[field]: '  '}).errors).toEqual({[field]: 'Fill this in.'});
});

test('a name that is too long names the limit', () => {
  expect(validateCartridge({name: 'x'.repeat(41)}).errors).toEqual({
    name: 'Use at most 40 characters.',
  });
});

test.each([
  ['150', 100],
  ['-5', 0],
  ['25 %', 25],
  ['25.0', 25],
])('threshold %j becomes %d', (threshold_pct, expected) => {
  expect(validateCartridge({threshold_pct}).fields.threshold_pct).toBe(expected);
});

test.each(['101', '0.5', 'half'])('level %j is an error', level_pct => {
  expect(validateCartridge({level_pct}).errors).toEqual({
    level_pct: 'Enter a whole number from 0 to 100.',
  });
});

test('an ambiguous cost names the cause', () => {
  expect(validateCartridge({unit_cost: '1,234'}).errors.unit_cost).toMatch(/thousands or decimals/);
});
