import type { ReactElement } from 'react';

import { RADII, SPACING } from '@/constants/design-tokens';
import type { Tone } from '@/constants/palettes';
import { createStyleHook } from '@/contexts/theme-context';

import { IconTile, type IconName } from './icon';
import { Column, Row } from './layout';
import { Touchable } from './touchable';
import { Typography } from './typography';

interface FigureTileProps {
  icon: IconName;
  label: string;
  value: string;
  caption?: string | null;
  tone?: Tone;
  onPress?: () => void;
}

/** A labelled figure. In a wrapping `Row`, two share a line unless a value needs more width. */
export function FigureTile({
  icon,
  label,
  value,
  caption,
  tone,
  onPress,
}: FigureTileProps): ReactElement {
  const styles = useStyles();
  const frameProps = {
    style: styles.tile,
    'aria-label': [label, value, caption].filter(Boolean).join(' '),
  };
  const content = (
    <>
      <Row>
        <IconTile name={icon} tone={tone} size={30} />
        <Typography variant="caption" tone="muted">
          {label}
        </Typography>
      </Row>
      <Typography variant="heading" tone={tone}>
        {value}
      </Typography>
      {caption ? (
        <Typography variant="caption" tone="muted">
          {caption}
        </Typography>
      ) : null}
    </>
  );
  return onPress ? (
    <Touchable {...frameProps} onPress={onPress}>
      {content}
    </Touchable>
  ) : (
    <Column accessible {...frameProps}>
      {content}
    </Column>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  tile: {
    flexGrow: 1,
    minWidth: '48%',
    alignSelf: 'stretch',
    gap: SPACING.xs,
    padding: SPACING.md,
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderRadius: RADII.card,
    borderWidth: 1,
  },
}));
