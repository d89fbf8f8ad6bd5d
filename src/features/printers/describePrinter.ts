import type {Printer} from '../../services/api/types';
import {joinTexts} from '../../utils/joinTexts';

/** "Reception · HP M479fdw". A model that already begins with its brand is not prefixed again. */
export function describePrinter({
  location,
  brand,
  model,
}: Pick<Printer, 'location' | 'brand' | 'model'>): string {
  const hasBrandInModel = brand !== null && model?.toLowerCase().startsWith(brand.toLowerCase());
  return joinTexts([location, joinTexts([!hasBrandInModel && brand, model], ' ')]);
}
