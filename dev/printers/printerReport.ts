import type {PrinterReading, SupplyColor, SupplyType} from '../../src/platform/printerTypes';

const SPELLED_COLORS: Partial<Record<SupplyColor, string>> = {
  photoblack: 'photo black',
  lightcyan: 'light cyan',
  lightmagenta: 'light magenta',
};

/** The output of `npm run read-printer`. */
export interface PrinterReport {
  model: string | null;
  markers: {
    name: string;
    supply_type: SupplyType;
    color: string | null;
    level_pct: number | null;
    part_number: string | null;
  }[];
}

export function createReport({model, markers}: PrinterReading): PrinterReport {
  return {
    model,
    markers: markers.map(({name, supplyType, color, levelPct, partNumber}) => ({
      name,
      supply_type: supplyType,
      color: color && (SPELLED_COLORS[color] ?? color),
      level_pct: levelPct,
      part_number: partNumber,
    })),
  };
}
