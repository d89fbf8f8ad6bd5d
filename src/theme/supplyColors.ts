import type {SupplyColor, SupplyType} from '../platform/printerTypes';
import type {Theme} from './themes';

export const inkColors = {
  cyan: '#06B6D4',
  magenta: '#DB2777',
  yellow: '#EAB308',
  lightcyan: '#67D8EC',
  lightmagenta: '#F08CBA',
  gray: '#8793A6',
} as const;

const SLATE = '#64748B';

export interface SupplyAppearance {
  color?: SupplyColor | null;
  supplyType?: SupplyType | null;
}

/** Returns one fill per stripe: three for a tri-colour cartridge, otherwise one. */
export function getSupplyFills(theme: Theme, {color, supplyType}: SupplyAppearance): string[] {
  if (!color || supplyType === 'drum' || supplyType === 'waste') {
    return [SLATE];
  }
  if (color === 'tri-color') {
    return [inkColors.cyan, inkColors.magenta, inkColors.yellow];
  }
  if (color === 'black' || color === 'photoblack') {
    return [theme.colors.blackSupply];
  }
  return [inkColors[color]];
}
