import type { ReactElement } from 'react';

import { Card, Column, Typography } from '@/components/design-system';
import type { Tone } from '@/constants/palettes';

interface NetResultCardProps {
  label: string;
  value: string;
  caption?: string;
  tone: Tone;
  accessibilityLabel?: string;
}

/** The main figure of an account or a report. */
export function NetResultCard({
  label,
  value,
  caption,
  tone,
  accessibilityLabel,
}: NetResultCardProps): ReactElement {
  return (
    <Card tone={tone}>
      <Column accessible aria-label={accessibilityLabel}>
        <Typography variant="smallStrong" tone={tone}>
          {label}
        </Typography>
        <Typography variant="figure" tone={tone} numberOfLines={1} adjustsFontSizeToFit>
          {value}
        </Typography>
        {caption ? (
          <Typography variant="small" tone={tone}>
            {caption}
          </Typography>
        ) : null}
      </Column>
    </Card>
  );
}
