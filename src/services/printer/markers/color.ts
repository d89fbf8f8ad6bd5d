import type {SupplyColor, SupplyType} from '../../../platform/printerTypes';
import {compileWords, normalizeWords} from './words';

const COLOR_WORDS: [SupplyColor, RegExp][] = [
  [
    'black',
    compileWords(
      'black|blk|photoblack|matteblack|schwarz*|noire?|negr[oa]|negre|ner[oa]|pret[oa]|zwart*|svart*',
      'sort|musta|czarn*|čern*|čiern*|fekete|siyah|negru|crn[ia]|μαύρ*|ч[её]рн*|чорн*',
      '黑|黒|ブラック|검정|검은|흑색|블랙',
    ),
  ],
  [
    'cyan',
    compileWords(
      'cyan*|lightcyan|zyan*|cyaan|cian|cián*|ciano|syaani|azurov*|azúrov*|błękitn*|cyjan*|cijan',
      'camgöbeği|κυαν*|голуб*|блакитн*|青|靛|シアン|시안|청록|사이안',
    ),
  ],
  [
    'magenta',
    compileWords(
      'magenta*|lightmagenta|purpur*|bíbor*|macenta|ματζέντα|пурпур*',
      '洋红|洋紅|品红|品紅|マゼンタ|마젠타|자홍|심홍',
    ),
  ],
  [
    'yellow',
    compileWords(
      'yellow|gelb*|jaune|amarill[oa]|giall[oa]|amarel[oa]|geel|gele|gult?|keltainen|żółt*|žlut*',
      'žlt*|žut[ia]|sárga|sarı|sari|galben|groc|κίτριν*|ж[её]лт*|жовт*',
      '黄|黃|イエロー|노랑|노란|황색|옐로',
    ),
  ],
  ['gray', compileWords('gr[ae]y|grau|gris|grigio|cinza|grijs|grå|szary|серый|灰|グレー|회색')],
];

const TRI_COLOR_WORDS = compileWords(
  'tri.?colou?r*|multi.?colou?r|three.?colou?r|cmy|dreifarbig*|tricromia|driekleur*|三色',
);
/** These mean tri-color only on an ink: "Color Imaging Unit" holds no colorant. */
const COLOR_INK_WORDS = compileWords('colou?r|farbe|farbig*|couleurs?|colore|kleur|彩色|カラー');
const LIGHT_WORDS = compileWords(
  'light|lightcyan|lightmagenta|hell|clair|claro|chiaro|licht|светло|ライト|浅|淺|淡',
);
const PHOTO_WORDS = compileWords('photo|photoblack|foto|fotogr*|フォト|照片|相片');
/** In these, "photo" belongs to the name of a part and is no shade. */
const PHOTO_PART_PATTERN = /photo.?(?:drum|conduct|unit|develop|recept)|フォトコン/;

const COLOR_CODES = new Map<string, SupplyColor>([
  ['K', 'black'],
  ['BK', 'black'],
  ['C', 'cyan'],
  ['M', 'magenta'],
  ['Y', 'yellow'],
]);

/** On a laser printer these abbreviate parts, such as PC for a photoconductor. */
const INK_COLOR_CODES = new Map<string, SupplyColor>([
  ['MK', 'black'],
  ['MBK', 'black'],
  ['PGBK', 'black'],
  ['PK', 'photoblack'],
  ['PBK', 'photoblack'],
  ['LC', 'lightcyan'],
  ['PC', 'lightcyan'],
  ['LM', 'lightmagenta'],
  ['PM', 'lightmagenta'],
  ['GY', 'gray'],
  ['LK', 'gray'],
]);

/** The first group of each pattern is a candidate colour code. */
const COLOR_CODE_PATTERNS = [
  // In a part number: "TK-5240K", and "TK-5240KS" for the starter toner
  /\b(?:[TCP]K|TNP?|LC|CTL)-?\d{2,4}(?:XX?L|[HX])?(BK|[KCMY])S?\b/,
  /\bCLT-([KCMY])\d/,
  // In brackets: "Toner (K)", "Toner [K1];SN1234"
  /[([]([A-Z]{1,4})\d?[)\]]/,
  // At the end: "BK", "SJIC36P-C", but not "Toner Type C"
  /(?:^|(?<![Tt]ype|TYPE)[ :_-])([A-Z]{1,4})$/,
  // At the start: "K Toner"
  /^([A-Z]{1,4})[ _-](?:[Tt]oner|TONER|[Ii]nk|INK|[Dd]rum|DRUM|[Cc]artridge)/,
];

