import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';

import { ChipGroup, type Choice } from '@/components/design-system';

import { FieldFrame, type FieldProps } from './field-frame';

/** A few fixed values that are all visible at once. */
export function ChoiceField<Values extends FieldValues, Output>({
  choices,
  ...props
}: FieldProps<Values, Output> & { choices: Choice<string>[] }): ReactElement {
  const {
    field: { ref, ...field },
    fieldState,
  } = useController({ control: props.control, name: props.name });
  return (
    <FieldFrame ref={ref} field={props} error={fieldState.error}>
      <ChipGroup<string> choices={choices} value={field.value} onChange={field.onChange} />
    </FieldFrame>
  );
}
