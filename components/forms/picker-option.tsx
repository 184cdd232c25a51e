import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import {
  Column,
  DetailLines,
  Icon,
  Row,
  Typography,
  type IconName,
} from '@/components/design-system';
import { SPACING } from '@/constants/design-tokens';
import { useTheme } from '@/contexts/theme-context';

export interface PickerOption {
  id: string;
  label: string;
  detail?: string | null;
}

export function getOptionLabel({ label, detail }: PickerOption): string {
  return detail ? `${label}, ${detail}` : label;
}

export function PickerOptionContent({
  option,
  icon,
}: {
  option: PickerOption;
  icon: IconName;
}): ReactElement {
  return (
    <Row gap="md" style={styles.option}>
      <Icon name={icon} size={24} color={useTheme().tones.brand.text} />
      <Column isFlexible>
        <Typography variant="bodyStrong">{option.label}</Typography>
        <DetailLines details={[option.detail]} />
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  option: { minHeight: 56, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
});
