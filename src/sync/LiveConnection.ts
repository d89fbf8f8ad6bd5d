import {getBackoffDelayMs} from './backoff';

/** The server repeats the revision every 20 s; this allows for two missed messages. */
const HEARTBEAT_TIMEOUT_MS = 45_000;

export interface LiveConnectionOptions {
  openSocket(): WebSocket;
  token: string;
  onRevision(revision: number): void;
  /** The connection was lost or restored, so a notification may have been missed. */
  onConnectionChanged(): void;
}

function parseRevision(message: unknown): number | null {
  try {
    const {revision} = JSON.parse(String(message));
    return typeof revision === 'number' ? revision : null;
  } catch {
    return null;
  }
}

/** A WebSocket that reports the workspace's revision, and reconnects until it is closed. */
export class LiveConnection {
  private readonly options: LiveConnectionOptions;
  private socket: WebSocket | null = null;
  /** The heartbeat timeout while `socket` exists, and the reconnect delay otherwise. */
  private timer: ReturnType<typeof setTimeout> | undefined;
  private failureCount = 0;

  constructor(options: LiveConnectionOptions) {
    this.options = options;
  }

  /** Replaces the current socket, if there is one. */
  open(): void {
    this.close();
    const socket = this.options.openSocket();
    socket.onopen = () => socket.send(this.options.token);
    socket.onmessage = ({data}) => this.handleMessage(data);
    socket.onclose = () => this.handleLoss();
    // Every error is followed by a close event.
    socket.onerror = () => undefined;
    this.socket = socket;
    this.restartHeartbeatTimer();
  }

  close(): void {
    clearTimeout(this.timer);
    if (this.socket) {
      this.socket.onopen = null;
      this.socket.onmessage = null;
      this.socket.onclose = null;
      this.socket.close();
      this.socket = null;
    }
  }

  private restartHeartbeatTimer(): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(() => this.handleLoss(), HEARTBEAT_TIMEOUT_MS);
  }

  private handleMessage(message: unknown): void {
    const revision = parseRevision(message);
    if (revision === null) {
      return;
    }
    this.restartHeartbeatTimer();
    if (this.failureCount > 0) {
      this.options.onConnectionChanged();
    }
    this.failureCount = 0;
    this.options.onRevision(revision);
  }

  private handleLoss(): void {
    this.close();
    this.failureCount += 1;
    this.timer = setTimeout(() => this.open(), getBackoffDelayMs(this.failureCount));
    this.options.onConnectionChanged();
  }
}
