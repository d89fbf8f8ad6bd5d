import type {ErrorBody, ErrorCode} from './types';

/** An error response of the Tonerly API. `message` is written for users. */
export class ApiError extends Error {
  readonly status: number;
  readonly code: ErrorCode;
  readonly field: string | null;

  constructor(status: number, body: ErrorBody) {
    super(body.message);
    this.status = status;
    this.code = body.code;
    this.field = body.field ?? null;
  }
}

/** No response of the Tonerly API arrived: a network error, a timeout or a captive portal's page. */
export class ConnectionError extends Error {}

/** True when the API refused the request itself, so that a retry would be refused too. */
export function isRejection(error: unknown): error is ApiError {
  return error instanceof ApiError && error.status < 500 && ![401, 429].includes(error.status);
}
