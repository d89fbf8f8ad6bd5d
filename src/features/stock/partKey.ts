import {v5} from 'uuid';
import {groupBy} from '../../utils/collections';

/** White space, zero-width characters, the soft hyphen, the minus sign and Unicode dashes. */
const SEPARATOR_PATTERN = /[\s\u00AD\u200B-\u2015\u2043\u2060\u2212\u2E3A\u2E3B\u30FC-]/g;

/** Stored ids derive from this value, so it must never change. */
const PART_MINIMUM_NAMESPACE = '6f1c9a52-83d4-4b7e-9c21-5e0a7d3b48f6';

/** Two part numbers name the same part when their keys are equal. A key is never shown. */
export function getPartKey(partNumber: string): string {
  // NFKC maps full-width letters, digits and hyphens to ASCII.
  return partNumber.normalize('NFKC').replace(SEPARATOR_PATTERN, '').toUpperCase();
}

/** Groups `records` by part key, and computes the key of each spelling once. */
export function groupByPart<Item extends {part_number: string}>(
  records: Item[],
): Map<string, Item[]> {
  const keys = new Map<string, string>();
  return groupBy(records, ({part_number}) => {
    const key = keys.get(part_number) ?? getPartKey(part_number);
    keys.set(part_number, key);
    return key;
  });
}

/** Every phone derives the same id for a part's minimum, so the latest write wins. */
export function getPartMinimumId(partNumber: string): string {
  return v5(getPartKey(partNumber), PART_MINIMUM_NAMESPACE);
}
