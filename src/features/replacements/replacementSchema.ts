import Joi from 'joi';
import type {Replacement} from '../../services/api/types';
import {getToday} from '../../utils/dates';
import {costSchema, createFieldError, createOptionalTextSchema} from '../validation/fieldSchemas';

export const MAX_NOTE_LENGTH = 500;

export type ReplacementFields = Pick<Replacement, 'replaced_on' | 'cost' | 'note'>;

export const replacementSchema = Joi.object<ReplacementFields>({
  replaced_on: Joi.string()
    .custom((date, helpers) => (date > getToday() ? createFieldError(helpers, 'futureDate') : date))
    .required(),
  cost: costSchema,
  note: createOptionalTextSchema(MAX_NOTE_LENGTH),
});
