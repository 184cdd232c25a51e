import { FlashList } from '@shopify/flash-list';
import { normalizeSearchText } from '@windrow/domain';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  BottomSheet,
  Button,
  MessageView,
  Row,
  SearchBar,
  Touchable,
  type ButtonAction,
  type IconName,
} from '@/components/design-system';

import { getOptionLabel, PickerOptionContent, type PickerOption } from './picker-option';

interface SearchableOptionListProps {
  title: string;
  options: PickerOption[];
  selectedIds: string[];
  isMultiple: boolean;
  actions: ButtonAction[];
  onSelect(id: string): void;
  onClose(): void;
}

export function getSelectionIcon(isMultiple: boolean, isSelected: boolean): IconName {
  if (isMultiple) return isSelected ? 'checkbox' : 'square-outline';
  return isSelected ? 'radio-button-on' : 'radio-button-off';
}

export function SearchableOptionList({
  title,
  options,
  selectedIds,
  isMultiple,
  actions,
  onSelect,
  onClose,
}: SearchableOptionListProps): ReactElement {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const searchKeys = useMemo(
    () => options.map((option) => normalizeSearchText(getOptionLabel(option))),
    [options],
  );
  const words = normalizeSearchText(searchText).split(' ');
  const matches = options.filter((_, index) =>
    words.every((word) => searchKeys[index].includes(word)),
  );

  const footer = (isMultiple || actions.length > 0) && (
    <Row>
      {actions.map(({ label, onPress }) => (
        <Button
          key={label}
          isFlexible
          kind="outline"
          label={label}
          onPress={() => {
            onClose();
            onPress?.();
          }}
        />
      ))}
      {isMultiple && <Button isFlexible label={t('common.done')} onPress={onClose} />}
    </Row>
  );

  return (
    <BottomSheet containsList title={title} footer={footer} onClose={onClose}>
      <SearchBar label={t('common.search')} text={searchText} onChange={setSearchText} />
      <FlashList
        data={matches}
        keyExtractor={({ id }) => id}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        ListEmptyComponent={
          <MessageView
            icon="search"
            tone="neutral"
            title={t(options.length > 0 ? 'common.noMatches' : 'common.noOptions')}
          />
        }
        renderItem={({ item }) => {
          const isSelected = selectedIds.includes(item.id);
          return (
            <Touchable
              role={isMultiple ? 'checkbox' : 'radio'}
              aria-label={getOptionLabel(item)}
              aria-checked={isSelected}
              onPress={() => {
                onSelect(item.id);
                if (!isMultiple) onClose();
              }}
            >
              <PickerOptionContent option={item} icon={getSelectionIcon(isMultiple, isSelected)} />
            </Touchable>
          );
        }}
      />
    </BottomSheet>
  );
}
