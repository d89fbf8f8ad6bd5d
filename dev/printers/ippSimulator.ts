import http from 'node:http';
import https from 'node:https';
import {buffer as readBody} from 'node:stream/consumers';
import {setTimeout as sleep} from 'node:timers/promises';
import {encodeIppResponse} from './ippFixtures';
import {type LoopbackServer, startTcpServer} from './loopbackServers';
import {createSelfSignedCertificate} from './selfSignedCertificate';

const TLS_HANDSHAKE_RECORD = 0x16;
const IPP_NOT_FOUND = 0x0406;
const IPP_VERSION_NOT_SUPPORTED = 0x0503;

export interface IppSimulatorOptions {
  /** Defaults to `/ipp/print`. */
  path?: string;
  /** Whether another path gets IPP status 0x0406 instead of HTTP status 404. */
  rejectsPathInIpp?: boolean;
  /** The accepted IPP versions, such as "1.1". Defaults to all. */
  versions?: string[];
  /** Enables TLS, and answers plain text with HTTP status 426 or by closing the connection. */
  tls?: 'upgrade-required' | 'only';
  replyDelayMs?: number;
}

/** Serves `responseBody` to every accepted request. */
export function startIppSimulator(
  responseBody: Uint8Array,
  options: IppSimulatorOptions = {},
): Promise<LoopbackServer> {
  function createResponse(request: http.IncomingMessage, body: Buffer): [number, Uint8Array?] {
    if (options.tls && !('encrypted' in request.socket)) {
      return [426];
    }
    if (request.url !== (options.path ?? '/ipp/print')) {
      return options.rejectsPathInIpp ? [200, encodeIppResponse([], IPP_NOT_FOUND)] : [404];
    }
    if (options.versions?.includes(`${body[0]}.${body[1]}`) === false) {
      return [200, encodeIppResponse([], IPP_VERSION_NOT_SUPPORTED)];
    }
    return [200, responseBody];
  }

  const handleRequest: http.RequestListener = async (request, response) => {
    const requestBody = await readBody(request).catch(() => Buffer.alloc(0));
    const [status, body] = createResponse(request, requestBody);
    await sleep(options.replyDelayMs ?? 0);
    response.statusCode = status;
    response.setHeader('Content-Type', 'application/ipp').end(body);
  };

  const plainServer = http.createServer(handleRequest);
  const tlsServer = options.tls && https.createServer(createSelfSignedCertificate(), handleRequest);

  return startTcpServer(socket =>
    socket.once('data', firstChunk => {
      socket.pause().unshift(firstChunk);
      if (tlsServer && firstChunk[0] === TLS_HANDSHAKE_RECORD) {
        tlsServer.emit('connection', socket);
      } else if (options.tls === 'only') {
        socket.destroy();
      } else {
        plainServer.emit('connection', socket.resume());
      }
    }),
  );
}

/** Answers every request with `bytes`, HTTP framing included, and closes the connection. */
export function startRawResponder(bytes: Uint8Array | string): Promise<LoopbackServer> {
  return startTcpServer(socket => socket.once('data', () => socket.end(bytes)));
}
