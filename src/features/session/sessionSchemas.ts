import Joi from 'joi';
import {createFieldError, emailSchema} from '../validation/fieldSchemas';

export const emailFormSchema = Joi.object<{email: string}>({email: emailSchema});

export const codeFormSchema = Joi.object<{code: string}>({
  code: Joi.string()
    .replace(/[\s-]/g, '')
    .empty('')
    .custom((code, helpers) => (/^\d{6}$/.test(code) ? code : createFieldError(helpers, 'code')))
    .required(),
});
