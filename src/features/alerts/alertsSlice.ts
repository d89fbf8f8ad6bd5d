import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {NotificationPermission} from '../../platform/types';

export interface AlertsState {
  /** Null until the system has been queried. */
  permission: NotificationPermission | null;
  /** Notifications that have not been handed to the system yet. */
  pendingNotificationCount: number;
}

const initialState: AlertsState = {permission: null, pendingNotificationCount: 0};

export const alertsSlice = createSlice({
  name: 'alerts',
  initialState,
  reducers: {
    permissionChanged(state, {payload}: PayloadAction<NotificationPermission>) {
      state.permission = payload;
    },
    notificationStarted(state) {
      state.pendingNotificationCount += 1;
    },
    notificationSettled(state) {
      state.pendingNotificationCount -= 1;
    },
  },
});

export const {permissionChanged, notificationStarted, notificationSettled} = alertsSlice.actions;
