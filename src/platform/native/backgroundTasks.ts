import BackgroundFetch from 'react-native-background-fetch';
import type {BackgroundTasks} from '../types';

const MINIMUM_INTERVAL_MINUTES = 60;

let isHeadlessTaskRunning = false;

/** The system gives less background time to an app that leaves a task unfinished. */
async function runAndFinish(task: () => Promise<void>, taskId: string): Promise<void> {
  try {
    await task();
  } finally {
    BackgroundFetch.finish(taskId);
  }
}

export const nativeBackgroundTasks: BackgroundTasks = {
  async scheduleTask(task) {
    // A running headless task is already scheduled, and configuring again would end it.
    if (isHeadlessTaskRunning) {
      return;
    }
    // The user has turned background activity off. On iOS `configure` would reject.
    if ((await BackgroundFetch.status()) !== BackgroundFetch.STATUS_AVAILABLE) {
      return;
    }
    await BackgroundFetch.configure(
      {
        minimumFetchInterval: MINIMUM_INTERVAL_MINUTES,
        requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
        stopOnTerminate: false,
        startOnBoot: true,
        enableHeadless: true,
      },
      taskId => runAndFinish(task, taskId),
      timedOutTaskId => BackgroundFetch.finish(timedOutTaskId),
    );
  },

  async cancelTask() {
    await BackgroundFetch.stop();
  },
};

/** Android runs `task` in place of the scheduled task while the app is not on screen. */
export function registerHeadlessTask(task: () => Promise<void>): void {
  BackgroundFetch.registerHeadlessTask(async ({taskId, timeout: hasTimedOut}) => {
    if (hasTimedOut) {
      BackgroundFetch.finish(taskId);
      return;
    }
    isHeadlessTaskRunning = true;
    try {
      await runAndFinish(task, taskId);
    } finally {
      isHeadlessTaskRunning = false;
    }
  });
}
