import {createSlice} from '@reduxjs/toolkit';
import {cacheCleared, changesPulled} from './actions';

export interface ClockState {
  /** Server time minus device time. */
  offsetMs: number;
  /** Server time of the last pull. */
  lastSyncedAt: string | null;
}

const initialState: ClockState = {offsetMs: 0, lastSyncedAt: null};

export const clockSlice = createSlice({
  name: 'clock',
  initialState,
  reducers: {},
  extraReducers: builder =>
    builder
      .addCase(changesPulled, (_, {payload: {response, deviceTime}}) => ({
        offsetMs: Math.round(Date.parse(response.server_time) - deviceTime),
        lastSyncedAt: response.server_time,
      }))
      .addCase(cacheCleared, state => {
        state.lastSyncedAt = null;
      }),
});

/** The device clock corrected to the server's, in epoch milliseconds. */
export function getServerTime({clock}: {clock: ClockState}): number {
  return Date.now() + clock.offsetMs;
}

/** A timestamp for a write: the server's time, and later than the value that the write replaces. */
export function createTimestamp(state: {clock: ClockState}, replacedAt?: string): string {
  const earliestTime = replacedAt === undefined ? 0 : Date.parse(replacedAt) + 1;
  return new Date(Math.max(getServerTime(state), earliestTime)).toISOString();
}
