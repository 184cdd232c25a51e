import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  RecordList,
  RowGroup,
  Section,
  Touchable,
  type MessageViewProps,
} from '@/components/design-system';
import { getOptionLabel, PickerOptionContent, type PickerOption } from '@/components/forms';
import { getSelectionIcon } from '@/components/forms/searchable-option-list';
import type { LocalList } from '@/hooks/use-local-query';
import type { Selection } from '@/hooks/use-selection';

export function SelectionRow({
  option,
  selection,
}: {
  option: PickerOption;
  selection: Selection;
}): ReactElement {
  const isSelected = selection.ids.has(option.id);
  return (
    <Touchable
      role="checkbox"
      aria-label={getOptionLabel(option)}
      aria-checked={isSelected}
      onPress={() => selection.toggleId(option.id)}
    >
      <PickerOptionContent option={option} icon={getSelectionIcon(true, isSelected)} />
    </Touchable>
  );
}

interface SelectionListProps<Item> {
  list: LocalList<Item>;
  /** The items on all pages of `list`, which "Select all" selects. */
  allItems: { id: string }[] | undefined;
  selection: Selection;
  getOption(item: Item): PickerOption;
  emptyState: MessageViewProps;
  isFiltered: boolean;
}

export function SelectionList<Item extends { id: string }>({
  allItems = [],
  selection,
  getOption,
  ...listProps
}: SelectionListProps<Item>): ReactElement {
  const { t } = useTranslation();
  const allIds = allItems.map(({ id }) => id);
  const isAllSelected = allIds.every((id) => selection.ids.has(id));
  return (
    <RecordList
      {...listProps}
      header={
        allIds.length > 0 && (
          <Section
            title={t('parcels.selection.count', { selectedCount: selection.ids.size })}
            action={{
              label: t(isAllSelected ? 'parcels.selection.none' : 'parcels.selection.all'),
              onPress: () => selection.setSelected(allIds, !isAllSelected),
            }}
          />
        )
      }
      renderItem={(item) => (
        <RowGroup>
          <SelectionRow option={getOption(item)} selection={selection} />
        </RowGroup>
      )}
    />
  );
}
