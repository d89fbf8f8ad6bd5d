import type {ParsedInventory} from '../../src/features/transfer/parseInventory';
import type {RowMessage} from '../../src/features/transfer/rowMessages';
import type {Cartridge, Printer} from '../../src/services/api/types';

type ReportedCartridge = Pick<
  Cartridge,
  'name' | 'part_number' | 'threshold_pct' | 'unit_cost' | 'level_pct'
>;

/** The output of `npm run validate-csv`. */
export interface CsvReport {
  printers: (Pick<Printer, 'name' | 'location'> & {cartridges: ReportedCartridge[]})[];
  validation_errors: RowMessage[];
}

export function createCsvReport({printers, errors}: ParsedInventory): CsvReport {
  return {
    printers: printers.map(printer => ({
      name: printer.fields.name,
      location: printer.fields.location,
      cartridges: printer.cartridges.map(({fields}) => ({
        name: fields.name,
        part_number: fields.part_number,
        threshold_pct: fields.threshold_pct,
        unit_cost: fields.unit_cost,
        level_pct: fields.level_pct,
      })),
    })),
    validation_errors: errors,
  };
}
