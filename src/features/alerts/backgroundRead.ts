import type {Unsubscribe} from '../../platform/types';
import type {Runtime} from '../../runtime';
import {isRehydrated, waitForState} from '../../sync/state/syncState';
import {refreshPrinters} from '../autoRead/autoReadThunks';
import {refreshPlan} from '../plan/planThunks';
import {selectIsPro} from '../workspace/workspaceSelectors';
import {selectAreAlertsActive} from './alertSelectors';

/** The body of the background task. The system may suspend the process once it settles. */
export async function runBackgroundRead(runtime: Runtime): Promise<void> {
  const {store, sync, platform} = runtime;
  await runtime.start();
  if (!selectIsPro(store.getState())) {
    // The cached expiry may precede a renewal.
    await store.dispatch(refreshPlan());
  }
  try {
    if (selectAreAlertsActive(store.getState())) {
      await store.dispatch(refreshPrinters({isAutomatic: true}));
    }
  } finally {
    const isSynced = await sync.syncNow();
    await waitForState(store, ({alerts}) => alerts.pendingNotificationCount === 0);
    await sync.writeCache();
    const state = store.getState();
    if (!selectAreAlertsActive(state) && (isSynced || !state.session.current)) {
      await platform.backgroundTasks.cancelTask();
    }
  }
}

/**
 * Keeps the background task scheduled while alerts are active. In the background only the task
 * cancels itself, once the server has confirmed the lapse: a headless task cannot schedule again.
 */
export function watchBackgroundSchedule(runtime: Runtime): Unsubscribe {
  const {store, platform} = runtime;
  let wasActive: boolean | null = null;

  async function updateSchedule(isActive: boolean): Promise<void> {
    if (isActive) {
      await platform.backgroundTasks.scheduleTask(() => runBackgroundRead(runtime));
    } else if (platform.lifecycle.isInForeground()) {
      await platform.backgroundTasks.cancelTask();
    }
  }

  return store.subscribe(() => {
    const state = store.getState();
    const isLoaded = state.syncStatus.isLoaded && isRehydrated(state.preferences);
    const isActive = selectAreAlertsActive(state);
    if (isLoaded && isActive !== wasActive) {
      wasActive = isActive;
      updateSchedule(isActive).catch(error =>
        console.warn('Failed to update the background task schedule', error),
      );
    }
  });
}
