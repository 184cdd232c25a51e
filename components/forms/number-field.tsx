import {
  DECIMAL_PLACES,
  NUMBER_SEPARATORS,
  parseDecimalInput,
  type DecimalInputResult,
} from '@windrow/domain';
import Big from 'big.js';
import { useState, type ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';

import { Column, RoundButton, Row, TextBox, type TextBoxProps } from '@/components/design-system';
import { FONT_FAMILIES, TYPOGRAPHY } from '@/constants/design-tokens';
import { useFormatter } from '@/contexts/session-context';

import { FieldFrame, type FieldProps } from './field-frame';

const STEP_BUTTON_SIZE = 68;
/** The form value while the text is not a number. It fails every numeric schema. */
const INVALID_VALUE = false;

// The decimal keypad has no minus sign on either platform.
const SIGNED_KEYBOARD: TextBoxProps = {
  keyboardType: Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric',
};
const UNSIGNED_KEYBOARD: TextBoxProps = { inputMode: 'decimal' };

type NumberKind = keyof typeof DECIMAL_PLACES;
type NumberValue = number | string | null | typeof INVALID_VALUE;

interface NumberFieldProps<Values extends FieldValues, Output> extends FieldProps<Values, Output> {
  /** The form value is a number for `quantity` and a decimal string otherwise. */
  kind: NumberKind;
  unit?: string;
  /** Adds minus and plus buttons that are large enough for gloves. */
  hasStepper?: boolean;
  /** Whether the user may have to type a minus sign. */
  isSigned?: boolean;
}

function getFormValue(result: DecimalInputResult, kind: NumberKind): NumberValue {
  if ('value' in result) return kind === 'quantity' ? Number(result.value) : result.value;
  return result.errorCode === 'required' ? null : INVALID_VALUE;
}

/** A field for typed numbers. Its form value is in API format, and falsy unless it is valid. */
export function NumberField<Values extends FieldValues, Output>({
  kind,
  unit,
  hasStepper,
  isSigned,
  ...props
}: NumberFieldProps<Values, Output>): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const {
    field: { ref, onChange, onBlur, ...field },
    fieldState: { error },
  } = useController({ control: props.control, name: props.name });
  const value: NumberValue = field.value ?? null;
  const [typedText, setTypedText] = useState('');

  const { language } = formatter;
  const parseText = (text: string): DecimalInputResult =>
    parseDecimalInput(text, { language, maxDecimalPlaces: DECIMAL_PLACES[kind] });
  const typedResult = parseText(typedText);
  // A value that differs from the typed text is a default or was set by the form.
  const isTyped = getFormValue(typedResult, kind) === value;
  const text = isTyped
    ? typedText
    : String(value === INVALID_VALUE ? '' : (value ?? '')).replace(
        '.',
        NUMBER_SEPARATORS[language].decimal,
      );

  const parseError =
    value === INVALID_VALUE && 'errorCode' in typedResult
      ? { message: typedResult.errorCode }
      : undefined;
  // The other language's mark can group or separate decimals, so the interpretation is shown.
  const isInterpreted = value && text.includes(NUMBER_SEPARATORS[language].grouping);
  const hint = isInterpreted
    ? t('common.readAs', { value: String(value).replace('.', NUMBER_SEPARATORS[language].decimal) })
    : props.hint;

  function handleTextChange(nextText: string): void {
    setTypedText(nextText);
    onChange(getFormValue(parseText(nextText), kind));
  }

  function renderStepButton(step: 1 | -1): ReactElement {
    const stepValue = (): void => onChange(Math.max(0, new Big(value || 0).plus(step).toNumber()));
    return (
      <RoundButton
        kind="filled"
        size={STEP_BUTTON_SIZE}
        icon={step > 0 ? 'add' : 'remove'}
        label={t(step > 0 ? 'common.increase' : 'common.decrease')}
        onPress={stepValue}
      />
    );
  }

  return (
    <FieldFrame field={{ ...props, hint }} error={error && (parseError ?? error)}>
      <Row>
        {hasStepper && renderStepButton(-1)}
        <Column isFlexible>
          <TextBox
            ref={ref}
            aria-label={props.label}
            {...(isSigned ? SIGNED_KEYBOARD : UNSIGNED_KEYBOARD)}
            maxLength={30}
            value={text}
            trailing={unit}
            placeholder={hasStepper ? '0' : undefined}
            isInvalid={Boolean(error)}
            style={hasStepper && styles.stepperInput}
            onChangeText={handleTextChange}
            onBlur={onBlur}
          />
        </Column>
        {hasStepper && renderStepButton(1)}
      </Row>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  stepperInput: {
    minHeight: STEP_BUTTON_SIZE,
    fontFamily: FONT_FAMILIES.bold,
    fontSize: TYPOGRAPHY.figure.fontSize,
    textAlign: 'center',
  },
});
