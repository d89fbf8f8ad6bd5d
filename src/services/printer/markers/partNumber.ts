/** Manufacturers' part number formats. A token in no known format is never a part number. */
const PART_FORMATS = [
  // HP: CF410X, W2030A, Q2612A, C4127X
  /C[B-FHNZ]\d{3}(?:[AXYUL][A-Z]?|JC)|[WQC]\d{4}(?:[AXYZ][A-Z]?|[MJ]C)/,
  // HP, only after the brand name: F6U66A, 3YL84A, 4S6W5NE, CH563WN, SU810A, 92298A
  /(?<=\bHP\b.*)(?:[A-Z]\d[A-Z]|\d[A-Z]{2})\d{2}[AXY][A-Z]?/,
  /(?<=\bHP\b.*)(?:\d[A-Z]\d[A-Z]\d[A-Z]{1,2}|(?:C[B-HMNZ]|S[S-V])\d{3}[AEW][A-Z]?|(?:51|92)\d{3}[AX])/,
  // Kyocera, UTAX and Triumph-Adler
  /(?:TK-?|(?:CK|PK|DK|WT|MK)-)\d{2,4}[A-Z]{0,2}/,
  // Canon
  /(?:CRG|C-EXV|GPR|NPG)[- ]?\d{2,3}[A-Z]{0,3}|(?:PGI|CLI|PFI|PG|CL|GI)-\d{2,4}[A-Z]{0,6}/,
  /(?<=\bCanon (?:Cartridge |Toner )?)(?:\d{3}|T\d{2})(?: ?[HL]|II)?/,
  // Epson
  /SJ(?:IC|MB)\d{2,4}P?(?:-[A-Z]{1,2}|\([A-Z]{1,2}\))?|C13[ST][\dA-Z]{6}|S05\d{4}|T\d{2}[\dA-Z]\d{1,3}/,
  // Xerox and Fujifilm
  /\d{3}R\d{5}|CT\d{6}|CWAA\d{4}/,
  // Brother and Konica Minolta
  /(?:TNP?|DR|LC)-?\d{2,4}[A-Z]{0,5}/,
  // Samsung and Pantum
  /(?:MLT|CLT)-[A-Z]\d{3}[A-Z]?|(?:ML|SCX)-D\d{4}[A-Z]|(?:C?TL|DL)-\d{3,4}[A-Z]{0,2}/,
  // Sharp and Toshiba
  /MX-[BC]?\d{2,3}[GNFJ]T[A-Z]{0,2}|BP-[GNFJ]T\d{2,3}[A-Z]{0,2}|T-(?:FC\d{2,3}|\d{4})[A-Z]{0,2}(?:-?[KCMY])?/,
  // Lexmark, OKI and Dell, only after the brand name
  /(?<=\bLexmark\b.*)(?:\d{2}[A-Z]\d[\dA-Z]{3}|[CETWX]\d{3}[AHX]\d[\dKCMY][A-Z])/,
  /(?<=\bOKI\b.*)4\d{7}|(?<=\bDell\b.*)(?:593-(?:\d{5}|B[A-Z]{3})|33[012]-\d{4})/,
  // Any manufacturer, after a label
  /(?<=\b(?:P\/?N|Part (?:No\.?|Number))[:# ] ?)(?=[A-Z-]{0,6}0{0,9}[1-9])[\dA-Z][\dA-Z-]{3,19}/,
];

/** Interchangeable parts are kept as the printer lists them, as in "719/719H". */
const ALTERNATIVES = /(?:\/[A-Z]{0,3}\d[\dA-Z]{1,9})*/;

const PART_PATTERN = new RegExp(
  `(?<![\\dA-Za-z]|[A-UW-Z]-)(?:${PART_FORMATS.map(format => format.source).join('|')})` +
    `${ALTERNATIVES.source}(?![\\dA-Za-z]|-[\\dA-Z])`,
  'g',
);

/** Text that can have the format of a part number without being one. */
const EXCLUDED_PATTERNS = [
  // A serial number
  /(?<![a-z])(?:S[/.]?N|ser(?:ial|\.)(?: ?n[a-z.]*)?|seriennummer)[_:#=. ]*[\w-]+/gi,
  // A printer model after its product line, as in "MP C4502A" and "DesignJet T1700"
  /\b(?:MP|IM|SP|Aficio|DesignJet|SureColor|SC|Optra|DocuPrint|iR(?:.ADV)?) [A-Z]{1,2}\d{3,4}\w*/gi,
  // A capacity
  /\b\d[\d.,]* ?(?:%|(?:pages?|pgs|ml|Seiten)\b)/gi,
];

/** Returns the part number in `description`, or null when it holds none or several. */
export function findPartNumber(description: string): string | null {
  const text = EXCLUDED_PATTERNS.reduce((rest, pattern) => rest.replace(pattern, ' '), description);
  const matches = text.match(PART_PATTERN) ?? [];
  return new Set(matches).size === 1 ? (matches[0] ?? null) : null;
}
