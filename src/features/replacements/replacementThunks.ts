import type {ReplacementInput, ReplacementPatch} from '../../services/api/types';
import type {AppThunk} from '../../store';
import {createTimestamp} from '../../sync/state/clockSlice';
import {createId} from '../../utils/ids';
import {createCartridgeTimestamp} from '../cartridges/cartridgeThunks';

/** Resolves to the new replacement's id. */
export function logReplacement(
  cartridgeId: string,
  fields: Omit<ReplacementInput, 'cartridge_id' | 'updated_at'>,
): AppThunk<Promise<string>> {
  return async (_dispatch, getState, {sync}) => {
    const recordId = createId();
    const updated_at = createCartridgeTimestamp(getState(), cartridgeId);
    await sync.saveEdits([
      {
        type: 'createReplacement',
        recordId,
        body: {...fields, cartridge_id: cartridgeId, updated_at},
      },
    ]);
    return recordId;
  };
}

export function updateReplacement(
  replacementId: string,
  changes: Omit<ReplacementPatch, 'updated_at'>,
): AppThunk {
  return async (_dispatch, getState, {sync}) => {
    if (Object.keys(changes).length === 0) {
      return;
    }
    const state = getState();
    const updated_at = createTimestamp(state, state.view.replacements[replacementId]?.updated_at);
    await sync.saveEdits([
      {type: 'updateReplacement', recordId: replacementId, body: {...changes, updated_at}},
    ]);
  };
}

export function deleteReplacement(replacementId: string): AppThunk {
  return (_dispatch, _getState, {sync}) =>
    sync.saveEdits([{type: 'deleteReplacement', recordId: replacementId}]);
}
