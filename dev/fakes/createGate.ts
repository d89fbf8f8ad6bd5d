/** Lets a test make the calls of a fake fail or wait. */
export interface Gate {
  /** Later calls reject with `error` until `resume` is called. */
  fail(error?: Error): void;
  /** Later calls stay pending until `resume` is called. */
  stall(): void;
  /** Ends the failure and releases the stalled calls. */
  resume(): void;
  /** Awaited by the fake at the start of each call. */
  pass(): Promise<void>;
}

export function createGate(): Gate {
  let failure: Error | null = null;
  let stalledCalls: (() => void)[] | null = null;
  return {
    fail(error = new Error('Simulated failure')) {
      failure = error;
    },
    stall() {
      stalledCalls ??= [];
    },
    resume() {
      failure = null;
      stalledCalls?.forEach(release => release());
      stalledCalls = null;
    },
    async pass() {
      if (stalledCalls) {
        await new Promise<void>(resolve => stalledCalls?.push(resolve));
      }
      if (failure) {
        throw failure;
      }
    },
  };
}
