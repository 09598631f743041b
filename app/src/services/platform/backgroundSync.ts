import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';

const TASK_NAME = 'background-sync';
// The shortest interval that Android allows. The system chooses the actual time.
const MINIMUM_INTERVAL_MINUTES = 15;

export interface BackgroundSync {
  /** Call it at the entry point's module scope: a background launch renders no component. */
  defineTask: (task: () => Promise<void>) => void;
  setEnabled: (isEnabled: boolean) => Promise<void>;
}

export const backgroundSync: BackgroundSync = {
  defineTask(task) {
    TaskManager.defineTask(TASK_NAME, async () => {
      await task();
      return BackgroundTask.BackgroundTaskResult.Success;
    });
  },
  setEnabled: isEnabled =>
    isEnabled
      ? BackgroundTask.registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES })
      : BackgroundTask.unregisterTaskAsync(TASK_NAME),
};
