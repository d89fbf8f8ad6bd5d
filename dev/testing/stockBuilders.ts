import {getPartMinimumId} from '../../src/features/stock/partKey';
import type {
  Cartridge,
  OrderLine,
  PartMinimum,
  StockMovement,
  SyncResponse,
} from '../../src/services/api/types';
import {DAY_MS} from '../../src/utils/dates';
import {createId} from '../../src/utils/ids';
import {buildCartridge, buildPrinter, OWNER_USER_ID} from './builders';

const PART_NUMBER = 'W2030A';

export function getInstantDaysAgo(dayCount: number): string {
  return new Date(Date.now() - dayCount * DAY_MS).toISOString();
}

export function buildMovement(
  quantity: number,
  overrides: Partial<StockMovement> = {},
): StockMovement {
  return {
    id: createId(),
    part_number: PART_NUMBER,
    reason: quantity > 0 ? 'received' : 'used',
    quantity,
    order_line_id: null,
    closed_quantity: 0,
    user_id: OWNER_USER_ID,
    at: getInstantDaysAgo(1),
    ...overrides,
  };
}

export function buildOrderLine(quantity: number, overrides: Partial<OrderLine> = {}): OrderLine {
  const at = getInstantDaysAgo(1);
  return {
    id: createId(),
    part_number: PART_NUMBER,
    quantity,
    user_id: OWNER_USER_ID,
    at,
    ...overrides,
  };
}

export function buildPartMinimum(minimum: number, partNumber = PART_NUMBER): PartMinimum {
  const updated_at = getInstantDaysAgo(1);
  return {id: getPartMinimumId(partNumber), part_number: partNumber, minimum, updated_at};
}

/** The cartridge fields of an "ordered" tick. */
export function buildTick(dayCount = 1, userId = OWNER_USER_ID): Partial<Cartridge> {
  return {ordered: true, ordered_at: getInstantDaysAgo(dayCount), ordered_by: userId};
}

/** One printer ("Room 1", ...) for each entry of `overrides`, with a Black W2030A at 10%. */
export function buildLowFleet(
  ...overrides: Partial<Cartridge>[]
): Pick<SyncResponse, 'printers' | 'cartridges'> {
  const printers = overrides.map((_, index) => buildPrinter({name: `Room ${index + 1}`}));
  const cartridges = printers.map((printer, index) =>
    buildCartridge(printer, {part_number: PART_NUMBER, level_pct: 10, ...overrides[index]}),
  );
  return {printers, cartridges};
}
