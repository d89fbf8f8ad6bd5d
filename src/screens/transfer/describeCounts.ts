import {
  countCartridges,
  countNewPrinters,
  type PlannedPrinter,
} from '../../features/transfer/planImport';
import {i18n} from '../../i18n/i18n';

/** "45 printers and 135 cartridges". A count of zero is omitted. */
export function describeCounts(printerCount: number, cartridgeCount: number): string {
  const printers = i18n.t('transfer:printers', {count: printerCount});
  const cartridges = i18n.t('transfer:cartridges', {count: cartridgeCount});
  if (printerCount > 0 && cartridgeCount > 0) {
    return i18n.t('transfer:printersAndCartridges', {printers, cartridges});
  }
  return printerCount > 0 ? printers : cartridges;
}

export function describeAdditions(additions: PlannedPrinter[]): string {
  return describeCounts(countNewPrinters(additions), countCartridges(additions));
}
