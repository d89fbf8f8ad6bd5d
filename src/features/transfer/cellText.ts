// The conventions by which a CSV cell stands for something other than its literal text.

/** In the cartridge column, this marks a printer that has no cartridges. */
export const NO_CARTRIDGES_MARKER = '(no cartridges)';

/** Whole cell texts that the import interprets, by kind, as regular expression sources. */
const SPECIAL_TEXTS = {
  placeholder: '#?n/?a|n\\.a\\.|none|null|nan|nil|unknown|tb[acd]|[-–—]+|\\?+',
  noCartridges: '\\(no cartridges\\)',
  totalLabel: "(?:(?:grand |sub-? ?)?totals?|sum|summe|gesamt|average)(?:[ :].*)?|[^'].* total:?",
  ditto: '["〃]|ditto|same as above',
  formulaError: '#(?:ref!|value!|name\\?|div/0!|num!|null!|error!|#+)',
  convertedNumber:
    '\\d(?:[.,]\\d+)?e\\+\\d+|\\d{1,2}-(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)(?:-\\d+)?',
};

export type CellKind = keyof typeof SPECIAL_TEXTS | 'text' | 'empty';

export interface Cell {
  text: string;
  kind: CellKind;
}

const SPECIAL_PATTERNS = Object.entries(SPECIAL_TEXTS).map(([kind, source]) => ({
  kind: kind as CellKind,
  pattern: new RegExp(`^(?:${source})$`, 'i'),
}));

/**
 * Matches text that the export prefixes with an apostrophe: a formula, a special text, or text
 * that would itself be read as escaped. The import removes exactly one apostrophe.
 */
export const ESCAPE_PATTERN = new RegExp(
  `^'*(?:[=+\\-@\\t\\r＝＋－＠]|(?:${Object.values(SPECIAL_TEXTS).join('|')})$)|^'+\\d+$`,
  'i',
);

const EMPTY_CELL: Cell = {text: '', kind: 'empty'};

/** Replaces line breaks and no-break spaces with a space, and removes zero-width spaces. */
export function cleanText(rawText: string): string {
  return rawText
    .replace(/[\u200B\u2060\uFEFF]/g, '')
    .replace(/\n+|[\u00A0\u2007\u202F]/g, ' ')
    .trim();
}

/** `text` is the result of `cleanText`. */
export function parseCell(text: string): Cell {
  if (text === '') {
    return EMPTY_CELL;
  }
  if (!ESCAPE_PATTERN.test(text)) {
    return {text, kind: 'text'};
  }
  if (text.startsWith("'")) {
    return {text: text.slice(1), kind: 'text'};
  }
  // Other programs write ="00123" so that a spreadsheet keeps the leading zeros.
  const formulaText = /^="([^"]+)"$/.exec(text)?.[1];
  if (formulaText !== undefined) {
    return {text: formulaText, kind: 'text'};
  }
  return {text, kind: SPECIAL_PATTERNS.find(({pattern}) => pattern.test(text))?.kind ?? 'text'};
}

/** Two names are the same when their keys are equal. A key is never shown. */
export function getNameKey(name: string | null): string {
  return cleanText(name ?? '')
    .normalize('NFKC')
    .replace(/\s+/g, ' ')
    .replace(/(\w)[.,]$/, '$1')
    .replace(/[‘’]/g, "'")
    .replace(/[–—]/g, '-')
    .toLowerCase();
}
