import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useRaisePanic } from '@/hooks/use-panics';

import { HoldButton } from './hold-button';

/** A hold raises a panic, and a tap opens the Panic screen. The parent positions the button. */
export function PanicButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const raisePanic = useRaisePanic((id) => navigation.navigate('PanicDetail', { id }));
  const openPanicScreen = (): void => navigation.navigate('Panic');
  return (
    <HoldButton
      size="small"
      label={t('crew.panic.button')}
      onHoldComplete={raisePanic}
      onTap={openPanicScreen}
      onActivate={openPanicScreen}
    />
  );
}
