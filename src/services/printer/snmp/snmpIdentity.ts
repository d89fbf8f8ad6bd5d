import {findBrand, findEnterpriseBrand, parseSerialNumber} from '../identity';
import {readBrotherModel} from './brother';
import type {Cell, SnmpClient} from './snmpClient';
import {toText} from './snmpValues';

export const SYSTEM_DESCRIPTION_OID = '1.3.6.1.2.1.1.1';
export const SYSTEM_OBJECT_ID_OID = '1.3.6.1.2.1.1.2';
export const DEVICE_DESCRIPTION_OID = '1.3.6.1.2.1.25.3.2.1.3';
export const SERIAL_NUMBER_OID = '1.3.6.1.2.1.43.5.1.1.17';

/** The objects whose first instances `resolveIdentity` takes, in this order. */
export const IDENTITY_OIDS = [
  SYSTEM_DESCRIPTION_OID,
  SYSTEM_OBJECT_ID_OID,
  DEVICE_DESCRIPTION_OID,
  SERIAL_NUMBER_OID,
];

export interface SnmpIdentity {
  brand: string | null;
  /** The maker of the firmware, which determines the private OIDs. */
  firmwareBrand: string | null;
  model: string | null;
  serialNumber: string | null;
}

/** Extracts the model from a sysDescr, unless it describes only the network interface. */
function parseSystemModel(description: string): string | null {
  const model = (description.match(/\bPID:([^,]+)/)?.[1] ?? description)
    .replace(/( version | ?[;,]| \/| v?\d+\.\d| OS ).*/is, '')
    .trim();
  const isGeneric = /ethernet|print server|\bNC-\d|controller/i.test(model);
  return !isGeneric && /\d/.test(model) && findBrand([model]) ? model : null;
}

/** `deviceIndex` is the hrDeviceIndex that owns the supplies, which need not be the first device. */
export async function resolveIdentity(
  client: SnmpClient,
  [systemCell, objectIdCell, deviceCell, serialCell]: (Cell | null)[],
  deviceIndex: string,
): Promise<SnmpIdentity> {
  const systemDescription = toText(systemCell?.value);
  const objectId = typeof objectIdCell?.value === 'string' ? objectIdCell.value : '';
  const enterpriseNumber = Number(objectId.match(/^1\.3\.6\.1\.4\.1\.(\d+)/)?.[1]);
  const ownDescription =
    deviceCell && deviceCell.index !== deviceIndex
      ? await client.getValue(`${DEVICE_DESCRIPTION_OID}.${deviceIndex}`)
      : null;

  let model = toText(ownDescription ?? deviceCell?.value) || parseSystemModel(systemDescription);
  const namedBrand = findBrand([model, systemDescription]);
  let firmwareBrand = findEnterpriseBrand(enterpriseNumber) ?? namedBrand;
  if (model === null && (firmwareBrand === 'Brother' || (!firmwareBrand && objectId === ''))) {
    model = await readBrotherModel(client);
    firmwareBrand = model === null ? firmwareBrand : 'Brother';
  }
  return {
    brand: namedBrand ?? firmwareBrand,
    firmwareBrand,
    model,
    serialNumber: parseSerialNumber(toText(serialCell?.value)),
  };
}
