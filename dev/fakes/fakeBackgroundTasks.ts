import type {BackgroundTasks} from '../../src/platform/types';

export interface FakeBackgroundTasks extends BackgroundTasks {
  isScheduled(): boolean;
  /** Runs the scheduled task as the system would. Rejects when none is scheduled. */
  runTask(): Promise<void>;
}

export function createFakeBackgroundTasks(): FakeBackgroundTasks {
  let scheduledTask: (() => Promise<void>) | null = null;
  return {
    isScheduled: () => scheduledTask !== null,
    async scheduleTask(task) {
      scheduledTask = task;
    },
    async cancelTask() {
      scheduledTask = null;
    },
    async runTask() {
      if (!scheduledTask) {
        throw new Error('No background task is scheduled');
      }
      await scheduledTask();
    },
  };
}
