import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  DetailHeading,
  Notice,
  RefreshableScreen,
  StatusBadge,
} from '@/components/design-system';
import { useFormatter, useMembership } from '@/contexts/session-context';
import { useExternalApps } from '@/hooks/use-external-apps';
import { useLocationSharing } from '@/hooks/use-location-sharing';
import { useMembers } from '@/hooks/use-members';
import { useOwnPosition } from '@/hooks/use-own-position';
import { usePanicLocation } from '@/hooks/use-panics';
import { formatCoordinates } from '@/lib/coordinates';
import type { PanicItem } from '@/services/database/queries/panic-queries';

import { CoordinatesCard } from './coordinates-card';
import { EmergencyCallButton } from './emergency-call-button';
import { FindPositionButton } from './find-position-button';
import { PanicResponse, ResolvePanicButton } from './panic-response';

const STATUS_TONES = { notSent: 'warning', sent: 'info', resolved: 'success' } as const;

/** Offers location sharing, because `RecipientView` falls back to the sender's shared position. */
function MissingPositionNotice(): ReactElement {
  const { t } = useTranslation();
  const { isOn, setSharing } = useLocationSharing();
  return (
    <>
      <Notice tone="warning" text={t('crew.panic.ownWithoutPosition')} />
      {!isOn && (
        <Button
          icon="navigate-circle-outline"
          label={t('crew.panic.sharePosition')}
          onPress={() => setSharing(true)}
        />
      )}
    </>
  );
}

export function SenderView({ panic }: { panic: PanicItem }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { member } = useMembership();
  const { composeSms } = useExternalApps();
  const owner = useMembers().find(
    ({ id, role, status }) => role === 'owner' && status === 'active' && id !== member.id,
  );
  // A caller needs the current position, which can also arrive after the panic was queued.
  const currentFix = useOwnPosition();
  const fix = panic.resolvedAt ? null : currentFix;
  usePanicLocation(panic, fix);
  const coordinate = fix ?? panic.coordinate;
  const deliveryStatus = panic.isSent ? 'sent' : 'notSent';
  const status = panic.resolvedAt ? 'resolved' : deliveryStatus;
  const name = member.displayName;
  const smsBody = coordinate
    ? t('crew.panic.smsWithPosition', { name, coordinates: formatCoordinates(coordinate) })
    : t('crew.panic.sms', { name });

  return (
    <RefreshableScreen
      footer={
        !panic.resolvedAt && (
          <>
            <EmergencyCallButton isMainAction />
            <Button
              kind="outline"
              icon="chatbubble-outline"
              label={
                owner?.phone
                  ? t('crew.panic.textOwner', { name: owner.displayName })
                  : t('crew.panic.textAnyone')
              }
              onPress={() => composeSms(owner?.phone ?? '', smsBody)}
            />
          </>
        )
      }
    >
      <DetailHeading
        title={t('crew.panic.ownTitle')}
        subtitle={formatter.formatDateTime(panic.at)}
        badge={<StatusBadge label={t(`crew.panic.${status}`)} tone={STATUS_TONES[status]} />}
      />
      {status !== 'resolved' && panic.acknowledgedMemberIds.length === 0 && (
        <Notice tone={STATUS_TONES[status]} text={t(`crew.panic.${status}Hint`)} />
      )}
      {coordinate && (
        <CoordinatesCard
          title={t('crew.ownPosition.title')}
          coordinate={coordinate}
          accuracyM={(fix ?? panic).accuracyM}
        />
      )}
      {!panic.coordinate && !panic.resolvedAt && <MissingPositionNotice />}
      {!coordinate && !panic.resolvedAt && <FindPositionButton />}
      <PanicResponse panic={panic} />
      <ResolvePanicButton panic={panic} />
    </RefreshableScreen>
  );
}
