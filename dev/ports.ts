import {once} from 'node:events';
import {createServer, type AddressInfo} from 'node:net';

export const LOOPBACK_HOST = '127.0.0.1';

/** Resolves to `port` if it is free, or to an ephemeral port when it is 0. */
export async function probePort(port = 0): Promise<number> {
  const server = createServer().listen(port, LOOPBACK_HOST);
  await once(server, 'listening');
  const address = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return address.port;
}

export async function checkPortIsFree(port: number, variableName: string): Promise<void> {
  await probePort(port).catch(({code}: NodeJS.ErrnoException) => {
    throw new Error(
      `Cannot listen on port ${port} (${code}). Free it, or set ${variableName} in .env.`,
    );
  });
}
