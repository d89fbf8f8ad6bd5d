import {createSelector} from '@reduxjs/toolkit';
import type {LevelEvent, LevelEventPage, Replacement} from '../../services/api/types';
import type {RootState} from '../../store';
import {compareStrings} from '../../utils/collections';
import {toDate} from '../../utils/dates';
import {selectCartridgeReplacements} from '../replacements/replacementSelectors';
import {getQueuedLevelEvents} from './queuedLevelEvents';

/** `date` is the entry's calendar date on this device, and `at` orders the entries of one date. */
export type HistoryEntry = {id: string; date: string; at: string} & (
  {kind: 'level'; event: LevelEvent} | {kind: 'replacement'; replacement: Replacement}
);

/** Undefined until the cartridge's history has been loaded once. */
export function selectLevelEventPage(
  state: RootState,
  cartridgeId: string,
): LevelEventPage | undefined {
  return state.levelHistory.pagesByCartridge[cartridgeId];
}

/** Cached and queued level events with the cartridge's replacements, newest first. */
export const selectHistoryEntries: (state: RootState, cartridgeId: string) => HistoryEntry[] =
  createSelector(
    selectLevelEventPage,
    selectCartridgeReplacements,
    (state: RootState) => state.queue,
    (_state: RootState, cartridgeId: string) => cartridgeId,
    (page, replacements, {accepted, pending}, cartridgeId) => {
      const queuedEvents = getQueuedLevelEvents([...accepted, ...pending]).filter(
        event => event.cartridge_id === cartridgeId,
      );
      // A replacement has the id of its level event, and takes that event's entry.
      const entries = new Map<string, HistoryEntry>();
      for (const event of [...queuedEvents, ...(page?.events ?? [])]) {
        const {id, at} = event;
        entries.set(id, {kind: 'level', id, date: toDate(Date.parse(at)), at, event});
      }
      for (const replacement of replacements) {
        const {id, replaced_on: date, created_at: at} = replacement;
        entries.set(id, {kind: 'replacement', id, date, at, replacement});
      }
      return [...entries.values()].sort(
        (left, right) => compareStrings(right.date, left.date) || compareStrings(right.at, left.at),
      );
    },
  );
