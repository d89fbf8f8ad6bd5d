import {buildAutoReadPrinter} from '../../../dev/testing/readingBuilders';
import {classifyDiscovered} from './classifyDiscovered';

const UUID = '564e4333-3031-4a21-9c47-0479fd000021';
const OTHER_UUID = 'cfe92100-67c4-41d4-a45f-004830000025';
const printer = buildAutoReadPrinter({ip_address: '192.0.2.1', device_id: `uuid=${UUID};serial=`});

function getStatuses(...announcements: [address: string, uuid: string | null][]) {
  const discovered = announcements.map(([address, uuid]) => ({
    address,
    uuid,
    name: 'Laser',
    model: null,
    location: null,
  }));
  return classifyDiscovered(discovered, [printer]).map(({status}) => status);
}

test('a known UUID at its address is already added', () => {
  expect(getStatuses(['192.0.2.1', UUID])).toEqual(['added']);
});

test('a known address without a UUID is already added', () => {
  expect(getStatuses(['192.0.2.1', null])).toEqual(['added']);
});

test('a known UUID at another address has moved', () => {
  expect(getStatuses(['192.0.2.2', UUID.toUpperCase()])).toEqual(['moved']);
});

test('another UUID at a known address is a new printer', () => {
  expect(getStatuses(['192.0.2.1', OTHER_UUID], ['192.0.2.2', UUID])).toEqual(['new', 'moved']);
});

test('a printer with a second network interface has not moved', () => {
  expect(getStatuses(['192.0.2.1', UUID], ['192.0.2.2', UUID])).toEqual(['added', 'added']);
});
