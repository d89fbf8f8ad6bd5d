import {once} from 'node:events';
import {connect, createServer, type AddressInfo, type Socket} from 'node:net';

const HOST = '127.0.0.1';

/**
 * `refuse` ends every connection. `dropResponses` delivers each request and ends the connection
 * when its response starts.
 */
export type ProxyMode = 'forward' | 'refuse' | 'dropResponses';

export interface FaultProxy {
  port: number;
  setMode(mode: ProxyMode): void;
  stop(): Promise<void>;
}

/** A TCP proxy from an ephemeral loopback port to the loopback port `targetPort`. */
export async function startFaultProxy(targetPort: number): Promise<FaultProxy> {
  const clients = new Set<Socket>();
  let mode: ProxyMode = 'forward';

  const server = createServer({noDelay: true}, client => {
    if (mode === 'refuse') {
      client.destroy();
      return;
    }
    const target = connect({host: HOST, port: targetPort, noDelay: true});
    function closeBoth(): void {
      clients.delete(client);
      client.destroy();
      target.destroy();
    }
    clients.add(client);
    client.on('error', closeBoth).on('close', closeBoth).pipe(target);
    target.on('error', closeBoth).on('end', () => client.end());
    target.on('data', data => (mode === 'dropResponses' ? closeBoth() : client.write(data)));
  });
  await once(server.listen(0, HOST), 'listening');

  function setMode(nextMode: ProxyMode): void {
    mode = nextMode;
    if (mode === 'refuse') {
      clients.forEach(client => client.destroy());
    }
  }

  return {
    port: (server.address() as AddressInfo).port,
    setMode,
    async stop() {
      setMode('refuse');
      await once(server.close(), 'close');
    },
  };
}
