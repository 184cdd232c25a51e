import type { Position } from '@windrow/domain';
import { useTranslation } from 'react-i18next';

import type { IconName } from '@/components/design-system';
import { MACHINE_ICONS } from '@/components/jobs/machine-icons';
import type { Tone } from '@/constants/palettes';
import { useCrew, type CrewMember } from '@/hooks/use-crew';
import { useEventTimeFormat } from '@/hooks/use-event-time';
import { joinDetails } from '@/lib/formatter';

export interface CrewLabel {
  id: string;
  position: Position | undefined;
  name: string;
  status: string;
  icon: IconName;
  tone: Tone;
  accessibilityLabel: string;
}

/** Describes each crew member in the same way for markers and lists. */
export function useCrewLabels(): CrewLabel[] {
  const { t } = useTranslation();
  const formatEventTime = useEventTimeFormat();

  function getStatus({ position, isStale, sharingLocation }: CrewMember): string {
    if (!position) return t(sharingLocation ? 'crew.noPosition' : 'crew.notSharing');
    const time = formatEventTime(position.at);
    return isStale ? t('crew.stale', { time }) : time;
  }

  return useCrew().map((member) => {
    const { id, position, machine, isStale } = member;
    const name = member.displayName ?? t('common.formerMember');
    const status = getStatus(member);
    return {
      id,
      position,
      name,
      status,
      icon: machine ? MACHINE_ICONS[machine.type] : 'person',
      tone: position && !isStale ? 'brand' : 'neutral',
      accessibilityLabel: joinDetails(name, machine?.name, status),
    };
  });
}