function applyShade(color: SupplyColor, words: string): SupplyColor {
  const isLight = LIGHT_WORDS.test(words);
  const isPhoto = PHOTO_WORDS.test(words) && !PHOTO_PART_PATTERN.test(words);
  if (color === 'black' && (isLight || isPhoto)) {
    return isLight ? 'gray' : 'photoblack';
  }
  if ((color === 'cyan' || color === 'magenta') && (isLight || isPhoto)) {
    return `light${color}`;
  }
  return color;
}

function findNamedColor(text: string): SupplyColor | null {
  // German writes the shade and the colour as one word, as in "Fotoschwarz".
  const words = normalizeWords(text).replace(/\b(foto|hell|matt)(?=schwarz|cyan|magenta)/, '$1 ');
  const colors = COLOR_WORDS.filter(([, pattern]) => pattern.test(words)).map(([color]) => color);
  if (TRI_COLOR_WORDS.test(words) || colors.join() === 'cyan,magenta,yellow') {
    return 'tri-color';
  }
  const [color] = colors;
  return color && colors.length === 1 ? applyShade(color, words) : null;
}

/** Classifies an approximate `#RRGGBB`. Returns null for white and for hues outside CMY. */
function findHexColor(hex: string): SupplyColor | null {
  const parseChannel = (offset: number): number => parseInt(hex.slice(offset, offset + 2), 16);
  const [red, green, blue] = [parseChannel(1), parseChannel(3), parseChannel(5)];
  const lowest = Math.min(red, green, blue);
  const highest = Math.max(red, green, blue);
  if (highest - lowest < 0x18) {
    return highest < 0x50 ? 'black' : highest < 0xe0 ? 'gray' : null;
  }
  const middle = red + green + blue - lowest - highest;
  const mixRatio = (middle - lowest) / (highest - lowest);
  const isLight = lowest >= 0x80;
  if (lowest === red && mixRatio >= 0.6) {
    return isLight ? 'lightcyan' : 'cyan';
  }
  if (lowest === green && mixRatio >= (highest === red ? 0.45 : 0.8)) {
    return isLight ? 'lightmagenta' : 'magenta';
  }
  return lowest === blue && mixRatio >= 0.75 ? 'yellow' : null;
}

function findColorantColor(colorant: string): SupplyColor | null {
  const [hexColor, ...otherHexColors] = colorant.match(/#[\da-f]{6}/gi) ?? [];
  if (!hexColor) {
    return findNamedColor(colorant);
  }
  if (otherHexColors.length === 0) {
    return findHexColor(hexColor);
  }
  return otherHexColors.length === 2 ? 'tri-color' : null;
}

function findCodedColor(name: string, supplyType: SupplyType): SupplyColor | null {
  const [color = null] = COLOR_CODE_PATTERNS.flatMap(pattern => {
    const code = pattern.exec(name)?.[1] ?? '';
    return COLOR_CODES.get(code) ?? (supplyType === 'ink' ? INK_COLOR_CODES.get(code) : null) ?? [];
  });
  return color;
}

/**
 * Derives a supply's colour. `name` takes precedence, because some printers report a `colorant`
 * (a colour name or hex colours) that contradicts it.
 */
export function findColor(
  name: string,
  colorant: string,
  supplyType: SupplyType,
): SupplyColor | null {
  const namedColor = findNamedColor(name);
  if (namedColor || supplyType === 'waste') {
    return namedColor;
  }
  const isColorInk = supplyType === 'ink' && COLOR_INK_WORDS.test(normalizeWords(name));
  return (
    (supplyType === 'other' ? null : findCodedColor(name, supplyType)) ??
    findColorantColor(colorant) ??
    (isColorInk ? 'tri-color' : null)
  );
}
