import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {LevelEventPage} from '../../services/api/types';
import {cacheCleared} from '../../sync/state/actions';
import {mutationsAccepted} from '../../sync/state/queueReducer';
import {getQueuedLevelEvents} from './queuedLevelEvents';

const MAX_CACHED_CARTRIDGE_COUNT = 100;

export interface LevelHistoryState {
  /** The events loaded so far for each cartridge, least recently opened cartridge first. */
  pagesByCartridge: Record<string, LevelEventPage>;
}

type PageAction = PayloadAction<{cartridgeId: string; page: LevelEventPage}>;

const initialState: LevelHistoryState = {pagesByCartridge: {}};

export const levelHistorySlice = createSlice({
  name: 'levelHistory',
  initialState,
  reducers: {
    firstPageLoaded(state, {payload: {cartridgeId, page}}: PageAction) {
      const otherEntries = Object.entries(state.pagesByCartridge)
        .filter(([id]) => id !== cartridgeId)
        .slice(1 - MAX_CACHED_CARTRIDGE_COUNT);
      state.pagesByCartridge = Object.fromEntries([...otherEntries, [cartridgeId, page]]);
    },
    nextPageLoaded(state, {payload: {cartridgeId, page}}: PageAction) {
      const cached = state.pagesByCartridge[cartridgeId];
      cached.events.push(...page.events);
      cached.next_cursor = page.next_cursor;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(cacheCleared, () => initialState)
      // Keeps an event visible between leaving the queue and the next load of its history.
      .addCase(mutationsAccepted, (state, {payload}) => {
        for (const event of getQueuedLevelEvents(payload)) {
          state.pagesByCartridge[event.cartridge_id]?.events.push(event);
        }
      }),
});

export const {firstPageLoaded, nextPageLoaded} = levelHistorySlice.actions;
