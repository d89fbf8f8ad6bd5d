import Joi from 'joi';
import type {Replacement} from '../../services/api/types';
import {DAY_MS, toDate} from '../../utils/dates';
import {costSchema, createFieldError, createOptionalTextSchema} from '../validation/fieldSchemas';

const MAX_NOTE_LENGTH = 500;
/** The API's limit. The iOS date picker offers earlier years. */
const MIN_DATE = '1900-01-01';

export type ReplacementFields = Pick<Replacement, 'replaced_on' | 'cost' | 'note'>;

/** Tomorrow, which can be today for the teammate in another time zone who logged the replacement. */
function getMaxDate(): string {
  return toDate(Date.now() + DAY_MS);
}

export const replacementSchema = Joi.object<ReplacementFields>({
  replaced_on: Joi.string()
    .custom((date, helpers) =>
      date > getMaxDate() ? createFieldError(helpers, 'futureDate') : date,
    )
    .custom((date, helpers) => (date < MIN_DATE ? createFieldError(helpers, 'earlyDate') : date))
    .required(),
  cost: costSchema,
  note: createOptionalTextSchema(MAX_NOTE_LENGTH),
});
