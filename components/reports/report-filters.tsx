import type { ReactElement } from 'react';
import { useController, useForm, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Column, Row } from '@/components/design-system';
import { DateField } from '@/components/forms';
import { SeasonFilterStrip } from '@/components/ledger/record-filter-strips';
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
  const { field } = useController({ control, name: 'seasonId' });
  return (
    <SeasonFilterStrip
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
