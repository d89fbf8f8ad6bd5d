import type {Marker, PrinterReading, SupplyType} from '../../../platform/printerTypes';
import {findBrand, parseDeviceId, parseSerialNumber, parseUuid} from '../identity';
import {checkMarkerCount} from '../limits';
import {createMarkers} from '../markers/createMarkers';
import {computeLevelPct} from '../markers/level';
import {countCartridgeLevels, fillUnknownLevels} from '../markers/mergeLevels';
import type {IppAttributes} from './ippMessage';

export const REQUESTED_ATTRIBUTES = [
  'marker-colors',
  'marker-high-levels',
  'marker-levels',
  'marker-low-levels',
  'marker-names',
  'marker-types',
  'printer-device-id',
  'printer-make-and-model',
  'printer-serial-number',
  'printer-supply',
  'printer-supply-description',
  'printer-uuid',
] as const;

type AttributeName = (typeof REQUESTED_ATTRIBUTES)[number];

function countValues(attributes: IppAttributes, name: AttributeName): number {
  return attributes.get(name)?.length ?? 0;
}

function getText(attributes: IppAttributes, name: AttributeName, index = 0): string {
  const value = attributes.get(name)?.[index];
  return typeof value === 'string' ? value : '';
}

function getInteger(attributes: IppAttributes, name: AttributeName, index: number): number | null {
  const value = attributes.get(name)?.[index];
  return typeof value === 'number' ? value : null;
}

/** Printers spell these keywords both as `ink-cartridge` and as `inkCartridge`. */
function parseSupplyType(keyword: string): SupplyType | null {
  const type = keyword.toLowerCase().replace(/[-_ ]/g, '');
  if (/^(other|unknown|)$/.test(type)) {
    return null;
  }
  if (type.startsWith('waste')) {
    return 'waste';
  }
  if (/^(matte)?toner(cartridge)?$/.test(type)) {
    return 'toner';
  }
  if (/^((matte)?ink(cartridge|tank)?|solidwax)$/.test(type)) {
    return 'ink';
  }
  return type === 'opc' || type === 'drum' ? 'drum' : 'other';
}

/** A waste box counts upward as it fills, unless it declares the limits of a consumed supply. */
function isCountingUpward(attributes: IppAttributes, index: number): boolean {
  const lowLevel = getInteger(attributes, 'marker-low-levels', index) ?? 0;
  const highLevel = getInteger(attributes, 'marker-high-levels', index) ?? 100;
  return highLevel < 100 || lowLevel <= 0;
}

function parseMarkerAttributes(attributes: IppAttributes): Marker[] {
  const markerCount = Math.max(
    countValues(attributes, 'marker-names'),
    countValues(attributes, 'marker-levels'),
  );
  checkMarkerCount(markerCount);
  const supplies = Array.from({length: markerCount}, (_, index) => ({
    name: getText(attributes, 'marker-names', index),
    declaredType: parseSupplyType(getText(attributes, 'marker-types', index)),
    colorant: getText(attributes, 'marker-colors', index),
    levelPct: computeLevelPct(getInteger(attributes, 'marker-levels', index), null, true),
  }));
  return createMarkers(supplies).map((marker, index) =>
    marker.supplyType === 'waste' && marker.levelPct !== null && isCountingUpward(attributes, index)
      ? {...marker, levelPct: 100 - marker.levelPct}
      : marker,
  );
}

function parseInteger(text: string): number | null {
  return /^-?\d+$/.test(text) ? Number(text) : null;
}

/** Each `printer-supply` value is a Printer MIB row, such as `type=toner;level=40;`. */
function parseSupplyAttributes(attributes: IppAttributes): Marker[] {
  const supplyCount = countValues(attributes, 'printer-supply');
  checkMarkerCount(supplyCount);
  const supplies = Array.from({length: supplyCount}, (_, index) => {
    const pairs = getText(attributes, 'printer-supply', index)
      .split(';')
      .map(pair => pair.split('=').map(part => part.trim()));
    const getField = (key: string): string =>
      pairs.find(pair => pair[0]?.toLowerCase() === key)?.[1] ?? '';
    const isReceptacle = getField('class') === 'receptacleThatIsFilled';
    return {
      name: getText(attributes, 'printer-supply-description', index),
      declaredType: isReceptacle ? 'waste' : parseSupplyType(getField('type')),
      colorant: getField('colorantname'),
      levelPct: computeLevelPct(
        parseInteger(getField('level')),
        parseInteger(getField('maxcapacity')),
        getField('unit') === 'percent',
      ),
    };
  });
  return createMarkers(supplies);
}

function parseMarkers(attributes: IppAttributes): Marker[] {
  const markers = parseMarkerAttributes(attributes);
  const supplies = parseSupplyAttributes(attributes);
  const mergedMarkers = fillUnknownLevels(markers, supplies);
  return countCartridgeLevels(supplies) > countCartridgeLevels(mergedMarkers)
    ? supplies
    : mergedMarkers;
}

export function createIppReading(attributes: IppAttributes): PrinterReading {
  const deviceId = parseDeviceId(getText(attributes, 'printer-device-id'));
  const model = getText(attributes, 'printer-make-and-model') || deviceId.model;
  const cartridgeName = getText(attributes, 'marker-names');
  return {
    protocol: 'ipp',
    brand:
      findBrand([model, deviceId.manufacturer]) ??
      deviceId.manufacturer ??
      findBrand([cartridgeName]),
    model,
    serialNumber:
      parseSerialNumber(getText(attributes, 'printer-serial-number')) ?? deviceId.serialNumber,
    uuid: parseUuid(getText(attributes, 'printer-uuid')),
    markers: parseMarkers(attributes),
  };
}
