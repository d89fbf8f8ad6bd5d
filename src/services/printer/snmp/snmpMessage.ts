import {
  type AsnType,
  type BaseBlock,
  Constructed,
  fromBER,
  Integer,
  Null,
  ObjectIdentifier,
  OctetString,
  Primitive,
  Sequence,
} from 'asn1js';
import {Buffer} from 'buffer';
import {ReadError} from '../ReadError';

export const SNMP_VERSION = {v1: 0, v2c: 1} as const;
export const PDU_TYPE = {get: 0, getNext: 1, response: 2} as const;
export const ERROR_STATUS = {
  noError: 0,
  tooBig: 1,
  noSuchName: 2,
  genErr: 5,
  authorizationError: 16,
} as const;

const APPLICATION_CLASS = 2;
const CONTEXT_CLASS = 3;
/** Counter32, Gauge32 and TimeTicks. */
const UNSIGNED_TAGS = [1, 2, 3];

/** An integer of any type, an octet string, an OID, or null for NULL and the v2c exceptions. */
export type SnmpValue = number | Uint8Array | string | null;

export interface Varbind {
  oid: string;
  value: SnmpValue;
}

export interface SnmpMessage {
  version: number;
  community: string;
  pduType: number;
  requestId: number;
  errorStatus: number;
  /** The 1-based index of the varbind that caused `errorStatus`. */
  errorIndex: number;
  varbinds: Varbind[];
}

function encodeValue(value: SnmpValue): BaseBlock {
  if (value === null) {
    return new Null();
  }
  if (typeof value === 'number') {
    return new Integer({value});
  }
  return typeof value === 'string'
    ? new ObjectIdentifier({value})
    : new OctetString({valueHex: Uint8Array.from(value)});
}

export function encodeMessage(message: SnmpMessage): Uint8Array {
  const varbinds = message.varbinds.map(
    ({oid, value}) => new Sequence({value: [oid, value].map(encodeValue)}),
  );
  const pdu = new Constructed({
    idBlock: {tagClass: CONTEXT_CLASS, tagNumber: message.pduType},
    value: [
      ...[message.requestId, message.errorStatus, message.errorIndex].map(encodeValue),
      new Sequence({value: varbinds}),
    ],
  });
  const header = [message.version, Buffer.from(message.community)].map(encodeValue);
  return new Uint8Array(new Sequence({value: [...header, pdu]}).toBER());
}

function requireType<Block extends AsnType>(
  block: AsnType | undefined,
  type: new () => Block,
): Block {
  if (!(block instanceof type)) {
    throw new ReadError('malformed', 'SNMP message has a missing or mistyped field');
  }
  return block;
}

function decodeChildren(block: AsnType | undefined): AsnType[] {
  return requireType(block, Constructed).valueBlock.value;
}

function decodeInteger(block: AsnType | undefined): number {
  return Number(requireType(block, Integer).toBigInt());
}

function decodeValue(block: AsnType | undefined): SnmpValue {
  if (block instanceof Integer) {
    return block.valueBlock.valueHexView.length > 0 ? decodeInteger(block) : null;
  }
  if (block instanceof OctetString) {
    return block.valueBlock.valueHexView;
  }
  if (block instanceof ObjectIdentifier) {
    return block.getValue();
  }
  if (
    block instanceof Primitive &&
    block.idBlock.tagClass === APPLICATION_CLASS &&
    UNSIGNED_TAGS.includes(block.idBlock.tagNumber)
  ) {
    // Read as two's complement: BER pads large unsigned values, and some agents send -2 as a gauge.
    return decodeValue(new Integer({valueHex: block.valueBlock.valueHexView}));
  }
  return null;
}

function decodeVarbind(block: AsnType): Varbind {
  const [oid, value] = decodeChildren(block);
  return {oid: requireType(oid, ObjectIdentifier).getValue(), value: decodeValue(value)};
}

/** Throws when `bytes` is not an SNMP v1 or v2c message. */
export function decodeMessage(bytes: Uint8Array): SnmpMessage {
  const {offset, result} = fromBER(Uint8Array.from(bytes));
  if (offset < 0) {
    throw new ReadError('malformed', `Invalid BER in SNMP message: ${result.error}`);
  }
  const [version, community, pdu] = decodeChildren(result);
  const [requestId, errorStatus, errorIndex, varbinds] = decodeChildren(pdu);
  return {
    version: decodeInteger(version),
    community: Buffer.from(requireType(community, OctetString).valueBlock.valueHexView).toString(),
    pduType: requireType(pdu, Constructed).idBlock.tagNumber,
    requestId: decodeInteger(requestId),
    errorStatus: decodeInteger(errorStatus),
    errorIndex: decodeInteger(errorIndex),
    varbinds: decodeChildren(varbinds).map(decodeVarbind),
  };
}
