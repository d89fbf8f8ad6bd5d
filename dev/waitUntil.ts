import {setTimeout as sleep} from 'node:timers/promises';

const POLL_INTERVAL_MS = 25;

/** Polls until `getValue` returns a truthy value. `description` completes "waiting for". */
export async function waitUntil<Value>(
  description: string,
  getValue: () => Value | Promise<Value>,
  timeoutMs = 15_000,
): Promise<NonNullable<Value>> {
  const deadline = Date.now() + timeoutMs;
  do {
    const value = await getValue();
    if (value) {
      return value;
    }
    await sleep(POLL_INTERVAL_MS);
  } while (Date.now() < deadline);
  throw new Error(`Timed out after ${timeoutMs} ms waiting for ${description}`);
}
