import axios, {type AxiosRequestConfig, type AxiosResponse} from 'axios';
import {ApiError, ConnectionError} from './errors';
import type {ErrorBody} from './types';

const DEFAULT_TIMEOUT_MS = 15_000;

export interface HttpClientOptions {
  serverUrl: string;
  getToken(): string | null;
  /** Called when the API answers 401 to the token that is still the current one. */
  onUnauthorized(error: ApiError): void;
}

/** Resolves to the response body, and rejects with an `ApiError` or a `ConnectionError`. */
export type HttpClient = <Body>(config: AxiosRequestConfig) => Promise<Body>;

function isErrorBody(body: Partial<ErrorBody> | null): body is ErrorBody {
  return typeof body?.code === 'string' && typeof body.message === 'string';
}

function readBody<Body>({status, data}: AxiosResponse): Body {
  if (status === 204 || (status === 200 && typeof data === 'object' && data !== null)) {
    return data;
  }
  if (status >= 400 && isErrorBody(data)) {
    throw new ApiError(status, data);
  }
  throw new ConnectionError(`Response with status ${status} has no Tonerly API body`);
}

export function createHttpClient(options: HttpClientOptions): HttpClient {
  const instance = axios.create({
    baseURL: options.serverUrl,
    timeout: DEFAULT_TIMEOUT_MS,
    validateStatus: null,
  });

  return async function sendRequest<Body>(config: AxiosRequestConfig): Promise<Body> {
    const token = options.getToken();
    const headers = {...(token && {Authorization: `Bearer ${token}`}), ...config.headers};
    const response = await instance.request({...config, headers}).catch((error: Error) => {
      throw new ConnectionError(`${config.method} ${config.url} failed: ${error.message}`);
    });
    try {
      return readBody<Body>(response);
    } catch (error) {
      if (error instanceof ApiError && error.status === 401 && token === options.getToken()) {
        options.onUnauthorized(error);
      }
      throw error;
    }
  };
}
