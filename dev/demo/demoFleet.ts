import type {SupplyColor} from '../../src/platform/printerTypes';
import type {ImportedPrinter} from '../../src/services/api/types';

export interface DemoCartridge {
  color: SupplyColor;
  partNumber: string;
  unitCost: string;
  levelPct: number;
  /** Average days between replacements. */
  lifetimeDays: number;
}

export interface DemoPrinter extends Omit<ImportedPrinter, 'id' | 'cartridges'> {
  cartridges: DemoCartridge[];
}

/** The levels of the auto-read printers equal those that their simulators report. */
export const PRO_FLEET: DemoPrinter[] = [
  {
    name: 'Front desk',
    location: 'Reception',
    brand: 'HP',
    model: 'M479fdw',
    auto_read: true,
    ip_address: '192.0.2.21',
    cartridges: [
      {color: 'black', partNumber: 'W2030A', unitCost: '89.00', levelPct: 64, lifetimeDays: 76},
      {color: 'cyan', partNumber: 'W2031A', unitCost: '112.00', levelPct: 15, lifetimeDays: 121},
      {color: 'magenta', partNumber: 'W2033A', unitCost: '112.00', levelPct: 0, lifetimeDays: 140},
      {color: 'yellow', partNumber: 'W2032A', unitCost: '112.00', levelPct: 82, lifetimeDays: 165},
    ],
  },
  {
    name: 'Staff room',
    location: 'First floor',
    brand: 'Brother',
    model: 'L2350',
    cartridges: [
      {color: 'black', partNumber: 'TN-760', unitCost: '45.00', levelPct: 10, lifetimeDays: 74},
    ],
  },
  {
    name: 'Library',
    brand: 'Kyocera',
    model: 'M5526cdw',
    auto_read: true,
    ip_address: '192.0.2.24',
    cartridges: [
      {color: 'black', partNumber: 'TK-5240K', unitCost: '80.00', levelPct: 91, lifetimeDays: 58},
      {color: 'cyan', partNumber: 'TK-5240C', unitCost: '96.00', levelPct: 55, lifetimeDays: 190},
      {
        color: 'magenta',
        partNumber: 'TK-5240M',
        unitCost: '96.00',
        levelPct: 48,
        lifetimeDays: 220,
      },
      {color: 'yellow', partNumber: 'TK-5240Y', unitCost: '96.00', levelPct: 73, lifetimeDays: 205},
    ],
  },
  {
    name: 'Warehouse',
    location: 'Loading bay',
    brand: 'HP',
    model: 'M404dn',
    cartridges: [
      {color: 'black', partNumber: 'CF258A', unitCost: '104.00', levelPct: 28, lifetimeDays: 68},
    ],
  },
];

export const FREE_FLEET: DemoPrinter[] = [
  {
    name: 'Home office',
    brand: 'Brother',
    model: 'L2350',
    auto_read: true,
    ip_address: '192.0.2.22',
    cartridges: [
      {color: 'black', partNumber: 'TN-760', unitCost: '45.00', levelPct: 10, lifetimeDays: 150},
    ],
  },
];
