import { useCallback, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmationContext, type ConfirmationRequest } from '@/contexts/feedback-context';

import { BottomSheet } from './bottom-sheet';
import { Button } from './button';
import { Typography } from './typography';

interface PendingConfirmation extends ConfirmationRequest {
  resolve(isConfirmed: boolean): void;
}

export function ConfirmationProvider({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const [queue, setQueue] = useState<PendingConfirmation[]>([]);
  const requestConfirmation = useCallback(
    (request: ConfirmationRequest) =>
      new Promise<boolean>((resolve) =>
        setQueue((pending) => [...pending, { ...request, resolve }]),
      ),
    [],
  );
  const current = queue.at(0);

  function submitAnswer(isConfirmed: boolean): void {
    setQueue((pending) => pending.filter((confirmation) => confirmation !== current));
    current?.resolve(isConfirmed);
  }

  return (
    <ConfirmationContext value={requestConfirmation}>
      {children}
      {current && (
        <BottomSheet
          title={current.title}
          onClose={() => submitAnswer(false)}
          footer={
            <>
              <Button
                size="large"
                kind={current.isDestructive ? 'danger' : 'primary'}
                label={current.confirmLabel}
                onPress={() => submitAnswer(true)}
              />
              <Button
                kind="text"
                label={current.cancelLabel ?? t('common.goBack')}
                onPress={() => submitAnswer(false)}
              />
            </>
          }
        >
          {current.message ? <Typography tone="muted">{current.message}</Typography> : null}
        </BottomSheet>
      )}
    </ConfirmationContext>
  );
}
