import {
  canWorkOnJob,
  containsPoint,
  getBounds,
  getPolygonBounds,
  intersectsBounds,
  isJobOpen,
  type Job,
  type LatLng,
  type Member,
  type Parcel,
} from '@windrow/domain';

import type { LocationFix } from '../location/location-provider';

/** A less accurate fix could name a neighbour, and production would be logged on the wrong job. */
const MAX_FIX_ERROR_M = 50;

/** Where parcels overlap, returns the smallest, which could otherwise be unreachable. */
export function findParcelAt<Item extends Parcel>(
  parcels: Item[],
  point: LatLng,
): Item | undefined {
  const pointBounds = getBounds([[point.lng, point.lat]]);
  return parcels
    .filter(
      ({ geometry }) =>
        intersectsBounds(getPolygonBounds(geometry), pointBounds) && containsPoint(geometry, point),
    )
    .sort((first, second) => first.areaM2 - second.areaM2)[0];
}

export function findCurrentParcel(parcels: Parcel[], fix: LocationFix | null): Parcel | undefined {
  return fix && (fix.accuracyM ?? 0) <= MAX_FIX_ERROR_M ? findParcelAt(parcels, fix) : undefined;
}

/** Returns the started job that `member` may work on, else the planned one, unless there are several. */
export function selectShortcutJob(jobs: Job[], member: Member): Job | undefined {
  const openJobs = jobs.filter((job) => isJobOpen(job) && canWorkOnJob(member, job));
  const startedJobs = openJobs.filter(({ state }) => state === 'in_progress');
  const candidates = startedJobs.length > 0 ? startedJobs : openJobs;
  return candidates.length === 1 ? candidates[0] : undefined;
}

/** Returns the first open job, unless several are started and it could be the wrong one to log on. */
export function selectNextJob<Item extends Job>(orderedJobs: Item[]): Item | undefined {
  const startedJobs = orderedJobs.filter(({ state }) => state === 'in_progress');
  return startedJobs.length > 1 ? undefined : orderedJobs.find(isJobOpen);
}
