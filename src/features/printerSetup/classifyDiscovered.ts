import type {DiscoveredPrinter} from '../../platform/printerTypes';
import type {Printer} from '../../services/api/types';
import {parseUuid} from '../../services/printer/identity';
import {compareDevice} from '../autoRead/deviceId';

export type DiscoveryEntry =
  | {status: 'new'; discovered: DiscoveredPrinter; printer?: undefined}
  | {status: 'added' | 'moved'; discovered: DiscoveredPrinter; printer: Printer};

function compareUuid(
  printer: Printer,
  {uuid}: DiscoveredPrinter,
): ReturnType<typeof compareDevice> {
  return compareDevice(printer.device_id, {uuid: parseUuid(uuid), serialNumber: null});
}

/** Relates each printer on the network to the workspace's, by UUID first and then by address. */
export function classifyDiscovered(
  discoveredPrinters: DiscoveredPrinter[],
  printers: Printer[],
): DiscoveryEntry[] {
  return discoveredPrinters.map(discovered => {
    const sameDevices = printers.filter(printer => compareUuid(printer, discovered) === 'same');
    const hasAddress = ({ip_address}: Printer): boolean => ip_address === discovered.address;
    const printer =
      sameDevices.find(hasAddress) ??
      sameDevices[0] ??
      printers.find(other => hasAddress(other) && compareUuid(other, discovered) === 'unknown');
    if (!printer) {
      return {status: 'new', discovered};
    }
    // A printer with both Ethernet and Wi-Fi is announced at two addresses.
    const isAtStoredAddress = discoveredPrinters.some(
      other => other.address === printer.ip_address && compareUuid(printer, other) !== 'different',
    );
    return {status: isAtStoredAddress ? 'added' : 'moved', discovered, printer};
  });
}
