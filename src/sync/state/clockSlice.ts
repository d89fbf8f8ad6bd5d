import {createSlice} from '@reduxjs/toolkit';
import {cacheCleared, changesPulled, type Pull} from './actions';

export interface ClockState {
  /** Server time minus device time. */
  offsetMs: number;
  /** Server time of the last pull. */
  lastSyncedAt: string | null;
}

const initialState: ClockState = {offsetMs: 0, lastSyncedAt: null};

/**
 * Keeps `previousOffsetMs` unless the pull contradicts it. The midpoint of a slow pull is a poor
 * estimate, and is hours off when the app was suspended before it handled the response.
 */
function estimateOffsetMs(previousOffsetMs: number, {response, startTime, endTime}: Pull): number {
  const serverTime = Date.parse(response.server_time);
  const deviceTime = serverTime - previousOffsetMs;
  const isConsistent = deviceTime >= startTime && deviceTime <= endTime;
  return isConsistent ? previousOffsetMs : Math.round(serverTime - (startTime + endTime) / 2);
}

export const clockSlice = createSlice({
  name: 'clock',
  initialState,
  reducers: {},
  extraReducers: builder =>
    builder
      .addCase(changesPulled, (state, {payload: pull}) => ({
        offsetMs: estimateOffsetMs(state.offsetMs, pull),
        lastSyncedAt: pull.response.server_time,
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
