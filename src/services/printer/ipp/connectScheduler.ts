import type {Socket, Sockets, TcpHandlers, TcpOptions} from '../../../platform/socketTypes';

/**
 * Where connects are limited, a silent address occupies a slot for its whole timeout. The first
 * attempt is therefore short, and the longer ones wait until no earlier attempt is queued.
 */
const LIMITED_CONNECT_TIMEOUTS_MS = [300, 600, 1200, 2400];
const UNLIMITED_CONNECT_TIMEOUTS_MS = [5000];

export interface ConnectRequest extends Omit<TcpOptions, 'connectTimeoutMs'> {
  /** Whether the host has already answered during this read, which gives it priority. */
  isHostResponsive: boolean;
}

export interface ConnectScheduler {
  /** Connects when a slot is free, and repeats a connect that gets no answer. */
  connect(request: ConnectRequest, handlers: TcpHandlers): Socket;
}

interface QueuedConnect {
  request: ConnectRequest;
  handlers: TcpHandlers;
  attemptIndex: number;
  socket: Socket | null;
}

function getPriority({request, attemptIndex}: QueuedConnect): number {
  return request.isHostResponsive ? -1 : attemptIndex;
}

/** A TLS handshake occupies its slot too, and the connect timeout does not apply to it. */
function isLongRunning({request, attemptIndex}: QueuedConnect): boolean {
  return request.useTls || attemptIndex > 0;
}

export function createConnectScheduler(sockets: Sockets): ConnectScheduler {
  const slotCount = sockets.maxConcurrentConnects;
  const timeoutsMs = Number.isFinite(slotCount)
    ? LIMITED_CONNECT_TIMEOUTS_MS
    : UNLIMITED_CONNECT_TIMEOUTS_MS;
  const queued = new Set<QueuedConnect>();
  const running = new Set<QueuedConnect>();

  /** One slot is reserved for short connects, and for Android's close calls, which share them. */
  function findNextConnect(): QueuedConnect | undefined {
    const hasLongSlot = [...running].filter(isLongRunning).length < Math.max(1, slotCount - 1);
    return [...queued]
      .filter(entry => hasLongSlot || !isLongRunning(entry))
      .sort((left, right) => getPriority(left) - getPriority(right))[0];
  }

  function fillSlots(): void {
    while (running.size < slotCount) {
      const entry = findNextConnect();
      if (!entry) {
        return;
      }
      queued.delete(entry);
      running.add(entry);
      startConnect(entry);
    }
  }

  function startConnect(entry: QueuedConnect): void {
    const {address, port, useTls} = entry.request;
    const connectTimeoutMs = timeoutsMs[useTls ? timeoutsMs.length - 1 : entry.attemptIndex] ?? 0;
    entry.socket = sockets.connectTcp(
      {address, port, useTls, connectTimeoutMs},
      {
        onConnect() {
          running.delete(entry);
          entry.handlers.onConnect();
          fillSlots();
        },
        onData: entry.handlers.onData,
        onClose(failure) {
          const wasConnecting = running.delete(entry);
          const hasAttemptsLeft = !useTls && entry.attemptIndex + 1 < timeoutsMs.length;
          if (wasConnecting && failure === 'unreachable' && hasAttemptsLeft) {
            entry.attemptIndex += 1;
            queued.add(entry);
          } else {
            entry.handlers.onClose(failure);
          }
          fillSlots();
        },
      },
    );
  }

  return {
    connect(request, handlers) {
      const entry: QueuedConnect = {request, handlers, attemptIndex: 0, socket: null};
      queued.add(entry);
      fillSlots();
      return {
        send: bytes => entry.socket?.send(bytes),
        close() {
          queued.delete(entry);
          running.delete(entry);
          entry.socket?.close();
          fillSlots();
        },
      };
    },
  };
}
