// A spreadsheet stores 20% as 0.2, and writes that when the cell has lost its percent format.
import type {RowRecord} from './readRecords';

export type PercentField = 'threshold' | 'level';

/** `mixed` holds both fractions and percentages, so that 0.5 and 1 are ambiguous. */
export type PercentScale = 'percent' | 'fraction' | 'mixed';

const FRACTION_PATTERN = /^0?[.,]\d*[1-9]\d*$/;
const UNIT_INTERVAL_PATTERN = /^(?:0|0?[.,]\d+|1(?:[.,]0+)?)$/;

function getTexts(records: RowRecord[], field: PercentField): string[] {
  return records.map(({cells}) => cells[field].text).filter(text => /\d/.test(text));
}

function hasFraction(texts: string[]): boolean {
  return texts.some(text => FRACTION_PATTERN.test(text));
}

export function detectScales(records: RowRecord[]): Record<PercentField, PercentScale> {
  const thresholds = getTexts(records, 'threshold');
  const levels = getTexts(records, 'level');
  // A column of only 0 and 1 follows the other column.
  const fileHasFraction = hasFraction(thresholds) || hasFraction(levels);
  const detectScale = (texts: string[]): PercentScale => {
    if (
      fileHasFraction &&
      texts.length > 0 &&
      texts.every(text => UNIT_INTERVAL_PATTERN.test(text))
    ) {
      return 'fraction';
    }
    return hasFraction(texts) ? 'mixed' : 'percent';
  };
  return {threshold: detectScale(thresholds), level: detectScale(levels)};
}

/** Returns `text` as a percentage, or null when it is ambiguous under `scale`. */
export function scaleToPercent(text: string, scale: PercentScale): string | null {
  if (scale === 'percent' || !UNIT_INTERVAL_PATTERN.test(text)) {
    return text;
  }
  const value = Number(text.replace(',', '.'));
  if (scale === 'mixed' && value > 0) {
    return null;
  }
  // toFixed removes the binary rounding error of products such as 0.07 * 100.
  return (value * 100).toFixed(6);
}
