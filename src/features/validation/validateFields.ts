import type Joi from 'joi';
import {i18n} from '../../i18n/i18n';
import type {MessageKey} from './fieldSchemas';

const MESSAGE_KEY_BY_ERROR_TYPE: Record<string, MessageKey> = {
  'any.required': 'required',
  'string.max': 'tooLong',
  'string.email': 'email',
  'string.ip': 'ipAddress',
  'string.ipVersion': 'ipAddress',
};

/** Maps a field's name to its translated message. */
export type FieldErrors = Record<string, string>;

export type ValidationResult<Fields> =
  {fields: Fields; errors: null} | {fields: null; errors: FieldErrors};

function getMessage({type, context}: Joi.ValidationErrorItem): string {
  const messageKey: MessageKey =
    context?.messageKey ?? MESSAGE_KEY_BY_ERROR_TYPE[type] ?? 'invalid';
  return i18n.t(`validation:${messageKey}`, {limit: context?.limit});
}

/** Converts `values` to the schema's fields. Keys that the schema does not name are dropped. */
export function validateFields<Fields>(
  schema: Joi.ObjectSchema<Fields>,
  values: object,
): ValidationResult<Fields> {
  const result = schema.validate(values, {
    abortEarly: false,
    stripUnknown: true,
    errors: {render: false},
  });
  if (!result.error) {
    return {fields: result.value, errors: null};
  }
  const errors: FieldErrors = {};
  for (const detail of result.error.details) {
    errors[detail.path.join('.')] ??= getMessage(detail);
  }
  return {fields: null, errors};
}

/** For formik's `validate`. */
export function getFieldErrors(schema: Joi.ObjectSchema, values: object): FieldErrors {
  return validateFields(schema, values).errors ?? {};
}

/** For formik's `onSubmit`, which receives only valid values. */
export function parseFields<Fields>(schema: Joi.ObjectSchema<Fields>, values: object): Fields {
  const {fields, errors} = validateFields(schema, values);
  if (errors) {
    throw new Error(`parseFields received invalid values for: ${Object.keys(errors).join(', ')}`);
  }
  return fields;
}
