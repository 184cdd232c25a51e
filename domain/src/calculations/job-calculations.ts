import type { JobState } from '../records/enums';
import type { Job } from '../records/record-types';

export const PARCEL_STATE_PRIORITY = ['in_progress', 'planned', 'done'] as const;

export type ParcelJobState = (typeof PARCEL_STATE_PRIORITY)[number] | 'none';

/** Returns the state that colours a parcel whose jobs are in `jobStates`. */
export function getParcelJobState(jobStates: JobState[]): ParcelJobState {
  return PARCEL_STATE_PRIORITY.find((state) => jobStates.includes(state)) ?? 'none';
}

export function isJobOpen({ state }: Pick<Job, 'state'>): boolean {
  return state === 'planned' || state === 'in_progress';
}
