import type {RootState} from '../../store';
import {selectIsPro, selectMembers, selectUserId} from '../workspace/workspaceSelectors';

/** True while the workspace is Pro and this phone's switch is on. */
export function selectAreAlertsActive(state: RootState): boolean {
  return state.preferences.areAlertsEnabled && selectIsPro(state);
}

export function selectAreEmailAlertsEnabled(state: RootState): boolean {
  const userId = selectUserId(state);
  return selectMembers(state).some(member => member.user_id === userId && member.email_alerts);
}
