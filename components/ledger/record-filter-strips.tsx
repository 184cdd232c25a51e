import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FilterStrip } from '@/components/design-system';
import { useAllRecords, useRecordOptions } from '@/hooks/use-records';
import type { RecordOption } from '@/services/database/queries/record-queries';

interface RecordFilterProps {
  value: string | undefined;
  onChange(id: string | undefined): void;
}

function OptionStrip({
  options,
  allLabel,
  ...props
}: RecordFilterProps & { options: RecordOption[]; allLabel: string }): ReactElement | null {
  if (options.length === 0) return null;
  const choices = options.map(({ id, label }) => ({ value: id, label }));
  return <FilterStrip {...props} choices={[{ value: undefined, label: allLabel }, ...choices]} />;
}

/** Lists the initial selection first, so that it is on screen, and then the latest seasons. */
export function SeasonFilterStrip(props: RecordFilterProps): ReactElement {
  const { t } = useTranslation();
  const [initialId] = useState(props.value);
  const { data: seasons = [] } = useAllRecords('seasons');
  const { data: options = [] } = useRecordOptions('seasons', {});
  const sortedOptions = [...seasons]
    .sort(
      (first, second) =>
        Number(second.id === initialId) - Number(first.id === initialId) ||
        second.start.localeCompare(first.start),
    )
    .flatMap((season) => options.filter(({ id }) => id === season.id));
  return <OptionStrip {...props} options={sortedOptions} allLabel={t('ledger.allSeasons')} />;
}

export function MachineFilterStrip(props: RecordFilterProps): ReactElement {
  const { t } = useTranslation();
  const { data: options = [] } = useRecordOptions('machines', {});
  return <OptionStrip {...props} options={options} allLabel={t('ledger.expenses.allMachines')} />;
}
