import type { JobState } from '@windrow/domain';
import { addMinutes, min, subDays, subMinutes } from 'date-fns';
import { randomUUID } from 'node:crypto';

import { CREW } from './demo-catalog';
import type { DemoGroup } from './demo-group';
import { PARCELS, type DemoParcel } from './demo-parcels';
import { getLocalDate, getWorkdayStart, type DemoSeason } from './demo-seasons';
import { getNoise } from './noise';

/** One production log, which fills one truck. */
export interface DemoLoad {
  jobId: string;
  parcel: DemoParcel;
  qty: number;
  loggedAt: Date;
}

const LOG_INTERVAL_MINUTES = 55;

/** The current season's job states by parcel name. Every other job is done. */
const CURRENT_JOB_STATES: Partial<Record<string, JobState>> = {
  'Kuyu başı': 'in_progress',
  'Büyük tarla': 'in_progress',
  Sazlık: 'in_progress',
  Yoncalık: 'in_progress',
  'Uzun tarla': 'planned',
  Kavaklık: 'planned',
  İğdeli: 'planned',
  'Köprü başı': 'planned',
  Armutlu: 'planned',
  'Göl yeri': 'planned',
  Akyer: 'planned',
  'Mera kıyısı': 'cancelled',
};

function getStartTime(season: DemoSeason, state: JobState, parcelIndex: number): Date {
  if (state === 'in_progress') return subMinutes(new Date(), 230 + parcelIndex);
  if (state === 'planned') return getWorkdayStart(1 + (parcelIndex % 5));
  const dayCount = (season.isCurrent ? -1 : season.endDay - 20) - season.startDay - 3;
  // A stride that is coprime with the parcel count spreads each crop over the season.
  const seasonRatio = ((parcelIndex * 7) % PARCELS.length) / PARCELS.length;
  const day = season.startDay + 3 + Math.floor(seasonRatio * dayCount);
  return addMinutes(getWorkdayStart(day), parcelIndex * 3);
}

/** Splits the yield of `parcel` into truck loads. */
function getLoadQuantities({ areaM2, farmer: { crop } }: DemoParcel, seed: number): number[] {
  const totalQty = (areaM2 / 1000) * crop.qtyPerDecare * (1 + 0.15 * getNoise(seed));
  const loadCount = Math.ceil(totalQty / crop.qtyPerLoad);
  return Array.from({ length: loadCount }, (_, index) => {
    const qty = (totalQty / loadCount) * (1 + 0.05 * getNoise(seed + index));
    return Number(qty.toFixed(crop.product.unit === 'tonne' ? 1 : 0));
  });
}

/** Queues one job for each parcel, and returns the loads that the jobs produce. */
export function queueJobs(group: DemoGroup, season: DemoSeason): DemoLoad[] {
  return PARCELS.flatMap((parcel, parcelIndex) => {
    const id = randomUUID();
    const { crop, operator } = parcel.farmer;
    const machineId = operator.machine.id;
    const state = (season.isCurrent && CURRENT_JOB_STATES[parcel.name]) || 'done';
    const startTime = getStartTime(season, state, parcelIndex);
    group.queueMutation(CREW.manager, subDays(min([startTime, new Date()]), 1), 'createJob', {
      id,
      parcelId: parcel.id,
      seasonId: season.idByProductId[crop.product.id],
      machineIds: [machineId],
      operatorIds: [group.getMemberId(operator)],
      plannedDate: getLocalDate(startTime),
    });
    if (state === 'cancelled') group.queueMutation(CREW.manager, startTime, 'cancelJob', { id });
    if (state === 'cancelled' || state === 'planned') return [];

    group.queueMutation(operator, startTime, 'startJob', { id });
    const quantities = getLoadQuantities(parcel, parcelIndex + season.startDay);
    const logCount =
      state === 'done' ? quantities.length : Math.min(3, Math.ceil(quantities.length / 2));
    const loads = quantities.slice(0, logCount).map((qty, index) => {
      const loggedAt = addMinutes(startTime, (index + 1) * LOG_INTERVAL_MINUTES);
      return { jobId: id, parcel, qty, loggedAt };
    });
    for (const { jobId, qty, loggedAt } of loads) {
      const log = { id: randomUUID(), jobId, qty, machineId };
      group.queueMutation(operator, loggedAt, 'logProduction', log);
    }
    if (state === 'done') {
      const finishTime = addMinutes(startTime, logCount * LOG_INTERVAL_MINUTES + 10);
      group.queueMutation(operator, finishTime, 'finishJob', { id });
    }
    return loads;
  });
}
