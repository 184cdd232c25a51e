import { useRef, useState, type ReactElement } from 'react';
import { ScrollView, View, type ViewStyle } from 'react-native';

import { Card, Column, Row, Touchable, Typography } from '@/components/design-system';
import { RADII, SPACING, TOUCH_TARGET_SIZE } from '@/constants/design-tokens';
import { createStyleHook, useTheme } from '@/contexts/theme-context';
import { joinDetails } from '@/lib/formatter';
import type { ChartCategory, ReportChart } from '@/services/reports/report-types';
import { createChartScale } from '@/services/reports/report-values';

const SERIES_TONES = ['brand', 'accent'] as const;
const BAR_THICKNESS = 10;
const MIN_BAR_LENGTH = 2;
const MAX_COLUMN_HEIGHT = 80;

interface ChartProps {
  chart: ReportChart;
}

function describeCategory({ label, bars }: ChartCategory, { seriesNames }: ReportChart): string {
  return joinDetails(
    label,
    ...bars.map(({ text }, index) => (seriesNames ? `${seriesNames[index]} ${text}` : text)),
  );
}

function Bar({
  seriesIndex,
  width = BAR_THICKNESS,
  height = BAR_THICKNESS,
}: { seriesIndex: number } & Pick<ViewStyle, 'width' | 'height'>): ReactElement {
  const backgroundColor = useTheme().tones[SERIES_TONES[seriesIndex]].solid;
  return <View style={[useStyles().bar, { backgroundColor, width, height }]} />;
}

function HorizontalBars({ chart }: ChartProps): ReactElement[] {
  const styles = useStyles();
  const getLength = createChartScale(chart);
  return chart.categories.map((category, categoryIndex) => (
    <Column key={categoryIndex} gap="xs" accessible aria-label={describeCategory(category, chart)}>
      <Row isSpread isWrapping gap="xs">
        <Typography variant="small">{category.label}</Typography>
        <Typography variant="smallStrong">
          {category.bars.map(({ text }) => text).join(' / ')}
        </Typography>
      </Row>
      {category.bars.map(({ value }, index) => (
        <View key={index} style={styles.track}>
          <Bar seriesIndex={index} width={`${getLength(value) * 100}%`} />
        </View>
      ))}
    </Column>
  ));
}

/** Pressing a column shows its figures. The latest is selected and in view at first. */
function VerticalBars({ chart }: ChartProps): ReactElement {
  const styles = useStyles();
  const scrollViewRef = useRef<ScrollView>(null);
  const [selectedLabel, setSelectedLabel] = useState<string>();
  const { categories } = chart;
  const selectedCategory =
    categories.find(({ label }) => label === selectedLabel) ?? categories[categories.length - 1];
  const getLength = createChartScale(chart);
  return (
    <>
      <ScrollView
        ref={scrollViewRef}
        horizontal
        role="radiogroup"
        contentContainerStyle={styles.columns}
        onContentSizeChange={() => scrollViewRef.current?.scrollToEnd({ animated: false })}
      >
        {categories.map((category) => (
          <Touchable
            key={category.label}
            role="radio"
            aria-checked={category === selectedCategory}
            aria-label={describeCategory(category, chart)}
            style={[styles.column, category === selectedCategory && styles.selectedColumn]}
            onPress={() => setSelectedLabel(category.label)}
          >
            <Row gap="xs" style={styles.barPair}>
              {category.bars.map(({ value }, index) => (
                <Bar
                  key={index}
                  seriesIndex={index}
                  width={SPACING.lg}
                  height={getLength(value) * MAX_COLUMN_HEIGHT}
                />
              ))}
            </Row>
            <Typography variant="caption" tone="muted">
              {category.label}
            </Typography>
          </Touchable>
        ))}
      </ScrollView>
      <Column gap="xs">
        {selectedCategory.bars.map(({ text }, index) => (
          <Row key={index} isSpread>
            <Typography variant="small">
              {joinDetails(selectedCategory.label, chart.seriesNames?.[index])}
            </Typography>
            <Typography variant="smallStrong">{text}</Typography>
          </Row>
        ))}
      </Column>
    </>
  );
}

export function ReportChartCard({ chart }: ChartProps): ReactElement {
  return (
    <Card>
      <Typography role="heading" variant="bodyStrong">
        {chart.title}
      </Typography>
      {chart.seriesNames && (
        <Row gap="md" isWrapping>
          {chart.seriesNames.map((name, index) => (
            <Row key={name} gap="xs">
              <Bar seriesIndex={index} />
              <Typography variant="caption" tone="muted">
                {name}
              </Typography>
            </Row>
          ))}
        </Row>
      )}
      {chart.isTimeSeries ? <VerticalBars chart={chart} /> : <HorizontalBars chart={chart} />}
    </Card>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  bar: { minWidth: MIN_BAR_LENGTH, minHeight: MIN_BAR_LENGTH, borderRadius: RADII.sm },
  track: { borderRadius: RADII.sm, backgroundColor: colors.mutedSurface },
  columns: { flexGrow: 1 },
  column: {
    flexGrow: 1,
    minWidth: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    gap: SPACING.xs,
    padding: SPACING.sm,
    borderRadius: RADII.input,
  },
  selectedColumn: { backgroundColor: colors.mutedSurface },
  barPair: { height: MAX_COLUMN_HEIGHT, alignItems: 'flex-end' },
}));
