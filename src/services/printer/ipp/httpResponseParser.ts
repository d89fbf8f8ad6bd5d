import {Buffer} from 'buffer';
import {HTTPParser} from 'http-parser-js';
import {checkReplySize} from '../limits';
import {ReadError} from '../ReadError';

export const HTTP_OK = 200;

export interface HttpResponse {
  status: number;
  /** Empty unless `status` is 200. */
  body: Uint8Array;
}

export interface HttpResponseParser {
  /** Returns the final (not 1xx) response once it is complete. Throws a ReadError on bad input. */
  push(bytes: Uint8Array): HttpResponse | null;
  /** Returns what arrived before the connection closed. The IPP decoder detects a truncated body. */
  finish(): HttpResponse;
}

export function createHttpResponseParser(): HttpResponseParser {
  const parser = new HTTPParser(HTTPParser.RESPONSE);
  const bodyChunks: Uint8Array[] = [];
  let byteCount = 0;
  let status: number | null = null;
  let isComplete = false;

  parser[HTTPParser.kOnHeadersComplete] = ({statusCode, headers}) => {
    if (statusCode >= HTTP_OK && status === null) {
      status = statusCode;
      isComplete = statusCode !== HTTP_OK;
      const nameIndex = headers.findIndex(name => name.toLowerCase() === 'content-length');
      checkReplySize(nameIndex < 0 ? 0 : Number(headers[nameIndex + 1]));
    }
  };
  parser[HTTPParser.kOnBody] = chunk => {
    if (status === HTTP_OK && !isComplete) {
      bodyChunks.push(chunk);
    }
  };
  parser[HTTPParser.kOnMessageComplete] = () => {
    isComplete = status !== null;
  };

  function finish(): HttpResponse {
    if (status === null) {
      throw new ReadError('malformed', `No HTTP response header in ${byteCount} bytes`);
    }
    return {status, body: Buffer.concat(bodyChunks)};
  }

  return {
    push(bytes) {
      byteCount += bytes.length;
      checkReplySize(byteCount);
      const result = parser.execute(Buffer.from(bytes));
      if (isComplete) {
        return finish();
      }
      if (typeof result !== 'number') {
        throw new ReadError('malformed', `Invalid HTTP response: ${result.message}`);
      }
      return null;
    },
    finish,
  };
}
