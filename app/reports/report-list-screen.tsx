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
import type { ReportName } from '@/services/reports/report-definitions';
import { EMPTY_FILTER, isRangeInverted } from '@/services/reports/report-scope';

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

function ReportList({ seasons }: { seasons: Season[] }): ReactElement {
  const { t } = useTranslation();
  const getLink = useLinks();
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
                <MenuRow
                  key={name}
                  icon={REPORT_ICONS[name]}
                  title={t(`reports.${name}.title`)}
                  details={[t(`reports.${name}.hint`)]}
                  onPress={getLink('Report', { name, filter })}
                />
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
