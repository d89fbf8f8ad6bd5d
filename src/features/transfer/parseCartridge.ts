import {cartridgeSchema, type CartridgeFields} from '../cartridges/cartridgeSchema';
import {getFieldLabel} from './columns';
import {canBeSameCurrency, getCurrencyMark} from './currencies';
import {scaleToPercent, type PercentField, type PercentScale} from './fractions';
import type {RowRecord} from './readRecords';
import {createMessage, type Report} from './rowMessages';
import {validateCells, type FieldCell} from './validateCells';

export interface ParsedCartridge {
  row: number;
  fields: CartridgeFields;
  /** False when `fields.level_pct` is the default. */
  hasLevel: boolean;
}

/** What a row's cells mean depends on the rest of the file. */
export interface FileContext {
  scales: Record<PercentField, PercentScale>;
  /** The first currency symbol or code that the file states, or an empty string. */
  currencyMark: string;
}

function scalePercentCell(
  {row, cells}: RowRecord,
  field: PercentField,
  {scales}: FileContext,
  report: Report,
): FieldCell | null {
  const cell = cells[field];
  const input = scaleToPercent(cell.text, scales[field]);
  if (input === null) {
    const values = {field: getFieldLabel(field), value: cell.text};
    report.errors.push(createMessage(row, 'ambiguousFraction', values));
    return null;
  }
  return {key: `${field}_pct`, field, row, cell, input};
}

/** The currency symbols and codes that a row with a cost states. */
export function getCurrencyMarks({cells: {unitCost, currency}}: RowRecord): string[] {
  const marks = [getCurrencyMark(unitCost.text), currency.kind === 'text' ? currency.text : ''];
  return /\d/.test(unitCost.text) ? marks.filter(Boolean) : [];
}

/** Reports the row's errors, and then returns null. */
export function parseCartridge(
  record: RowRecord,
  context: FileContext,
  report: Report,
): ParsedCartridge | null {
  const {row, cells} = record;
  const percentCells = [
    scalePercentCell(record, 'threshold', context, report),
    scalePercentCell(record, 'level', context, report),
  ];
  const fields = validateCells(
    cartridgeSchema,
    [
      {key: 'name', field: 'cartridge', row, cell: cells.cartridge},
      {key: 'part_number', field: 'partNumber', row, cell: cells.partNumber},
      {key: 'unit_cost', field: 'unitCost', row, cell: cells.unitCost},
      ...percentCells.filter(fieldCell => fieldCell !== null),
    ],
    report,
  );
  if (!fields || percentCells.includes(null)) {
    return null;
  }

  const {currencyMark} = context;
  const otherMark = getCurrencyMarks(record).find(mark => !canBeSameCurrency(mark, currencyMark));
  if (otherMark) {
    report.errors.push(createMessage(row, 'mixedCurrency', {value: otherMark, currencyMark}));
    return null;
  }
  const typedThreshold = parseInt(cells.threshold.text, 10);
  if (typedThreshold < 0 || typedThreshold > 100) {
    const values = {value: cells.threshold.text, percent: fields.threshold_pct};
    report.notices.push(createMessage(row, 'clampedThreshold', values));
  }
  return {row, fields, hasLevel: cells.level.kind === 'text'};
}
