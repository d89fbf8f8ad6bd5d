import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

/** Settings of this phone. They outlast a sign-out. */
export interface PreferencesState {
  appearance: 'system' | 'light' | 'dark';
  areAlertsEnabled: boolean;
}

const initialState: PreferencesState = {appearance: 'system', areAlertsEnabled: true};

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    preferencesChanged: (state, {payload}: PayloadAction<Partial<PreferencesState>>) => ({
      ...state,
      ...payload,
    }),
  },
});

export const {preferencesChanged} = preferencesSlice.actions;
