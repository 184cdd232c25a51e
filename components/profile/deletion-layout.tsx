import { normalizeSearchText } from '@windrow/domain';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Column,
  DetailHeading,
  ScrollScreen,
  TextBox,
  Typography,
  type ButtonAction,
} from '@/components/design-system';
import { useSyncStatus } from '@/hooks/use-sync';
import { selectIsOffline } from '@/stores/sync-status-store';

import { ConnectionNotice } from './connection-notice';

interface DeletionLayoutProps {
  title: string;
  /** When set, the action is disabled until the user types this name. */
  confirmationName?: string;
  action: ButtonAction;
  isPending: boolean;
  children: ReactNode;
}

/** The frame of a screen that deletes something permanently. */
export function DeletionLayout({
  title,
  confirmationName,
  action,
  isPending,
  children,
}: DeletionLayoutProps): ReactElement {
  const { t } = useTranslation();
  const isOffline = useSyncStatus(selectIsOffline);
  const [typedName, setTypedName] = useState('');
  const nameLabel = t('profile.groupDeletion.nameLabel', { name: confirmationName });
  const isConfirmed =
    !confirmationName ||
    (typedName !== '' && normalizeSearchText(typedName) === normalizeSearchText(confirmationName));
  return (
    <ScrollScreen
      footer={
        <>
          {confirmationName ? (
            <Column gap="xs">
              <Typography variant="smallStrong">{nameLabel}</Typography>
              <TextBox
                aria-label={nameLabel}
                autoComplete="off"
                autoCorrect={false}
                value={typedName}
                onChangeText={setTypedName}
              />
            </Column>
          ) : null}
          <Button
            {...action}
            kind="danger"
            size="large"
            isBusy={isPending}
            isDisabled={isOffline || !isConfirmed}
          />
        </>
      }
    >
      <ConnectionNotice />
      <DetailHeading title={title} subtitle={t('profile.deletion.irreversible')} />
      {children}
    </ScrollScreen>
  );
}
