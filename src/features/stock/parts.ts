import type {Cartridge, PartMinimum} from '../../services/api/types';
import {getStatus} from '../../sync/cartridgeRules';
import {compareStrings} from '../../utils/collections';
import {toCents} from '../../utils/money';
import {compareOldestFirst, type LedgerEntry} from './ledger';
import {getTicks, sumQuantities, type OpenOrder} from './openOrders';

/** The API's limit on a movement, an order line and a minimum. */
export const MAX_QUANTITY = 9999;

/** The records that share one part key. */
export interface PartRecords {
  cartridges?: Cartridge[];
  ledger?: LedgerEntry[];
  openLines?: OpenOrder[];
  partMinimum?: PartMinimum;
}

export interface Part {
  key: string;
  /** As typed on the part's oldest cartridge or, when it has none, on a stock record. */
  partNumber: string;
  /** Oldest first. */
  cartridges: Cartridge[];
  /** The low and out cartridges, lowest level first. */
  lowCartridges: Cartridge[];
  ledger: LedgerEntry[];
  spareCount: number;
  minimum: number;
  /** Ticks and open lines, oldest first. */
  orders: OpenOrder[];
  onOrderCount: number;
  toBuyCount: number;
  /** From a low cartridge if one has a cost, otherwise from any cartridge of the part. */
  unitCents: number | null;
}

export function buildPart(key: string, records: PartRecords): Part {
  const {ledger = [], openLines = [], partMinimum} = records;
  const cartridges = [...(records.cartridges ?? [])].sort(
    (left, right) =>
      compareStrings(left.created_at, right.created_at) || compareStrings(left.id, right.id),
  );
  const lowCartridges = cartridges
    .filter(cartridge => getStatus(cartridge) !== 'ok')
    .sort((left, right) => left.level_pct - right.level_pct);
  const orders = [...getTicks(cartridges), ...openLines].sort(compareOldestFirst);
  const lastEntry = ledger.at(-1);
  const spareCount = lastEntry?.balance ?? 0;
  const minimum = partMinimum?.minimum ?? 0;
  const onOrderCount = sumQuantities(orders);
  const namingRecord = cartridges[0] ?? lastEntry?.movement ?? openLines[0] ?? partMinimum;
  const unitCost = [...lowCartridges, ...cartridges].find(({unit_cost}) => unit_cost)?.unit_cost;
  return {
    key,
    partNumber: namingRecord?.part_number ?? key,
    cartridges,
    lowCartridges,
    ledger,
    spareCount,
    minimum,
    orders,
    onOrderCount,
    toBuyCount: Math.max(0, lowCartridges.length + minimum - spareCount - onOrderCount),
    unitCents: unitCost ? toCents(unitCost) : null,
  };
}

export function isBelowMinimum({spareCount, minimum}: Part): boolean {
  return spareCount < minimum;
}

export function keepsSpares({spareCount, minimum}: Part): boolean {
  return spareCount > 0 || minimum > 0;
}

export function getPrinterCount({cartridges}: Part): number {
  return new Set(cartridges.map(({printer_id}) => printer_id)).size;
}
