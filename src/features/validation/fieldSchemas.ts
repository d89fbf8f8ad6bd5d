// Each schema converts the text of a form field or CSV cell to the API's value.
import Joi from 'joi';
import type {validation} from '../../i18n/en/validation';
import {parseCost} from '../../utils/money';

export type MessageKey = keyof typeof validation;

export const MAX_OPTIONAL_TEXT_LENGTH = 120;

/** Fails a custom rule with the message `validation:<messageKey>`. */
export function createFieldError(
  helpers: Joi.CustomHelpers,
  messageKey: MessageKey,
): Joi.ErrorReport {
  return helpers.error('any.invalid', {messageKey});
}

/** The server counts a text of control characters and spaces as empty. */
// eslint-disable-next-line no-control-regex
const BLANK_PATTERN = /^[\x00-\x20]+$/;
/** The first half of an emoji that a length limit cut. The server refuses JSON that holds one. */
const LONE_SURROGATE_PATTERN = /[\uD800-\uDBFF](?![\uDC00-\uDFFF])/g;

/** Trimmed text in which blank counts as absent. */
function createTextSchema(): Joi.StringSchema {
  return Joi.string()
    .trim()
    .replace(LONE_SURROGATE_PATTERN, '')
    .replace(BLANK_PATTERN, '')
    .empty(['', null]);
}

export function createRequiredTextSchema(maxLength: number): Joi.StringSchema {
  return createTextSchema().max(maxLength).required();
}

export function createOptionalTextSchema(maxLength = MAX_OPTIONAL_TEXT_LENGTH): Joi.StringSchema {
  return createTextSchema().max(maxLength).default(null);
}

function parsePercent(text: string): number | null {
  const digits = /^(-?\d+)(?:[.,]0+)?\s*%?$/.exec(text)?.[1];
  return digits === undefined ? null : Number(digits);
}

/** A threshold outside 0 to 100 is clamped to that range. */
export function createThresholdSchema(defaultPct: number): Joi.StringSchema {
  return createTextSchema()
    .custom((text, helpers) => {
      const percent = parsePercent(text);
      return percent === null
        ? createFieldError(helpers, 'percent')
        : Math.min(100, Math.max(0, percent));
    })
    .default(defaultPct);
}

export function createLevelSchema(defaultPct: number): Joi.StringSchema {
  return createTextSchema()
    .custom((text, helpers) => {
      const percent = parsePercent(text);
      return percent === null || percent < 0 || percent > 100
        ? createFieldError(helpers, 'percent')
        : percent;
    })
    .default(defaultPct);
}

export const costSchema: Joi.StringSchema = createTextSchema()
  .custom((text, helpers) => {
    const parsed = parseCost(text);
    return 'error' in parsed ? createFieldError(helpers, parsed.error) : parsed.cost;
  })
  .default(null);

/**
 * Printer panels pad octets with zeros ("192.168.001.020"), which a socket would read as octal,
 * and the decimal keypad of many locales has a comma in place of the dot.
 */
export const ipAddressSchema: Joi.StringSchema = createTextSchema()
  .replace(/\s*[.,]\s*/g, '.')
  .replace(/\b0+(?=\d)/g, '')
  .ip({version: 'ipv4', cidr: 'forbidden'})
  .default(null);

export const emailSchema: Joi.StringSchema = createTextSchema()
  .lowercase()
  .max(254)
  .email({tlds: false})
  .required();
