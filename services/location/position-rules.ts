import { createLocalProjection, type LatLng } from '@windrow/domain';

import type { LocationFix } from './location-provider';

export const TRACKING_INTERVAL_MS = 15_000;
/** Without this tolerance, a fix that arrives slightly early would wait for another interval. */
export const JITTER_TOLERANCE_MS = 3_000;
export const MIN_REPORT_INTERVAL_MS = TRACKING_INTERVAL_MS - JITTER_TOLERANCE_MS;
const STILL_REPORT_INTERVAL_MS = 120_000 - JITTER_TOLERANCE_MS;
export const MIN_MOVEMENT_M = 10;
const STALE_AGE_MS = 600_000;

export interface SentReport {
  fix: LocationFix;
  sentAtMs: number;
}

/** Accurate within a few kilometres. */
export function measureDistanceM(start: LatLng, end: LatLng): number {
  const { x, y } = createLocalProjection([start.lng, start.lat]).projectVertex([end.lng, end.lat]);
  return Math.hypot(x, y);
}

/** Compares distance with accuracy, because the platforms disagree on how to report unknown speed. */
function hasMoved(previous: LocationFix, current: LocationFix): boolean {
  return measureDistanceM(previous, current) > Math.max(MIN_MOVEMENT_M, current.accuracyM ?? 0);
}

export function isReportDue(lastReport: SentReport | null, fix: LocationFix, now: Date): boolean {
  if (!lastReport) return true;
  const intervalMs = hasMoved(lastReport.fix, fix)
    ? MIN_REPORT_INTERVAL_MS
    : STILL_REPORT_INTERVAL_MS;
  return hasIntervalElapsed(lastReport.sentAtMs, intervalMs, now);
}

/** Also true after the clock was set back by `intervalMs`, which must not suspend reports. */
export function hasIntervalElapsed(startMs: number, intervalMs: number, now: Date): boolean {
  return Math.abs(now.getTime() - startMs) >= intervalMs;
}

export function getFixAgeMs({ at }: LocationFix, now: Date): number {
  return now.getTime() - Date.parse(at);
}

export function isFixStale(fix: LocationFix, now: Date): boolean {
  return getFixAgeMs(fix, now) > STALE_AGE_MS;
}

export function selectNewerFix<Fix extends LocationFix>(
  known: Fix | null | undefined,
  received: Fix,
): Fix {
  return known && Date.parse(known.at) > Date.parse(received.at) ? known : received;
}
