import type { ReactElement } from 'react';

import {
  Card,
  Column,
  FigureTile,
  Row,
  Typography,
  type IconName,
} from '@/components/design-system';
import type { Tone } from '@/constants/palettes';
import type { Report, ReportFigure } from '@/services/reports/report-types';

import { ReportChartCard } from './report-chart-card';

const FIGURE_STYLES: Record<ReportFigure['kind'], { icon: IconName; tone?: Tone }> = {
  quantity: { icon: 'barley' },
  area: { icon: 'vector-polygon' },
  income: { icon: 'arrow-down', tone: 'success' },
  cost: { icon: 'arrow-up', tone: 'accent' },
};

/** A report's figure tiles, net result and charts. */
export function ReportOverview({ report }: { report: Report }): ReactElement {
  const { figures, netResult, charts } = report;
  return (
    <Column gap="sm">
      {figures.length > 0 && (
        <Row isWrapping>
          {figures.map(({ kind, ...figure }, index) => (
            <FigureTile key={index} {...FIGURE_STYLES[kind]} {...figure} />
          ))}
        </Row>
      )}
      {netResult && (
        <Card tone={netResult.tone}>
          <Column accessible>
            <Typography variant="smallStrong" tone={netResult.tone}>
              {netResult.label}
            </Typography>
            <Typography variant="figure" tone={netResult.tone}>
              {netResult.value}
            </Typography>
            {netResult.caption ? (
              <Typography variant="small" tone={netResult.tone}>
                {netResult.caption}
              </Typography>
            ) : null}
          </Column>
        </Card>
      )}
      {charts.map((chart, index) => (
        <ReportChartCard key={index} chart={chart} />
      ))}
    </Column>
  );
}
