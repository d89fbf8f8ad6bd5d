import type {PrinterReader, ReadResult} from '../../../src/platform/printerTypes';
import {PRINTER_READS_PATH} from '../routes';

/**
 * Forwards reads to the real reader in the development process. They share one WebSocket, because
 * a browser's limit of six HTTP connections would queue them behind silent printers.
 */
export function createRemotePrinterReader(): PrinterReader {
  const pendingReads = new Map<number, (result: ReadResult) => void>();
  let connection: Promise<WebSocket> | null = null;
  let nextId = 0;

  function connect(): Promise<WebSocket> {
    const socket = new WebSocket(`${location.origin.replace(/^http/, 'ws')}${PRINTER_READS_PATH}`);
    socket.onmessage = event => {
      const {id, result} = JSON.parse(event.data);
      pendingReads.get(id)?.(result);
      pendingReads.delete(id);
    };
    socket.onclose = () => {
      connection = null;
      pendingReads.forEach(resolve => resolve({isSuccess: false, failure: 'refused'}));
      pendingReads.clear();
    };
    return new Promise(resolve => socket.addEventListener('open', () => resolve(socket)));
  }

  return {
    readPrinter: target =>
      new Promise(resolve => {
        const id = nextId++;
        pendingReads.set(id, resolve);
        connection ??= connect();
        void connection.then(socket => socket.send(JSON.stringify({id, target})));
      }),
  };
}
