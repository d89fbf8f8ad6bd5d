import Joi from 'joi';
import type {Cartridge} from '../../services/api/types';
import {DEFAULT_THRESHOLD_PCT, FULL_LEVEL_PCT} from '../../sync/cartridgeRules';
import {
  costSchema,
  createLevelSchema,
  createRequiredTextSchema,
  createThresholdSchema,
} from '../validation/fieldSchemas';

export const MAX_CARTRIDGE_NAME_LENGTH = 40;
export const MAX_PART_NUMBER_LENGTH = 60;

export type CartridgeFields = Pick<
  Cartridge,
  | 'name'
  | 'part_number'
  | 'threshold_pct'
  | 'unit_cost'
  | 'level_pct'
  | 'color'
  | 'supply_type'
  | 'marker_index'
>;

/** `threshold_pct`, `unit_cost` and `level_pct` are text on input. */
export const cartridgeSchema = Joi.object<CartridgeFields>({
  name: createRequiredTextSchema(MAX_CARTRIDGE_NAME_LENGTH),
  part_number: createRequiredTextSchema(MAX_PART_NUMBER_LENGTH),
  threshold_pct: createThresholdSchema(DEFAULT_THRESHOLD_PCT),
  unit_cost: costSchema,
  level_pct: createLevelSchema(FULL_LEVEL_PCT),
  color: Joi.string().allow(null).default(null),
  supply_type: Joi.string().allow(null).default(null),
  marker_index: Joi.number().allow(null).default(null),
});
