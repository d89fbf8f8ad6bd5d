import type {
  PrinterReader,
  PrinterReading,
  ReadProtocol,
  ReadResult,
  ReadTarget,
} from '../../platform/printerTypes';
import type {Sockets} from '../../platform/socketTypes';
import {combineResults} from './combineResults';
import {createConnectScheduler} from './ipp/connectScheduler';
import {DEFAULT_IPP_PORT, readOverIpp} from './ipp/readOverIpp';
import {countCartridgeLevels, hasAllCartridgeLevels} from './markers/mergeLevels';
import {ReadError, toReadError} from './ReadError';
import {DEFAULT_COMMUNITY, DEFAULT_SNMP_PORT, readOverSnmp} from './snmp/readOverSnmp';

const READ_TIMEOUT_MS = 5000;
/** How long the preferred protocol runs alone. */
const FALLBACK_DELAY_MS = 400;
/** How long one protocol may continue after the other has returned a level. */
const GRACE_PERIOD_MS = 750;

export interface PrinterReaderOptions {
  ippPort?: number;
  snmpPort?: number;
  timeoutMs?: number;
  /** Receives each protocol's requests, raw values and errors. */
  onTrace?(protocol: ReadProtocol, message: string): void;
}

/** Create one reader per process: its concurrent reads share the platform's TCP connect limit. */
export function createPrinterReader(
  sockets: Sockets,
  options: PrinterReaderOptions = {},
): PrinterReader {
  const {ippPort = DEFAULT_IPP_PORT, snmpPort = DEFAULT_SNMP_PORT, onTrace} = options;
  const scheduler = createConnectScheduler(sockets);

  async function readProtocol(
    protocol: ReadProtocol,
    {address, snmpCommunity}: ReadTarget,
    signal: AbortSignal,
  ): Promise<ReadResult> {
    const context = {address, signal, trace: (message: string) => onTrace?.(protocol, message)};
    const agent = {port: snmpPort, community: snmpCommunity || DEFAULT_COMMUNITY};
    try {
      const reading: PrinterReading = await (protocol === 'ipp'
        ? readOverIpp(scheduler, ippPort, context)
        : readOverSnmp(sockets, agent, context));
      if (reading.markers.length === 0) {
        throw new ReadError('no_levels', 'Response lists no supplies');
      }
      return {isSuccess: true, reading};
    } catch (cause) {
      const {failure, message} = toReadError(cause);
      context.trace(`${failure}: ${message}`);
      return {isSuccess: false, failure};
    }
  }

  async function readPrinter(target: ReadTarget): Promise<ReadResult> {
    const controller = new AbortController();
    const timers: ReturnType<typeof setTimeout>[] = [];
    const waitFor = (delayMs: number): Promise<void> =>
      new Promise(resolve => timers.push(setTimeout(resolve, delayMs)));
    const abortAfter = (delayMs: number): number =>
      timers.push(setTimeout(() => controller.abort(), delayMs));

    async function runProtocol(protocol: ReadProtocol): Promise<ReadResult> {
      const result = await readProtocol(protocol, target, controller.signal);
      const markers = result.isSuccess ? result.reading.markers : [];
      if (protocol === target.preferredProtocol && hasAllCartridgeLevels(markers)) {
        controller.abort();
      } else if (countCartridgeLevels(markers) > 0) {
        abortAfter(GRACE_PERIOD_MS);
      }
      return result;
    }

    abortAfter(options.timeoutMs ?? READ_TIMEOUT_MS);
    try {
      const firstProtocol = target.preferredProtocol ?? 'ipp';
      const firstResult = runProtocol(firstProtocol);
      if (target.preferredProtocol) {
        await Promise.race([firstResult, waitFor(FALLBACK_DELAY_MS)]);
      }
      if (controller.signal.aborted) {
        return await firstResult;
      }
      const secondResult = runProtocol(firstProtocol === 'ipp' ? 'snmp' : 'ipp');
      return combineResults(await firstResult, await secondResult);
    } finally {
      timers.forEach(timer => clearTimeout(timer));
    }
  }

  return {readPrinter};
}
