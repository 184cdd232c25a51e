import type { Bounds } from '@windrow/domain';
import { useEffect, useRef, useState } from 'react';

const DEBOUNCE_MS = 120;

/** Debounces the viewport, because a map that the panel resizes can report one on every frame. */
export function useSettledViewport(initialBounds: Bounds): [Bounds, (bounds: Bounds) => void] {
  const [viewport, setViewport] = useState(initialBounds);
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(timer.current), []);

  function reportViewport(bounds: Bounds): void {
    clearTimeout(timer.current);
    timer.current = setTimeout(() => setViewport(bounds), DEBOUNCE_MS);
  }

  return [viewport, reportViewport];
}
