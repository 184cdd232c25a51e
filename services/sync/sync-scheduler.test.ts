import { QueryClient } from '@tanstack/react-query';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import { getRetryDelay, scheduleSync } from './sync-scheduler';

function startFailingSync({ isPanicPending = false } = {}) {
  const queryClient = new QueryClient();
  const engine = { isPanicPending, runSync: vi.fn().mockRejectedValue(new Error('status 503')) };
  void scheduleSync(queryClient, engine);
  return { queryClient, engine };
}

beforeEach(() => {
  vi.useFakeTimers();
  vi.spyOn(Math, 'random').mockReturnValue(1);
});

afterEach(() => {
  vi.useRealTimers();
  vi.restoreAllMocks();
});

describe('getRetryDelay', () => {
  it('doubles up to one minute', () => {
    const delays = [0, 1, 2, 5000].map((failureCount) => getRetryDelay(failureCount, false));

    expect(delays).toEqual([1000, 2000, 4000, 60_000]);
  });

  it('subtracts up to half as jitter', () => {
    Math.random.mockReturnValue(0);

    expect(getRetryDelay(2, false)).toBe(2000);
  });
});

describe('scheduleSync', () => {
  it.each([
    [6, false],
    [30, true],
  ])(
    'makes %i attempts in 59 simulated seconds when isPanicPending is %s',
    async (attemptCount, isPanicPending) => {
      const { engine } = startFailingSync({ isPanicPending });

      await vi.advanceTimersByTimeAsync(59_000);

      expect(engine.runSync).toHaveBeenCalledTimes(attemptCount);
    },
  );

  it('replaces a scheduled retry with an immediate sync', async () => {
    const { queryClient, engine } = startFailingSync();
    await vi.advanceTimersByTimeAsync(40_000);
    engine.runSync.mockReset().mockResolvedValue();

    await scheduleSync(queryClient, engine);
    await vi.runAllTimersAsync();

    expect(engine.runSync).toHaveBeenCalledOnce();
  });
});
