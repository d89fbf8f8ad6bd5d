/** State shared by all requests of one read. */
export interface ReadContext {
  address: string;
  /** Aborted when the read ends. Every pending request then rejects and closes its socket. */
  signal: AbortSignal;
  /** Records a diagnostic message. */
  trace(message: string): void;
}
