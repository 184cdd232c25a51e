import type { FieldErrorCode } from '@windrow/domain';
import {
  useContext,
  useImperativeHandle,
  useRef,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import type { Control, ErrorOption, FieldValues, Path } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Typography } from '@/components/design-system';
import { SPACING } from '@/constants/design-tokens';
import { ScrollIntoViewContext } from '@/contexts/scroll-context';
import { useErrorText } from '@/hooks/use-error-text';
import { TRANSLATED_ERROR_TYPE } from '@/hooks/use-schema-form';

export interface FieldBinding<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: Path<Values>;
}

export interface FieldProps<Values extends FieldValues, Output> extends FieldBinding<
  Values,
  Output
> {
  label: string;
  hint?: string;
  isRequired?: boolean;
}

interface FieldFrameProps {
  field: Pick<FieldProps<FieldValues, unknown>, 'name' | 'label' | 'hint' | 'isRequired'>;
  /** Its `message` is a `FieldErrorCode`, unless its `type` is `TRANSLATED_ERROR_TYPE`. */
  error: ErrorOption | undefined;
  /** The form's ref of a field without a text input. Focusing it scrolls the field into view. */
  ref?: Ref<{ focus(): void }>;
  children: ReactNode;
}

/** A label above a control, with its error or hint below. */
export function FieldFrame({
  field: { name, label, hint, isRequired },
  error,
  ref,
  children,
}: FieldFrameProps): ReactElement {
  const { getFieldErrorText } = useErrorText();
  const describeError = ({ type, message }: ErrorOption): string | undefined =>
    type === TRANSLATED_ERROR_TYPE ? message : getFieldErrorText(name, message as FieldErrorCode);
  const note = error ? describeError(error) : hint;
  const frameRef = useRef<View>(null);
  const scrollIntoView = useContext(ScrollIntoViewContext);
  useImperativeHandle(ref, () => ({ focus: () => scrollIntoView?.(frameRef) }), [scrollIntoView]);
  return (
    <View ref={frameRef} style={styles.frame}>
      <Typography variant="smallStrong">
        {label}
        {isRequired && (
          <Typography variant="smallStrong" tone="danger">
            {' '}
            *
          </Typography>
        )}
      </Typography>
      {children}
      {note ? (
        <Typography
          role={error && 'alert'}
          aria-live="polite"
          variant="caption"
          tone={error ? 'danger' : 'muted'}
        >
          {note}
        </Typography>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { gap: SPACING.xs } });
