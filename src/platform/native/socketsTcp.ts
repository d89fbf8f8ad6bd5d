import {Platform} from 'react-native';
import TcpSocket from 'react-native-tcp-socket';
import type {Socket, SocketFailure, TcpHandlers, TcpOptions} from '../socketTypes';

/** The library reports errors as text only. */
function classifyError(error: unknown): SocketFailure {
  return /refused/i.test(String(error)) ? 'refused' : 'unreachable';
}

/** iOS truncates the timeout to whole seconds. */
function toNativeTimeout(timeoutMs: number): number {
  return Platform.OS === 'ios' ? Math.ceil(timeoutMs / 1000) * 1000 : timeoutMs;
}

export function connectTcp(options: TcpOptions, handlers: TcpHandlers): Socket {
  let isClosed = false;
  // `interface: 'wifi'` is omitted: on Android it binds the whole process to that network.
  const nativeOptions = {
    host: options.address,
    port: options.port,
    connectTimeout: toNativeTimeout(options.connectTimeoutMs),
    rejectUnauthorized: false,
  };
  const socket = options.useTls
    ? TcpSocket.connectTLS(nativeOptions, handleConnect)
    : TcpSocket.createConnection(nativeOptions, handleConnect);

  function handleConnect(): void {
    if (!isClosed) {
      handlers.onConnect();
    }
  }

  function close(): void {
    isClosed = true;
    socket.destroy();
  }

  function handleClose(error?: unknown): void {
    if (!isClosed) {
      close();
      handlers.onClose(error ? classifyError(error) : null);
    }
  }

  socket.on('data', data => {
    if (!isClosed && typeof data !== 'string') {
      handlers.onData(data);
    }
  });
  socket.on('error', handleClose);
  // On Android, `close` follows `end` only when one of the two connect threads is free.
  socket.on('end', handleClose);
  socket.on('close', handleClose);

  return {
    send(bytes) {
      if (!isClosed) {
        socket.write(bytes);
      }
    },
    close,
  };
}
