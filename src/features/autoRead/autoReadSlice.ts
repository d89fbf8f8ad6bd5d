// Not persisted. Results wait here until the whole refresh is saved as one mutation.
import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {PrinterReading} from '../../platform/printerTypes';
import type {ReadErrorCode} from '../../services/api/types';
import {cacheCleared} from '../../sync/state/actions';
import type {RecordMap} from '../../utils/collections';

export interface ReadOutcome {
  printerId: string;
  error: ReadErrorCode | null;
  /** Also set when the error is `device_mismatch`. */
  reading: PrinterReading | null;
}

export interface Refresh {
  isAutomatic: boolean;
  printerCount: number;
  /** In order of arrival. */
  outcomes: ReadOutcome[];
}

export interface AutoReadState {
  refresh: Refresh | null;
  activeReads: RecordMap<true>;
  /** What answered at each printer's address in this process's latest read. */
  readings: RecordMap<PrinterReading | null>;
}

const initialState: AutoReadState = {refresh: null, activeReads: {}, readings: {}};

export const autoReadSlice = createSlice({
  name: 'autoRead',
  initialState,
  reducers: {
    refreshStarted(state, {payload}: PayloadAction<Omit<Refresh, 'outcomes'>>) {
      state.refresh = {...payload, outcomes: []};
    },
    refreshAdvanced(state, {payload}: PayloadAction<ReadOutcome>) {
      state.refresh?.outcomes.push(payload);
    },
    refreshFinished(state) {
      state.refresh = null;
    },
    readStarted(state, {payload: printerId}: PayloadAction<string>) {
      state.activeReads[printerId] = true;
    },
    readFinished(state, {payload: {printerId, reading}}: PayloadAction<ReadOutcome>) {
      delete state.activeReads[printerId];
      state.readings[printerId] = reading;
    },
  },
  extraReducers: builder => builder.addCase(cacheCleared, () => initialState),
});

export const {refreshStarted, refreshAdvanced, refreshFinished, readStarted, readFinished} =
  autoReadSlice.actions;
