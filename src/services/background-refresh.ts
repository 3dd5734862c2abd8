import {
  addExpirationListener,
  BackgroundTaskResult,
  BackgroundTaskStatus,
  getStatusAsync,
  registerTaskAsync,
  unregisterTaskAsync,
} from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import type { RefreshService } from './refresh/refresh-service';

const TASK_NAME = 'daily-refresh';
// Shorter than the 24-hour limit, so that a wake-up just before it does not skip a whole day.
const WAKE_INTERVAL_MINUTES = 6 * 60;

/** Must run while the entry module loads, since a background launch mounts no view. */
export function defineRefreshTask(refreshService: RefreshService): void {
  defineTask(TASK_NAME, async () => {
    const controller = new AbortController();
    const subscription = addExpirationListener(() => controller.abort());
    const hasSucceeded = await refreshService.refreshIfDue(controller.signal);
    subscription.remove();
    return hasSucceeded ? BackgroundTaskResult.Success : BackgroundTaskResult.Failed;
  });
}

export async function setBackgroundRefresh(isEnabled: boolean): Promise<void> {
  if ((await getStatusAsync()) !== BackgroundTaskStatus.Available) return;
  if (isEnabled) await registerTaskAsync(TASK_NAME, { minimumInterval: WAKE_INTERVAL_MINUTES });
  else await unregisterTaskAsync(TASK_NAME);
}
