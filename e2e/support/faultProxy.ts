import {once} from 'node:events';
import {connect, createServer, type AddressInfo, type Socket} from 'node:net';

const HOST = '127.0.0.1';

/**
 * `refuse` ends every connection. `stall` keeps connections open and buffers their data until the
 * mode changes. `dropResponses` delivers each request and ends the connection when its response
 * starts.
 */
export type ProxyMode = 'forward' | 'refuse' | 'stall' | 'dropResponses';

export interface FaultProxy {
  port: number;
  /** With `requestText`, `dropResponses` applies only to the requests that contain it. */
  setMode(mode: ProxyMode, requestText?: string): void;
  /** Sends later connections to `port`, as a load balancer does after a failover. */
  setTargetPort(port: number): void;
  stop(): Promise<void>;
}

/** A TCP proxy from an ephemeral loopback port to `targetPort`. */
export async function startFaultProxy(targetPort: number, targetHost = HOST): Promise<FaultProxy> {
  const sockets = new Set<Socket>();
  let mode: ProxyMode = 'forward';
  let droppedRequestText = '';

  function applyMode(socket: Socket): void {
    if (mode === 'refuse') {
      socket.destroy();
    } else if (mode === 'stall') {
      socket.pause();
    } else {
      socket.resume();
    }
  }

  const server = createServer({noDelay: true}, client => {
    if (mode === 'refuse') {
      client.destroy();
      return;
    }
    const target = connect({host: targetHost, port: targetPort, noDelay: true});
    let lastRequest = Buffer.alloc(0);
    function closeBoth(): void {
      for (const socket of [client, target]) {
        sockets.delete(socket);
        socket.destroy();
      }
    }
    client.on('error', closeBoth).on('close', closeBoth);
    client.on('data', data => {
      lastRequest = data;
      target.write(data);
    });
    target.on('error', closeBoth).on('end', () => client.end());
    target.on('data', data => {
      if (mode === 'dropResponses' && lastRequest.includes(droppedRequestText)) {
        closeBoth();
      } else {
        client.write(data);
      }
    });
    for (const socket of [client, target]) {
      sockets.add(socket);
      applyMode(socket);
    }
  });
  await once(server.listen(0, HOST), 'listening');

  function setMode(nextMode: ProxyMode, requestText = ''): void {
    mode = nextMode;
    droppedRequestText = requestText;
    sockets.forEach(applyMode);
  }

  return {
    port: (server.address() as AddressInfo).port,
    setMode,
    setTargetPort(port) {
      targetPort = port;
    },
    async stop() {
      setMode('refuse');
      await once(server.close(), 'close');
    },
  };
}
