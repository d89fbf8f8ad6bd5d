import {getPrinterCount, type Part} from '../../features/stock/parts';
import {i18n} from '../../i18n/i18n';

/** "Black · 6 printers" */
export function describePart(part: Part): string {
  const name = part.cartridges[0]?.name;
  return name
    ? `${name} · ${i18n.t('stock:printerCount', {count: getPrinterCount(part)})}`
    : i18n.t('stock:unused');
}
