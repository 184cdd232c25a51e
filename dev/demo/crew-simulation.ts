import {
  createLocalProjection,
  getBoundsCenter,
  getPolygonBounds,
  type Polygon,
  type PositionReport,
} from '@windrow/domain';
import type { AxiosInstance } from 'axios';
import { setTimeout } from 'node:timers/promises';

import type { ApiUser } from '../api-user';
import { SIMULATED_MEMBERS, type DemoMember } from './demo-catalog';
import { signInMember } from './demo-group';

const REPORT_INTERVAL_MS = 15_000;
const SPEED_M_PER_S = 2.2;
/** The size of each lap, relative to the parcel's boundary. */
const LAP_SCALES = [0.85, 0.7, 0.55, 0.4, 0.25];

/** Returns the position on laps of `geometry`. It depends only on `time`, so a restart resumes it. */
function buildReport(geometry: Polygon, time: Date): PositionReport {
  const center = getBoundsCenter(getPolygonBounds(geometry));
  const { projectVertex, unprojectPoint } = createLocalProjection([center.lng, center.lat]);
  const ring = geometry.coordinates[0].slice(1).map(projectVertex);
  const points = LAP_SCALES.flatMap((scale) =>
    ring.map(({ x, y }) => ({ x: x * scale, y: y * scale })),
  );
  const segments = points.map((start, index) => {
    const end = points[(index + 1) % points.length];
    const [deltaX, deltaY] = [end.x - start.x, end.y - start.y];
    return { start, lengthM: Math.hypot(deltaX, deltaY), bearing: Math.atan2(deltaX, deltaY) };
  });

  const pathLengthM = segments.reduce((sum, { lengthM }) => sum + lengthM, 0);
  let offsetM = ((time.getTime() / 1000) * SPEED_M_PER_S) % pathLengthM;
  let index = 0;
  while (offsetM > segments[index].lengthM) offsetM -= segments[index++].lengthM;
  const { start, bearing } = segments[index];
  const [lng, lat] = unprojectPoint({
    x: start.x + offsetM * Math.sin(bearing),
    y: start.y + offsetM * Math.cos(bearing),
  });
  const heading = ((bearing * 180) / Math.PI + 360) % 360;
  const at = time.toISOString();
  return { lat, lng, heading, speed: SPEED_M_PER_S, accuracyM: 5, at, sentAt: at };
}

/** Reports a position in the parcel of the user's job in progress, if there is one. */
async function reportPosition(user: ApiUser): Promise<void> {
  const job = (await user.listRecords('jobs')).find(
    ({ state, operatorIds }) => state === 'in_progress' && operatorIds.includes(user.member.id),
  );
  if (!job) return;
  const { geometry } = await user.getRecord('parcels', job.parcelId);
  await user.requestBody('POST', '/positions', buildReport(geometry, new Date()));
}

async function simulateMember(
  httpClient: AxiosInstance,
  member: DemoMember,
  signal: AbortSignal,
): Promise<void> {
  const user = await signInMember(httpClient, member);
  while (user && !signal.aborted) {
    await reportPosition(user).catch(async (error: { code?: string }) => {
      if (error.code !== 'invalid_token') throw error;
      const { refreshToken } = user.tokens;
      user.tokens = await user.requestBody('POST', '/auth/refresh', { refreshToken });
      await reportPosition(user);
    });
    await setTimeout(REPORT_INTERVAL_MS, undefined, { signal });
  }
}

/** Moves `SIMULATED_MEMBERS` until `signal` aborts. A failure stops only the member concerned. */
export async function simulateCrew(httpClient: AxiosInstance, signal: AbortSignal): Promise<void> {
  await Promise.all(
    SIMULATED_MEMBERS.map((member) =>
      simulateMember(httpClient, member, signal).catch((error: Error) => {
        if (!signal.aborted) console.warn(`Simulation of ${member.email} ended: ${error.message}`);
      }),
    ),
  );
}
