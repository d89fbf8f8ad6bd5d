import type {
  DiscoveredPrinter,
  LocalNetworkAccess,
  PrinterDiscovery,
} from '../../src/platform/printerTypes';
import {createEmitter} from './createEmitter';

export interface FakePrinterDiscovery extends PrinterDiscovery {
  access: LocalNetworkAccess;
  /** Reported as soon as a discovery starts, unless access is denied. */
  printers: DiscoveredPrinter[];
  activeDiscoveryCount: number;
  /** Reports a printer to the discoveries in progress. */
  announcePrinter(printer: DiscoveredPrinter): void;
  failDiscovery(error: Error): void;
}

export function createFakePrinterDiscovery(): FakePrinterDiscovery {
  const announcements = createEmitter<DiscoveredPrinter>();
  const failures = createEmitter<Error>();
  const fake: FakePrinterDiscovery = {
    access: 'granted',
    printers: [],
    activeDiscoveryCount: 0,
    announcePrinter: announcements.emit,
    failDiscovery: failures.emit,
    checkLocalNetworkAccess: async () => fake.access,
    startDiscovery(onFound, onError) {
      const subscriptions = [announcements.subscribe(onFound), failures.subscribe(onError)];
      fake.activeDiscoveryCount += 1;
      if (fake.access !== 'denied') {
        fake.printers.forEach(printer => onFound(printer));
      }
      return () => {
        fake.activeDiscoveryCount -= 1;
        subscriptions.forEach(unsubscribe => unsubscribe());
      };
    },
  };
  return fake;
}
