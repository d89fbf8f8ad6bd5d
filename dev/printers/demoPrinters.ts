import type {DiscoveredPrinter, PrinterReader} from '../../src/platform/printerTypes';
import {createPrinterReader} from '../../src/services/printer/createPrinterReader';
import {startIppSimulator} from './ippSimulator';
import {startLoopbackNetwork} from './loopbackNetwork';
import * as fixtures from './printerFixtures';
import {startSnmpSimulator} from './snmpSimulator';

/** Documentation addresses (RFC 5737). `silent` is unmapped, like every other address. */
export const DEMO_ADDRESSES = {
  hp: '192.0.2.21',
  brother: '192.0.2.22',
  kyocera: '192.0.2.24',
  epson: '192.0.2.25',
  namelessMarkers: '192.0.2.60',
  noLevels: '192.0.2.98',
  silent: '192.0.2.99',
} as const;

export interface DemoPrinters {
  printerReader: PrinterReader;
  discoveredPrinters: DiscoveredPrinter[];
  stop(): Promise<void>;
}

function describePrinter(
  address: string,
  {model, uuid}: {model: string; uuid?: string},
  location: string | null,
): DiscoveredPrinter {
  return {address, name: model, model, location, uuid: uuid ?? null};
}

/** Starts simulated printers on loopback ports, and the real reader mapped onto them. */
export async function startDemoPrinters(): Promise<DemoPrinters> {
  const network = await startLoopbackNetwork({
    [DEMO_ADDRESSES.hp]: {ipp: await startIppSimulator(fixtures.HP_LASER_RESPONSE)},
    [DEMO_ADDRESSES.brother]: {snmp: await startSnmpSimulator(fixtures.BROTHER_LASER_MIB)},
    [DEMO_ADDRESSES.kyocera]: {snmp: await startSnmpSimulator(fixtures.KYOCERA_LASER_MIB)},
    [DEMO_ADDRESSES.epson]: {
      ipp: await startIppSimulator(fixtures.EPSON_INKJET_RESPONSE, {tls: 'upgrade-required'}),
    },
    [DEMO_ADDRESSES.namelessMarkers]: {
      ipp: await startIppSimulator(fixtures.NAMELESS_MARKERS_RESPONSE),
    },
    [DEMO_ADDRESSES.noLevels]: {ipp: await startIppSimulator(fixtures.NO_MARKERS_RESPONSE)},
  });
  return {
    printerReader: createPrinterReader(network.sockets),
    discoveredPrinters: [
      describePrinter(DEMO_ADDRESSES.hp, fixtures.HP_LASER, 'Reception'),
      describePrinter(DEMO_ADDRESSES.brother, fixtures.BROTHER_LASER, 'Accounts'),
      describePrinter(DEMO_ADDRESSES.kyocera, fixtures.KYOCERA_LASER, 'Second floor'),
      describePrinter(DEMO_ADDRESSES.epson, fixtures.EPSON_INKJET, null),
    ],
    stop: network.stop,
  };
}
