import type { JobState, ShipmentState } from '@windrow/domain';

import type { Tone } from './palettes';

export const JOB_STATE_TONES: Record<JobState, Tone> = {
  planned: 'warning',
  in_progress: 'info',
  done: 'success',
  cancelled: 'danger',
};

export const SHIPMENT_STATE_TONES: Record<ShipmentState | 'reversed', Tone> = {
  loaded: 'warning',
  in_transit: 'info',
  delivered: 'success',
  cancelled: 'danger',
  reversed: 'danger',
};
