import { FlashList } from '@shopify/flash-list';
import type { UseQueryResult } from '@tanstack/react-query';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Column,
  DetailHeading,
  MessageView,
  Notice,
  QueryView,
  Section,
  Typography,
} from '@/components/design-system';
import { SPACING } from '@/constants/design-tokens';
import { useReportContext } from '@/hooks/use-reports';
import { useManualSync } from '@/hooks/use-sync';
import { isRangeInverted } from '@/services/reports/report-scope';
import type { Report } from '@/services/reports/report-types';

import { ReportExportFooter } from './export-actions';
import { DateRangeFilter, SeasonFilter, type FilterForm } from './report-filters';
import { ReportOverview } from './report-overview';
import { ReportRowCard } from './report-row-card';

interface ReportViewProps {
  result: UseQueryResult<Report | null>;
  form: FilterForm;
  hasSeasonFilter: boolean;
  hasDateFilter: boolean;
  /** Names the action that fills an empty report. */
  emptyHint: string;
}

function ReportHeader({ report, emptyHint }: { report: Report; emptyHint: string }): ReactElement {
  const { t } = useTranslation();
  const { subject, period } = report;
  return (
    <>
      <DetailHeading title={subject ?? period} subtitle={subject && period} />
      {report.warnings?.map((warning) => (
        <Notice key={warning} tone="warning" text={warning} />
      ))}
      {report.rows.length === 0 ? (
        <MessageView icon="bar-chart-outline" title={t('reports.empty')} message={emptyHint} />
      ) : (
        <>
          <ReportOverview report={report} />
          <Section title={t('reports.details')} />
        </>
      )}
    </>
  );
}

/** A report's filters, overview, virtualised rows, totals and export buttons. */
export function ReportView({
  result,
  form,
  hasSeasonFilter,
  hasDateFilter,
  emptyHint,
}: ReportViewProps): ReactElement {
  const { t } = useTranslation();
  const context = useReportContext();
  const { isSyncing, runSync } = useManualSync();
  const hasRangeError = hasDateFilter && isRangeInverted(form.filter);
  const report =
    result.isSuccess && !hasRangeError && result.data?.rows.length ? result.data : null;
  const rows = useMemo(() => (report ? [...report.rows, ...report.totals] : []), [report]);
  return (
    <Column isFlexible>
      {hasSeasonFilter && <SeasonFilter control={form.control} />}
      <FlashList
        data={rows}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) =>
          report && (
            <View style={styles.item}>
              <ReportRowCard
                row={item}
                columns={report.columns}
                isTotal={report.totals.includes(item)}
                context={context}
              />
            </View>
          )
        }
        ListHeaderComponent={
          <Column gap="lg" style={styles.item}>
            {hasDateFilter && <DateRangeFilter control={form.control} />}
            {hasRangeError ? (
              <Notice tone="danger" text={t('reports.invertedRange')} />
            ) : (
              <QueryView result={result}>
                {(data) => <ReportHeader report={data} emptyHint={emptyHint} />}
              </QueryView>
            )}
          </Column>
        }
        ListFooterComponent={
          report && (
            <Typography variant="caption" tone="muted">
              {report.explanation}
            </Typography>
          )
        }
        refreshing={isSyncing}
        onRefresh={runSync}
        contentContainerStyle={styles.content}
        maintainVisibleContentPosition={{ disabled: true }}
      />
      {report && <ReportExportFooter report={report} isStale={result.isPlaceholderData} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  content: { padding: SPACING.lg },
  item: { paddingBottom: SPACING.sm },
});
