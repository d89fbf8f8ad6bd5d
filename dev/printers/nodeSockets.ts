import dgram from 'node:dgram';
import net from 'node:net';
import tls from 'node:tls';
import type {
  Endpoint,
  Socket,
  SocketFailure,
  SocketHandlers,
  Sockets,
  TcpHandlers,
  TcpOptions,
} from '../../src/platform/socketTypes';

function classifyError(error: NodeJS.ErrnoException): SocketFailure {
  return error.code === 'ECONNREFUSED' ? 'refused' : 'unreachable';
}

function connectTcp(options: TcpOptions, handlers: TcpHandlers): Socket {
  const target = {host: options.address, port: options.port};
  const socket = options.useTls
    ? tls.connect({...target, rejectUnauthorized: false}, handlers.onConnect)
    : net.connect(target, handlers.onConnect);
  const connectTimer = setTimeout(() => handleClose('unreachable'), options.connectTimeoutMs);
  let isClosed = false;

  function close(): void {
    isClosed = true;
    clearTimeout(connectTimer);
    socket.destroy();
  }

  function handleClose(failure: SocketFailure | null): void {
    if (!isClosed) {
      close();
      handlers.onClose(failure);
    }
  }

  socket.on('connect', () => clearTimeout(connectTimer));
  socket.on('data', handlers.onData);
  socket.on('error', error => handleClose(classifyError(error)));
  socket.on('close', () => handleClose(null));
  return {send: bytes => socket.write(bytes), close};
}

/** The socket is connected, so a closed port is reported at once. A phone sees only silence. */
function openUdp({address, port}: Endpoint, handlers: SocketHandlers): Socket {
  const socket = dgram.createSocket('udp4');
  const connected = new Promise<void>(resolve => socket.once('connect', resolve));
  let isClosed = false;

  function close(): void {
    if (!isClosed) {
      isClosed = true;
      socket.close();
    }
  }

  function handleError(error: Error | null): void {
    if (error && !isClosed) {
      close();
      handlers.onClose(classifyError(error));
    }
  }

  async function send(bytes: Uint8Array): Promise<void> {
    await connected;
    if (!isClosed) {
      socket.send(bytes, handleError);
    }
  }

  socket.on('message', handlers.onData);
  socket.on('error', handleError);
  socket.connect(port, address);
  return {send, close};
}

export const nodeSockets: Sockets = {maxConcurrentConnects: Infinity, connectTcp, openUdp};
