import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/design-tokens';

import { Button, type ButtonAction } from './button';
import { Column, Row } from './layout';
import { Typography } from './typography';

interface SectionProps {
  title: string;
  action?: ButtonAction;
  /** Shown when `children` is an empty array. */
  emptyText?: string;
  children?: ReactNode;
}

export function Section({ title, action, emptyText, children }: SectionProps): ReactElement {
  const isEmpty = Array.isArray(children) && children.length === 0;
  return (
    <Column gap="sm">
      <Row isSpread style={action?.onPress && styles.headingWithAction}>
        <Typography role="heading" variant="subheading">
          {title}
        </Typography>
        {action && <Button kind="text" size="small" {...action} />}
      </Row>
      {isEmpty ? (
        <Typography variant="small" tone="muted">
          {emptyText}
        </Typography>
      ) : (
        children
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  // Aligns the button's label with the edge of the content below.
  headingWithAction: { marginRight: -SPACING.lg, marginVertical: -SPACING.sm },
});
