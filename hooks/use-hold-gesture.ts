import { useEffect, useEffectEvent, useState } from 'react';

import { useServices } from '@/contexts/services-context';

const FRAME_INTERVAL_MS = 40;
const HAPTIC_INTERVAL_MS = 500;

interface HoldGesture {
  /** Null while the control is not held. */
  elapsedMs: number | null;
  startHold(): void;
  cancelHold(): void;
}

/** Calls `onComplete` once after an uninterrupted hold of `durationMs`, with haptics meanwhile. */
export function useHoldGesture(durationMs: number, onComplete: () => void): HoldGesture {
  const { clock, triggerHaptic } = useServices();
  const [elapsedMs, setElapsedMs] = useState(0);
  const [isHeld, setIsHeld] = useState(false);
  const completeHold = useEffectEvent(() => {
    setIsHeld(false);
    triggerHaptic('warning');
    onComplete();
  });

  useEffect(() => {
    if (!isHeld) return;
    const startMs = clock.getCurrentTime().getTime();
    const frameTimer = setInterval(
      () => setElapsedMs(clock.getCurrentTime().getTime() - startMs),
      FRAME_INTERVAL_MS,
    );
    const hapticTimer = setInterval(() => triggerHaptic('impact'), HAPTIC_INTERVAL_MS);
    const completionTimer = setTimeout(() => completeHold(), durationMs);
    return () => {
      clearInterval(frameTimer);
      clearInterval(hapticTimer);
      clearTimeout(completionTimer);
    };
  }, [isHeld, durationMs, clock, triggerHaptic]);

  return {
    elapsedMs: isHeld ? Math.min(elapsedMs, durationMs) : null,
    startHold() {
      triggerHaptic('impact');
      setElapsedMs(0);
      setIsHeld(true);
    },
    cancelHold: () => setIsHeld(false),
  };
}
