import type {
  Marker,
  PrinterReader,
  PrinterReading,
  ReadFailure,
  ReadResult,
  ReadTarget,
  SupplyColor,
} from '../../src/platform/printerTypes';
import {createGate, type Gate} from './createGate';

const MARKER_COLORS: SupplyColor[] = ['black', 'cyan', 'magenta', 'yellow'];
const DEFAULT_LEVELS = [60, -1];

/** An address without a configured result reports the levels `[60, -1]`. */
export interface FakePrinterReader extends PrinterReader {
  targets: ReadTarget[];
  /** `reads.stall()` keeps reads in progress. A failure is otherwise reported without delay. */
  reads: Pick<Gate, 'stall' | 'resume'>;
  /** Reports toners named Black, Cyan, Magenta and Yellow. A negative level is unknown. */
  setLevels(address: string, levels: number[]): void;
  setReading(address: string, reading: Partial<PrinterReading>): void;
  setFailure(address: string, failure: ReadFailure): void;
}

function buildMarker(level: number, index: number): Marker {
  const color = MARKER_COLORS[index % MARKER_COLORS.length];
  return {
    name: color[0].toUpperCase() + color.slice(1),
    supplyType: 'toner',
    color,
    levelPct: level < 0 ? null : level,
    partNumber: null,
  };
}

function buildSuccess(reading: Partial<PrinterReading>): ReadResult {
  return {
    isSuccess: true,
    reading: {
      protocol: 'ipp',
      brand: null,
      model: null,
      serialNumber: null,
      uuid: null,
      markers: DEFAULT_LEVELS.map(buildMarker),
      ...reading,
    },
  };
}

/** `readUnconfigured` answers for the addresses that have no configured result. */
export function createFakePrinterReader(
  readUnconfigured: PrinterReader['readPrinter'] = async () => buildSuccess({}),
): FakePrinterReader {
  const results = new Map<string, ReadResult>();
  const reads = createGate();
  const fake: FakePrinterReader = {
    targets: [],
    reads,
    setLevels(address, levels) {
      fake.setReading(address, {markers: levels.map(buildMarker)});
    },
    setReading(address, reading) {
      results.set(address, buildSuccess(reading));
    },
    setFailure(address, failure) {
      results.set(address, {isSuccess: false, failure});
    },
    async readPrinter(target) {
      fake.targets.push(target);
      await reads.pass();
      return results.get(target.address) ?? readUnconfigured(target);
    },
  };
  return fake;
}
