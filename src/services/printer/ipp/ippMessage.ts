import {normalizeEncoding} from '@exodus/bytes/encoding.js';
import {Buffer} from 'buffer';
import {ReadError} from '../ReadError';
import {decodeText} from '../text';

/** Delimiter and value tags of RFC 8010. */
export const IPP_TAG = {
  operationGroup: 0x01,
  end: 0x03,
  printerGroup: 0x04,
  lastDelimiter: 0x0f,
  integer: 0x21,
  enum: 0x23,
  octetString: 0x30,
  textWithLanguage: 0x35,
  nameWithLanguage: 0x36,
  text: 0x41,
  name: 0x42,
  keyword: 0x44,
  uri: 0x45,
  charset: 0x47,
  language: 0x48,
} as const;

const GET_PRINTER_ATTRIBUTES = 0x0b;
const HEADER_LENGTH = 8;

export type IppVersion = readonly [major: number, minor: number];

/** Null stands for an out-of-band value, such as `unknown`, or one of an unused syntax. */
export type IppValue = string | number | null;

export type IppAttributes = Map<string, IppValue[]>;

export interface IppResponse {
  statusCode: number;
  printerAttributes: IppAttributes;
}

export function encodeField(content: string | Uint8Array): number[] {
  const bytes = typeof content === 'string' ? Buffer.from(content) : content;
  return [Math.floor(bytes.length / 256), bytes.length % 256, ...bytes];
}

export function encodeAttribute(
  tag: number,
  name: string,
  values: readonly (string | Uint8Array)[],
): number[] {
  return values.flatMap((value, index) => [
    tag,
    ...encodeField(index === 0 ? name : ''),
    ...encodeField(value),
  ]);
}

export function encodeAttributesRequest(
  version: IppVersion,
  printerUri: string,
  attributeNames: readonly string[],
): Uint8Array {
  const requestId = [0, 0, 0, 1];
  return Uint8Array.from([
    ...version,
    0,
    GET_PRINTER_ATTRIBUTES,
    ...requestId,
    IPP_TAG.operationGroup,
    ...encodeAttribute(IPP_TAG.charset, 'attributes-charset', ['utf-8']),
    ...encodeAttribute(IPP_TAG.language, 'attributes-natural-language', ['en']),
    ...encodeAttribute(IPP_TAG.uri, 'printer-uri', [printerUri]),
    ...encodeAttribute(IPP_TAG.keyword, 'requested-attributes', attributeNames),
    IPP_TAG.end,
  ]);
}

function createView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
}

/** Reads the length-prefixed field at `offset`, or returns null when it overruns `bytes`. */
function readField(bytes: Uint8Array, offset: number): {content: Uint8Array; end: number} | null {
  const start = offset + 2;
  const end = start <= bytes.length ? start + createView(bytes).getUint16(offset) : Infinity;
  return end <= bytes.length ? {content: bytes.subarray(start, end), end} : null;
}

function decodeValue(tag: number, bytes: Uint8Array, encoding: string): IppValue {
  if (tag === IPP_TAG.integer || tag === IPP_TAG.enum) {
    return bytes.length === 4 ? createView(bytes).getInt32(0) : null;
  }
  if (tag === IPP_TAG.textWithLanguage || tag === IPP_TAG.nameWithLanguage) {
    const language = readField(bytes, 0);
    const text = language && readField(bytes, language.end);
    return text && decodeText(text.content, encoding);
  }
  const isText = tag === IPP_TAG.octetString || (tag >= IPP_TAG.text && tag <= IPP_TAG.language);
  return isText ? decodeText(bytes, encoding) : null;
}

/** Decodes the printer attributes in `attributeNames` and skips all others by their length. */
export function decodeResponse(bytes: Uint8Array, attributeNames: readonly string[]): IppResponse {
  if (bytes[0] !== 1 && bytes[0] !== 2) {
    throw new ReadError('malformed', `Body of ${bytes.length} bytes is not an IPP response`);
  }
  const printerAttributes: IppAttributes = new Map();
  let encoding = 'utf-8';
  let groupTag: number | null = null;
  let values: IppValue[] | null = null;
  let offset = HEADER_LENGTH;

  for (let tag = bytes[offset]; tag !== undefined; tag = bytes[offset]) {
    if (tag === IPP_TAG.end) {
      return {statusCode: createView(bytes).getUint16(2), printerAttributes};
    }
    if (tag <= IPP_TAG.lastDelimiter) {
      groupTag = tag;
      values = null;
      offset += 1;
      continue;
    }
    const nameField = readField(bytes, offset + 1);
    const valueField = nameField && readField(bytes, nameField.end);
    if (!nameField || !valueField) {
      break;
    }
    // An empty name continues the previous attribute.
    if (nameField.content.length > 0) {
      const name = decodeText(nameField.content);
      values = null;
      if (name === 'attributes-charset') {
        encoding = normalizeEncoding(decodeText(valueField.content)) ?? encoding;
      } else if (groupTag === IPP_TAG.printerGroup && attributeNames.includes(name)) {
        values = [];
        printerAttributes.set(name, values);
      }
    }
    values?.push(decodeValue(tag, valueField.content, encoding));
    offset = valueField.end;
  }
  throw new ReadError('malformed', `IPP response is truncated at offset ${offset}`);
}
