import type {Invitation} from '../../services/api/types';
import type {AppThunk} from '../../store';
import {flushQueue} from '../session/sessionThunks';
import {selectUserId} from '../workspace/workspaceSelectors';
import {invitationsLoaded} from './invitationsSlice';

/** Never rejects: without a connection, the invitations that are already loaded stay. */
export function loadInvitations(): AppThunk {
  return async (dispatch, getState, {api}) => {
    const userId = selectUserId(getState());
    const invitations = await api.getInvitations().catch(() => null);
    if (invitations && userId === selectUserId(getState())) {
      dispatch(invitationsLoaded(invitations));
    }
  };
}

export function acceptInvitation({id, requirement}: Invitation): AppThunk {
  return async (dispatch, _getState, {api, sync}) => {
    // Queued edits can change what accepting requires, and the server then refuses `requirement`.
    await dispatch(flushQueue());
    const session = await api.acceptInvitation(id, requirement).catch(async error => {
      await dispatch(loadInvitations());
      throw error;
    });
    await sync.beginSession(session);
  };
}

export function declineInvitation(invitationId: string): AppThunk {
  return async (dispatch, _getState, {api}) => {
    await api.declineInvitation(invitationId);
    await dispatch(loadInvitations());
  };
}
