// The API carries money as a decimal string such as "80.00". Arithmetic uses integer cents.

const MAX_CENTS = 99_999_999_999;

export type CostError =
  'costInvalid' | 'costNegative' | 'costAmbiguous' | 'costDecimals' | 'costTooLarge';

export type ParsedCost = {cost: string} | {error: CostError};

export type MoneyFormatter = (cents: number) => string;

/** An optional currency symbol or code, such as `$`, `US$`, `EUR` or `kr.`. */
const CURRENCY =
  '(?:[A-Za-z]{0,3}[$€£¥₹₩₽₺₦₱₪₫฿]|[A-Z]{3}|R|kr\\.?|zł|Kč|Ft|Fr\\.?|Rs\\.?|[Kk][Ss]h)?';
const AMOUNT_PATTERN = new RegExp(`^${CURRENCY}\\s*([\\d.,'’\\s]*\\d)(?:[.,]-?)?\\s*${CURRENCY}$`);
/** Digits without separators, or in groups of three (two in India) with one kind of separator. */
const INTEGER_PATTERN = /^(?:\d*|[1-9]\d{0,2}([.,'’\s])(?:\d{2,3}\1)*\d{3})$/;

export function toCents(amount: string): number {
  return Math.round(Number(amount) * 100);
}

export function toAmount(cents: number): string {
  return (cents / 100).toFixed(2);
}

function splitAmount(digits: string): {integer: string; fraction: string} {
  const separatorIndex = Math.max(digits.lastIndexOf('.'), digits.lastIndexOf(','));
  // A decimal separator occurs once. A repeated one groups thousands.
  if (separatorIndex === -1 || digits.indexOf(digits.charAt(separatorIndex)) !== separatorIndex) {
    return {integer: digits, fraction: ''};
  }
  return {integer: digits.slice(0, separatorIndex), fraction: digits.slice(separatorIndex + 1)};
}

/** Reads a cost as people type it: `80`, `80,50`, `$1,234.50`, `1.234,50 €`. */
export function parseCost(text: string): ParsedCost {
  const trimmed = text.trim();
  const digits = AMOUNT_PATTERN.exec(trimmed)?.[1];
  if (digits === undefined) {
    return {error: /^\D*[-−(]\D*\d/.test(trimmed) ? 'costNegative' : 'costInvalid'};
  }
  if (/^[1-9]\d{0,2}[.,]\d{3}$/.test(digits)) {
    return {error: 'costAmbiguous'};
  }
  const {integer, fraction} = splitAmount(digits);
  if (!INTEGER_PATTERN.test(integer) || !/^\d*$/.test(fraction)) {
    return {error: 'costInvalid'};
  }
  if (/[1-9]/.test(fraction.slice(2))) {
    return {error: 'costDecimals'};
  }
  const cents = Number(integer.replace(/\D/g, '') + fraction.padEnd(2, '0').slice(0, 2));
  return cents > MAX_CENTS ? {error: 'costTooLarge'} : {cost: toAmount(cents)};
}

export function createMoneyFormatter(currency: string, languageTag: string): MoneyFormatter {
  const numberFormat = new Intl.NumberFormat(languageTag, {style: 'currency', currency});
  return cents => numberFormat.format(cents / 100);
}
