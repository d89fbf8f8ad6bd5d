import type {Marker} from '../../src/platform/printerTypes';
import type {Printer} from '../../src/services/api/types';
import {buildPrinter} from './builders';

export function buildMarker(overrides: Partial<Marker> = {}): Marker {
  return {name: '', supplyType: 'toner', color: null, levelPct: 50, partNumber: null, ...overrides};
}

/** Read a moment ago, so that starting the app does not read it again. */
export function buildAutoReadPrinter(overrides: Partial<Printer> = {}): Printer {
  const last_read_at = new Date().toISOString();
  return buildPrinter({auto_read: true, ip_address: '192.0.2.1', last_read_at, ...overrides});
}
