import {createSelector} from '@reduxjs/toolkit';
import type {RootState} from '../../store';
import {compareStrings} from '../../utils/collections';
import {selectCartridges} from '../cartridges/cartridgeSelectors';
import {getPartKey, groupByPart} from './partKey';
import {buildPart, keepsSpares, type Part} from './parts';
import {selectLedgers, selectMinimums, selectOpenLines} from './stockSelectors';

/** Every part that a cartridge or a stock record names, by part key, in the order of the keys. */
const selectPartsByKey: (state: RootState) => Map<string, Part> = createSelector(
  selectCartridges,
  selectLedgers,
  selectOpenLines,
  selectMinimums,
  (allCartridges, ledgers, openLines, minimums) => {
    const cartridges = groupByPart(allCartridges);
    const keys = new Set(
      [cartridges, ledgers, openLines, minimums].flatMap(map => [...map.keys()]),
    );
    return new Map(
      [...keys].sort(compareStrings).map(key => [
        key,
        buildPart(key, {
          cartridges: cartridges.get(key),
          ledger: ledgers.get(key),
          openLines: openLines.get(key),
          partMinimum: minimums.get(key),
        }),
      ]),
    );
  },
);

/** Leaves out a part that no cartridge uses and of which only a stock log remains. */
export const selectParts: (state: RootState) => Part[] = createSelector(selectPartsByKey, parts =>
  [...parts.values()].filter(
    part => part.cartridges.length > 0 || keepsSpares(part) || part.onOrderCount > 0,
  ),
);

export function selectPart(state: RootState, partNumber: string): Part | undefined {
  return selectPartsByKey(state).get(getPartKey(partNumber));
}

/** Like `selectPart`, but a part without records is empty instead of undefined. */
export function selectPartOrEmpty(state: RootState, partNumber: string): Part {
  return selectPart(state, partNumber) ?? {...buildPart(getPartKey(partNumber), {}), partNumber};
}

/** Matches `query` against the part number, without its separators, and the cartridges' names. */
export function filterParts(parts: Part[], query: string): Part[] {
  const queryKey = getPartKey(query);
  if (queryKey === '') {
    return parts;
  }
  return parts.filter(
    ({key, cartridges}) =>
      key.includes(queryKey) || cartridges.some(({name}) => getPartKey(name).includes(queryKey)),
  );
}
