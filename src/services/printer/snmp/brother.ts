import type {Marker, SupplyType} from '../../../platform/printerTypes';
import {parseDeviceId} from '../identity';
import {createMarkers, type ReportedSupply} from '../markers/createMarkers';
import {computeLevelPct} from '../markers/level';
import type {SnmpClient} from './snmpClient';
import {toBytes, toText} from './snmpValues';

export const BROTHER_DEVICE_ID_OID = '1.3.6.1.4.1.2435.2.3.9.1.1.7.0';
export const BROTHER_MAINTENANCE_OID = '1.3.6.1.4.1.2435.2.3.9.4.2.1.5.5.8.0';

/** These models are reported to restart when their private OIDs are polled. */
const UNSAFE_MODELS = /MFC-8[68]60DN/i;
const LASER_MODELS = /\b(HL-(?![JT])|(DCP|MFC)-([LB]|[1789]\d{3}))/i;

const END_CODE = 0xff;
const RECORD_HEADER_LENGTH = 3;

/** Record codes: hundredths of a percent, a level and capacity byte, and whole percents. */
const CARTRIDGES = [
  {color: 'Black', preciseCode: 0x6f, ratioCode: 0xa1, coarseCode: 0x81},
  {color: 'Cyan', preciseCode: 0x70, ratioCode: 0xa2, coarseCode: 0x82},
  {color: 'Magenta', preciseCode: 0x71, ratioCode: 0xa3, coarseCode: 0x83},
  {color: 'Yellow', preciseCode: 0x72, ratioCode: 0xa4, coarseCode: 0x84},
];

const LASER_PARTS: [preciseCode: number, name: string, type: SupplyType][] = [
  [0x41, 'Drum Unit', 'drum'],
  [0x80, 'Black Drum Unit', 'drum'],
  [0x79, 'Cyan Drum Unit', 'drum'],
  [0x7a, 'Magenta Drum Unit', 'drum'],
  [0x7b, 'Yellow Drum Unit', 'drum'],
  [0x69, 'Belt Unit', 'other'],
  [0x6a, 'Fuser Unit', 'other'],
  [0x6b, 'Laser Unit', 'other'],
  [0x6c, 'Paper Feeding Kit MP', 'other'],
  [0x6d, 'Paper Feeding Kit 1', 'other'],
];

/** Splits `code, 0x01, length, value` records, up to the end code or the first invalid record. */
function parseRecords(bytes: Uint8Array): Map<number, DataView> {
  const records = new Map<number, DataView>();
  let offset = 0;
  while (offset < bytes.length) {
    const start = offset + RECORD_HEADER_LENGTH;
    const [code = END_CODE, separator, length = 0] = bytes.subarray(offset, start);
    if (code === END_CODE || separator !== 1 || start + length > bytes.length) {
      break;
    }
    records.set(code, new DataView(bytes.buffer, bytes.byteOffset + start, length));
    offset = start + length;
  }
  return records;
}

function scaleLevel(level: number, capacity: number): number | null {
  return capacity > 0 && level <= capacity ? computeLevelPct(level, capacity) : null;
}

/** A record of another length with the same code is a status, not a level. */
function readLevel(record: DataView | undefined, capacity: number): number | null {
  return record?.byteLength === 4 ? scaleLevel(record.getUint32(0), capacity) : null;
}

function readRatio(record: DataView | undefined): number | null {
  return record?.byteLength === 2 ? scaleLevel(record.getUint8(0), record.getUint8(1)) : null;
}

export function parseBrotherMarkers(bytes: Uint8Array, model: string): Marker[] {
  const records = parseRecords(bytes);
  const parts = LASER_PARTS.map(([code, name, declaredType]) => ({
    name,
    declaredType,
    colorant: '',
    levelPct: readLevel(records.get(code), 10_000),
  })).filter(part => part.levelPct !== null);
  const isLaser = parts.length > 0 || LASER_MODELS.test(model);
  const cartridges = CARTRIDGES.map(
    ({color, preciseCode, ratioCode, coarseCode}): ReportedSupply => ({
      name: `${color} ${isLaser ? 'Toner' : 'Ink'} Cartridge`,
      declaredType: isLaser ? 'toner' : 'ink',
      colorant: color,
      // Lasers round the whole percent up to a multiple of 10, so it is the last choice.
      levelPct:
        readLevel(records.get(preciseCode), 10_000) ??
        readRatio(records.get(ratioCode)) ??
        readLevel(records.get(coarseCode), 100),
    }),
  ).filter(cartridge => cartridge.levelPct !== null);
  return createMarkers([...cartridges, ...parts]);
}

/** Reads the model from the private device ID, for agents that lack hrDeviceDescr. */
export async function readBrotherModel(client: SnmpClient): Promise<string | null> {
  return parseDeviceId(toText(await client.getValue(BROTHER_DEVICE_ID_OID))).model;
}

export async function readBrotherMarkers(client: SnmpClient, model: string): Promise<Marker[]> {
  if (UNSAFE_MODELS.test(model)) {
    return [];
  }
  return parseBrotherMarkers(toBytes(await client.getValue(BROTHER_MAINTENANCE_OID)), model);
}
