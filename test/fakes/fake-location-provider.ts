import type {
  LocationAccess,
  LocationFix,
  LocationProvider,
} from '@/services/location/location-provider';

export class FakeLocationProvider implements LocationProvider {
  access: LocationAccess = 'undetermined';
  /** The user's answer to the system prompt. */
  promptResult: LocationAccess = 'precise';
  promptCount = 0;
  isTracking = false;
  lastFix: LocationFix | null = null;
  /** Replaces the task that an entry point defines. */
  runLocationTask = async (_fixes: LocationFix[]) => {};
  private readonly listeners = new Set<(fix: LocationFix) => void>();

  constructor(private readonly getCurrentTime: () => Date) {}

  /** Delivers a fix to each watch and, while tracking, to the location task. */
  async emitFix(fields: Partial<LocationFix> = {}) {
    const at = this.getCurrentTime().toISOString();
    this.lastFix = { lat: 41, lng: 29, heading: null, speed: null, accuracyM: 5, at, ...fields };
    for (const listener of this.listeners) listener(this.lastFix);
    if (this.isTracking) await this.runLocationTask([this.lastFix]);
  }

  async getAccess() {
    return this.access;
  }

  async canRequestAccess() {
    return this.access === 'undetermined';
  }

  async requestAccess() {
    if (this.access === 'undetermined') {
      this.promptCount += 1;
      this.access = this.promptResult;
    }
    return this.access;
  }

  async getLastKnownFix() {
    return this.lastFix;
  }

  async getCurrentFix() {
    if (!this.lastFix) throw new Error('current location is unavailable');
    return this.lastFix;
  }

  watchFixes(listener: (fix: LocationFix) => void) {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  async startTracking() {
    this.isTracking = true;
  }

  async stopTracking() {
    this.isTracking = false;
  }
}
