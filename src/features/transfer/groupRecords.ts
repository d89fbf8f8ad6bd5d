// Decides which rows describe the same printer.
import {groupBy} from '../../utils/collections';
import {getNameKey, type Cell} from './cellText';
import {getFieldLabel, PRINTER_FIELDS} from './columns';
import type {RowRecord} from './readRecords';
import {createMessage, type Report} from './rowMessages';

function getCellKey({text, kind}: Cell): string {
  return kind === 'placeholder' ? '' : getNameKey(text);
}

function getIdentityKey({cells}: RowRecord): string {
  return `${getNameKey(cells.printer.text)}\n${cells.printerTag.text}`;
}

/** True when a printer is named on two consecutive rows, which merged cells never produce. */
function hasRepeatedNames(records: RowRecord[]): boolean {
  return records.some((record, index) => {
    const previous = records[index - 1];
    return (
      index > 0 &&
      record.cells.printer.kind !== 'empty' &&
      getIdentityKey(record) === getIdentityKey(previous) &&
      getCellKey(record.cells.location) === getCellKey(previous.cells.location)
    );
  });
}

function describesOtherPrinter(record: RowRecord, source: RowRecord): boolean {
  return PRINTER_FIELDS.some(field => {
    const key = getCellKey(record.cells[field]);
    return key !== '' && key !== getCellKey(source.cells[field]);
  });
}

/**
 * Where the file names each printer once, a row without a name continues the printer above it,
 * unless it repeats one of that printer's cartridges.
 */
function fillPrinterNames(records: RowRecord[], report: Report): RowRecord[] {
  const canContinue = !hasRepeatedNames(records);
  const namedRecords: RowRecord[] = [];
  let source: RowRecord | null = null;
  const cartridgeKeys = new Set<string>();
  let continuedCount = 0;
  for (const record of records) {
    const {row, cells} = record;
    const cartridgeKey = getCellKey(cells.cartridge);
    const isRepeated = cartridgeKey !== '' && cartridgeKeys.has(cartridgeKey);
    if (cells.printer.kind !== 'empty') {
      source = record;
      cartridgeKeys.clear();
      namedRecords.push(record);
    } else if (canContinue && source && !isRepeated && !describesOtherPrinter(record, source)) {
      const {printer, printerTag, location} = source.cells;
      namedRecords.push({...record, cells: {...cells, printer, printerTag, location}});
      continuedCount += 1;
    } else {
      source = null;
      report.errors.push(createMessage(row, 'missingValue', {field: getFieldLabel('printer')}));
    }
    cartridgeKeys.add(cartridgeKey);
  }
  if (continuedCount > 0) {
    report.notices.push(createMessage(null, 'continuedRows', {rowCount: continuedCount}));
  }
  return namedRecords;
}

/** Splits the rows of one name by location. A row without one continues the row directly above. */
function splitByLocation(
  records: RowRecord[],
  previousRecords: Map<RowRecord, RowRecord>,
  report: Report,
): RowRecord[][] {
  const locationKeys = new Set(records.map(({cells}) => getCellKey(cells.location)));
  locationKeys.delete('');
  if (locationKeys.size <= 1) {
    return [records];
  }
  const resolvedKeys = new Map<RowRecord | undefined, string>();
  const locatedRecords = records.filter(record => {
    const key = getCellKey(record.cells.location) || resolvedKeys.get(previousRecords.get(record));
    if (key) {
      resolvedKeys.set(record, key);
    } else if (!record.isMalformed) {
      const value = record.cells.printer.text;
      report.errors.push(createMessage(record.row, 'ambiguousPrinter', {value}));
    }
    return Boolean(key);
  });
  return [...groupBy(locatedRecords, record => resolvedKeys.get(record) ?? '').values()];
}

/** One group per printer, in the order of first appearance. */
export function groupRecords(records: RowRecord[], report: Report): RowRecord[][] {
  const namedRecords = fillPrinterNames(records, report);
  const previousRecords = new Map(
    namedRecords.slice(1).map((record, index) => [record, namedRecords[index]]),
  );
  return [...groupBy(namedRecords, getIdentityKey).values()]
    .flatMap(group => splitByLocation(group, previousRecords, report))
    .sort(([left], [right]) => left.row - right.row);
}
