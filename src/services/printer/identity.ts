/** Each brand with a pattern for its name or product lines, and its IANA enterprise numbers. */
const BRANDS: [name: string, pattern: RegExp, enterpriseNumbers: number[]][] = [
  ['Brother', /\bbrother\b/i, [2435]],
  ['Canon', /\bcanon\b/i, [1602]],
  ['Dell', /\bdell\b/i, [674]],
  ['Develop', /\b(develop|ineo)\b/i, []],
  ['Epson', /\bepson\b/i, [1248]],
  ['Fujifilm', /\bfuji ?(film|xerox)\b/i, [297]],
  ['Gestetner', /\bgestetner\b/i, []],
  ['HP', /\b(hp|hewlett.packard)\b|(laser|office|desk|design)jet/i, [11]],
  ['Konica Minolta', /\b(konica|bizhub)/i, [18334]],
  ['Kyocera', /\b(kyocera|ecosys|taskalfa)\b/i, [1347]],
  ['Lanier', /\blanier\b/i, []],
  ['Lexmark', /\blexmark\b/i, [641]],
  ['NRG', /\b(nrg|nashuatec)\b/i, []],
  ['OKI', /\boki(data)?\b/i, [2001]],
  ['Olivetti', /\bolivetti\b/i, []],
  ['Pantum', /\bpantum\b/i, []],
  ['Ricoh', /\b(ricoh|aficio)\b/i, [367]],
  ['Samsung', /\bsamsung\b/i, [236]],
  ['Savin', /\bsavin\b/i, []],
  ['Sharp', /\bsharp\b/i, [2385]],
  ['Toshiba', /\b(toshiba|e-studio)/i, [1129]],
  ['Triumph-Adler', /\btriumph.adler\b/i, []],
  ['UTAX', /\butax/i, []],
  ['Xerox', /\bxerox\b/i, [253]],
];

/** Returns the brand named by the first of `descriptions` that names one. */
export function findBrand(descriptions: (string | null)[]): string | null {
  for (const description of descriptions) {
    const brand = BRANDS.find(([, pattern]) => pattern.test(description ?? ''));
    if (brand) {
      return brand[0];
    }
  }
  return null;
}

/** Returns the maker of the firmware, which differs from the brand on a rebadged printer. */
export function findEnterpriseBrand(enterpriseNumber: number): string | null {
  return BRANDS.find(([, , numbers]) => numbers.includes(enterpriseNumber))?.[0] ?? null;
}

/** Rejects placeholders such as "000000" or "unknown", which many devices would share. */
export function parseSerialNumber(text: string | null): string | null {
  const isPlaceholder = /^([-0x*?._ ]*|unknown|none|n\/?a|not .*)$/i.test(text ?? '');
  return isPlaceholder ? null : text;
}

/** Returns the lower-case UUID without its `urn:uuid:` prefix, or null for the nil UUID. */
export function parseUuid(text: string | null): string | null {
  const uuid = text?.toLowerCase().match(/[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}/)?.[0];
  return parseSerialNumber(uuid ?? null);
}

export interface DeviceId {
  manufacturer: string | null;
  model: string | null;
  serialNumber: string | null;
}

/** Parses an IEEE 1284 device ID such as `MFG:Brother;MDL:HL-L2350DW series;`. */
export function parseDeviceId(text: string): DeviceId {
  const findField = (keys: string): string | null =>
    text.match(new RegExp(`(?:^|;) ?(?:${keys}):([^;]*)`, 'i'))?.[1]?.trim() || null;
  return {
    manufacturer: findField('MFG|MANUFACTURER'),
    model: findField('MDL|MODEL'),
    serialNumber: parseSerialNumber(findField('SN|SER|SERN|SERIALNUMBER')),
  };
}
