import type {ReadFailure} from '../../platform/printerTypes';

export class ReadError extends Error {
  readonly failure: ReadFailure;

  constructor(failure: ReadFailure, message: string) {
    super(message);
    this.name = 'ReadError';
    this.failure = failure;
  }
}

/** Any other exception comes from decoding a reply, so it is reported as `malformed`. */
export function toReadError(error: unknown): ReadError {
  return error instanceof ReadError ? error : new ReadError('malformed', String(error));
}
