import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FilterStrip, SearchBar } from '@/components/design-system';
import { SelectionList } from '@/components/records/selection-list';
import { useFormatter } from '@/contexts/session-context';
import { useLinks } from '@/hooks/use-app-navigation';
import { useOpenJobKeys, useOpenJobList } from '@/hooks/use-jobs';
import { useMemberNames, useMembers } from '@/hooks/use-members';
import type { Selection } from '@/hooks/use-selection';
import { joinDetails } from '@/lib/formatter';

/** Selects open jobs, with a filter for their current operator. */
export function JobSelector({ selection }: { selection: Selection }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const getLink = useLinks();
  const getMemberName = useMemberNames();
  const [searchText, setSearchText] = useState('');
  const [operatorId, setOperatorId] = useState<string>();
  const operatorChoices = useMembers()
    .filter(({ status }) => status === 'active')
    .map(({ id }) => ({ value: id, label: getMemberName(id) }));
  return (
    <>
      <SearchBar label={t('jobs.search')} text={searchText} onChange={setSearchText} />
      <FilterStrip
        choices={[{ value: undefined, label: t('common.all') }, ...operatorChoices]}
        value={operatorId}
        onChange={setOperatorId}
      />
      <SelectionList
        list={useOpenJobList({ searchText, operatorId })}
        allItems={useOpenJobKeys({ searchText, operatorId }).data}
        selection={selection}
        getOption={({ id, parcelName, product, plannedDate, operatorIds }) => ({
          id,
          label: parcelName,
          detail: joinDetails(
            product.name,
            plannedDate && formatter.formatDate(plannedDate),
            operatorIds.map(getMemberName).join(', ') || t('jobs.unassigned'),
          ),
        })}
        isFiltered={searchText !== '' || operatorId !== undefined}
        emptyState={{
          icon: 'tractor',
          title: t('jobs.reassign.empty'),
          action: { label: t('jobs.plan.title'), onPress: getLink('PlanJobs') },
        }}
      />
    </>
  );
}
