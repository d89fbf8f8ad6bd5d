import {useMemo, useState} from 'react';
import {
  assignColumn,
  recognizeColumns,
  type ColumnMapping,
  type Field,
} from '../../features/transfer/columns';
import {
  findMappingErrors,
  parseInventory,
  type ParsedInventory,
} from '../../features/transfer/parseInventory';
import {removeHeader, type Table} from '../../features/transfer/readTable';

export interface TableLayout {
  table: Table;
  /** The row that holds the column names while `hasHeader` is true. */
  headerRow: number;
  hasHeader: boolean;
  mapping: ColumnMapping;
  isMappingComplete: boolean;
  parsed: ParsedInventory;
  setHasHeader(hasHeader: boolean): void;
  setColumn(field: Field, columnIndex: number | null): void;
}

/** Holds the user's corrections to the recognized columns, and parses the table under them. */
export function useTableLayout(sourceTable: Table): TableLayout {
  // An unrecognized first row with a digit is more likely a cartridge than column names.
  const [hasHeader, setHasHeader] = useState(
    sourceTable.isHeaderRecognized || !/\d/.test(sourceTable.header.cells.join()),
  );
  const [mapping, setMapping] = useState(() => recognizeColumns(sourceTable.header.cells));
  const table = useMemo(
    () => (hasHeader ? sourceTable : removeHeader(sourceTable)),
    [sourceTable, hasHeader],
  );
  const parsed = useMemo(() => parseInventory(table, mapping), [table, mapping]);
  return {
    table,
    headerRow: sourceTable.header.row,
    hasHeader,
    mapping,
    isMappingComplete: findMappingErrors(table, mapping).length === 0,
    parsed,
    setHasHeader,
    setColumn: (field, columnIndex) => setMapping(assignColumn(mapping, field, columnIndex)),
  };
}
