import type { Season } from '@windrow/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Column,
  MenuRow,
  Notice,
  QueryView,
  RowGroup,
  ScrollScreen,
  Section,
  type IconName,
} from '@/components/design-system';
import { DataExportCard } from '@/components/reports/export-actions';
import { DateRangeFilter, SeasonFilter, useFilterForm } from '@/components/reports/report-filters';
import { useLinks } from '@/hooks/use-app-navigation';
import { useAllRecords } from '@/hooks/use-records';
import { getDefaultSeasonId } from '@/lib/seasons';
import { REPORT_DEFINITIONS, type ReportName } from '@/services/reports/report-definitions';
import { EMPTY_FILTER, isRangeInverted } from '@/services/reports/report-scope';
import type { ReportFilter } from '@/services/reports/report-types';

const SECTIONS = [
  { section: 'money', names: ['summary', 'shipments', 'balances'] },
  { section: 'field', names: ['production', 'stock', 'variance'] },
  { section: 'output', names: ['operators', 'machines'] },
] as const;

const REPORT_ICONS: Record<ReportName, IconName> = {
  summary: 'trending-up',
  shipments: 'truck-outline',
  balances: 'wallet-outline',
  production: 'barley',
  stock: 'warehouse',
  variance: 'vector-polygon',
  operators: 'people-outline',
  machines: 'tractor',
};

/** Says so when `filter` has a season or dates that the report ignores. */
function ReportMenuRow({ name, filter }: { name: ReportName; filter: ReportFilter }): ReactElement {
  const { t } = useTranslation();
  const getLink = useLinks();
  const { hasSeasonFilter, hasDateFilter } = REPORT_DEFINITIONS[name];
  return (
    <MenuRow
      icon={REPORT_ICONS[name]}
      title={t(`reports.${name}.title`)}
      details={[
        t(`reports.${name}.hint`),
        !hasSeasonFilter && filter.seasonId && t('reports.ignoresSeason'),
        !hasDateFilter && (filter.startDate ?? filter.endDate) && t('reports.ignoresDates'),
      ]}
      onPress={getLink('Report', { name, filter })}
    />
  );
}

function ReportList({ seasons }: { seasons: Season[] }): ReactElement {
  const { t } = useTranslation();
  const { control, filter } = useFilterForm({
    ...EMPTY_FILTER,
    seasonId: getDefaultSeasonId(seasons) ?? null,
  });
  return (
    <Column isFlexible>
      <SeasonFilter control={control} />
      <ScrollScreen>
        <DateRangeFilter control={control} />
        {isRangeInverted(filter) && <Notice tone="danger" text={t('reports.invertedRange')} />}
        {SECTIONS.map(({ section, names }) => (
          <Section key={section} title={t(`reports.sections.${section}`)}>
            <RowGroup>
              {names.map((name) => (
                <ReportMenuRow key={name} name={name} filter={filter} />
              ))}
            </RowGroup>
          </Section>
        ))}
        <DataExportCard />
      </ScrollScreen>
    </Column>
  );
}

export function ReportListScreen(): ReactElement {
  return (
    <QueryView result={useAllRecords('seasons')}>
      {(seasons) => <ReportList seasons={seasons} />}
    </QueryView>
  );
}
