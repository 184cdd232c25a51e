import type { Position } from '@windrow/domain';

export type LocationFix = Omit<Position, 'memberId'>;

/** `disabled`: the app has the permission, but location is switched off on the phone. */
export type LocationAccess = 'precise' | 'approximate' | 'disabled' | 'undetermined' | 'denied';

export interface LocationProvider {
  getAccess(): Promise<LocationAccess>;
  /** Whether the system would show its prompt. Android does so again after one denial. */
  canRequestAccess(): Promise<boolean>;
  requestAccess(): Promise<LocationAccess>;
  getLastKnownFix(): Promise<LocationFix | null>;
  /** May reject or never settle. */
  getCurrentFix(): Promise<LocationFix>;
  /** Reports fixes in the foreground. Returns a function that unsubscribes. */
  watchFixes(listener: (fix: LocationFix) => void): () => void;
  /**
   * Delivers fixes to `BackgroundTasks.runLocationTask`, in the foreground and the background. It
   * must be called in the foreground. Android shows `notice` until tracking stops.
   */
  startTracking(notice: { title: string; body: string }): Promise<void>;
  stopTracking(): Promise<void>;
}

export function canReadLocation(access: LocationAccess | null): boolean {
  return access === 'precise' || access === 'approximate';
}
