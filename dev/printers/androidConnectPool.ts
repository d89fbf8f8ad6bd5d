import type {Socket, Sockets} from '../../src/platform/socketTypes';

const THREAD_COUNT = 2;

/**
 * Models react-native-tcp-socket on Android: connects block one of two threads, in FIFO order, and
 * one to a silent address blocks it for its whole timeout, even after the socket is closed.
 */
export function limitToAndroidConnectPool(
  sockets: Sockets,
  isSilent: (address: string) => boolean,
): Sockets {
  const queuedTasks: (() => Promise<void>)[] = [];
  let busyThreadCount = 0;

  async function runThread(): Promise<void> {
    busyThreadCount += 1;
    for (let task = queuedTasks.shift(); task; task = queuedTasks.shift()) {
      await task();
    }
    busyThreadCount -= 1;
  }

  return {
    maxConcurrentConnects: THREAD_COUNT,
    openUdp: sockets.openUdp,
    connectTcp(options, handlers) {
      let socket: Socket | null = null;
      let isClosed = false;
      let releaseConnectedThread: (() => void) | null = null;

      async function blockUntilTimeout(): Promise<void> {
        await new Promise(resolve => setTimeout(resolve, options.connectTimeoutMs));
        if (!isClosed) {
          handlers.onClose('unreachable');
        }
      }

      function blockUntilConnected(): Promise<void> {
        return new Promise(releaseThread => {
          releaseConnectedThread = releaseThread;
          socket = sockets.connectTcp(options, {
            onConnect() {
              releaseThread();
              handlers.onConnect();
            },
            onData: handlers.onData,
            onClose(failure) {
              releaseThread();
              handlers.onClose(failure);
            },
          });
        });
      }

      queuedTasks.push(async () => {
        if (isSilent(options.address)) {
          await blockUntilTimeout();
        } else if (!isClosed) {
          await blockUntilConnected();
        }
      });
      if (busyThreadCount < THREAD_COUNT) {
        runThread();
      }
      return {
        send: bytes => socket?.send(bytes),
        close() {
          isClosed = true;
          socket?.close();
          releaseConnectedThread?.();
        },
      };
    },
  };
}
