import type { ReactElement, ReactNode } from 'react';
import { RefreshControl, View, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { LONG_TITLE_LENGTH, SPACING } from '@/constants/design-tokens';
import { createStyleHook } from '@/contexts/theme-context';
import { useManualSync } from '@/hooks/use-sync';

import { FormScrollView } from './form-scroll-view';
import { Column, Row } from './layout';
import { Typography } from './typography';

/** A bar that pins a screen's main action above the home indicator. */
export function ScreenFooter({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const paddingBottom = Math.max(SPACING.lg, useSafeAreaInsets().bottom + SPACING.sm);
  return <View style={[styles.footer, { paddingBottom }]}>{children}</View>;
}

export function ScrollScreen({
  children,
  footer,
  refreshControl,
}: {
  children: ReactNode;
  footer?: ReactNode;
  refreshControl?: ScrollViewProps['refreshControl'];
}): ReactElement {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <Column isFlexible>
      <FormScrollView
        refreshControl={refreshControl}
        contentContainerStyle={[styles.content, !footer && { paddingBottom: SPACING.lg + bottom }]}
      >
        {children}
      </FormScrollView>
      {footer ? <ScreenFooter>{footer}</ScreenFooter> : null}
    </Column>
  );
}

/** A `ScrollScreen` that syncs on pull to refresh. */
export function RefreshableScreen({
  children,
  footer,
}: {
  children: ReactNode;
  footer?: ReactNode;
}): ReactElement {
  const { isSyncing, runSync } = useManualSync();
  return (
    <ScrollScreen
      footer={footer}
      refreshControl={<RefreshControl refreshing={isSyncing} onRefresh={runSync} />}
    >
      {children}
    </ScrollScreen>
  );
}

/** The first element of a detail screen. `badge` moves below a `title` that needs the width. */
export function DetailHeading({
  title,
  subtitle,
  badge,
}: {
  title: string;
  subtitle?: string | null;
  badge?: ReactNode;
}): ReactElement {
  return (
    <Column gap="xs">
      <Row isSpread isWrapping>
        <Typography
          role="heading"
          variant={title.length > LONG_TITLE_LENGTH ? 'sheetTitle' : 'pageTitle'}
        >
          {title}
        </Typography>
        {badge}
      </Row>
      {subtitle ? (
        <Typography variant="small" tone="muted">
          {subtitle}
        </Typography>
      ) : null}
    </Column>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  content: { padding: SPACING.lg, gap: SPACING.lg },
  footer: {
    padding: SPACING.lg,
    gap: SPACING.sm,
    backgroundColor: colors.surface,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
}));
