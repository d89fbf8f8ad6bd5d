import type {Endpoint, Socket, SocketHandlers, Sockets} from '../../src/platform/socketTypes';
import {DEFAULT_IPP_PORT, HTTPS_PORT} from '../../src/services/printer/ipp/readOverIpp';
import {DEFAULT_SNMP_PORT} from '../../src/services/printer/snmp/readOverSnmp';
import {LOOPBACK_HOST} from '../ports';
import {type LoopbackServer, startSilentTcpServer, startSilentUdpServer} from './loopbackServers';
import {nodeSockets} from './nodeSockets';

/** The servers of one simulated printer. The port of an absent one refuses connections. */
export interface SimulatedHost {
  ipp?: LoopbackServer;
  https?: LoopbackServer;
  snmp?: LoopbackServer;
}

export interface LoopbackNetwork {
  sockets: Sockets;
  /** Stops the servers of every host too. */
  stop(): Promise<void>;
}

function createRefusedSocket(handlers: SocketHandlers): Socket {
  const timer = setTimeout(() => handlers.onClose('refused'));
  return {send: () => undefined, close: () => clearTimeout(timer)};
}

/** Maps printer addresses to loopback ports. An address that is not in `hosts` is silent. */
export async function startLoopbackNetwork(
  hosts: Record<string, SimulatedHost>,
): Promise<LoopbackNetwork> {
  const silentHost = {ipp: await startSilentTcpServer(), snmp: await startSilentUdpServer()};
  const hostsByAddress = new Map(Object.entries(hosts));

  function mapEndpoint({address, port}: Endpoint): Endpoint | null {
    const host: SimulatedHost = hostsByAddress.get(address) ?? silentHost;
    const server = {
      [DEFAULT_IPP_PORT]: host.ipp,
      [HTTPS_PORT]: host.https,
      [DEFAULT_SNMP_PORT]: host.snmp,
    }[port];
    return server ? {address: LOOPBACK_HOST, port: server.port} : null;
  }

  return {
    sockets: {
      maxConcurrentConnects: nodeSockets.maxConcurrentConnects,
      connectTcp(options, handlers) {
        const endpoint = mapEndpoint(options);
        return endpoint
          ? nodeSockets.connectTcp({...options, ...endpoint}, handlers)
          : createRefusedSocket(handlers);
      },
      openUdp(target, handlers) {
        const endpoint = mapEndpoint(target);
        return endpoint ? nodeSockets.openUdp(endpoint, handlers) : createRefusedSocket(handlers);
      },
    },
    async stop() {
      const servers = [silentHost, ...hostsByAddress.values()].flatMap(host => Object.values(host));
      await Promise.all([...new Set(servers)].map(server => server.stop()));
    },
  };
}
