import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/design-system';
import { useOwnPositionRequest } from '@/hooks/use-own-position';
import { usePendingAction } from '@/hooks/use-pending-action';

export function FindPositionButton(): ReactElement {
  const { t } = useTranslation();
  const { isPending, runAction } = usePendingAction();
  const requestPosition = useOwnPositionRequest();
  return (
    <Button
      kind="tinted"
      icon="locate"
      label={t('crew.ownPosition.find')}
      isBusy={isPending}
      onPress={() => runAction(requestPosition)}
    />
  );
}
