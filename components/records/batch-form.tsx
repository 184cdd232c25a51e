import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Column,
  ProgressTrack,
  ScreenFooter,
  ScrollScreen,
} from '@/components/design-system';
import { SubmitButton } from '@/components/forms';
import type { FormSubmission } from '@/hooks/use-schema-form';

interface BatchSubmitProps {
  submission: FormSubmission;
  submitLabel: string;
  progress?: number | null;
}

export function BatchSubmitButton({
  submission,
  submitLabel,
  progress = null,
}: BatchSubmitProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {progress !== null && (
        <ProgressTrack fraction={progress} label={t('parcels.selection.saving')} />
      )}
      <SubmitButton submission={submission} label={submitLabel} />
    </>
  );
}

interface BatchFormProps extends BatchSubmitProps {
  selector: ReactNode;
  /** Shown above the button that ends the first step. */
  summary?: ReactNode;
  isSelectionValid: boolean;
  children: ReactNode;
}

/** Two steps: `selector` selects records, then `children` says what to do with them. */
export function BatchForm({
  selector,
  summary,
  isSelectionValid,
  children,
  ...submitProps
}: BatchFormProps): ReactElement {
  const { t } = useTranslation();
  const [isSelecting, setIsSelecting] = useState(true);
  const { isSubmitting, isSaved } = submitProps.submission;
  if (isSelecting || !(isSelectionValid || isSubmitting || isSaved)) {
    return (
      <Column isFlexible>
        {selector}
        <ScreenFooter>
          {summary}
          <Button
            size="large"
            label={t('common.next')}
            isDisabled={!isSelectionValid}
            onPress={() => setIsSelecting(false)}
          />
        </ScreenFooter>
      </Column>
    );
  }
  return (
    <ScrollScreen footer={<BatchSubmitButton {...submitProps} />}>
      {children}
      <Button
        kind="outline"
        icon="checkbox-outline"
        label={t('parcels.selection.change')}
        isDisabled={isSubmitting}
        onPress={() => setIsSelecting(true)}
      />
    </ScrollScreen>
  );
}
