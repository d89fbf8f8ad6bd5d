import type {Unsubscribe} from '../../platform/types';
import type {Runtime} from '../../runtime';
import {selectHasWorkspace} from '../workspace/workspaceSelectors';
import {selectIsRefreshDue} from './autoReadSelectors';
import {refreshPrinters} from './autoReadThunks';

/** Refreshes stale printers when the workspace loads, the app is opened, or Wi-Fi is joined. */
export function watchForegroundReads({store, platform}: Runtime): Unsubscribe {
  let hasWorkspace = false;

  function refreshIfDue(): void {
    if (
      hasWorkspace &&
      platform.lifecycle.isInForeground() &&
      selectIsRefreshDue(store.getState())
    ) {
      // After a failed save the printers are still stale, so the next trigger reads them again.
      store.dispatch(refreshPrinters({isAutomatic: true})).catch(() => undefined);
    }
  }

  function handleStateChange(): void {
    const state = store.getState();
    const hadWorkspace = hasWorkspace;
    hasWorkspace = state.syncStatus.isLoaded && selectHasWorkspace(state);
    if (!hadWorkspace) {
      refreshIfDue();
    }
  }

  const subscriptions = [
    store.subscribe(handleStateChange),
    platform.lifecycle.subscribe(refreshIfDue),
    platform.network.subscribe(({isWifi}) => isWifi && refreshIfDue()),
  ];
  return () => subscriptions.forEach(unsubscribe => unsubscribe());
}
