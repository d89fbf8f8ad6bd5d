import {i18n} from '../../i18n/i18n';

export const PRINTER_FIELDS = ['printer', 'location', 'brand', 'model', 'ipAddress'] as const;
export const CARTRIDGE_FIELDS = [
  'cartridge',
  'partNumber',
  'threshold',
  'unitCost',
  'level',
] as const;

/** The columns of the template, in order. */
export const TEMPLATE_FIELDS = [...PRINTER_FIELDS, ...CARTRIDGE_FIELDS] as const;

/** `printerTag` distinguishes printers of the same name. `currency` qualifies `unitCost`. */
export const FIELDS = [...TEMPLATE_FIELDS, 'printerTag', 'currency'] as const;

export type Field = (typeof FIELDS)[number];

export const REQUIRED_FIELDS: Field[] = ['printer', 'cartridge', 'partNumber'];

/** The column indexes of each field. More than one means that the user has to choose. */
export type ColumnMapping = Record<Field, number[]>;

/** Comma-separated header names. A `generic` name applies only when no `specific` one is present. */
const HEADER_NAMES: Record<Field, {specific: string; generic: string}> = {
  printer: {
    specific: 'printer, printers, printer name, name of printer, drucker, imprimante, impresora',
    generic: 'name, device, device name, machine, machine name, asset name, hostname, copier',
  },
  location: {
    specific: 'location, printer location, location name, standort, emplacement, ubicacion',
    generic: 'room, room number, room no, place, site, office, area, department, dept, where',
  },
  brand: {
    specific: 'brand, printer brand, make, manufacturer, hersteller, marke, marque, marca',
    generic: 'mfr, mfg, maker',
  },
  model: {
    specific: 'model, printer model, model name, model number, model no, modell, modele, modelo',
    generic: 'make and model, make model, device model',
  },
  ipAddress: {
    specific:
      'ip address, ip, ip addr, ipv4, ipv4 address, printer ip, printer ip address, ip adresse, ' +
      'adresse ip, direccion ip',
    generic: 'network address',
  },
  cartridge: {
    specific:
      'cartridge, cartridges, cartridge name, cartridge colour, cartridge color, toner name, ' +
      'supply name, colour name, color name, patrone, kartusche, cartouche, cartucho',
    generic:
      'colour, color, toner, ink, toner colour, toner color, ink colour, ink color, toner ink, ' +
      'toner cartridge, ink cartridge, supply, consumable, item, farbe, couleur',
  },
  partNumber: {
    specific:
      'part number, part numbers, part no, part nr, part num, part, part code, pn, mpn, ' +
      'manufacturer part number, mfr part number, mfr part, oem part number, ' +
      'cartridge part number, toner part number, cartridge number, cartridge no, cartridge code, ' +
      'toner code, artikelnummer, teilenummer',
    generic:
      'sku, item number, item no, item code, product code, product number, order code, ' +
      'article number, cartridge model, toner model, reference, referencia',
  },
  threshold: {
    specific:
      'threshold, reorder threshold, low threshold, alert threshold, reorder at, reorder level, ' +
      'reorder point, schwellenwert, seuil, umbral',
    generic: 'reorder, alert at, alert level, low at, low level, min level, minimum level',
  },
  unitCost: {
    specific:
      'unit cost, unit price, cost per unit, price per unit, cost each, price each, ' +
      'cartridge cost, cartridge price, toner cost, toner price, stuckpreis, prix unitaire',
    generic: 'cost, price, preis, kosten, prix, precio',
  },
  level: {
    specific:
      'level, current level, toner level, ink level, cartridge level, supply level, fill level, ' +
      'fullstand, niveau, nivel',
    generic: 'remaining, toner remaining, ink remaining, left',
  },
  printerTag: {specific: 'printer tag', generic: ''},
  currency: {specific: 'currency, currency code', generic: ''},
};

/** Units and remarks that leave a header's meaning unchanged, unlike "(cents)" or "(pages)". */
const QUALIFIER_PATTERN = /\b(?:in )?(?:pct|percent|percentage|optional|required)\b|\bin [%$€£]/g;

/** An ISO 4217 code or a symbol at the end of a header, as in "Unit cost (EUR)". */
const HEADER_CURRENCY_PATTERN = /(?:^|[\s_([])([A-Z]{3}|[A-Z]{0,2}[$€£¥₹])[)\]]?$/;

function getHeaderKey(header: string): string {
  return header
    .normalize('NFKD')
    .toLowerCase()
    .replace(/_/g, ' ')
    .replace(QUALIFIER_PATTERN, '')
    .replace(/[\u0300-\u036f\s.:#*%/&()[\]$€£¥₹°-]/g, '');
}

interface HeaderMatch {
  field: Field;
  isSpecific: boolean;
}

const MATCH_BY_HEADER_KEY = new Map<string, HeaderMatch>(
  FIELDS.flatMap(field =>
    Object.entries(HEADER_NAMES[field]).flatMap(([rank, names]) =>
      names
        .split(',')
        .filter(Boolean)
        .map(name => [getHeaderKey(name), {field, isSpecific: rank === 'specific'}] as const),
    ),
  ),
);

/** The currency that a cost column's header states, or an empty string. */
export function getHeaderCurrency(header: string): string {
  return HEADER_CURRENCY_PATTERN.exec(header)?.[1] ?? '';
}

function matchHeader(header: string): HeaderMatch | undefined {
  const match = MATCH_BY_HEADER_KEY.get(getHeaderKey(header));
  if (match || !HEADER_CURRENCY_PATTERN.test(header)) {
    return match;
  }
  const costMatch = matchHeader(header.replace(HEADER_CURRENCY_PATTERN, ''));
  return costMatch?.field === 'unitCost' ? costMatch : undefined;
}

export function recognizeColumns(headers: string[]): ColumnMapping {
  const matches = headers.map(matchHeader);
  const findIndexes = (field: Field, isSpecific: boolean): number[] =>
    matches.flatMap((match, index) =>
      match?.field === field && match.isSpecific === isSpecific ? [index] : [],
    );
  const entries = FIELDS.map(field => {
    const specificIndexes = findIndexes(field, true);
    return [field, specificIndexes.length > 0 ? specificIndexes : findIndexes(field, false)];
  });
  return Object.fromEntries(entries);
}

/** The number of distinct fields that `cells` name. */
export function countRecognizedFields(cells: string[]): number {
  return new Set(cells.flatMap(cell => matchHeader(cell)?.field ?? [])).size;
}

/** Maps `field` to `columnIndex`, or to no column for null. A column serves one field. */
export function assignColumn(
  mapping: ColumnMapping,
  field: Field,
  columnIndex: number | null,
): ColumnMapping {
  const entries = FIELDS.map(other => [
    other,
    mapping[other].filter(index => index !== columnIndex),
  ]);
  return {...Object.fromEntries(entries), [field]: columnIndex === null ? [] : [columnIndex]};
}

export function getFieldLabel(field: Field): string {
  return i18n.t(`transfer:fields.${field}`);
}

/** A, B, ... Z, AA, as in a spreadsheet. */
export function getColumnLetter(index: number): string {
  const letter = String.fromCharCode(65 + (index % 26));
  return index < 26 ? letter : getColumnLetter(Math.floor(index / 26) - 1) + letter;
}
