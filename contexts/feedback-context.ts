import type { Tone } from '@/constants/palettes';

import { createRequiredContext } from './required-context';

export type ToastTone = Extract<Tone, 'success' | 'danger' | 'brand'>;

export interface ConfirmationRequest {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

/** Builds the `message` of a `ConfirmationRequest` from the paragraphs that apply. */
export function joinParagraphs(...paragraphs: (string | false)[]): string {
  return paragraphs.filter(Boolean).join('\n\n');
}

export const [ToastContext, useToast] =
  createRequiredContext<(message: string, tone?: ToastTone) => void>('ToastContext');

/** Asks the user a question and resolves with whether they confirmed. */
export const [ConfirmationContext, useConfirmation] =
  createRequiredContext<(request: ConfirmationRequest) => Promise<boolean>>('ConfirmationContext');
