import {findBrand, parseDeviceId, parseSerialNumber, parseUuid} from './identity';

test.each([
  ['ECOSYS M2040dn', 'Kyocera'],
  ['FUJI XEROX DocuPrint', 'Fujifilm'],
  ['Xerox(R) B235 MFP', 'Xerox'],
  ['Generic 28C-1', null],
])('the brand of "%s" is %s', (model, brand) => {
  expect(findBrand([model])).toBe(brand);
});

test.each(['', '000000', 'XXXXXXXX', 'Unknown', 'N/A'])('"%s" is not a serial number', text => {
  expect(parseSerialNumber(text)).toBeNull();
});

test('the nil UUID identifies no printer', () => {
  expect(parseUuid('urn:uuid:00000000-0000-0000-0000-000000000000')).toBeNull();
});

test('parses a device ID with long and short keys', () => {
  expect(parseDeviceId('MANUFACTURER:Xerox;CMD:PCL;MODEL:B235; SN:AB12;')).toEqual({
    manufacturer: 'Xerox',
    model: 'B235',
    serialNumber: 'AB12',
  });
});
