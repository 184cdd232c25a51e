import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Column, IconTile, Row, Typography, type IconName } from '@/components/design-system';
import { SPACING } from '@/constants/design-tokens';
import { useMembership } from '@/contexts/session-context';
import { createStyleHook } from '@/contexts/theme-context';

import { StatusButtons } from './status-buttons';

/** `isFollowedByControls` omits the bottom border, which the search bar and filters then provide. */
export function TabHeader({
  icon,
  title,
  isFollowedByControls,
}: {
  icon: IconName;
  title: string;
  isFollowedByControls?: boolean;
}): ReactElement {
  const styles = useStyles();
  const { group } = useMembership();
  const { top } = useSafeAreaInsets();
  return (
    <Row
      gap="md"
      style={[
        styles.header,
        { paddingTop: top + SPACING.sm, borderBottomWidth: isFollowedByControls ? 0 : 1 },
      ]}
    >
      <IconTile name={icon} />
      <Column isFlexible>
        <Typography
          role="heading"
          variant="pageTitle"
          numberOfLines={1}
          maxFontSizeMultiplier={1.15}
        >
          {title}
        </Typography>
        <Typography variant="caption" tone="muted" numberOfLines={1}>
          {group.name}
        </Typography>
      </Column>
      <StatusButtons />
    </Row>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  header: {
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.sm,
    paddingBottom: SPACING.sm,
    backgroundColor: colors.surface,
    borderColor: colors.border,
  },
}));
