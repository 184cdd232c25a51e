import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, DetailHeading, Notice, ScrollScreen } from '@/components/design-system';
import { CoordinatesCard } from '@/components/panic/coordinates-card';
import { EmergencyCallButton } from '@/components/panic/emergency-call-button';
import { FindPositionButton } from '@/components/panic/find-position-button';
import { HoldButton } from '@/components/panic/hold-button';
import { useToast } from '@/contexts/feedback-context';
import type { ScreenProps } from '@/hooks/use-app-navigation';
import { useOwnPosition } from '@/hooks/use-own-position';
import { useRaisePanic } from '@/hooks/use-panics';

export function PanicScreen({ navigation }: ScreenProps<'Panic'>): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const fix = useOwnPosition();
  const raisePanic = useRaisePanic((id) => navigation.replace('PanicDetail', { id }));
  const confirmation = {
    title: t('crew.panic.confirmTitle'),
    confirmLabel: t('crew.panic.confirm'),
    isDestructive: true,
  };

  // The button is outside the scroll view, where an unsteady finger would cancel the hold.
  const footer = (
    <Column gap="lg">
      <Column style={{ alignItems: 'center' }}>
        <HoldButton
          size="large"
          label={t('crew.panic.alertCrew')}
          onHoldComplete={raisePanic}
          onTap={() => showToast(t('crew.panic.keepHolding'), 'brand')}
          onActivate={() => raisePanic({ confirmation })}
        />
      </Column>
      <EmergencyCallButton />
    </Column>
  );

  return (
    <ScrollScreen footer={footer}>
      <DetailHeading title={t('crew.panic.holdTitle')} subtitle={t('crew.panic.holdMessage')} />
      {fix ? (
        <CoordinatesCard
          title={t('crew.ownPosition.title')}
          coordinate={fix}
          accuracyM={fix.accuracyM}
        />
      ) : (
        <>
          <Notice tone="warning" text={t('crew.panic.noFixYet')} />
          <FindPositionButton />
        </>
      )}
    </ScrollScreen>
  );
}
