import type {Unsubscribe} from '../../platform/types';
import type {Runtime} from '../../runtime';
import type {Cartridge} from '../../services/api/types';
import type {RecordMap} from '../../utils/collections';
import {selectHasWorkspace} from '../workspace/workspaceSelectors';
import {selectAreAlertsActive} from './alertSelectors';
import {notifyOfDrops, requestPermission} from './alertThunks';
import {findDrops} from './findDrops';

function logFailure(error: unknown): void {
  console.warn('Failed to show a low-stock notification or its permission prompt', error);
}

/**
 * Notifies once per state change that contains drops. A save and its confirmation yield the same
 * `alert_count`, so manual, automatic, offline and teammates' drops each notify once.
 */
export function watchDrops({store, platform: {lifecycle}}: Runtime): Unsubscribe {
  // Null without a workspace, so the loaded cache or the first snapshot only sets the baseline.
  let baseline: RecordMap<Cartridge> | null = null;
  // The system cannot prompt for permission in the background.
  let isPromptDeferred = false;

  const unsubscribeFromStore = store.subscribe(() => {
    const state = store.getState();
    const previous = baseline;
    const isLoaded = state.syncStatus.isLoaded && selectHasWorkspace(state);
    baseline = isLoaded ? state.view.cartridges : null;
    if (!previous || !baseline || !selectAreAlertsActive(state)) {
      return;
    }
    const drops = findDrops(previous, baseline);
    if (drops.length > 0) {
      isPromptDeferred = !lifecycle.isInForeground();
      store.dispatch(notifyOfDrops(drops)).catch(logFailure);
    }
  });

  const unsubscribeFromLifecycle = lifecycle.subscribe(isInForeground => {
    if (isInForeground && isPromptDeferred) {
      isPromptDeferred = false;
      store.dispatch(requestPermission()).catch(logFailure);
    }
  });

  return () => {
    unsubscribeFromStore();
    unsubscribeFromLifecycle();
  };
}
