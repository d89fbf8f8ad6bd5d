import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {cacheCleared} from './actions';
import {mutationRejected} from './queueReducer';

export interface SyncStatusState {
  /** The session, the queue and the records have been read from storage. */
  isLoaded: boolean;
  hasReadFailure: boolean;
  hasWriteFailure: boolean;
  /** There is no network, or the server is slow or unreachable. */
  isOffline: boolean;
  /** The server's first message, and the count of mutations rejected since the last dismissal. */
  rejection: {message: string; count: number} | null;
}

const initialState: SyncStatusState = {
  isLoaded: false,
  hasReadFailure: false,
  hasWriteFailure: false,
  isOffline: false,
  rejection: null,
};

export const statusSlice = createSlice({
  name: 'syncStatus',
  initialState,
  reducers: {
    storageLoaded(state) {
      state.isLoaded = true;
    },
    readFailureChanged(state, {payload}: PayloadAction<boolean>) {
      state.hasReadFailure = payload;
    },
    writeFailureChanged(state, {payload}: PayloadAction<boolean>) {
      state.hasWriteFailure = payload;
    },
    offlineChanged(state, {payload}: PayloadAction<boolean>) {
      state.isOffline = payload;
    },
    rejectionDismissed(state) {
      state.rejection = null;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(mutationRejected, (state, {payload: {message}}) => {
        state.rejection ??= {message, count: 0};
        state.rejection.count += 1;
      })
      .addCase(cacheCleared, state => {
        state.rejection = null;
        state.isOffline = false;
      }),
});

export const {
  storageLoaded,
  readFailureChanged,
  writeFailureChanged,
  offlineChanged,
  rejectionDismissed,
} = statusSlice.actions;
