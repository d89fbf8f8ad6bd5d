// Decides which field the text of a header cell names.
import type {Field} from './columns';

export interface HeaderMatch {
  field: Field;
  /** Of several headers for one field, those with the lowest rank apply. */
  rank: number;
}

/** Comma-separated header names. The array index is their rank. */
const HEADER_NAMES: Record<Field, string[]> = {
  printer: [
    'printer, printers, printer name, name of printer, printer device, printer copier, drucker, ' +
      'druckername, imprimante, impresora',
    'name, device, device name, machine, machine name, asset name, copier, gerat',
    'hostname, printer id, printer description, asset, equipment',
  ],
  location: [
    'location, printer location, location name, location room, room location, standort, ' +
      'emplacement, ubicacion',
    'room, room number, room no, room name, classroom, place, site, office, area, where, loc, raum',
    'department, dept, building, branch, campus',
  ],
  brand: [
    'brand, brand name, printer brand, make, printer make, manufacturer, hersteller, marke, ' +
      'marque, marca',
    'mfr, mfg, maker',
  ],
  model: [
    'model, printer model, model name, model number, model no, modell, modele, modelo',
    'make and model, make model, device model',
  ],
  ipAddress: [
    'ip address, ip, ip addr, ipv4, ipv4 address, printer ip, printer ip address, ip adresse, ' +
      'adresse ip, direccion ip',
    'network address',
  ],
  cartridge: [
    'cartridge, cartridges, cartridge name, cartridge colour, cartridge color, toner name, ' +
      'ink name, supply name, colour name, color name, patrone, kartusche, cartouche, cartucho',
    'colour, color, toner, ink, toner colour, toner color, ink colour, ink color, toner ink, ' +
      'ink toner, toner cartridge, ink cartridge, cartridge toner, supply, supplies, consumable, ' +
      'consumables, item, farbe, couleur',
    'cartridge type, toner type, cartridge description, item name',
  ],
  partNumber: [
    'part number, part numbers, part no, part nr, part num, part, part code, part id, pn, mpn, ' +
      'manufacturer part number, manufacturer part no, mfr part number, mfr part no, mfr part, ' +
      'mfg part number, mfg part, oem part number, oem part no, oem part, cartridge part number, ' +
      'cartridge part no, cartridge part, toner part number, toner part no, toner part, ' +
      'cartridge number, cartridge no, cartridge code, toner number, toner no, toner code, ' +
      'artikelnummer, artikel nr, teilenummer, bestellnummer',
    'sku, cartridge sku, toner sku, item number, item no, item code, product code, ' +
      'product number, product no, order code, reorder code, article number, article no, ' +
      'catalog number, catalogue number, oem number, oem code, cartridge model, toner model, ' +
      'reference, referencia',
  ],
  threshold: [
    'threshold, reorder threshold, low threshold, low stock threshold, alert threshold, reorder at, reorder level, ' +
      'reorder point, schwellenwert, schwelle, seuil, umbral',
    'reorder',
  ],
  unitCost: [
    'unit cost, unit price, cost per unit, price per unit, cost each, price each, ' +
      'cartridge cost, cartridge price, toner cost, toner price, stuckpreis, einzelpreis, ' +
      'prix unitaire, precio unitario',
    'cost, price, preis, kosten, prix, cout, precio, coste, costo',
  ],
  level: [
    'level, current level, toner level, ink level, cartridge level, supply level, fill level, ' +
      'fullstand, niveau, nivel',
  ],
  printerTag: ['printer tag'],
  currency: ['currency, currency code'],
};

/** A longer cell is a title or a note. */
const MAX_HEADER_LENGTH = 100;

const SUPPLY_WORDS = 'toner|ink|cartridge|supply';
const KEYWORD_RANK = 1;

function compileKeywordRule(keywords: string, otherWords: string): RegExp {
  return new RegExp(`^(?=.*\\b(?:${keywords})\\b)(?:(?:${otherWords}|${SUPPLY_WORDS})(?: |$))+$`);
}

