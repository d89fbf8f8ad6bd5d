import type {Sockets} from '../../../platform/socketTypes';
import {checkReplySize} from '../limits';
import type {ReadContext} from '../readContext';
import {ReadError, toReadError} from '../ReadError';
import {decodeMessage, encodeMessage, PDU_TYPE, SNMP_VERSION} from './snmpMessage';
import type {SnmpMessage} from './snmpMessage';

const INITIAL_RETRANSMIT_MS = 300;
const MIN_RETRANSMIT_MS = 100;
const MAX_RETRANSMIT_MS = 800;
const RETRANSMIT_BACKOFF = 1.5;
/** After this many transmissions, an agent that answered before is taken to drop the request. */
const MAX_DIVISIBLE_TRANSMISSIONS = 4;
const MAX_CONSECUTIVE_INVALID_DATAGRAMS = 4;

export interface SnmpAgent {
  port: number;
  community: string;
}

export interface SnmpTransport {
  /**
   * Retransmits until a response arrives or the read ends. Resolves with null when a responsive
   * agent keeps ignoring a request for several OIDs.
   */
  sendRequest(pduType: number, oids: string[]): Promise<SnmpMessage | null>;
  close(): void;
}

interface PendingRequest {
  resolve(response: SnmpMessage | null): void;
  reject(error: ReadError): void;
  sentAt: number;
  timer?: ReturnType<typeof setTimeout>;
}

/** Opens one UDP socket. Requests use v1, and also v2c once v1 goes unanswered. */
export function openSnmpTransport(
  sockets: Sockets,
  {port, community}: SnmpAgent,
  {address, signal, trace}: ReadContext,
): SnmpTransport {
  const pendingRequests = new Map<number, PendingRequest>();
  // Ids of exactly two bytes, which agents that mishandle long or negative ids also return intact.
  let nextRequestId = 0x100 + Math.floor(Math.random() * 0x4000);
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
    const request = pendingRequests.get(message.requestId);
    if (!request || message.pduType !== PDU_TYPE.response) {
      return;
    }
    if (agentVersion === null) {
      agentVersion = message.version;
      trace(`agent answers ${agentVersion === SNMP_VERSION.v1 ? 'v1' : 'v2c'}`);
    }
    decodeErrors = [];
    const roundTripMs = Date.now() - request.sentAt;
    retransmitMs = Math.min(Math.max(3 * roundTripMs, MIN_RETRANSMIT_MS), MAX_RETRANSMIT_MS);
    clearTimeout(request.timer);
    pendingRequests.delete(message.requestId);
    request.resolve(message);
  }

  function selectVersions(transmissionIndex: number): number[] {
    if (agentVersion !== null) {
      return [agentVersion];
    }
    return transmissionIndex === 0 ? [SNMP_VERSION.v1] : [SNMP_VERSION.v1, SNMP_VERSION.v2c];
  }

  function sendRequest(pduType: number, oids: string[]): Promise<SnmpMessage | null> {
    return new Promise((resolve, reject) => {
      if (closeError) {
        reject(closeError);
        return;
      }
      const requestId = nextRequestId++;
      const varbinds = oids.map(oid => ({oid, value: null}));
      const fields = {community, pduType, requestId, errorStatus: 0, errorIndex: 0, varbinds};
      const request: PendingRequest = {resolve, reject, sentAt: 0};
      const isDivisible = agentVersion !== null && oids.length > 1;
      const encodeDatagram = (version: number): Uint8Array => encodeMessage({...fields, version});

      function transmit(transmissionIndex: number): void {
        if (isDivisible && transmissionIndex === MAX_DIVISIBLE_TRANSMISSIONS) {
          pendingRequests.delete(requestId);
          resolve(null);
          return;
        }
        selectVersions(transmissionIndex).forEach(version => socket.send(encodeDatagram(version)));
        request.sentAt = Date.now();
        request.timer = setTimeout(
          () => transmit(transmissionIndex + 1),
          Math.min(retransmitMs * RETRANSMIT_BACKOFF ** transmissionIndex, MAX_RETRANSMIT_MS),
        );
      }

      transmit(0);
      pendingRequests.set(requestId, request);
    });
  }

  return {sendRequest, close: handleAbort};
}
