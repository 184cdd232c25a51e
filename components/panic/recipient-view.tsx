import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Button,
  DetailHeading,
  Notice,
  RefreshableScreen,
  StatusBadge,
} from '@/components/design-system';
import { DirectionsButton } from '@/components/map/directions-button';
import { FieldMap } from '@/components/map/field-map';
import { getViewportAroundPoint } from '@/components/map/point-viewport';
import { RADII } from '@/constants/design-tokens';
import { useFormatter } from '@/contexts/session-context';
import { usePositionPolling, useSharedPosition } from '@/hooks/use-crew';
import { useEventTimeFormat } from '@/hooks/use-event-time';
import { useExternalApps } from '@/hooks/use-external-apps';
import { useMemberNames } from '@/hooks/use-members';
import { usePanicAcknowledgement } from '@/hooks/use-panics';
import { useRecord } from '@/hooks/use-records';
import { joinDetails } from '@/lib/formatter';
import type { PanicItem } from '@/services/database/queries/panic-queries';

import { CoordinatesCard } from './coordinates-card';
import { EmergencyCallButton } from './emergency-call-button';
import { PanicResponse, ResolvePanicButton } from './panic-response';
import { usePanicMarkerBuilder } from './use-panic-markers';

export function RecipientView({ panic }: { panic: PanicItem }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const formatEventTime = useEventTimeFormat();
  const { callNumber } = useExternalApps();
  const buildMarker = usePanicMarkerBuilder();
  const name = useMemberNames()(panic.memberId);
  const phone = useRecord('members', panic.memberId).data?.phone;
  usePanicAcknowledgement(panic);
  usePositionPolling();
  const sharedPosition = useSharedPosition(panic.memberId);
  const fallbackFix = panic.coordinate || panic.resolvedAt ? undefined : sharedPosition;
  const coordinate = fallbackFix ?? panic.coordinate;
  const { accuracyM } = fallbackFix ?? panic;
  const at = fallbackFix?.at ?? panic.fieldEdits.lat?.occurredAt ?? panic.at;

  return (
    <RefreshableScreen
      footer={
        <>
          {phone ? (
            <Button
              kind="danger"
              size="large"
              icon="call"
              label={t('crew.panic.call', { name })}
              onPress={() => callNumber(phone)}
            />
          ) : (
            <EmergencyCallButton />
          )}
          {coordinate && <DirectionsButton kind="outline" destination={coordinate} />}
        </>
      }
    >
      <DetailHeading
        title={name}
        subtitle={joinDetails(formatter.formatDateTime(panic.at), phone ?? t('crew.panic.noPhone'))}
        badge={
          panic.resolvedAt ? (
            <StatusBadge tone="success" label={t('crew.panic.resolved')} />
          ) : (
            <StatusBadge tone="danger" label={t('crew.panic.needsHelp')} />
          )
        }
      />
      {coordinate ? (
        <>
          <View style={styles.map}>
            <FieldMap
              key={at}
              initialBounds={getViewportAroundPoint(coordinate)}
              polygons={[]}
              markers={[buildMarker(panic, coordinate)]}
              isInteractive={false}
            />
          </View>
          <CoordinatesCard
            title={t('crew.panic.positionAt', { time: formatEventTime(at) })}
            coordinate={coordinate}
            accuracyM={accuracyM}
          />
        </>
      ) : (
        <Notice tone="warning" text={t('crew.panic.withoutPosition')} />
      )}
      <PanicResponse panic={panic} />
      {phone ? <EmergencyCallButton /> : null}
      <ResolvePanicButton panic={panic} />
    </RefreshableScreen>
  );
}

const styles = StyleSheet.create({
  map: { height: 200, overflow: 'hidden', borderRadius: RADII.card },
});