/**
 * A number column that goes unrecognized would import as its default, so these match any header
 * that has a keyword and no word outside a list. "Cost per page" and "Stock level" match none.
 */
const KEYWORD_RULES: [Field, RegExp][] = [
  [
    'threshold',
    compileKeywordRule(
      'threshold|(?:reorder|alert|warn|warning|notify|low|min|minimum) .*(?:at|below|under|level|limit|percent)',
      'threshold|reorder|alert|warn|warning|notify|low|min|minimum|at|below|under|when|level|limit|remaining|left|percent',
    ),
  ],
  [
    'level',
    compileKeywordRule(
      `level|remaining|left|(?:${SUPPLY_WORDS}|current) percent|percent (?:${SUPPLY_WORDS}|full)`,
      'level|remaining|left|current|now|fill|full|life|estimated|percent',
    ),
  ],
  [
    'unitCost',
    compileKeywordRule(
      'costs?|prices?',
      'costs?|prices?|unit|per|each|ea|item|piece|replacement|list|current|estimated|est|approx|net|gross|ex|excl|inc|incl|vat|gst|tax',
    ),
  ],
];

/** Units and remarks that leave a header's meaning unchanged, unlike "(cents)" or "(pages)". */
const REMARK_PATTERN = /\b(?:optional|required|0-100)\b|\bin (?=%|pct|percent)/g;
const PERCENT_PATTERN = /%|\b(?:pct|percentage)\b/g;

/** An ISO 4217 code or a symbol at the end of a header, as in "Unit cost (EUR)" or "cost_usd". */
const CURRENCY_PATTERN =
  /(?:^|[\s_([])(?:in )?((?!VAT|GST|TAX|NET)[A-Z]{3}|usd|eur|gbp|cad|aud|nzd|chf|[A-Z]{0,2}[$€£¥₹])[)\]]?$/;

/** Lower-case words without accents or punctuation, in which "percent" stands for its synonyms. */
function getWords(header: string): string[] {
  return header
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .toLowerCase()
    .replace(/_/g, ' ')
    .replace(/\bre-order/, 'reorder')
    .replace(REMARK_PATTERN, '')
    .replace(PERCENT_PATTERN, ' percent ')
    .split(/[\s.:#*/&()[\]$€£¥₹°-]+/)
    .filter(Boolean);
}

function getHeaderKey(words: string[]): string {
  return words.filter(word => word !== 'percent').join('');
}

const MATCH_BY_HEADER_KEY = new Map<string, HeaderMatch>(
  Object.entries(HEADER_NAMES).flatMap(([field, namesByRank]) =>
    namesByRank.flatMap((names, rank) =>
      names.split(',').map(name => [getHeaderKey(getWords(name)), {field: field as Field, rank}]),
    ),
  ),
);

function matchWords(words: string[]): HeaderMatch | undefined {
  const nameMatch = MATCH_BY_HEADER_KEY.get(getHeaderKey(words));
  // "Toner" names the cartridge, but "Toner %" its level.
  if (nameMatch && !(nameMatch.field === 'cartridge' && words.includes('percent'))) {
    return nameMatch;
  }
  const text = words.join(' ');
  const field = KEYWORD_RULES.find(([, pattern]) => pattern.test(text))?.[0];
  return field && {field, rank: KEYWORD_RANK};
}

/** The currency that a cost column's header states, or an empty string. */
export function getHeaderCurrency(header: string): string {
  return CURRENCY_PATTERN.exec(header)?.[1].toUpperCase() ?? '';
}

export function matchHeader(header: string): HeaderMatch | undefined {
  if (header.length > MAX_HEADER_LENGTH) {
    return undefined;
  }
  const match = matchWords(getWords(header));
  if (match || !CURRENCY_PATTERN.test(header)) {
    return match;
  }
  const costMatch = matchWords(getWords(header.replace(CURRENCY_PATTERN, '')));
  return costMatch?.field === 'unitCost' ? costMatch : undefined;
}
