import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Session} from '../../services/api/types';

export type SignOutReason =
  | 'signed_out'
  | 'session_expired'
  | 'workspace_deleted'
  | 'membership_ended'
  | 'account_deleted'
  | 'left_workspace';

export interface SessionState {
  current: Session | null;
  /** Why the last session of this process ended. */
  signOutReason: SignOutReason | null;
}

const initialState: SessionState = {current: null, signOutReason: null};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionStarted: (_, {payload}: PayloadAction<Session>) => ({
      current: payload,
      signOutReason: null,
    }),
    sessionEnded: (_, {payload}: PayloadAction<SignOutReason>) => ({
      current: null,
      signOutReason: payload,
    }),
    joinNoticeDismissed(state) {
      if (state.current) {
        state.current.joined_owner_email = null;
      }
    },
  },
});

export const {sessionStarted, sessionEnded, joinNoticeDismissed} = sessionSlice.actions;
