import {HP_ROMAN8} from '../text';
import type {SnmpClient} from './snmpClient';
import type {SnmpValue} from './snmpMessage';
import {toBytes, toInteger} from './snmpValues';

const CURRENT_LOCALIZATION_OID = '1.3.6.1.2.1.43.5.1.1.2';
const CHARACTER_SET_OID = '1.3.6.1.2.1.43.7.1.1.4';
const DEFAULT_ENCODING = 'utf-8';

/** Encoding labels by IANA MIBenum. */
const ENCODINGS: Record<number, string> = {
  4: 'iso-8859-1',
  5: 'iso-8859-2',
  7: 'iso-8859-4',
  8: 'iso-8859-5',
  10: 'iso-8859-7',
  12: 'iso-8859-9',
  17: 'shift_jis',
  18: 'euc-jp',
  36: 'euc-kr',
  38: 'euc-kr',
  111: 'iso-8859-15',
  113: 'gbk',
  114: 'gb18030',
  1000: 'utf-16be',
  1013: 'utf-16be',
  1014: 'utf-16le',
  1015: 'utf-16be',
  2000: 'windows-1252',
  2001: 'windows-1252',
  2004: HP_ROMAN8,
  2024: 'shift_jis',
  2025: 'gbk',
  2026: 'big5',
  2084: 'koi8-r',
  2250: 'windows-1250',
  2251: 'windows-1251',
  2252: 'windows-1252',
  2253: 'windows-1253',
  2254: 'windows-1254',
  2257: 'windows-1257',
};

function isAscii(value: SnmpValue): boolean {
  return toBytes(value).every(byte => byte === 0 || (byte >= 0x20 && byte < 0x7f));
}

/** Returns the encoding that the printer declares for `texts`. ASCII texts need no request. */
export async function readEncoding(
  client: SnmpClient,
  deviceIndex: string,
  texts: SnmpValue[],
): Promise<string> {
  if (texts.every(isAscii)) {
    return DEFAULT_ENCODING;
  }
  const localization = toInteger(
    await client.getValue(`${CURRENT_LOCALIZATION_OID}.${deviceIndex}`),
  );
  const rowIndex = `${deviceIndex}.${Math.max(localization ?? 1, 1)}`;
  const characterSet = toInteger(await client.getValue(`${CHARACTER_SET_OID}.${rowIndex}`));
  return ENCODINGS[characterSet ?? 0] ?? DEFAULT_ENCODING;
}
