import {
  decodeMessage,
  encodeMessage,
  ERROR_STATUS,
  PDU_TYPE,
  SNMP_VERSION,
  type SnmpMessage,
  type SnmpValue,
  type Varbind,
} from '../../src/services/printer/snmp/snmpMessage';
import {type LoopbackServer, startUdpServer} from './loopbackServers';

/** An agent's values by OID. */
export type Mib = Record<string, SnmpValue>;

export interface SnmpSimulatorOptions {
  /** Defaults to "public". Requests with another community are ignored. */
  community?: string;
  /** Defaults to v1 and v2c. Requests with another version are ignored. */
  versions?: number[];
  /** The agent answers one request at a time, each after this delay. */
  replyDelayMs?: number;
  /** Replaces a response to simulate a fault. Null drops it. */
  alterResponse?(response: SnmpMessage, request: SnmpMessage): SnmpMessage | Uint8Array | null;
}

export interface SnmpSimulator extends LoopbackServer {
  requests: SnmpMessage[];
}

/** Pads each component, so that keys sort as text in OID order. */
function toSortKey(oid: string): string {
  return oid.replace(/\d+/g, component => component.padStart(10, '0'));
}

export function sortMib(mib: Mib): (Varbind & {sortKey: string})[] {
  return Object.entries(mib)
    .map(([oid, value]) => ({oid, value, sortKey: toSortKey(oid)}))
    .sort((left, right) => (left.sortKey < right.sortKey ? -1 : 1));
}

/** Returns a function that answers GET and GETNEXT requests from `mib`. */
export function createSnmpResponder(mib: Mib): (request: SnmpMessage) => SnmpMessage {
  const entries = sortMib(mib);
  return request => {
    const matches = request.varbinds.map(({oid}) => {
      const sortKey = toSortKey(oid);
      return entries.find(entry =>
        request.pduType === PDU_TYPE.get ? entry.oid === oid : entry.sortKey > sortKey,
      );
    });
    const response = {...request, pduType: PDU_TYPE.response};
    const absentIndex = matches.indexOf(undefined);
    if (absentIndex >= 0 && request.version === SNMP_VERSION.v1) {
      return {...response, errorStatus: ERROR_STATUS.noSuchName, errorIndex: absentIndex + 1};
    }
    // NULL stands in for the exception values of v2c.
    return {
      ...response,
      varbinds: request.varbinds.map((varbind, index) => matches[index] ?? varbind),
    };
  };
}

export async function startSnmpSimulator(
  mib: Mib,
  options: SnmpSimulatorOptions = {},
): Promise<SnmpSimulator> {
  const {community = 'public', versions, replyDelayMs = 0, alterResponse} = options;
  const createResponse = createSnmpResponder(mib);
  const requests: SnmpMessage[] = [];
  let busyUntil = 0;

  const server = await startUdpServer((bytes, reply) => {
    const request = decodeMessage(bytes);
    requests.push(request);
    const isSupported = request.pduType === PDU_TYPE.get || request.pduType === PDU_TYPE.getNext;
    if (
      !isSupported ||
      request.community !== community ||
      versions?.includes(request.version) === false
    ) {
      return;
    }
    const response = alterResponse
      ? alterResponse(createResponse(request), request)
      : createResponse(request);
    if (response) {
      busyUntil = Math.max(busyUntil, Date.now()) + replyDelayMs;
      const datagram = 'varbinds' in response ? encodeMessage(response) : response;
      setTimeout(() => reply(datagram), busyUntil - Date.now());
    }
  });
  return {...server, requests};
}
