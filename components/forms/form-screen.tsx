import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useEffectEvent, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Notice, ScrollScreen } from '@/components/design-system';
import { useConfirmation, useToast } from '@/contexts/feedback-context';
import { FORCED_BACK_ACTION, useAppNavigation } from '@/hooks/use-app-navigation';
import type { FormSubmission } from '@/hooks/use-schema-form';

/** Asks before the user leaves the screen while `hasUnsavedInput` is true. */
export function useDiscardWarning(hasUnsavedInput: boolean): void {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const requestConfirmation = useConfirmation();
  usePreventRemove(hasUnsavedInput, async ({ data }) => {
    if (data.action.payload === FORCED_BACK_ACTION.payload) return navigation.dispatch(data.action);
    const isConfirmed = await requestConfirmation({
      title: t('common.discard.title'),
      message: t('common.discard.message'),
      confirmLabel: t('common.discard.confirm'),
      cancelLabel: t('common.discard.cancel'),
      isDestructive: true,
    });
    if (isConfirmed) navigation.dispatch(data.action);
  });
}

/** Guards unsaved input, and leaves the screen once the form is saved. `onSaved` defaults to going back. */
export function useFormNavigation(
  { isDirty, isSaved }: Pick<FormSubmission, 'isDirty' | 'isSaved'>,
  onSaved?: () => void,
): void {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const showToast = useToast();
  useDiscardWarning(isDirty && !isSaved);

  const leaveScreen = useEffectEvent(() => {
    showToast(t('common.saved'));
    (onSaved ?? navigation.goBack)();
  });
  // Leaving in an effect lets the render that disables the discard warning commit first.
  useEffect(() => {
    if (isSaved) leaveScreen();
  }, [isSaved]);
}

interface SubmitButtonProps {
  submission: FormSubmission;
  label?: string;
  /** Keeps the button enabled after a success, for a form that stays on its screen. */
  isRepeatable?: boolean;
}

export function SubmitButton({ submission, label, isRepeatable }: SubmitButtonProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Notice tone="danger" text={submission.errorText} />
      <Button
        size="large"
        label={label ?? t('common.save')}
        // A saved form still receives presses during its closing transition.
        isBusy={submission.isSubmitting || (submission.isSaved && !isRepeatable)}
        onPress={submission.submitForm}
      />
    </>
  );
}

interface FormScreenProps {
  submission: FormSubmission;
  submitLabel?: string;
  onSaved?: () => void;
  children: ReactNode;
}

export function FormScreen({
  submission,
  submitLabel,
  onSaved,
  children,
}: FormScreenProps): ReactElement {
  useFormNavigation(submission, onSaved);
  return (
    <ScrollScreen footer={<SubmitButton submission={submission} label={submitLabel} />}>
      {children}
    </ScrollScreen>
  );
}
