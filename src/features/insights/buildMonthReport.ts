import type {Cartridge, Printer, Replacement} from '../../services/api/types';
import type {View} from '../../sync/view';
import {compareNames, groupBy} from '../../utils/collections';
import {sumSpend, type Spend} from './spend';

export interface MonthEntry {
  replacement: Replacement;
  cartridge: Cartridge;
  printer: Printer;
}

export interface SpendGroup extends Spend {
  key: string;
  /** Empty for the printers without a location. */
  name: string;
}

export interface MonthReport {
  spend: Spend;
  entries: MonthEntry[];
  /** Highest spend first, as is `locations`. */
  printers: SpendGroup[];
  locations: SpendGroup[];
}

function buildGroups(
  entries: MonthEntry[],
  getKey: (printer: Printer) => string,
  getName: (printer: Printer) => string,
): SpendGroup[] {
  return [...groupBy(entries, ({printer}) => getKey(printer))]
    .map(([key, group]) => ({
      key,
      name: getName(group[0].printer),
      ...sumSpend(group.map(({replacement}) => replacement)),
    }))
    .sort((left, right) => right.cents - left.cents || compareNames(left.name, right.name));
}

function getLocation({location}: Printer): string {
  return location ?? '';
}

/** Keeps the order of `replacements`. Locations that differ only in case form one group. */
export function buildMonthReport(
  replacements: Replacement[],
  cartridges: View['cartridges'],
  printers: View['printers'],
): MonthReport {
  const entries = replacements.flatMap(replacement => {
    const cartridge = cartridges[replacement.cartridge_id];
    const printer = cartridge && printers[cartridge.printer_id];
    return printer ? [{replacement, cartridge, printer}] : [];
  });
  return {
    spend: sumSpend(replacements),
    entries,
    printers: buildGroups(
      entries,
      ({id}) => id,
      ({name}) => name,
    ),
    locations: buildGroups(entries, printer => getLocation(printer).toLowerCase(), getLocation),
  };
}
