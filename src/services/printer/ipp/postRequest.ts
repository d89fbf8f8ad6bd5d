import {Buffer} from 'buffer';
import type {SocketFailure} from '../../../platform/socketTypes';
import {ReadError} from '../ReadError';
import type {ConnectRequest, ConnectScheduler} from './connectScheduler';
import {createHttpResponseParser, type HttpResponse} from './httpResponseParser';

const TLS_ALERT_RECORD = 0x15;

export interface HttpRequest extends ConnectRequest {
  path: string;
  body: Uint8Array;
}

/** `dropped`: the server accepted and closed the connection, as a TLS port does on plain text. */
export type PostResult = HttpResponse | 'refused' | 'dropped';

function encodeRequest({address, port, path, body}: HttpRequest): Uint8Array {
  const header = [
    `POST ${path} HTTP/1.1`,
    `Host: ${address}:${port}`,
    'Content-Type: application/ipp',
    `Content-Length: ${body.length}`,
    'Connection: close',
  ].join('\r\n');
  return Buffer.concat([Buffer.from(`${header}\r\n\r\n`), Buffer.from(body)]);
}

/** Sends one request on its own connection, which is closed when the promise settles. */
export function postRequest(
  scheduler: ConnectScheduler,
  request: HttpRequest,
  signal: AbortSignal,
): Promise<PostResult> {
  return new Promise((resolve, reject) => {
    const timeoutError = new ReadError('timeout', `No response from TCP port ${request.port}`);
    if (signal.aborted) {
      reject(timeoutError);
      return;
    }
    const parser = createHttpResponseParser();
    let isConnected = false;
    let firstByte: number | undefined;

    const socket = scheduler.connect(request, {
      onConnect() {
        isConnected = true;
        socket.send(encodeRequest(request));
      },
      onData(bytes) {
        firstByte ??= bytes[0];
        settleWith(() => (firstByte === TLS_ALERT_RECORD ? 'dropped' : parser.push(bytes)));
      },
      onClose: failure => settleWith(() => getResultOnClose(failure)),
    });
    signal.addEventListener('abort', handleAbort);

    function getResultOnClose(failure: SocketFailure | null): PostResult {
      if (isConnected) {
        return firstByte === undefined ? 'dropped' : parser.finish();
      }
      if (failure === 'refused' || request.useTls) {
        return 'refused';
      }
      throw timeoutError;
    }

    /** Settles with the result or exception of `getResult`, unless it returns null. */
    function settleWith(getResult: () => PostResult | null): void {
      try {
        const result = getResult();
        if (result === null) {
          return;
        }
        resolve(result);
      } catch (error) {
        reject(error);
      }
      releaseSocket();
    }

    function handleAbort(): void {
      reject(timeoutError);
      releaseSocket();
    }

    function releaseSocket(): void {
      signal.removeEventListener('abort', handleAbort);
      socket.close();
    }
  });
}
