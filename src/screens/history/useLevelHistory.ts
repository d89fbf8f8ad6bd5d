import {useCallback, useEffect, useState} from 'react';
import {
  selectHistoryEntries,
  selectLevelEventPage,
  type HistoryEntry,
} from '../../features/levelHistory/levelHistorySelectors';
import {
  loadLevelHistory,
  loadOlderLevelHistory,
} from '../../features/levelHistory/levelHistoryThunks';
import {getErrorMessage} from '../../features/validation/getErrorMessage';
import {selectIsOffline} from '../../features/workspace/workspaceSelectors';
import {useAppDispatch, useAppSelector} from '../../hooks/useStore';
import type {AppThunk} from '../../store';

export interface LevelHistory {
  entries: HistoryEntry[];
  hasOlder: boolean;
  isLoading: boolean;
  /** The message of the last load, if it failed. */
  errorMessage: string | null;
  loadNewest(): void;
  loadOlder(): void;
}

/** Loads the newest page on mount, when the cartridge changes on the server, and on reconnecting. */
export function useLevelHistory(cartridgeId: string): LevelHistory {
  const dispatch = useAppDispatch();
  const allEntries = useAppSelector(state => selectHistoryEntries(state, cartridgeId));
  const hasOlder = useAppSelector(state =>
    Boolean(selectLevelEventPage(state, cartridgeId)?.next_cursor),
  );
  const confirmedAt = useAppSelector(state => state.records.cartridges[cartridgeId]?.updated_at);
  const isOffline = useAppSelector(selectIsOffline);
  const [isLoading, setIsLoading] = useState(true);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  const runLoad = useCallback(
    async (thunk: AppThunk): Promise<void> => {
      setIsLoading(true);
      try {
        await dispatch(thunk);
        setErrorMessage(null);
      } catch (error) {
        setErrorMessage(getErrorMessage(error));
      }
      setIsLoading(false);
    },
    [dispatch],
  );

  useEffect(() => {
    runLoad(loadLevelHistory(cartridgeId));
  }, [cartridgeId, confirmedAt, isOffline, runLoad]);

  // Replacements older than the loaded events wait for their page, so that rows only append.
  const isTruncated = hasOlder && errorMessage === null;
  const loadedCount = allEntries.map(({kind}) => kind).lastIndexOf('level') + 1;
  return {
    entries: isTruncated && loadedCount > 0 ? allEntries.slice(0, loadedCount) : allEntries,
    hasOlder: isTruncated,
    isLoading,
    errorMessage,
    loadNewest: () => runLoad(loadLevelHistory(cartridgeId)),
    loadOlder: () => isTruncated && !isLoading && runLoad(loadOlderLevelHistory(cartridgeId)),
  };
}
