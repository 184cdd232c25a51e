import * as BackgroundTask from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { LOCATION_TASK_NAME } from './native-location';
import { defineNativeTasks, setNativePeriodicTaskEnabled } from './native-tasks';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1 },
  registerTaskAsync: jest.fn(),
  unregisterTaskAsync: jest.fn(),
}));

function defineTasks() {
  const tasks = { runLocationTask: jest.fn(), runPeriodicTask: jest.fn() };
  defineNativeTasks(tasks);
  return { tasks, executors: Object.fromEntries(defineTask.mock.calls) };
}

it('passes converted fixes to the location task, with null for unknown measurements', async () => {
  const { tasks, executors } = defineTasks();
  const coords = { latitude: 41, longitude: 29, heading: -1, speed: -1, accuracy: 5 };

  await executors[LOCATION_TASK_NAME]({ data: { locations: [{ coords, timestamp: 1_000.5 }] } });

  expect(tasks.runLocationTask).toHaveBeenCalledWith([
    { lat: 41, lng: 29, heading: null, speed: null, accuracyM: 5, at: '1970-01-01T00:00:01.000Z' },
  ]);
});

it('runs the location task without fixes after a location error', async () => {
  const { tasks, executors } = defineTasks();

  await executors[LOCATION_TASK_NAME]({ data: null, error: { code: 0 } });

  expect(tasks.runLocationTask).toHaveBeenCalledWith([]);
});

it('registers the defined periodic task with a 15-minute interval and unregisters it', async () => {
  const { tasks, executors } = defineTasks();

  await setNativePeriodicTaskEnabled(true);
  const [taskName, options] = BackgroundTask.registerTaskAsync.mock.lastCall;
  await executors[taskName]({});
  await setNativePeriodicTaskEnabled(false);

  expect(options).toEqual({ minimumInterval: 15 });
  expect(tasks.runPeriodicTask).toHaveBeenCalledTimes(1);
  expect(BackgroundTask.unregisterTaskAsync).toHaveBeenCalledWith(taskName);
});
