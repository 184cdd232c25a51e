import type { FieldErrorCode } from '@windrow/domain';
import type { ReactElement, ReactNode } from 'react';
import type { Control, FieldError, FieldValues, Path } from 'react-hook-form';

import { Column, Typography } from '@/components/design-system';
import { useErrorText } from '@/hooks/use-error-text';

export interface FieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: Path<Values>;
  label: string;
  hint?: string;
  isRequired?: boolean;
}

interface FieldFrameProps {
  field: Pick<FieldProps<FieldValues, unknown>, 'name' | 'label' | 'hint' | 'isRequired'>;
  /** Its `message` is a `FieldErrorCode`. */
  error: Pick<FieldError, 'message'> | undefined;
  children: ReactNode;
}

/** A label above a control, with its error or hint below. */
export function FieldFrame({
  field: { name, label, hint, isRequired },
  error,
  children,
}: FieldFrameProps): ReactElement {
  const { getFieldErrorText } = useErrorText();
  const note = error ? getFieldErrorText(name, error.message as FieldErrorCode) : hint;
  return (
    <Column gap="xs">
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
    </Column>
  );
}
