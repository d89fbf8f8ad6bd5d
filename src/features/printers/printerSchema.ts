import Joi from 'joi';
import type {Printer} from '../../services/api/types';
import {
  createOptionalTextSchema,
  createRequiredTextSchema,
  ipAddressSchema,
} from '../validation/fieldSchemas';

export const MAX_PRINTER_NAME_LENGTH = 60;

export type PrinterFields = Pick<
  Printer,
  'name' | 'location' | 'brand' | 'model' | 'auto_read' | 'ip_address' | 'snmp_community'
>;

export const printerSchema = Joi.object<PrinterFields>({
  name: createRequiredTextSchema(MAX_PRINTER_NAME_LENGTH),
  location: createOptionalTextSchema(),
  brand: createOptionalTextSchema(),
  model: createOptionalTextSchema(),
  auto_read: Joi.boolean().default(false),
  ip_address: ipAddressSchema.when('auto_read', {is: true, then: Joi.required()}),
  snmp_community: createOptionalTextSchema(),
});
