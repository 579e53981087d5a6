import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import type { BackgroundTask } from './Services';

const TASK_NAME = 'check-for-draws';
/** Android's shortest period. Both systems treat it as a lower bound. */
const MIN_INTERVAL_MINUTES = 15;

export const backgroundTask: BackgroundTask = {
  defineTask(handler) {
    defineTask(TASK_NAME, async () => {
      try {
        await handler();
        return BackgroundTaskResult.Success;
      } catch (error) {
        console.error(error);
        return BackgroundTaskResult.Failed;
      }
    });
  },
  setEnabled: (isEnabled) =>
    isEnabled
      ? registerTaskAsync(TASK_NAME, { minimumInterval: MIN_INTERVAL_MINUTES })
      : unregisterTaskAsync(TASK_NAME),
};
