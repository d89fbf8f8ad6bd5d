import type {transfer} from '../../i18n/en/transfer';
import {i18n} from '../../i18n/i18n';

const MAX_QUOTED_LENGTH = 40;

/** An error or a notice. `row` is the spreadsheet's row number, or null for the whole file. */
export interface RowMessage {
  row: number | null;
  message: string;
}

/** Collects what a parse reports. An error excludes data from the import; a notice does not. */
export interface Report {
  errors: RowMessage[];
  notices: RowMessage[];
}

export type MessageKey = keyof typeof transfer.messages;

/** `values.value` is a cell's text, and is shortened. */
export function createMessage(
  row: number | null,
  key: MessageKey,
  values: Record<string, string | number> = {},
): RowMessage {
  const text = String(values.value ?? '');
  const value = text.length > MAX_QUOTED_LENGTH ? `${text.slice(0, MAX_QUOTED_LENGTH)}…` : text;
  // `defaultValue` selects the overload of `t` that accepts a different set of values for each key.
  return {row, message: i18n.t(`transfer:messages.${key}`, {...values, value, defaultValue: key})};
}

/** Messages about the whole file come first. */
export function sortByRow(messages: RowMessage[]): RowMessage[] {
  return [...messages].sort((left, right) => (left.row ?? 0) - (right.row ?? 0));
}
