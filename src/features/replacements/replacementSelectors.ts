import {createSelector} from '@reduxjs/toolkit';
import type {Replacement} from '../../services/api/types';
import type {RootState} from '../../store';
import {compareStrings} from '../../utils/collections';

export function compareNewestFirst(left: Replacement, right: Replacement): number {
  return (
    compareStrings(right.replaced_on, left.replaced_on) ||
    compareStrings(right.created_at, left.created_at)
  );
}

export function selectReplacement(
  state: RootState,
  replacementId: string,
): Replacement | undefined {
  return state.view.replacements[replacementId];
}

/** In no particular order. */
export const selectReplacements: (state: RootState) => Replacement[] = createSelector(
  (state: RootState) => state.view.replacements,
  replacements => Object.values(replacements),
);

/** Newest first. */
export const selectCartridgeReplacements: (state: RootState, cartridgeId: string) => Replacement[] =
  createSelector(
    selectReplacements,
    (_state: RootState, cartridgeId: string) => cartridgeId,
    (replacements, cartridgeId) =>
      replacements
        .filter(({cartridge_id}) => cartridge_id === cartridgeId)
        .sort(compareNewestFirst),
  );
