import { z } from 'zod';

import type { Instant, LatLng } from '../records/record-types';
import { instantSchema, latitudeSchema, longitudeSchema } from './field-schemas';

export const positionReportSchema = z.strictObject({
  lat: latitudeSchema,
  lng: longitudeSchema,
  heading: z.number().min(0).max(360).nullish(),
  speed: z.number().nonnegative().nullish(),
  accuracyM: z.number().nonnegative().nullish(),
  at: instantSchema,
  sentAt: instantSchema,
});
export type PositionReport = z.output<typeof positionReportSchema>;

/** A member's latest fix. */
export interface Position extends LatLng {
  memberId: string;
  /** Degrees clockwise from north. */
  heading: number | null;
  /** Metres per second. */
  speed: number | null;
  accuracyM: number | null;
  at: Instant;
}
