import type { MachineType } from '@windrow/domain';

import type { IconName } from '@/components/design-system';

export const MACHINE_ICONS: Record<MachineType, IconName> = {
  baler: 'tractor-variant',
  wrapper: 'paper-roll',
  harvester: 'barley',
  tractor: 'tractor',
  truck: 'truck',
};
