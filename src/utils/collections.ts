export type RecordMap<Item> = Record<string, Item>;

export function groupBy<Item>(
  items: Iterable<Item>,
  getKey: (item: Item) => string,
): Map<string, Item[]> {
  const groups = new Map<string, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) {
      group.push(item);
    } else {
      groups.set(key, [item]);
    }
  }
  return groups;
}

/** Splits a string or an array into consecutive slices of at most `maxLength`. */
export function splitIntoChunks<
  Sequence extends {length: number; slice(start: number, end: number): Sequence},
>(sequence: Sequence, maxLength: number): Sequence[] {
  return Array.from({length: Math.ceil(sequence.length / maxLength)}, (_, index) =>
    sequence.slice(index * maxLength, (index + 1) * maxLength),
  );
}

export function hasSameItems<Item>(left: readonly Item[], right: readonly Item[]): boolean {
  return left.length === right.length && left.every((item, index) => item === right[index]);
}

/** Code-unit order, which sorts instants, dates and ids. Use `compareNames` for users' text. */
export function compareStrings(left: string, right: string): number {
  if (left === right) {
    return 0;
  }
  return left < right ? -1 : 1;
}

/** Alphabetical order in which "Room 2" precedes "Room 10". */
export const compareNames: (left: string, right: string) => number = new Intl.Collator(undefined, {
  numeric: true,
  sensitivity: 'base',
}).compare;

/** The fields of `next` whose value differs from that in `previous`. */
export function getChangedFields<Fields extends object>(
  previous: Fields,
  next: Fields,
): Partial<Fields> {
  const changes: Partial<Fields> = {};
  for (const field of Object.keys(next) as (keyof Fields)[]) {
    if (next[field] !== previous[field]) {
      changes[field] = next[field];
    }
  }
  return changes;
}
