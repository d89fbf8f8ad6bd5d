import type {AppThunk} from '../../store';
import {selectLevelEventPage} from './levelHistorySelectors';
import {firstPageLoaded, nextPageLoaded} from './levelHistorySlice';

/** Loads the newest page. A cartridge that is still queued has no history on the server yet. */
export function loadLevelHistory(cartridgeId: string): AppThunk {
  return async (dispatch, getState, {api}) => {
    if (cartridgeId in getState().records.cartridges) {
      const page = await api.getLevelEvents(cartridgeId, null);
      // The session may have ended during the request.
      if (cartridgeId in getState().records.cartridges) {
        dispatch(firstPageLoaded({cartridgeId, page}));
      }
    }
  };
}

export function loadOlderLevelHistory(cartridgeId: string): AppThunk {
  return async (dispatch, getState, {api}) => {
    const cursor = selectLevelEventPage(getState(), cartridgeId)?.next_cursor;
    if (cursor) {
      const page = await api.getLevelEvents(cartridgeId, cursor);
      // Another load may have changed the cached pages during the request.
      if (selectLevelEventPage(getState(), cartridgeId)?.next_cursor === cursor) {
        dispatch(nextPageLoaded({cartridgeId, page}));
      }
    }
  };
}
