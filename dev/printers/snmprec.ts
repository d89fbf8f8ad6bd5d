import type {SnmpValue} from '../../src/services/printer/snmp/snmpMessage';
import {type Mib, sortMib} from './snmpSimulator';

/** Parses the `tag|value` of a record. An `x` after the BER tag marks a hexadecimal value. */
function parseValue(tag: string, text: string): SnmpValue {
  if (tag === '4' || tag === '4x') {
    return Buffer.from(text, tag === '4x' ? 'hex' : 'utf8');
  }
  if (tag === '6') {
    return text;
  }
  return /^-?\d+$/.test(text) ? Number(text) : null;
}

/** Parses the `OID|tag|value` lines of an snmpsim recording. */
export function parseSnmprec(text: string): Mib {
  const records = [...text.matchAll(/^([\d.]+)\|(\w+)\|(.*)$/gm)];
  return Object.fromEntries(records.map(([, oid, tag, value]) => [oid, parseValue(tag, value)]));
}

function formatValue(value: SnmpValue): string {
  if (value === null) {
    return '5|';
  }
  if (typeof value === 'object') {
    return `4x|${Buffer.from(value).toString('hex')}`;
  }
  return `${typeof value === 'number' ? 2 : 6}|${value}`;
}

export function formatSnmprec(mib: Mib): string {
  return sortMib(mib)
    .map(({oid, value}) => `${oid}|${formatValue(value)}\n`)
    .join('');
}
