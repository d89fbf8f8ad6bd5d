import type {Marker, SupplyType} from '../../../platform/printerTypes';
import {createMarkers} from '../markers/createMarkers';
import {computeLevelPct} from '../markers/level';
import {readEncoding} from './characterSet';
import type {SnmpClient} from './snmpClient';
import {toInteger, toText} from './snmpValues';

/** prtMarkerSuppliesEntry of RFC 3805. */
export const SUPPLIES_OID = '1.3.6.1.2.1.43.11.1.1';
export const COLORANT_VALUE_OID = '1.3.6.1.2.1.43.12.1.1.4';

const COLUMN = {
  colorantIndex: `${SUPPLIES_OID}.3`,
  supplyClass: `${SUPPLIES_OID}.4`,
  type: `${SUPPLIES_OID}.5`,
  description: `${SUPPLIES_OID}.6`,
  unit: `${SUPPLIES_OID}.7`,
  capacity: `${SUPPLIES_OID}.8`,
  level: `${SUPPLIES_OID}.9`,
  colorantValue: COLORANT_VALUE_OID,
};

const RECEPTACLE_CLASS = 4;
const PERCENT_UNIT = 19;
/** Type codes up to this one are "other" and "unknown". */
const LAST_UNSPECIFIC_TYPE = 2;
const SUPPLY_TYPES: Record<number, SupplyType> = {
  3: 'toner',
  4: 'waste',
  5: 'ink',
  6: 'ink',
  8: 'waste',
  9: 'drum',
  12: 'ink',
  14: 'waste',
  21: 'toner',
  24: 'waste',
  26: 'waste',
  35: 'toner',
  36: 'ink',
};

export interface SupplyRow {
  /** hrDeviceIndex and prtMarkerSuppliesIndex, such as "1.3". */
  index: string;
  description: string;
  colorant: string;
  supplyClass: number | null;
  type: number | null;
  unit: number | null;
  capacity: number | null;
  level: number | null;
}

export function getDeviceIndex(rowIndex = '1'): string {
  return rowIndex.replace(/\..*/, '');
}

function compareIndices(left: string, right: string): number {
  const [leftDevice = 0, leftRow = 0] = left.split('.').map(Number);
  const [rightDevice = 0, rightRow = 0] = right.split('.').map(Number);
  return leftDevice - rightDevice || leftRow - rightRow;
}

/** Joins the columns by row index, since any column may lack any row. */
export async function readSupplyRows(client: SnmpClient): Promise<SupplyRow[]> {
  const columns = await client.walkColumns(Object.values(COLUMN));
  const descriptions = columns.get(COLUMN.description) ?? new Map<string, never>();
  const levelIndices = columns.get(COLUMN.level)?.keys() ?? [];
  const indices = [...new Set([...descriptions.keys(), ...levelIndices])].sort(compareIndices);
  const texts = [...descriptions.values()];
  const encoding = await readEncoding(client, getDeviceIndex(indices[0]), texts);

  return indices.map(index => {
    const getInteger = (oid: string): number | null => toInteger(columns.get(oid)?.get(index));
    const colorantIndex = `${getDeviceIndex(index)}.${getInteger(COLUMN.colorantIndex)}`;
    return {
      index,
      description: toText(descriptions.get(index), encoding),
      colorant: toText(columns.get(COLUMN.colorantValue)?.get(colorantIndex)),
      supplyClass: getInteger(COLUMN.supplyClass),
      type: getInteger(COLUMN.type),
      unit: getInteger(COLUMN.unit),
      capacity: getInteger(COLUMN.capacity),
      level: getInteger(COLUMN.level),
    };
  });
}

function getDeclaredType({supplyClass, type}: SupplyRow): SupplyType | null {
  const declaredType =
    type === null || type <= LAST_UNSPECIFIC_TYPE ? null : (SUPPLY_TYPES[type] ?? 'other');
  return supplyClass === RECEPTACLE_CLASS ? 'waste' : declaredType;
}

function computeRowLevel({level, capacity, unit}: SupplyRow, brand: string | null): number | null {
  const isPercentUnit = unit === PERCENT_UNIT;
  // Some HP models report a percentage beside a capacity in another unit.
  const ignoresCapacity = brand === 'HP' && isPercentUnit && level !== null && level <= 100;
  return computeLevelPct(level, ignoresCapacity ? null : capacity, isPercentUnit);
}

export function createSupplyMarkers(rows: SupplyRow[], brand: string | null): Marker[] {
  return createMarkers(
    rows.map(row => ({
      name: row.description,
      declaredType: getDeclaredType(row),
      colorant: row.colorant,
      levelPct: computeRowLevel(row, brand),
    })),
  );
}
