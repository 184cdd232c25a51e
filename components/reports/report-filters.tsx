import type { ReactElement } from 'react';
import { useController, useForm, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Column, Row } from '@/components/design-system';
import { DateField } from '@/components/forms';
import { RecordFilterStrip } from '@/components/ledger/record-filter-strip';
import type { ReportFilter } from '@/services/reports/report-types';

export interface FilterForm {
  control: Control<ReportFilter>;
  filter: ReportFilter;
}

export function useFilterForm(defaultValues: ReportFilter): FilterForm {
  const { control } = useForm({ defaultValues });
  return { control, filter: { ...defaultValues, ...useWatch({ control }) } };
}

export function SeasonFilter({ control }: Pick<FilterForm, 'control'>): ReactElement {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'seasonId' });
  return (
    <RecordFilterStrip
      collection="seasons"
      allLabel={t('ledger.allSeasons')}
      value={field.value ?? undefined}
      onChange={(seasonId) => field.onChange(seasonId ?? null)}
    />
  );
}

export function DateRangeFilter({ control }: Pick<FilterForm, 'control'>): ReactElement {
  const { t } = useTranslation();
  return (
    <Row>
      <Column isFlexible>
        <DateField control={control} name="startDate" label={t('fields.start')} />
      </Column>
      <Column isFlexible>
        <DateField control={control} name="endDate" label={t('fields.end')} />
      </Column>
    </Row>
  );
}
