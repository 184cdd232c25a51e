import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { SPACING } from '@/constants/design-tokens';
import type { Tone } from '@/constants/palettes';
import { useTheme } from '@/contexts/theme-context';

import { Button, type ButtonAction } from './button';
import { IconTile, type IconName } from './icon';
import { Column } from './layout';
import { Typography } from './typography';

export interface MessageViewProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message?: string;
  action?: ButtonAction;
}

/** An empty, error or other state that takes the place of a screen's content. */
export function MessageView({
  icon,
  tone,
  title,
  message,
  action,
}: MessageViewProps): ReactElement {
  return (
    <Column gap="lg" style={styles.container}>
      <IconTile name={icon} tone={tone} size={72} isRound />
      <Column gap="sm" style={styles.text}>
        <Typography role="heading" variant="heading" isCentered>
          {title}
        </Typography>
        {message ? (
          <Typography variant="small" tone="muted" isCentered>
            {message}
          </Typography>
        ) : null}
      </Column>
      {action && <Button {...action} />}
    </Column>
  );
}

export function LoadingView(): ReactElement {
  const { t } = useTranslation();
  return (
    <Column style={styles.container}>
      <ActivityIndicator
        aria-label={t('common.loading')}
        size="large"
        color={useTheme().tones.brand.text}
      />
    </Column>
  );
}

interface QueryViewProps<Data> {
  result: UseQueryResult<Data | null>;
  children(data: Data): ReactNode;
}

/** Renders the loading, error and not-found states of a query, and `children` once it has data. */
export function QueryView<Data>({ result, children }: QueryViewProps<Data>): ReactNode {
  const { t } = useTranslation();
  if (result.isError) {
    return (
      <MessageView
        icon="alert-circle-outline"
        tone="danger"
        title={t('common.loadFailed')}
        message={t('errors.unexpected')}
        action={{ label: t('common.tryAgain'), onPress: result.refetch }}
      />
    );
  }
  if (result.data === undefined) return <LoadingView />;
  if (result.data === null) {
    return (
      <MessageView icon="help-circle-outline" tone="neutral" title={t('errors.byCode.not_found')} />
    );
  }
  return children(result.data);
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', paddingHorizontal: SPACING.xl, paddingVertical: SPACING.xxxl },
  text: { maxWidth: 300 },
});
