/** The ISO 4217 codes that a symbol can stand for. */
const CODES_BY_SYMBOL: Record<string, RegExp> = {
  $: /^(?:..D|MXN|ARS|CLP|COP|CUP|DOP|UYU|BRL|NIO)$/,
  US$: /^USD$/,
  C$: /^(?:CAD|NIO)$/,
  CA$: /^CAD$/,
  A$: /^AUD$/,
  AU$: /^AUD$/,
  NZ$: /^NZD$/,
  HK$: /^HKD$/,
  S$: /^SGD$/,
  MX$: /^MXN$/,
  R$: /^BRL$/,
  '€': /^EUR$/,
  '£': /^(?:GBP|EGP|GIP|FKP|SHP)$/,
  '¥': /^(?:JPY|CNY)$/,
  '₹': /^INR$/,
  '₩': /^KRW$/,
  '₽': /^RUB$/,
  '₺': /^TRY$/,
  '₦': /^NGN$/,
  '₱': /^PHP$/,
  '₪': /^ILS$/,
  '₫': /^VND$/,
  '฿': /^THB$/,
  R: /^ZAR$/,
  KR: /^(?:SEK|NOK|DKK|ISK)$/,
  ZŁ: /^PLN$/,
  KČ: /^CZK$/,
  FT: /^HUF$/,
  FR: /^(?:CHF|X.F)$/,
  RS: /^(?:INR|PKR|LKR|NPR|MUR)$/,
  KSH: /^KES$/,
};

/** The symbol or code in the text of a valid cost, or an empty string. */
export function getCurrencyMark(costText: string): string {
  return costText.replace(/[\d\s.,'’-]/g, '');
}

/** Each argument is a symbol or an ISO 4217 code. */
export function canBeSameCurrency(leftMark: string, rightMark: string): boolean {
  const left = leftMark.toUpperCase();
  const right = rightMark.toUpperCase();
  return (
    left === right ||
    Boolean(CODES_BY_SYMBOL[left]?.test(right)) ||
    Boolean(CODES_BY_SYMBOL[right]?.test(left))
  );
}
