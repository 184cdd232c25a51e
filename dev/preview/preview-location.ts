import type {
  LocationAccess,
  LocationFix,
  LocationProvider,
} from '@/services/location/location-provider';
import { TRACKING_INTERVAL_MS } from '@/services/location/position-rules';

const ACCESS_KEY = 'location-access';
const CENTER = { lat: 37.601, lng: 32.813 };
const RADIUS_DEGREES = 0.001;
const LAP_DURATION_MS = 240_000;
const WATCH_INTERVAL_MS = 3_000;
/** Keeps the members of two browser tabs apart. */
const START_ANGLE = Math.random() * 2 * Math.PI;

/** A tractor that drives in a circle. */
function getScriptedFix(): LocationFix {
  const angle = START_ANGLE + (2 * Math.PI * Date.now()) / LAP_DURATION_MS;
  return {
    lat: CENTER.lat + RADIUS_DEGREES * Math.sin(angle),
    lng: CENTER.lng + RADIUS_DEGREES * Math.cos(angle),
    heading: null,
    speed: null,
    accuracyM: 5,
    at: new Date().toISOString(),
  };
}

function emitFixes(listener: (fix: LocationFix) => void, intervalMs: number): () => void {
  listener(getScriptedFix());
  const timer = setInterval(() => listener(getScriptedFix()), intervalMs);
  return () => clearInterval(timer);
}

export function createPreviewLocation(onTrackedFix: (fix: LocationFix) => void): LocationProvider {
  let stopEmitting: (() => void) | undefined;
  const getAccess = async (): Promise<LocationAccess> =>
    (localStorage.getItem(ACCESS_KEY) as LocationAccess | null) ?? 'undetermined';
  return {
    getAccess,
    canRequestAccess: async () => (await getAccess()) === 'undetermined',
    async requestAccess() {
      if ((await getAccess()) === 'undetermined') localStorage.setItem(ACCESS_KEY, 'precise');
      return getAccess();
    },
    getLastKnownFix: async () => ((await getAccess()) === 'precise' ? getScriptedFix() : null),
    getCurrentFix: async () => getScriptedFix(),
    watchFixes: (listener) => emitFixes(listener, WATCH_INTERVAL_MS),
    async startTracking() {
      stopEmitting?.();
      stopEmitting = emitFixes(onTrackedFix, TRACKING_INTERVAL_MS);
    },
    stopTracking: async () => stopEmitting?.(),
  };
}
