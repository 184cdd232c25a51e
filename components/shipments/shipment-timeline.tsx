import type { Shipment } from '@windrow/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, Column, Icon, Row, Typography } from '@/components/design-system';
import { RADII } from '@/constants/design-tokens';
import { useFormatter } from '@/contexts/session-context';
import { useTheme } from '@/contexts/theme-context';

const STEPS = [
  { state: 'loaded', icon: 'cube-outline', timeField: 'loadedAt' },
  { state: 'in_transit', icon: 'truck-outline', timeField: 'startedAt' },
  { state: 'delivered', icon: 'checkmark', timeField: 'deliveredAt' },
] as const;

export function ShipmentTimeline({ shipment }: { shipment: Shipment }): ReactElement {
  const { t } = useTranslation();
  const { colors, tones } = useTheme();
  const formatter = useFormatter();

  /** Renders half of the line that leads to the step at `index`. */
  function renderConnector(index: number): ReactElement {
    const step = index > 0 ? STEPS.at(index) : undefined;
    const backgroundColor = step && (shipment[step.timeField] ? tones.brand.solid : colors.border);
    return <View style={[styles.connector, { backgroundColor }]} />;
  }

  return (
    <Card>
      <View style={styles.steps}>
        {STEPS.map(({ state, icon, timeField }, index) => {
          const reachedAt = shipment[timeField];
          return (
            <Column key={state} gap="xs" isFlexible accessible>
              <Row gap="xs">
                {renderConnector(index)}
                <View
                  style={[
                    styles.circle,
                    { backgroundColor: reachedAt ? tones.brand.solid : colors.mutedSurface },
                  ]}
                >
                  <Icon
                    name={icon}
                    size={18}
                    color={reachedAt ? tones.brand.onSolid : colors.softText}
                  />
                </View>
                {renderConnector(index + 1)}
              </Row>
              <Typography variant="smallStrong" tone={reachedAt ? undefined : 'muted'} isCentered>
                {t(`shipments.states.${state}`)}
              </Typography>
              <Typography variant="caption" tone="muted" isCentered>
                {reachedAt
                  ? `${formatter.formatInstantDate(reachedAt)}\n${formatter.formatTime(reachedAt)}`
                  : '–'}
              </Typography>
            </Column>
          );
        })}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  steps: { flexDirection: 'row' },
  connector: { flex: 1, height: 2 },
  circle: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
});
