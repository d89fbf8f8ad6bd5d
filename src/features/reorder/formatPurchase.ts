import {i18n} from '../../i18n/i18n';
import type {MoneyFormatter} from '../../utils/money';
import type {Part} from '../stock/parts';
import type {Purchase} from './reorderSelectors';

/** Null when no part of `purchase` has a cost. */
export function formatTotal(purchase: Purchase, formatMoney: MoneyFormatter): string | null {
  const hasCost = purchase.missingCostCount < purchase.parts.length;
  return hasCost ? formatMoney(purchase.totalCents) : null;
}

function formatLine({toBuyCount: count, partNumber, cartridges}: Part): string {
  const name = cartridges[0]?.name;
  return name
    ? i18n.t('reorder:text.namedLine', {count, partNumber, name})
    : i18n.t('reorder:text.line', {count, partNumber});
}

/** The whole order as plain text, for a message to a supplier or a colleague. */
export function formatPurchase(purchase: Purchase, formatMoney: MoneyFormatter): string {
  const total = formatTotal(purchase, formatMoney);
  const count = purchase.missingCostCount;
  const paragraphs = [i18n.t('reorder:text.title'), purchase.parts.map(formatLine).join('\n')];
  if (total !== null) {
    paragraphs.push(
      count > 0
        ? i18n.t('reorder:text.partialTotal', {total, count})
        : i18n.t('reorder:text.total', {total}),
    );
  }
  return paragraphs.join('\n\n');
}
