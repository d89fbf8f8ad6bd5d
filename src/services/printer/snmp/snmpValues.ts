import {decodeText} from '../text';
import type {SnmpValue} from './snmpMessage';

export function toInteger(value: SnmpValue | undefined): number | null {
  return typeof value === 'number' ? value : null;
}

export function toBytes(value: SnmpValue | undefined): Uint8Array {
  return typeof value === 'object' && value !== null ? value : new Uint8Array();
}

/** Returns the empty string for a value that is absent or not an octet string. */
export function toText(value: SnmpValue | undefined, encoding?: string): string {
  return decodeText(toBytes(value), encoding);
}
