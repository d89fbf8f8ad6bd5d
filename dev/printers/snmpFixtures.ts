import {
  DEVICE_DESCRIPTION_OID,
  SERIAL_NUMBER_OID,
  SYSTEM_OBJECT_ID_OID,
} from '../../src/services/printer/snmp/snmpIdentity';
import type {SnmpValue} from '../../src/services/printer/snmp/snmpMessage';
import {COLORANT_VALUE_OID, SUPPLIES_OID} from '../../src/services/printer/snmp/suppliesTable';
import type {Mib} from './snmpSimulator';

/** An object after the Printer MIB tables, so that a walk does not end at the end of the MIB. */
const CONSOLE_LINE_COUNT_OID = '1.3.6.1.2.1.43.15.1.1.2.1.1';

export const SUPPLY_TYPE_CODE = {toner: 3, wasteToner: 4, ink: 5, drum: 9} as const;

export interface SnmpSupply {
  description: string | Uint8Array;
  level: number;
  /** Defaults to 100. */
  capacity?: number;
  /** Defaults to toner. */
  type?: number;
  /** Defaults to 7, impressions. */
  unit?: number;
  colorant?: string;
  /** Defaults to the supply's position, counted from 1. */
  rowIndex?: number;
}

export interface SnmpPrinter {
  model: string;
  enterpriseNumber: number;
  serialNumber?: string;
  supplies: SnmpSupply[];
}

function buildSupplyRow(supply: SnmpSupply, position: number): [string, SnmpValue][] {
  const {rowIndex = position + 1, type = SUPPLY_TYPE_CODE.toner, colorant} = supply;
  const valuesByColumn = {
    2: 1,
    3: colorant ? rowIndex : 0,
    4: type === SUPPLY_TYPE_CODE.wasteToner ? 4 : 3,
    5: type,
    6: Buffer.from(supply.description),
    7: supply.unit ?? 7,
    8: supply.capacity ?? 100,
    9: supply.level,
  };
  const cells = Object.entries(valuesByColumn).map(([column, value]): [string, SnmpValue] => [
    `${SUPPLIES_OID}.${column}.1.${rowIndex}`,
    value,
  ]);
  return colorant
    ? [...cells, [`${COLORANT_VALUE_OID}.1.${rowIndex}`, Buffer.from(colorant)]]
    : cells;
}

export function buildMib(printer: SnmpPrinter): Mib {
  return {
    [`${SYSTEM_OBJECT_ID_OID}.0`]: `1.3.6.1.4.1.${printer.enterpriseNumber}.1`,
    [`${DEVICE_DESCRIPTION_OID}.1`]: Buffer.from(printer.model),
    [`${SERIAL_NUMBER_OID}.1`]: Buffer.from(printer.serialNumber ?? ''),
    ...Object.fromEntries(printer.supplies.flatMap(buildSupplyRow)),
    [CONSOLE_LINE_COUNT_OID]: 1,
  };
}
