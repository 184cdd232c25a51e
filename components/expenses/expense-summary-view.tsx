import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Column, ProgressTrack, Row, Typography } from '@/components/design-system';
import { FigureTile } from '@/components/design-system/figure-tile';
import { useFormatter } from '@/contexts/session-context';
import { joinDetails } from '@/lib/formatter';
import type { ExpenseSummary } from '@/services/database/queries/expense-queries';

/** The total and each category's share of it. */
export function ExpenseSummaryView({ summary }: { summary: ExpenseSummary }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  return (
    <Column gap="sm">
      <FigureTile
        icon="receipt-outline"
        label={t('ledger.expenses.total')}
        value={formatter.formatMoney(summary.total)}
      />
      {summary.categories.length > 1 && (
        <Card>
          {summary.categories.map(({ category, amount, fraction }) => {
            const label = t(`ledger.expenses.categories.${category}`);
            const percent = t('common.percent', {
              value: formatter.formatNumber(fraction * 100, 0),
            });
            return (
              <Column key={category} gap="xs">
                <Row isSpread isWrapping>
                  <Typography variant="small">{label}</Typography>
                  <Typography variant="smallStrong">
                    {joinDetails(formatter.formatMoney(amount), percent)}
                  </Typography>
                </Row>
                <ProgressTrack fraction={fraction} label={label} />
              </Column>
            );
          })}
        </Card>
      )}
    </Column>
  );
}
