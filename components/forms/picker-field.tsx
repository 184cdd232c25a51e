import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { SelectBox, type ButtonAction } from '@/components/design-system';
import { useServices } from '@/contexts/services-context';

import { FieldFrame, type FieldProps } from './field-frame';
import type { PickerOption } from './picker-option';
import { getSelectionIcon, SearchableOptionList } from './searchable-option-list';
import { ShortOptionList, type ShortListItem } from './short-option-list';

const MAX_SHORT_LIST_LENGTH = 7;

export interface PickerFieldProps<Values extends FieldValues, Output> extends FieldProps<
  Values,
  Output
> {
  options: PickerOption[];
  /** Makes the form value an array of ids. */
  isMultiple?: boolean;
  /** `openForm` creates a record with the id `newId`, which is selected once it is among `options`. */
  creation?: { label: string; openForm(newId: string): void };
  /** Called after the user changes the selection. */
  onSelectionChange?(ids: string[]): void;
}

/** Opens a short modal list, or a searchable sheet for many options or multiple values. */
export function PickerField<Values extends FieldValues, Output>({
  options,
  isMultiple = false,
  creation,
  onSelectionChange,
  ...props
}: PickerFieldProps<Values, Output>): ReactElement {
  const { t } = useTranslation();
  const { generateId } = useServices();
  const {
    field: { ref, ...field },
    fieldState,
  } = useController({ control: props.control, name: props.name });
  const selectedIds: string[] = [field.value ?? []].flat();
  const [isOpen, setIsOpen] = useState(false);
  const [newId, setNewId] = useState<string>();

  function setSelection(ids: string[]): void {
    field.onChange(isMultiple ? ids : (ids[0] ?? null));
    onSelectionChange?.(ids);
  }

  function selectOption(id: string): void {
    if (!selectedIds.includes(id)) setSelection(isMultiple ? [...selectedIds, id] : [id]);
    else if (isMultiple) setSelection(selectedIds.filter((selectedId) => selectedId !== id));
  }

  function openCreationForm(): void {
    const id = generateId();
    setNewId(id);
    creation?.openForm(id);
  }

  const createdId = options.find(({ id }) => id === newId)?.id;
  const selectCreatedOption = useEffectEvent(selectOption);
  useEffect(() => {
    if (createdId) selectCreatedOption(createdId);
  }, [createdId]);

  const actions: (Required<ButtonAction> & { onPress(): void })[] = [];
  if (!isMultiple && !props.isRequired && selectedIds.length > 0) {
    actions.push({
      label: t('common.clear'),
      icon: 'close-circle-outline',
      onPress: () => setSelection([]),
    });
  }
  if (creation) {
    actions.push({ label: creation.label, icon: 'add-circle-outline', onPress: openCreationForm });
  }

  function renderList(): ReactElement {
    const listProps = { title: props.label, onClose: () => setIsOpen(false) };
    if (
      isMultiple ||
      options.length > MAX_SHORT_LIST_LENGTH ||
      options.length + actions.length === 0
    ) {
      return (
        <SearchableOptionList
          {...listProps}
          options={options}
          selectedIds={selectedIds}
          isMultiple={isMultiple}
          actions={actions}
          onSelect={selectOption}
        />
      );
    }
    const items: ShortListItem[] = [
      ...options.map((option) => ({
        ...option,
        icon: getSelectionIcon(false, selectedIds.includes(option.id)),
        onSelect: () => selectOption(option.id),
      })),
      ...actions.map(({ label, icon, onPress }) => ({ id: icon, label, icon, onSelect: onPress })),
    ];
    return <ShortOptionList {...listProps} items={items} />;
  }

  return (
    <FieldFrame ref={ref} field={props} error={fieldState.error}>
      <SelectBox
        label={props.label}
        icon="chevron-down"
        valueText={options
          .filter(({ id }) => selectedIds.includes(id))
          .map(({ label }) => label)
          .join(', ')}
        isInvalid={fieldState.invalid}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && renderList()}
    </FieldFrame>
  );
}
