import type {Sockets} from '../../../platform/socketTypes';
import {checkReplySize} from '../limits';
import type {ReadContext} from '../readContext';
import {ReadError, toReadError} from '../ReadError';
import {decodeMessage, encodeMessage, PDU_TYPE, SNMP_VERSION} from './snmpMessage';
import type {SnmpMessage} from './snmpMessage';

/** A random start keeps a late response to an earlier read from matching. */
const MAX_INITIAL_REQUEST_ID = 0x4000;
const INITIAL_RETRANSMIT_MS = 300;
const MIN_RETRANSMIT_MS = 100;
const MAX_RETRANSMIT_MS = 800;
const RETRANSMIT_BACKOFF = 1.5;
/** After this many transmissions, the agent is taken to drop a request for several OIDs. */
const MAX_DIVISIBLE_TRANSMISSIONS = 4;
const MAX_CONSECUTIVE_INVALID_DATAGRAMS = 4;

export interface SnmpAgent {
  port: number;
  community: string;
}

export interface SnmpTransport {
  /**
   * Retransmits until a response arrives or the read ends. Resolves with null when the
   * agent keeps ignoring a request for several OIDs.
   */
  sendRequest(pduType: number, oids: string[]): Promise<SnmpMessage | null>;
  close(): void;
}

interface PendingRequest {
  resolve(response: SnmpMessage | null): void;
  reject(error: ReadError): void;
  pduType: number;
  oids: string[];
  /** Each transmission has its own request id, so that a late response gives a true round trip. */
  sendTimesById: Map<number, number>;
  timer?: ReturnType<typeof setTimeout>;
}

/** Opens one UDP socket. Requests use v1, and also v2c once v1 goes unanswered. */
export function openSnmpTransport(
  sockets: Sockets,
  {port, community}: SnmpAgent,
  {address, signal, trace}: ReadContext,
): SnmpTransport {
  const pendingRequests = new Set<PendingRequest>();
  let nextRequestId = 1 + Math.floor(Math.random() * MAX_INITIAL_REQUEST_ID);
  let agentVersion: number | null = null;
  let retransmitMs = INITIAL_RETRANSMIT_MS;
  let byteCount = 0;
  let decodeErrors: ReadError[] = [];
  let closeError: ReadError | null = null;

  const socket = sockets.openUdp(
    {address, port},
    {
      onData: handleDatagram,
      onClose: failure =>
        close(
          new ReadError(
            failure === 'refused' ? 'refused' : 'timeout',
            `UDP port ${port} is unreachable`,
          ),
        ),
    },
  );
  signal.addEventListener('abort', handleAbort);

  function handleAbort(): void {
    close(decodeErrors[0] ?? new ReadError('timeout', `No response from UDP port ${port}`));
  }

  function close(error: ReadError): void {
    closeError ??= error;
    signal.removeEventListener('abort', handleAbort);
    socket.close();
    pendingRequests.forEach(request => {
      clearTimeout(request.timer);
      request.reject(error);
    });
    pendingRequests.clear();
  }

  function handleDatagram(bytes: Uint8Array): void {
    try {
      byteCount += bytes.length;
      checkReplySize(byteCount);
      handleMessage(decodeMessage(bytes));
    } catch (cause) {
      const error = toReadError(cause);
      decodeErrors.push(error);
      if (
        error.failure === 'oversized' ||
        decodeErrors.length >= MAX_CONSECUTIVE_INVALID_DATAGRAMS
      ) {
        close(error);
      }
    }
  }

  function handleMessage(message: SnmpMessage): void {
    const request = [...pendingRequests].find(({sendTimesById}) =>
      sendTimesById.has(message.requestId),
    );
    const sentAt = request?.sendTimesById.get(message.requestId);
    if (!request || sentAt === undefined || message.pduType !== PDU_TYPE.response) {
      return;
    }
    if (agentVersion === null) {
      agentVersion = message.version;
      trace(`agent answers ${agentVersion === SNMP_VERSION.v1 ? 'v1' : 'v2c'}`);
    }
    decodeErrors = [];
    const roundTripMs = Date.now() - sentAt;
    retransmitMs = Math.min(Math.max(3 * roundTripMs, MIN_RETRANSMIT_MS), MAX_RETRANSMIT_MS);
    resolveRequest(request, message);
  }

  function selectVersions(transmissionIndex: number): number[] {
    if (agentVersion !== null) {
      return [agentVersion];
    }
    return transmissionIndex === 0 ? [SNMP_VERSION.v1] : [SNMP_VERSION.v1, SNMP_VERSION.v2c];
  }

  function transmit(request: PendingRequest): void {
    const {pduType, oids, sendTimesById} = request;
    const transmissionIndex = sendTimesById.size;
    if (oids.length > 1 && transmissionIndex === MAX_DIVISIBLE_TRANSMISSIONS) {
      resolveRequest(request, null);
      return;
    }
    const requestId = nextRequestId++;
    const varbinds = oids.map(oid => ({oid, value: null}));
    const fields = {community, pduType, requestId, errorStatus: 0, errorIndex: 0, varbinds};
    for (const version of selectVersions(transmissionIndex)) {
      socket.send(encodeMessage({...fields, version}));
    }
    sendTimesById.set(requestId, Date.now());
    request.timer = setTimeout(
      () => transmit(request),
      Math.min(retransmitMs * RETRANSMIT_BACKOFF ** transmissionIndex, MAX_RETRANSMIT_MS),
    );
  }

  function resolveRequest(request: PendingRequest, response: SnmpMessage | null): void {
    clearTimeout(request.timer);
    pendingRequests.delete(request);
    request.resolve(response);
  }

  function sendRequest(pduType: number, oids: string[]): Promise<SnmpMessage | null> {
    return new Promise((resolve, reject) => {
      if (closeError) {
        reject(closeError);
        return;
      }
      const request: PendingRequest = {pduType, oids, sendTimesById: new Map(), resolve, reject};
      pendingRequests.add(request);
      transmit(request);
    });
  }

  return {sendRequest, close: handleAbort};
}
