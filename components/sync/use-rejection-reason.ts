import { useTranslation } from 'react-i18next';

import { useFormatter } from '@/contexts/session-context';
import { useErrorText } from '@/hooks/use-error-text';
import type { OutboxItem } from '@/services/database/queries/sync-queries';

import { listReferenceFields } from './input-fields';

/** Explains why the server rejected a mutation, or returns null when it did not. */
export function useRejectionReason({
  input,
  error,
  stack,
  hasRejectedDependency,
}: OutboxItem): string | null {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { getRejectionText, getRemainingStockText } = useErrorText();
  if (!error) return null;
  if (hasRejectedDependency) return t('sync.reasons.rejectedDependency');

  const [missingField] =
    listReferenceFields(input).find(([field]) => error.fieldErrors?.[field] === 'not_found') ?? [];
  if (missingField) {
    return t('sync.reasons.deletedReference', { field: t(`fields.${missingField}`) });
  }

  const availableQty = error.details?.availableQty;
  if (error.code !== 'insufficient_stock' || !stack || availableQty === undefined) {
    return getRejectionText(error);
  }
  const { name, qty, unit } = stack;
  if (qty === 0 || qty === availableQty) return getRemainingStockText(name, qty, unit);
  return t('sync.reasons.stockChanged', { name, qty: formatter.formatQuantity(qty, unit) });
}
