import { canResolvePanic } from '@windrow/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, RowGroup, ValueRow } from '@/components/design-system';
import { useMembership } from '@/contexts/session-context';
import { useEventTimeFormat } from '@/hooks/use-event-time';
import { useMemberNames } from '@/hooks/use-members';
import { useMutationAction } from '@/hooks/use-mutations';
import { joinDetails } from '@/lib/formatter';
import type { PanicItem } from '@/services/database/queries/panic-queries';

/** Who has seen and who has resolved `panic`. */
export function PanicResponse({ panic }: { panic: PanicItem }): ReactElement {
  const { t } = useTranslation();
  const getMemberName = useMemberNames();
  const formatEventTime = useEventTimeFormat();
  const { acknowledgedMemberIds, resolvedBy, resolvedAt } = panic;
  return (
    <RowGroup>
      <ValueRow
        label={t('crew.panic.seenBy')}
        value={acknowledgedMemberIds.map(getMemberName).join(', ') || t('crew.panic.seenByNobody')}
      />
      {resolvedBy && resolvedAt && (
        <ValueRow
          label={t('crew.panic.resolvedBy')}
          value={joinDetails(getMemberName(resolvedBy), formatEventTime(resolvedAt))}
        />
      )}
    </RowGroup>
  );
}

export function ResolvePanicButton({ panic }: { panic: PanicItem }): ReactElement | null {
  const { t } = useTranslation();
  const { member } = useMembership();
  const runMutation = useMutationAction();
  if (panic.resolvedAt || !canResolvePanic(member, panic)) return null;

  const label = t('crew.panic.resolve');
  const confirmation = {
    title: t('crew.panic.resolveTitle'),
    message: t('crew.panic.resolveMessage'),
    confirmLabel: label,
  };
  return (
    <Button
      kind="outline"
      icon="checkmark-circle-outline"
      label={label}
      onPress={() => runMutation('resolvePanic', { id: panic.id }, { confirmation })}
    />
  );
}
