import { createStore } from 'zustand/vanilla';

import { waitWithTimeout } from '@/lib/timeouts';

import type { AppServices } from '../app-services';
import { canReadLocation, type LocationAccess, type LocationFix } from './location-provider';
import { getFixAgeMs, selectNewerFix } from './position-rules';

const CURRENT_FIX_TIMEOUT_MS = 20_000;
const LAST_KNOWN_FIX_TIMEOUT_MS = 300;
const MAX_RECENT_FIX_AGE_MS = 300_000;

export interface DeviceLocationState {
  /** Null until the first check. */
  access: LocationAccess | null;
  fix: LocationFix | null;
}

/** The phone's own position and permission. It needs neither sharing nor a network. */
export class DeviceLocation {
  readonly store = createStore<DeviceLocationState>(() => ({ access: null, fix: null }));

  constructor(private readonly services: Pick<AppServices, 'location' | 'clock'>) {}

  async refreshAccess(): Promise<LocationAccess> {
    return this.recordAccess(await this.services.location.getAccess());
  }

  async requestAccess(): Promise<LocationAccess> {
    return this.recordAccess(await this.services.location.requestAccess());
  }

  /** Returns a function that stops the watch. */
  watchFixes(): () => void {
    return this.services.location.watchFixes((fix) => this.store.setState({ fix }));
  }

  /** Waits for a new fix, and falls back to a recent one. */
  async requestFix(): Promise<LocationFix | null> {
    await this.loadFix(this.services.location.getCurrentFix(), CURRENT_FIX_TIMEOUT_MS);
    return this.getRecentFix();
  }

  /** Starts acquiring a fix for a later `getRecentFix`. It never prompts for permission. */
  prefetchFix(): void {
    if (canReadLocation(this.store.getState().access)) void this.requestFix();
  }

  /** Never waits for GPS and never rejects. An old fix is omitted, because it would misdirect help. */
  async getRecentFix(): Promise<LocationFix | null> {
    const { location, clock } = this.services;
    await this.loadFix(location.getLastKnownFix(), LAST_KNOWN_FIX_TIMEOUT_MS);
    return selectRecentFix(this.store.getState(), clock.getCurrentTime());
  }

  private async loadFix(request: Promise<LocationFix | null>, timeoutMs: number): Promise<void> {
    const received = await waitWithTimeout(request, timeoutMs).catch(() => null);
    if (received) this.store.setState(({ fix }) => ({ fix: selectNewerFix(fix, received) }));
  }

  private recordAccess(access: LocationAccess): LocationAccess {
    this.store.setState(canReadLocation(access) ? { access } : { access, fix: null });
    return access;
  }
}

export function selectRecentFix({ fix }: DeviceLocationState, now: Date): LocationFix | null {
  return fix && getFixAgeMs(fix, now) <= MAX_RECENT_FIX_AGE_MS ? fix : null;
}
