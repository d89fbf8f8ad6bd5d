import type {ReadResult, ReadTarget} from '../../src/platform/printerTypes';
import type {Socket, SocketHandlers, Sockets} from '../../src/platform/socketTypes';
import {
  createPrinterReader,
  type PrinterReaderOptions,
} from '../../src/services/printer/createPrinterReader';
import {type SimulatedHost, startLoopbackNetwork} from './loopbackNetwork';

const ADDRESS = '192.0.2.1';

/** Wraps `sockets` to keep the set of sockets that are open. */
export function trackSockets(sockets: Sockets): Sockets & {openSockets: Set<Socket>} {
  const openSockets = new Set<Socket>();

  function track<Handlers extends SocketHandlers>(
    handlers: Handlers,
    open: (trackedHandlers: Handlers) => Socket,
  ): Socket {
    const socket = open({
      ...handlers,
      onClose(failure) {
        openSockets.delete(socket);
        handlers.onClose(failure);
      },
    });
    openSockets.add(socket);
    return {
      send: socket.send,
      close() {
        openSockets.delete(socket);
        socket.close();
      },
    };
  }

  return {
    openSockets,
    maxConcurrentConnects: sockets.maxConcurrentConnects,
    connectTcp: (options, handlers) =>
      track(handlers, tracked => sockets.connectTcp(options, tracked)),
    openUdp: (endpoint, handlers) => track(handlers, tracked => sockets.openUdp(endpoint, tracked)),
  };
}

/** Reads `host` over real sockets and stops its servers. Throws if the read leaves a socket open. */
export async function readSimulatedHost(
  host: SimulatedHost,
  settings: Omit<ReadTarget, 'address'> & Pick<PrinterReaderOptions, 'timeoutMs' | 'onTrace'> = {},
): Promise<ReadResult> {
  const network = await startLoopbackNetwork({[ADDRESS]: host});
  const sockets = trackSockets(network.sockets);
  const reader = createPrinterReader(sockets, settings);
  const result = await reader.readPrinter({...settings, address: ADDRESS});
  const openSocketCount = sockets.openSockets.size;
  await network.stop();
  if (openSocketCount > 0) {
    throw new Error(`The read left ${openSocketCount} sockets open`);
  }
  return result;
}

/** Returns the level of each marker, or the failure. */
export function getLevels(result: ReadResult): (number | null)[] | string {
  return result.isSuccess ? result.reading.markers.map(marker => marker.levelPct) : result.failure;
}
