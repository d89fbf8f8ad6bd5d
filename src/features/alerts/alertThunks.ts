import type {Cartridge} from '../../services/api/types';
import type {AppThunk} from '../../store';
import {preferencesChanged} from '../preferences/preferencesSlice';
import {selectAreAlertsActive} from './alertSelectors';
import {notificationSettled, notificationStarted, permissionChanged} from './alertsSlice';
import {buildNotification} from './buildNotification';

export function refreshPermission(): AppThunk {
  return async (dispatch, _getState, {platform}) => {
    dispatch(permissionChanged(await platform.notifications.getPermission()));
  };
}

/** Shows the system prompt if alerts are active, it is unanswered, and the app is on screen. */
export function requestPermission(): AppThunk {
  return async (dispatch, getState, {platform: {notifications, lifecycle}}) => {
    await dispatch(refreshPermission());
    const state = getState();
    const isUnanswered = state.alerts.permission === 'undetermined';
    if (isUnanswered && selectAreAlertsActive(state) && lifecycle.isInForeground()) {
      dispatch(permissionChanged(await notifications.requestPermission()));
    }
  };
}

export function openNotificationSettings(): AppThunk {
  return (_dispatch, _getState, {platform}) => platform.notifications.openSettings();
}

export function setPhoneAlerts(areAlertsEnabled: boolean): AppThunk {
  return dispatch => {
    dispatch(preferencesChanged({areAlertsEnabled}));
    return dispatch(requestPermission());
  };
}

/** Needs a connection. */
export function setEmailAlerts(isEnabled: boolean): AppThunk {
  return async (_dispatch, _getState, {api, sync}) => {
    await api.setEmailAlerts(isEnabled);
    await sync.syncNow();
  };
}

/** Shows one notification for all of `drops`. */
export function notifyOfDrops(drops: Cartridge[]): AppThunk {
  return async (dispatch, getState, {platform}) => {
    const notification = buildNotification(drops, getState().view.printers);
    dispatch(notificationStarted());
    try {
      await dispatch(requestPermission());
      if (getState().alerts.permission === 'granted') {
        await platform.notifications.showNotification(notification);
      }
    } finally {
      dispatch(notificationSettled());
    }
  };
}
