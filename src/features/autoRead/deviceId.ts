// A printer's `device_id` is `uuid=<uuid>;serial=<serial number>`, and either value may be empty.
// One device may give only its serial number over SNMP and only its UUID over IPP.
import type {PrinterReading} from '../../platform/printerTypes';

export type DeviceIdentity = Pick<PrinterReading, 'uuid' | 'serialNumber'>;

/** Keeps a `device_id` within the API's 120 characters. */
const MAX_SERIAL_NUMBER_LENGTH = 64;

function normalizeIdentity({uuid, serialNumber}: DeviceIdentity): DeviceIdentity {
  return {
    uuid: uuid?.toLowerCase() || null,
    serialNumber: serialNumber?.toUpperCase().slice(0, MAX_SERIAL_NUMBER_LENGTH).trim() || null,
  };
}

function parseDeviceId(deviceId: string | null): DeviceIdentity {
  const [, uuid, serialNumber] = /^uuid=([^;]*);serial=([^]*)$/.exec(deviceId ?? '') ?? [];
  return {uuid: uuid || null, serialNumber: serialNumber || null};
}

/** `unknown` when `deviceId` and `identity` have no kind of identifier in common. */
export function compareDevice(
  deviceId: string | null,
  identity: DeviceIdentity,
): 'same' | 'different' | 'unknown' {
  const stored = parseDeviceId(deviceId);
  const reported = normalizeIdentity(identity);
  const commonKeys = (['uuid', 'serialNumber'] as const).filter(
    key => stored[key] !== null && reported[key] !== null,
  );
  if (commonKeys.length === 0) {
    return 'unknown';
  }
  return commonKeys.every(key => stored[key] === reported[key]) ? 'same' : 'different';
}

/** The `device_id` of `identity`, keeping what `deviceId` adds unless it is another device's. */
export function mergeDeviceId(deviceId: string | null, identity: DeviceIdentity): string | null {
  const stored = parseDeviceId(compareDevice(deviceId, identity) === 'different' ? null : deviceId);
  const reported = normalizeIdentity(identity);
  const uuid = reported.uuid ?? stored.uuid ?? '';
  const serialNumber = reported.serialNumber ?? stored.serialNumber ?? '';
  return uuid || serialNumber ? `uuid=${uuid};serial=${serialNumber}` : null;
}
