import {ConnectionError} from '../../services/api/errors';
import type {AppThunk} from '../../store';
import type {RecoveryChoice} from '../../sync/storage/ReadRecovery';
import {selectPendingCount} from '../workspace/workspaceSelectors';

export function requestCode(email: string): AppThunk {
  return (_dispatch, _getState, {api}) => api.requestCode(email);
}

export function signIn(email: string, code: string): AppThunk {
  return async (_dispatch, _getState, {api, platform, sync}) => {
    const session = await api.verifyCode({email, code, currency: platform.locale.currency});
    await sync.beginSession(session);
  };
}

/** Works offline. Pending edits stay stored until the same user signs in again. */
export function signOut(): AppThunk {
  return (_dispatch, _getState, {api, sync}) => {
    // When this request fails, the session expires on the server, and its token is erased here.
    api.logOut().catch(() => undefined);
    return sync.endSession('signed_out');
  };
}

/** Resolves to false when the server was not reached. */
export function syncNow(): AppThunk<Promise<boolean>> {
  return (_dispatch, _getState, {sync}) => sync.syncNow();
}

export function resumeFailedReads(choice: RecoveryChoice): AppThunk<void> {
  return (_dispatch, _getState, {sync}) => sync.resumeFailedReads(choice);
}

/** Pushes the queue before an action that would erase it. Rejects while an edit is still pending. */
export function flushQueue(): AppThunk {
  return async (_dispatch, getState, {sync}) => {
    await sync.syncNow();
    const pendingCount = selectPendingCount(getState());
    if (pendingCount > 0) {
      throw new ConnectionError(`flushQueue left ${pendingCount} mutations pending`);
    }
  };
}
