import type {CartridgeInput, CartridgePatch} from '../../services/api/types';
import type {AppThunk, RootState} from '../../store';
import {getStatus} from '../../sync/cartridgeRules';
import type {Edit} from '../../sync/mutations';
import {createTimestamp} from '../../sync/state/clockSlice';
import {createId} from '../../utils/ids';

export type CartridgeChanges = Omit<CartridgePatch, 'updated_at'> & {level_pct?: number};

/** A timestamp that is later than every value of the cartridge. */
export function createCartridgeTimestamp(state: RootState, cartridgeId: string): string {
  return createTimestamp(state, state.view.cartridges[cartridgeId]?.updated_at);
}

function isMadeLowByThreshold(
  state: RootState,
  cartridgeId: string,
  thresholdPct?: number,
): boolean {
  const cartridge = state.view.cartridges[cartridgeId];
  return (
    cartridge !== undefined &&
    thresholdPct !== undefined &&
    getStatus(cartridge) === 'ok' &&
    getStatus({...cartridge, threshold_pct: thresholdPct}) !== 'ok'
  );
}

/** The edits for `changes`: a patch for the fields, and a manual level event for `level_pct`. */
export function buildCartridgeEdits(
  state: RootState,
  cartridgeId: string,
  {level_pct, ...fields}: CartridgeChanges,
): Edit[] {
  const at = createCartridgeTimestamp(state, cartridgeId);
  const edits: Edit[] = [];
  if (Object.keys(fields).length > 0) {
    edits.push({type: 'updateCartridge', recordId: cartridgeId, body: {...fields, updated_at: at}});
  }
  if (level_pct !== undefined) {
    edits.push({
      type: 'addLevelEvent',
      body: {id: createId(), cartridge_id: cartridgeId, level_pct, source: 'manual', at},
    });
  }
  // With the patch first, the old level would set `alerted` even if the new level is OK.
  return isMadeLowByThreshold(state, cartridgeId, fields.threshold_pct) ? edits.reverse() : edits;
}

/** Resolves to the new cartridge's id. */
export function createCartridge(
  printerId: string,
  fields: Omit<CartridgeInput, 'printer_id' | 'updated_at'>,
): AppThunk<Promise<string>> {
  return async (_dispatch, getState, {sync}) => {
    const recordId = createId();
    const body = {...fields, printer_id: printerId, updated_at: createTimestamp(getState())};
    await sync.saveEdits([{type: 'createCartridge', recordId, body}]);
    return recordId;
  };
}

/** `changes` holds only the fields that the user changed, so that a teammate's edits survive. */
export function updateCartridge(cartridgeId: string, changes: CartridgeChanges): AppThunk {
  return (_dispatch, getState, {sync}) =>
    sync.saveEdits(buildCartridgeEdits(getState(), cartridgeId, changes));
}

export function saveLevel(cartridgeId: string, levelPct: number): AppThunk {
  return updateCartridge(cartridgeId, {level_pct: levelPct});
}

export function deleteCartridge(cartridgeId: string): AppThunk {
  return (_dispatch, _getState, {sync}) =>
    sync.saveEdits([{type: 'deleteCartridge', recordId: cartridgeId}]);
}
