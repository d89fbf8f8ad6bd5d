import type {AppThunk} from '../../store';
import {flushQueue} from '../session/sessionThunks';

/** Inviting an address that is already invited sends its e-mail again. */
export function inviteMember(email: string): AppThunk {
  return async (_dispatch, _getState, {api, sync}) => {
    await api.inviteMember(email);
    await sync.syncNow();
  };
}

export function removeMember(memberId: string): AppThunk {
  return async (_dispatch, _getState, {api, sync}) => {
    await api.removeMember(memberId);
    await sync.syncNow();
  };
}

export function leaveWorkspace(ownMemberId: string): AppThunk {
  return async (dispatch, _getState, {api, sync}) => {
    // Queued edits belong to the team, and cannot be sent after leaving.
    await dispatch(flushQueue());
    await api.removeMember(ownMemberId);
    await sync.endSession('left_workspace');
  };
}

export function deleteAccount(): AppThunk {
  return async (_dispatch, _getState, {api, sync}) => {
    await sync.syncNow();
    await api.deleteAccount();
    await sync.endSession('account_deleted');
  };
}
