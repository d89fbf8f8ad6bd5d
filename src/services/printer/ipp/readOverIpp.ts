import type {PrinterReading} from '../../../platform/printerTypes';
import type {ReadContext} from '../readContext';
import {ReadError, toReadError} from '../ReadError';
import type {ConnectScheduler} from './connectScheduler';
import {HTTP_OK, type HttpResponse} from './httpResponseParser';
import {decodeResponse, encodeAttributesRequest} from './ippMessage';
import type {IppAttributes, IppVersion} from './ippMessage';
import {createIppReading, REQUESTED_ATTRIBUTES} from './ippReading';
import {postRequest} from './postRequest';

export const DEFAULT_IPP_PORT = 631;
export const HTTPS_PORT = 443;

const PATHS = ['/ipp/print', '/ipp/printer', '/ipp', '/ipp/port1', '/', '/Epson_IPP_Printer'];
const VERSIONS: IppVersion[] = [
  [2, 0],
  [1, 1],
  [1, 0],
];

const HTTP_VERSION_STATUSES = [400, 505];
/** Upgrade Required, and the redirects with which other printers demand HTTPS. */
const HTTP_TLS_STATUSES = [426, 301, 302, 307, 308];
const HTTP_DENIED_STATUSES = [401, 403];
const IPP_LAST_SUCCESS_STATUS = 0x00ff;
/** client-error-bad-request and server-error-version-not-supported. */
const IPP_VERSION_STATUSES = [0x0400, 0x0503];
/** client-error-forbidden, -not-authenticated and -not-authorized. */
const IPP_DENIED_STATUSES = [0x0401, 0x0402, 0x0403];

interface Transport {
  port: number;
  useTls: boolean;
}

interface Rejection {
  error: ReadError;
  /** The request parameter to change next. `port` also skips TLS on the same port. */
  fallback: 'version' | 'path' | 'tls' | 'port';
}

type Outcome = {attributes: IppAttributes} | Rejection;

function interpretIppBody(body: Uint8Array): Outcome {
  try {
    const {statusCode, printerAttributes} = decodeResponse(body, REQUESTED_ATTRIBUTES);
    if (statusCode <= IPP_LAST_SUCCESS_STATUS) {
      return {attributes: printerAttributes};
    }
    const failure = IPP_DENIED_STATUSES.includes(statusCode) ? 'refused' : 'no_levels';
    return {
      error: new ReadError(failure, `IPP status 0x${statusCode.toString(16).padStart(4, '0')}`),
      fallback: IPP_VERSION_STATUSES.includes(statusCode) ? 'version' : 'path',
    };
  } catch (error) {
    // An embedded web server may answer an unknown path with its home page.
    return {error: toReadError(error), fallback: 'path'};
  }
}

function interpretResponse({status, body}: HttpResponse): Outcome {
  if (status === HTTP_OK) {
    return interpretIppBody(body);
  }
  const requiresTls = HTTP_TLS_STATUSES.includes(status);
  const isDenied = requiresTls || HTTP_DENIED_STATUSES.includes(status);
  return {
    error: new ReadError(isDenied ? 'refused' : 'no_levels', `HTTP status ${status}`),
    fallback: HTTP_VERSION_STATUSES.includes(status) ? 'version' : requiresTls ? 'tls' : 'path',
  };
}

/** Reads a printer with Get-Printer-Attributes, trying each transport, path and version in turn. */
export async function readOverIpp(
  scheduler: ConnectScheduler,
  port: number,
  {address, signal, trace}: ReadContext,
): Promise<PrinterReading> {
  const rejections: Rejection[] = [];

  async function requestAttributes(
    transport: Transport,
    path: string,
    version: IppVersion,
  ): Promise<Outcome> {
    const uri = `${transport.useTls ? 'ipps' : 'ipp'}://${address}:${transport.port}${path}`;
    trace(`request ${uri}, version ${version.join('.')}`);
    const body = encodeAttributesRequest(version, uri, REQUESTED_ATTRIBUTES);
    const isHostResponsive = rejections.length > 0;
    const request = {...transport, address, path, body, isHostResponsive};
    const result = await postRequest(scheduler, request, signal);
    if (typeof result !== 'string') {
      return interpretResponse(result);
    }
    return {
      error: new ReadError('refused', `TCP port ${transport.port} ${result} the connection`),
      fallback: result === 'dropped' ? 'tls' : 'port',
    };
  }

  async function searchPaths(transport: Transport): Promise<IppAttributes | null> {
    for (const path of PATHS) {
      for (const version of VERSIONS) {
        const outcome = await requestAttributes(transport, path, version);
        if ('attributes' in outcome) {
          return outcome.attributes;
        }
        trace(outcome.error.message);
        rejections.push(outcome);
        if (outcome.fallback === 'path') {
          break;
        }
        if (outcome.fallback !== 'version') {
          return null;
        }
      }
    }
    return null;
  }

  let attributes = await searchPaths({port, useTls: false});
  if (!attributes && rejections.some(({fallback}) => fallback === 'tls')) {
    attributes = await searchPaths({port, useTls: true});
  }
  const isRefused = rejections.every(({error}) => error.failure === 'refused');
  if (!attributes && isRefused && port === DEFAULT_IPP_PORT) {
    attributes = await searchPaths({port: HTTPS_PORT, useTls: true});
  }
  if (!attributes) {
    const errors = rejections.map(({error}) => error);
    throw errors.find(({failure}) => failure !== 'refused') ?? errors[0];
  }
  attributes.forEach((values, name) => trace(`${name} = ${JSON.stringify(values)}`));
  return createIppReading(attributes);
}
