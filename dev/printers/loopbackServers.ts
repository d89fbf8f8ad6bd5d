import dgram from 'node:dgram';
import {once} from 'node:events';
import net, {type AddressInfo} from 'node:net';
import {LOOPBACK_HOST} from '../ports';

export interface LoopbackServer {
  port: number;
  stop(): Promise<void>;
}

/** Listens on an ephemeral loopback port. */
export async function startTcpServer(
  onConnection: (socket: net.Socket) => void,
): Promise<LoopbackServer> {
  const sockets = new Set<net.Socket>();
  const server = net.createServer(socket => {
    sockets.add(socket);
    socket.on('close', () => sockets.delete(socket));
    socket.on('error', () => socket.destroy());
    onConnection(socket);
  });
  await once(server.listen(0, LOOPBACK_HOST), 'listening');
  return {
    port: (server.address() as AddressInfo).port,
    async stop() {
      sockets.forEach(socket => socket.destroy());
      await once(server.close(), 'close');
    },
  };
}

/** Listens on an ephemeral loopback port. `reply` does nothing once the server has stopped. */
export async function startUdpServer(
  onDatagram: (bytes: Uint8Array, reply: (bytes: Uint8Array) => void) => void,
): Promise<LoopbackServer> {
  let isStopped = false;
  const socket = dgram.createSocket('udp4', (request, sender) =>
    onDatagram(request, response => {
      if (!isStopped) {
        socket.send(response, sender.port, sender.address);
      }
    }),
  );
  await once(socket.bind(0, LOOPBACK_HOST), 'listening');
  return {
    port: socket.address().port,
    async stop() {
      isStopped = true;
      await once(socket.close(), 'close');
    },
  };
}

export function startSilentTcpServer(): Promise<LoopbackServer> {
  return startTcpServer(socket => socket.resume());
}

export function startSilentUdpServer(): Promise<LoopbackServer> {
  return startUdpServer(() => undefined);
}
