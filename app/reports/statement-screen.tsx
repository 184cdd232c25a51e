import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFilterForm } from '@/components/reports/report-filters';
import { ReportView } from '@/components/reports/report-view';
import type { ScreenProps } from '@/hooks/use-app-navigation';
import { useStatement } from '@/hooks/use-reports';
import { EMPTY_FILTER } from '@/services/reports/report-scope';

export function StatementScreen({ route }: ScreenProps<'Statement'>): ReactElement {
  const { t } = useTranslation();
  const form = useFilterForm(EMPTY_FILTER);
  return (
    <ReportView
      result={useStatement(route.params, form.filter)}
      form={form}
      hasSeasonFilter={false}
      hasDateFilter
      emptyHint={t('reports.statement.emptyHint')}
    />
  );
}
