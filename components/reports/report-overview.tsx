import type { ReactElement } from 'react';

import { Column, FigureTile, Row, type IconName } from '@/components/design-system';
import { NetResultCard } from '@/components/ledger/net-result-card';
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
      {netResult && <NetResultCard {...netResult} />}
      {charts.map((chart, index) => (
        <ReportChartCard key={index} chart={chart} />
      ))}
    </Column>
  );
}
