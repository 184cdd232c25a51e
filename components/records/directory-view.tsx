import { ARCHIVE_STATUSES, type ArchivableCollection } from '@windrow/domain';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Column,
  FilterStrip,
  RecordList,
  ScreenFooter,
  SearchBar,
  type IconName,
} from '@/components/design-system';
import type { LocalList } from '@/hooks/use-local-query';
import type { DirectoryFilter } from '@/services/database/queries/record-queries';

export const DEFAULT_DIRECTORY_FILTER: DirectoryFilter = { searchText: '', status: 'active' };

interface DirectoryViewProps<Item> {
  collection: ArchivableCollection;
  icon: IconName;
  list: LocalList<Item>;
  filter: DirectoryFilter;
  onFilterChange(filter: DirectoryFilter): void;
  renderItem(item: Item): ReactElement;
  header?: ReactNode;
  onAdd: (() => void) | undefined;
}

/** A searchable list of archivable records, with the button that adds one. */
export function DirectoryView<Item extends { id: string }>({
  collection,
  icon,
  filter,
  onFilterChange,
  onAdd,
  ...listProps
}: DirectoryViewProps<Item>): ReactElement {
  const { t } = useTranslation();
  return (
    <Column isFlexible>
      <SearchBar
        label={t('common.search')}
        text={filter.searchText}
        onChange={(searchText) => onFilterChange({ ...filter, searchText })}
      />
      <FilterStrip
        choices={ARCHIVE_STATUSES.map((value) => ({
          value,
          label: t(`records.statuses.${value}`),
        }))}
        value={filter.status}
        onChange={(status) => onFilterChange({ ...filter, status })}
      />
      <RecordList
        {...listProps}
        isFiltered={filter.searchText !== '' || filter.status !== 'active'}
        emptyState={{
          icon,
          title: onAdd ? t(`records.empty.${collection}`) : t('records.emptyReadOnly'),
        }}
      />
      {onAdd && (
        <ScreenFooter>
          <Button size="large" icon="add" label={t(`records.add.${collection}`)} onPress={onAdd} />
        </ScreenFooter>
      )}
    </Column>
  );
}
