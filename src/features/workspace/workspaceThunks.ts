import type {AppThunk} from '../../store';

export function setCurrency(currency: string): AppThunk {
  return async (_dispatch, _getState, {api, sync}) => {
    await api.setCurrency(currency);
    await sync.syncNow();
  };
}

export function deleteWorkspace(): AppThunk {
  return async (_dispatch, _getState, {api, sync}) => {
    await api.deleteWorkspace();
    await sync.endSession('workspace_deleted');
  };
}
