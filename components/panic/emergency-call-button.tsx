import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/design-system';
import { useMembership } from '@/contexts/session-context';
import { useExternalApps } from '@/hooks/use-external-apps';

export function EmergencyCallButton({ isMainAction }: { isMainAction?: boolean }): ReactElement {
  const { t } = useTranslation();
  const { emergencyNumber } = useMembership().group;
  const { callNumber } = useExternalApps();
  return (
    <Button
      kind={isMainAction ? 'danger' : 'dangerTinted'}
      size={isMainAction ? 'extraLarge' : 'large'}
      icon="call"
      label={t('crew.panic.call', { name: emergencyNumber })}
      onPress={() => callNumber(emergencyNumber)}
    />
  );
}
