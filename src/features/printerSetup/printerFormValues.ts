import {setIn, type FormikErrors} from 'formik';
import Joi from 'joi';
import {i18n} from '../../i18n/i18n';
import type {DiscoveredPrinter, PrinterReading} from '../../platform/printerTypes';
import type {Cartridge, Printer} from '../../services/api/types';
import {findBrand} from '../../services/printer/identity';
import {getBareModel, getDeviceName} from '../autoRead/describeReading';
import {cartridgeSchema} from '../cartridges/cartridgeSchema';
import {
  MAX_PRINTER_NAME_LENGTH,
  printerSchema,
  type PrinterFields,
} from '../printers/printerSchema';
import {MAX_OPTIONAL_TEXT_LENGTH} from '../validation/fieldSchemas';
import {getFieldErrors, parseFields, validateFields} from '../validation/validateFields';
import {createCopiedDrafts, detachDrafts, type CartridgeDraft} from './cartridgeDrafts';

export interface PrinterFormValues {
  name: string;
  location: string;
  brand: string;
  model: string;
  auto_read: boolean;
  ip_address: string;
  snmp_community: string;
  drafts: CartridgeDraft[];
}

const partNumberSchema = Joi.object({part_number: cartridgeSchema.extract('part_number')});
const connectionSchema = Joi.object<{ip_address: string; snmp_community: string | null}>({
  ip_address: printerSchema.extract('ip_address').required(),
  snmp_community: printerSchema.extract('snmp_community'),
});

export function createFormValues(printer?: Printer): PrinterFormValues {
  return {
    name: printer?.name ?? '',
    location: printer?.location ?? '',
    brand: printer?.brand ?? '',
    model: printer?.model ?? '',
    auto_read: printer?.auto_read ?? false,
    ip_address: printer?.ip_address ?? '',
    snmp_community: printer?.snmp_community ?? '',
    drafts: [],
  };
}

export function createDuplicateValues(
  printer: Printer,
  cartridges: Cartridge[],
): PrinterFormValues {
  const suffix = i18n.t('printerSetup:copySuffix');
  return {
    ...createFormValues(printer),
    name: `${printer.name.slice(0, MAX_PRINTER_NAME_LENGTH - suffix.length - 1)} ${suffix}`,
    auto_read: false,
    ip_address: '',
    drafts: createCopiedDrafts(cartridges),
  };
}

/** Null when the address is missing or invalid. */
export function parseConnection(
  values: PrinterFormValues,
): {ip_address: string; snmp_community: string | null} | null {
  return validateFields(connectionSchema, values).fields;
}

/** The address field is hidden while auto-read is off, so an invalid address must not block saving. */
function dropHiddenAddress(values: PrinterFormValues): PrinterFormValues {
  return values.auto_read || parseConnection(values) ? values : {...values, ip_address: ''};
}

export function getFormErrors(values: PrinterFormValues): FormikErrors<PrinterFormValues> {
  let errors: FormikErrors<PrinterFormValues> = getFieldErrors(
    printerSchema,
    dropHiddenAddress(values),
  );
  values.drafts.forEach((draft, index) => {
    const message = draft.isSelected && getFieldErrors(partNumberSchema, draft).part_number;
    if (message) {
      const isEmpty = draft.part_number.trim() === '';
      const text = isEmpty ? i18n.t('printerSetup:cartridges.partNumberRequired') : message;
      errors = setIn(errors, `drafts.${index}.part_number`, text);
    }
  });
  return errors;
}

export function parsePrinterFields(values: PrinterFormValues): PrinterFields {
  return parseFields(printerSchema, dropHiddenAddress(values));
}

/** What a device says about itself. */
export type DeviceDetails = Pick<PrinterFormValues, 'name' | 'location' | 'brand' | 'model'>;

export function getReadingDetails(reading: PrinterReading): Partial<DeviceDetails> {
  return {
    name: getDeviceName(reading) || undefined,
    brand: reading.brand ?? undefined,
    model: getBareModel(reading) ?? undefined,
  };
}

export function getDiscoveredDetails({name, model, location}: DiscoveredPrinter): DeviceDetails {
  const brand = findBrand([model, name]);
  return {
    name,
    location: location ?? '',
    brand: brand ?? '',
    model: getBareModel({brand, model}) ?? '',
  };
}

/** The `details` whose field is empty or still holds its value in `replaceable`. */
export function getFillableDetails(
  values: PrinterFormValues,
  details: Partial<DeviceDetails>,
  replaceable: Partial<DeviceDetails>,
): Partial<DeviceDetails> {
  const fillable: Partial<DeviceDetails> = {};
  for (const field of Object.keys(details) as (keyof DeviceDetails)[]) {
    const text = details[field];
    if (
      text !== undefined &&
      (values[field].trim() === '' || values[field] === replaceable[field])
    ) {
      fillable[field] = text.slice(
        0,
        field === 'name' ? MAX_PRINTER_NAME_LENGTH : MAX_OPTIONAL_TEXT_LENGTH,
      );
    }
  }
  return fillable;
}

export function removeReading(values: PrinterFormValues): PrinterFormValues {
  const hasMarkers = values.drafts.some(({marker_index}) => marker_index !== null);
  return hasMarkers ? {...values, drafts: detachDrafts(values.drafts)} : values;
}
