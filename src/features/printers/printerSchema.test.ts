import {validateFields} from '../validation/validateFields';
import {printerSchema} from './printerSchema';

function validatePrinter(values) {
  return validateFields(printerSchema, {name: 'Front desk', ...values});
}

test.each([' 192.0.2.10 ', '192.000.002.010', '192,0,2,10'])(
  'address %j becomes 192.0.2.10',
  ip_address => {
    expect(validatePrinter({ip_address}).fields.ip_address).toBe('192.0.2.10');
  },
);

test.each(['192.0.2', '192.0.2.256', 'printer.local', '::1', '192.0.2.0/24'])(
  'address %j is an error',
  ip_address => {
    expect(validatePrinter({ip_address}).errors.ip_address).toMatch(/four numbers/);
  },
);

test('auto-read requires an address', () => {
  expect(validatePrinter({auto_read: true, ip_address: ''}).errors).toEqual({
    ip_address: 'Fill this in.',
  });
});

test('a manual printer needs no address', () => {
  expect(validatePrinter({auto_read: false, ip_address: ''}).fields.ip_address).toBeNull();
});

test('a name of control characters counts as empty', () => {
  expect(validatePrinter({name: '\x1a'}).errors).toEqual({name: 'Fill this in.'});
});

test('a name loses a truncated emoji and keeps a whole one', () => {
  expect(validatePrinter({name: 'Desk 🖨🖨'.slice(0, -1)}).fields.name).toBe('Desk 🖨');
});
