import * as BackgroundTask from 'expo-background-task';
import type { LocationObject } from 'expo-location';
import { defineTask } from 'expo-task-manager';

import type { BackgroundTasks } from '../background-tasks';
import { convertLocation, LOCATION_TASK_NAME } from './native-location';

const PERIODIC_TASK_NAME = 'windrow-periodic-sync';
const PERIODIC_INTERVAL_MINUTES = 15;

/** Call it at the entry point's module scope: a task that is undefined at its event is unregistered. */
export function defineNativeTasks(tasks: BackgroundTasks): void {
  defineTask<{ locations?: LocationObject[] } | null>(LOCATION_TASK_NAME, ({ data }) =>
    tasks.runLocationTask(data?.locations?.map(convertLocation) ?? []),
  );
  defineTask(PERIODIC_TASK_NAME, async () => {
    await tasks.runPeriodicTask();
    return BackgroundTask.BackgroundTaskResult.Success;
  });
}

export function setNativePeriodicTaskEnabled(isEnabled: boolean): Promise<void> {
  return isEnabled
    ? BackgroundTask.registerTaskAsync(PERIODIC_TASK_NAME, {
        minimumInterval: PERIODIC_INTERVAL_MINUTES,
      })
    : BackgroundTask.unregisterTaskAsync(PERIODIC_TASK_NAME);
}
