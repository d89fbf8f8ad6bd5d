import {DAY_MS, toDate} from '../../utils/dates';
import {getFieldErrors} from '../validation/validateFields';
import {replacementSchema} from './replacementSchema';

test.each([
  ['1899-12-31', 'Choose a date in 1900 or later.'],
  ['9999-01-01', 'Choose today or an earlier date.'],
])('date %s is an error', (replaced_on, message) => {
  expect(getFieldErrors(replacementSchema, {replaced_on})).toEqual({replaced_on: message});
});

test('accepts the date of a teammate who is a day ahead', () => {
  const replaced_on = toDate(Date.now() + DAY_MS);
  expect(replacementSchema.validate({replaced_on}).error).toBeUndefined();
});
