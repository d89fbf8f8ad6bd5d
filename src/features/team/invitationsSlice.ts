import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Invitation} from '../../services/api/types';
import {cacheCleared} from '../../sync/state/actions';

const initialState: Invitation[] = [];

/** Invitations from other workspaces to the signed-in user. */
export const invitationsSlice = createSlice({
  name: 'invitations',
  initialState,
  reducers: {
    invitationsLoaded: (_, {payload}: PayloadAction<Invitation[]>) => payload,
  },
  extraReducers: builder => builder.addCase(cacheCleared, () => initialState),
});

export const {invitationsLoaded} = invitationsSlice.actions;
