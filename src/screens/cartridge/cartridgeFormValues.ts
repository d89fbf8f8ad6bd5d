import type {CartridgeFields} from '../../features/cartridges/cartridgeSchema';
import type {Cartridge} from '../../services/api/types';
import {DEFAULT_THRESHOLD_PCT, FULL_LEVEL_PCT} from '../../sync/cartridgeRules';

type TextFieldName = 'name' | 'part_number' | 'threshold_pct' | 'level_pct' | 'unit_cost';

export type CartridgeFormValues = Omit<CartridgeFields, TextFieldName> &
  Record<TextFieldName, string>;

export function getCartridgeFormValues(cartridge: Cartridge | undefined): CartridgeFormValues {
  return {
    name: cartridge?.name ?? '',
    part_number: cartridge?.part_number ?? '',
    threshold_pct: String(cartridge?.threshold_pct ?? DEFAULT_THRESHOLD_PCT),
    level_pct: String(cartridge?.level_pct ?? FULL_LEVEL_PCT),
    unit_cost: cartridge?.unit_cost ?? '',
    color: cartridge?.color ?? null,
    supply_type: cartridge?.supply_type ?? null,
    marker_index: cartridge?.marker_index ?? null,
  };
}
