export interface Endpoint {
  /** IPv4 address in dotted-decimal notation. */
  address: string;
  port: number;
}

/** `refused`: the host rejected the port. `unreachable`: any other network or TLS error. */
export type SocketFailure = 'refused' | 'unreachable';

/** Handlers are called asynchronously, and never after `onClose` or `Socket.close`. */
export interface SocketHandlers {
  /** Receives a segment of a TCP stream, or one UDP datagram. */
  onData(bytes: Uint8Array): void;
  /** The socket has closed and is released. `failure` is null when the peer closed it normally. */
  onClose(failure: SocketFailure | null): void;
}

export interface TcpHandlers extends SocketHandlers {
  /** With TLS, this is called after the handshake. */
  onConnect(): void;
}

export interface TcpOptions extends Endpoint {
  /** The certificate is not verified, because printers use self-signed ones. */
  useTls: boolean;
  connectTimeoutMs: number;
}

export interface Socket {
  /** A TCP socket accepts data after `onConnect`; a UDP socket accepts it immediately. */
  send(bytes: Uint8Array): void;
  /** Releases the socket. Idempotent. */
  close(): void;
}

export interface Sockets {
  /** The number of TCP connects that the platform runs at once, or Infinity. */
  maxConcurrentConnects: number;
  connectTcp(options: TcpOptions, handlers: TcpHandlers): Socket;
  /** Opens a socket that exchanges datagrams with `endpoint` only. */
  openUdp(endpoint: Endpoint, handlers: SocketHandlers): Socket;
}
