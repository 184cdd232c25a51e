import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import {
  Card,
  Column,
  DetailLines,
  Icon,
  Row,
  Touchable,
  Typography,
  type IconName,
} from '@/components/design-system';
import { LONG_TITLE_LENGTH } from '@/constants/design-tokens';
import type { Tone } from '@/constants/palettes';

interface AmountRowProps {
  icon: IconName;
  title: string;
  amountText?: string;
  tone?: Tone | 'muted';
  badge?: ReactNode;
  /** Full-width lines under the title. Empty ones are skipped. */
  details: (string | null | undefined | false)[];
  dateText: string;
  /** Shown opposite the date. */
  caption?: string;
  onPress?: () => void;
}

/** A dated amount of money or stock. An `amountText` that does not fit wraps under `title`. */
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
        <Row isSpread isWrapping gap="xs">
          <Row style={[styles.title, title.length > LONG_TITLE_LENGTH && styles.longTitle]}>
            <Icon name={icon} size={18} />
            <Typography variant="bodyStrong">{title}</Typography>
          </Row>
          <Typography variant="bodyStrong" tone={tone} style={styles.amount}>
            {amountText}
          </Typography>
        </Row>
        {badge ? <Row>{badge}</Row> : null}
        <DetailLines details={details} />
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

const styles = StyleSheet.create({
  title: { flexGrow: 1, flexBasis: '45%' },
  longTitle: { flexBasis: '100%' },
  amount: { marginLeft: 'auto' },
});
