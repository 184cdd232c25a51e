import type { ReactElement, ReactNode } from 'react';

import {
  Card,
  Column,
  Icon,
  Row,
  Touchable,
  Typography,
  type IconName,
} from '@/components/design-system';
import type { Tone } from '@/constants/palettes';

interface AmountRowProps {
  icon: IconName;
  title: string;
  amountText: string;
  tone?: Tone | 'muted';
  badge?: ReactNode;
  /** Full-width lines under the title. Empty ones are skipped. */
  details: (string | null | false)[];
  dateText: string;
  /** Shown opposite the date. */
  caption?: string;
  onPress: (() => void) | undefined;
}

export function AmountRow({
  icon,
  title,
  amountText,
  tone,
  badge,
  details,
  dateText,
  caption,
  onPress,
}: AmountRowProps): ReactElement {
  const card = (
    <Card>
      <Column gap="xs">
        <Row>
          <Icon name={icon} size={18} />
          <Column isFlexible>
            <Typography variant="bodyStrong" numberOfLines={2}>
              {title}
            </Typography>
          </Column>
          <Typography variant="bodyStrong" tone={tone}>
            {amountText}
          </Typography>
        </Row>
        {badge ? <Row>{badge}</Row> : null}
        {details.filter(Boolean).map((line, index) => (
          <Typography key={index} variant="small" tone="muted">
            {line}
          </Typography>
        ))}
        <Row isSpread isWrapping>
          <Typography variant="caption" tone="muted">
            {dateText}
          </Typography>
          <Typography variant="caption" tone="muted">
            {caption}
          </Typography>
        </Row>
      </Column>
    </Card>
  );
  return onPress ? <Touchable onPress={onPress}>{card}</Touchable> : card;
}
