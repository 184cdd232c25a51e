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

export const [ToastContext, useToast] =
  createRequiredContext<(message: string, tone?: ToastTone) => void>('ToastContext');

/** Asks the user a question and resolves with whether they confirmed. */
export const [ConfirmationContext, useConfirmation] =
  createRequiredContext<(request: ConfirmationRequest) => Promise<boolean>>('ConfirmationContext');
