import type Joi from 'joi';
import {validateFields} from '../validation/validateFields';
import type {Cell} from './cellText';
import {getFieldLabel, REQUIRED_FIELDS, type Field} from './columns';
import {createMessage, type MessageKey, type Report} from './rowMessages';

/** A cell and the schema key that it fills. `input` replaces the cell's text for the schema. */
export interface FieldCell {
  key: string;
  field: Field;
  row: number;
  cell: Cell;
  input?: string;
}

function findCellError({field, cell}: FieldCell): MessageKey | null {
  const isRequired = REQUIRED_FIELDS.includes(field);
  switch (cell.kind) {
    case 'empty':
      return isRequired ? 'missingValue' : null;
    case 'placeholder':
      return isRequired ? 'placeholder' : null;
    case 'convertedNumber':
      return field === 'partNumber' ? 'convertedNumber' : null;
    case 'ditto':
    case 'formulaError':
      return cell.kind;
    default:
      return null;
  }
}

/** Applies a form's `schema` to cells. Reports each invalid cell, and then returns null. */
export function validateCells<Fields>(
  schema: Joi.ObjectSchema<Fields>,
  fieldCells: FieldCell[],
  report: Report,
): Fields | null {
  const values = Object.fromEntries(
    fieldCells.map(({key, cell, input}) => [
      key,
      cell.kind === 'placeholder' ? '' : (input ?? cell.text),
    ]),
  );
  const {fields, errors} = validateFields(schema, values);
  const messages = fieldCells.flatMap(fieldCell => {
    const {key, field, row, cell} = fieldCell;
    const reason = errors?.[key] ?? '';
    const messageKey = findCellError(fieldCell) ?? (reason ? 'invalidValue' : null);
    return messageKey
      ? createMessage(row, messageKey, {field: getFieldLabel(field), value: cell.text, reason})
      : [];
  });
  report.errors.push(...messages);
  return messages.length === 0 ? fields : null;
}
