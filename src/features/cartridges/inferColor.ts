import type {SupplyColor, SupplyType} from '../../platform/printerTypes';
import {findColor} from '../../services/printer/markers/color';
import {findSupplyType} from '../../services/printer/markers/supplyType';

/** The supply type that a typed name implies. A name that implies none is a toner's. */
export function inferSupplyType(name: string, declaredType: SupplyType | null = null): SupplyType {
  // Without the appended word, "Black" would be classified as `other`, like "Fuser".
  return findSupplyType(`${name}, cartridge`, declaredType);
}

/** The colour that a typed name states, such as "Cyan XL", "Schwarz" or "BK". */
export function inferColor(name: string): SupplyColor | null {
  return findColor(name.trim(), '', inferSupplyType(name));
}
