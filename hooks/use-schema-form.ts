import { zodResolver } from '@hookform/resolvers/zod';
import { DomainError, getFieldErrorCode } from '@windrow/domain';
import { useRef, useState } from 'react';
import {
  useForm,
  type DefaultValues,
  type ErrorOption,
  type FieldValues,
  type Path,
  type UseFormReturn,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import type { z } from 'zod';

import { useServices } from '@/contexts/services-context';
import { reportUnexpectedError } from '@/services/crash/crash-reporter';

import { useErrorText } from './use-error-text';

/** The `type` of a field error whose `message` is display text instead of a `FieldErrorCode`. */
export const TRANSLATED_ERROR_TYPE = 'translated';

interface SchemaFormOptions<Input extends FieldValues, Output extends FieldValues> {
  /** A schema from the domain, so that the form and the server share each rule. */
  schema: z.ZodType<Output, Input>;
  defaultValues: DefaultValues<NoInfer<Input>>;
  /** The fields that can display an error. Defaults to every field. */
  visibleFields?: string[];
  /** `changedValues` holds only the fields that the user edited, which is what an update sends. */
  onSubmit(values: Output, changedValues: Partial<Output>): Promise<unknown>;
}

export interface FormSubmission {
  submitForm(): Promise<void>;
  isSubmitting: boolean;
  isSaved: boolean;
  isDirty: boolean;
  /** The reason why the last submit failed. */
  errorText: string | null;
}

export type SchemaForm<Input extends FieldValues, Output> = UseFormReturn<
  Input,
  unknown,
  Output
> & { submission: FormSubmission };

function getFieldErrors(error: unknown, errorText: string): [string, ErrorOption][] {
  if (!(error instanceof DomainError)) return [];
  if (error.code === 'insufficient_stock') {
    return [['qty', { type: TRANSLATED_ERROR_TYPE, message: errorText }]];
  }
  return Object.entries(error.fieldErrors ?? {}).map(([field, code]) => [field, { message: code }]);
}

export function useSchemaForm<Input extends FieldValues, Output extends FieldValues>({
  schema,
  defaultValues,
  visibleFields,
  onSubmit,
}: SchemaFormOptions<Input, Output>): SchemaForm<Input, Output> {
  const { t } = useTranslation();
  const { loadErrorText } = useErrorText();
  const form = useForm<Input, unknown, Output>({
    defaultValues,
    resolver: zodResolver(schema, { error: getFieldErrorCode }),
  });
  const { dirtyFields, isSubmitting } = form.formState;
  const [errorText, setErrorText] = useState<string | null>(null);
  const [isSaved, setIsSaved] = useState(false);
  const { crashReporter, triggerHaptic } = useServices();
  const isRunning = useRef(false);

  function showError(text: string): void {
    setErrorText(text);
    triggerHaptic('warning');
    // iOS has no live regions.
    AccessibilityInfo.announceForAccessibility(text);
  }

  async function saveValues(values: Output): Promise<void> {
    const changedEntries = Object.entries(values).filter(
      ([field]) => form.getFieldState(field as Path<Input>).isDirty,
    );
    try {
      await onSubmit(values, Object.fromEntries(changedEntries) as Partial<Output>);
      setIsSaved(true);
    } catch (error) {
      reportUnexpectedError(crashReporter, error);
      const text = await loadErrorText(error);
      const visibleErrors = getFieldErrors(error, text).filter(
        ([field]) => visibleFields?.includes(field) ?? field in values,
      );
      for (const [index, [field, fieldError]] of visibleErrors.entries()) {
        form.setError(field as Path<Input>, fieldError, { shouldFocus: index === 0 });
      }
      showError(visibleErrors.length > 0 ? t('errors.checkFields') : text);
    }
  }

  async function submitForm(): Promise<void> {
    if (isRunning.current) return;
    isRunning.current = true;
    setErrorText(null);
    await form.handleSubmit(saveValues, () => showError(t('errors.checkFields')))();
    isRunning.current = false;
  }

  const isDirty = Object.keys(dirtyFields).length > 0;
  return { ...form, submission: { submitForm, isSubmitting, isSaved, isDirty, errorText } };
}
