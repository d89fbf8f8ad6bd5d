import {getPartKey, getPartMinimumId} from './partKey';

test.each([
  ['lower case', 'tn-760'],
  ['no hyphen', 'TN760'],
  ['spaces', ' TN 760 '],
  ['a no-break space', 'TN\u00A0760'],
  ['an en dash', 'TN–760'],
  ['a no-break hyphen', 'TN\u2011760'],
  ['a minus sign', 'TN−760'],
  ['a zero-width space', 'TN-760\u200B'],
  ['full-width characters', 'ＴＮ－７６０'],
])('a part number with %s has the same key', (_, partNumber) => {
  expect(getPartKey(partNumber)).toBe(getPartKey('TN-760'));
});

test('a suffix makes another part', () => {
  expect(getPartKey('TN-760XL')).not.toBe(getPartKey('TN-760'));
});

test('every spelling of a part has the same minimum id', () => {
  expect(getPartMinimumId('tn 760')).toBe(getPartMinimumId('TN-760'));
});
