import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';

import { TextBox, type TextBoxProps } from '@/components/design-system';

import { FieldFrame, type FieldProps } from './field-frame';

/** The keyboard and autofill of each kind of text. */
const INPUT_PRESETS = {
  text: { autoCapitalize: 'sentences' },
  name: { autoCapitalize: 'words', autoCorrect: false, autoComplete: 'off' },
  ownName: { autoCapitalize: 'words', autoCorrect: false, autoComplete: 'name' },
  note: { autoCapitalize: 'sentences', multiline: true },
  code: { autoCapitalize: 'characters', autoCorrect: false, autoComplete: 'off' },
  digits: { inputMode: 'numeric', autoComplete: 'off' },
  phone: { inputMode: 'tel', autoComplete: 'off' },
  ownPhone: { inputMode: 'tel', autoComplete: 'tel' },
  email: { inputMode: 'email', autoCapitalize: 'none', autoCorrect: false, autoComplete: 'email' },
} satisfies Record<string, TextBoxProps>;

export type TextPreset = keyof typeof INPUT_PRESETS;

export interface TextFieldProps<Values extends FieldValues, Output> extends FieldProps<
  Values,
  Output
> {
  preset?: TextPreset;
  inputProps?: TextBoxProps;
}

export function TextField<Values extends FieldValues, Output>({
  preset = 'text',
  inputProps,
  ...props
}: TextFieldProps<Values, Output>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control: props.control, name: props.name });
  return (
    <FieldFrame field={props} error={error}>
      <TextBox
        ref={ref}
        aria-label={props.label}
        value={value ?? ''}
        isInvalid={Boolean(error)}
        onChangeText={onChange}
        onBlur={onBlur}
        {...INPUT_PRESETS[preset]}
        {...inputProps}
      />
    </FieldFrame>
  );
}
