import { useEffect, useReducer } from 'react';

import { useServices } from '@/contexts/services-context';

const REFRESH_INTERVAL_MS = 15_000;

/** Renders the caller again at an interval, so that an age advances without new data. */
export function useCurrentTime(): Date {
  const [, requestRender] = useReducer((renderCount: number) => renderCount + 1, 0);
  useEffect(() => {
    const timer = setInterval(requestRender, REFRESH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  return useServices().clock.getCurrentTime();
}
