import {compareDevice, mergeDeviceId} from './deviceId';

const UUID = '564e4333-3031-4a21-9c47-0479fd000021';
const overSnmp = {serialNumber: 'VCF0000024', uuid: null};
const overIpp = {serialNumber: null, uuid: UUID};

test('an equal serial number in another letter case is the same device', () => {
  expect(
    compareDevice(mergeDeviceId(null, overSnmp), {...overSnmp, serialNumber: 'vcf0000024'}),
  ).toBe('same');
});

test('another serial number is a different device', () => {
  expect(compareDevice(mergeDeviceId(null, overSnmp), {...overSnmp, serialNumber: 'X1'})).toBe(
    'different',
  );
});

test('a UUID is not compared with a serial number', () => {
  expect(compareDevice(mergeDeviceId(null, overSnmp), overIpp)).toBe('unknown');
});

test('identifiers from both protocols accumulate', () => {
  const deviceId = mergeDeviceId(mergeDeviceId(null, overSnmp), overIpp);
  expect([overSnmp, overIpp].map(identity => compareDevice(deviceId, identity))).toEqual([
    'same',
    'same',
  ]);
});

test("a different device keeps none of the previous one's identifiers", () => {
  const previousId = mergeDeviceId(null, {serialNumber: 'OLD', uuid: UUID});
  expect(mergeDeviceId(previousId, overSnmp)).toBe(mergeDeviceId(null, overSnmp));
});

test('a device without identifiers has no device_id', () => {
  expect(mergeDeviceId(null, {serialNumber: null, uuid: null})).toBeNull();
});

describe('a serial number of 255 characters', () => {
  const identity = {serialNumber: 'a;serial='.padEnd(255, '7'), uuid: UUID};

  test('fits in 120 characters', () => {
    expect(mergeDeviceId(null, identity)?.length).toBeLessThanOrEqual(120);
  });

  test('still identifies its device', () => {
    expect(compareDevice(mergeDeviceId(null, identity), {...identity, uuid: null})).toBe('same');
  });
});
