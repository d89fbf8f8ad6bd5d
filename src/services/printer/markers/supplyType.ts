import type {SupplyType} from '../../../platform/printerTypes';
import {compileWords, normalizeWords} from './words';

const WASTE_WORDS = compileWords(
  'waste*|collection|maintenance box|maintenance cartridge|maintenance tank|resttoner*',
  'collector|disposal|used toner|absorber|alttoner*|tonerabfall*|abfall*|tonersammel*|auffang*',
  'tonerauffang*|wartungsbox|usagée?s?|récupérat*|residual*|scarto|recupero|afval*|отработ*',
  '廢|废|廃|回収|폐토너',
);
const DRUM_WORDS = compileWords(
  'drum*|opc|pcu|pcdu|photo.?conduct*|photoreceptor|imag(?:e|ing) unit|fotoleiter*|fotocondu*',
  'trommel*|bildtrommel*|belichtungseinheit|bildeinheit|tambour|tambor|tamburo|bęben',
  'барабан*|фотобарабан*|ドラム|感光|드럼',
);
const PART_WORDS = compileWords(
  'developer|fus[ei]*|belt|roller|transfer|kit|filter|stapl*|charger|clean*|oil|entwickler*',
  'ribbon|print.?head|heftklammer*|agrafes?',
);
const TONER_WORDS = compileWords('toner*|tóner|тонер*|トナー|碳粉|墨粉|粉盒|토너');
/** Kyocera and UTAX name a toner by its part number alone. */
const TONER_NUMBER_PATTERN = /\b[tcp]k-?\d/;
const INK_WORDS = compileWords(
  'ink|tinte*|encre|tinta|inchiostro|inkt*|bläck*|tusz|чернил*|インク|墨水|잉크',
);
const CARTRIDGE_WORDS = compileWords(
  'cartridge|patrone|druckpatrone|cartouche|cartucho|cartuccia|картридж|カートリッジ',
);

/**
 * Combines the type that the printer declares (null for "other", "unknown" or absent) with the
 * supply's name. The name overrides a declared toner or ink only for a waste box or a drum, whose
 * level must never be taken for a cartridge's.
 */
export function findSupplyType(name: string, declaredType: SupplyType | null): SupplyType {
  const words = normalizeWords(name);
  if (declaredType === 'waste' || WASTE_WORDS.test(words)) {
    return 'waste';
  }
  if (declaredType === 'drum' || declaredType === 'other') {
    return declaredType;
  }
  const isToner = TONER_WORDS.test(words);
  if (DRUM_WORDS.test(words) && !isToner) {
    return 'drum';
  }
  if (declaredType) {
    return declaredType;
  }
  if (PART_WORDS.test(words) && !/toner.kit/.test(words)) {
    return 'other';
  }
  if (INK_WORDS.test(words)) {
    return 'ink';
  }
  return isToner || CARTRIDGE_WORDS.test(words) || TONER_NUMBER_PATTERN.test(words)
    ? 'toner'
    : 'other';
}
