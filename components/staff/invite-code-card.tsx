import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, Card, Column, Row, Typography } from '@/components/design-system';
import { SPACING } from '@/constants/design-tokens';
import { useServices } from '@/contexts/services-context';
import { useMembership } from '@/contexts/session-context';
import { useAction } from '@/hooks/use-action';
import { usePendingAction } from '@/hooks/use-pending-action';
import { useStaffManager } from '@/hooks/use-staff';
import { useSyncStatus } from '@/hooks/use-sync';
import { selectIsOffline } from '@/stores/sync-status-store';

export function InviteCodeCard(): ReactElement {
  const { t } = useTranslation();
  const { shareText } = useServices();
  const { id, name, inviteCode = '' } = useMembership().group;
  const staff = useStaffManager();
  const isOffline = useSyncStatus(selectIsOffline);
  const runShareAction = useAction();
  const { isPending, runAction } = usePendingAction();

  function shareCode(): Promise<boolean> {
    return runShareAction(() =>
      shareText(t('profile.staff.invite.text', { name, code: inviteCode })),
    );
  }

  function renewCode(): Promise<boolean> {
    return runAction(() => staff.renewInviteCode(id), {
      confirmation: {
        title: t('profile.staff.invite.renewTitle'),
        message: t('profile.staff.invite.renewMessage'),
        confirmLabel: t('profile.staff.invite.renewConfirm'),
      },
      successMessage: t('profile.staff.invite.renewed'),
    });
  }

  return (
    <Card tone="brand">
      <Column gap="xs">
        <Typography variant="smallStrong" tone="brand" isCentered>
          {t('auth.group.inviteCode')}
        </Typography>
        <Typography
          selectable
          aria-label={[...inviteCode].join(' ')}
          variant="figure"
          isCentered
          style={styles.code}
        >
          {inviteCode}
        </Typography>
        <Typography variant="small" tone="muted" isCentered>
          {t('profile.staff.invite.hint')}
        </Typography>
      </Column>
      <Row>
        <Button
          isFlexible
          kind="outline"
          size="small"
          icon="refresh"
          label={t('profile.staff.invite.renew')}
          isBusy={isPending}
          isDisabled={isOffline}
          onPress={renewCode}
        />
        <Button
          isFlexible
          size="small"
          icon="share-outline"
          label={t('profile.staff.invite.share')}
          isDisabled={isPending}
          onPress={shareCode}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ code: { letterSpacing: SPACING.sm } });
