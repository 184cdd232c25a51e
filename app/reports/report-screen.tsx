import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { HeaderTitle } from '@/components/navigation/header-title';
import { useFilterForm } from '@/components/reports/report-filters';
import { ReportView } from '@/components/reports/report-view';
import type { ScreenProps } from '@/hooks/use-app-navigation';
import { useReport } from '@/hooks/use-reports';
import { REPORT_DEFINITIONS } from '@/services/reports/report-definitions';

export function ReportScreen({ route }: ScreenProps<'Report'>): ReactElement {
  const { t } = useTranslation();
  const { name, filter } = route.params;
  const { hasSeasonFilter, hasDateFilter } = REPORT_DEFINITIONS[name];
  const form = useFilterForm(filter);
  return (
    <>
      <HeaderTitle title={t(`reports.${name}.title`)} />
      <ReportView
        result={useReport(name, form.filter)}
        form={form}
        hasSeasonFilter={hasSeasonFilter}
        hasDateFilter={hasDateFilter}
        emptyHint={t(`reports.${name}.emptyHint`)}
      />
    </>
  );
}
