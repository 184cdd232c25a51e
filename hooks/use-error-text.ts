import {
  DomainError,
  type ErrorBody,
  type FieldErrorCode,
  type ProductUnit,
} from '@windrow/domain';
import { useContext } from 'react';
import { useTranslation } from 'react-i18next';

import { FormatterContext, SessionContext } from '@/contexts/session-context';
import { ConnectionError } from '@/services/api/api-errors';
import { stackDetailQuery } from '@/services/database/queries/stock-queries';

interface ErrorText {
  getErrorText(error: unknown): string;
  /** Like `getErrorText`, and also reads the stack of an `insufficient_stock` error to name it. */
  loadErrorText(error: unknown): Promise<string>;
  getRemainingStockText(stackName: string, qty: number, unit: ProductUnit): string;
  getRejectionText(error: ErrorBody): string;
  getFieldErrorText(field: string, code: FieldErrorCode): string;
}

/** Translates error codes. An error's `message` is technical and is never shown. */
export function useErrorText(): ErrorText {
  const { t } = useTranslation();
  const formatter = useContext(FormatterContext);
  const session = useContext(SessionContext);

  function getSpecificText(field: string, code: FieldErrorCode): string | undefined {
    const texts: Record<string, Partial<Record<FieldErrorCode, string>> | undefined> = t(
      'errors.byField',
      { returnObjects: true },
    );
    return texts[field]?.[code];
  }

  function getRejectionText({ code, fieldErrors = {}, details }: ErrorBody): string {
    const specificText = Object.entries(fieldErrors)
      .map((entry) => getSpecificText(...entry))
      .find(Boolean);
    const text =
      specificText ?? t(`errors.byCode.${code}`, { defaultValue: t('errors.unexpected') });
    if (details?.availableQty === undefined || !formatter) return text;
    return `${text} ${t('errors.availableQty', { qty: formatter.formatNumber(details.availableQty) })}`;
  }

  function getErrorText(error: unknown): string {
    if (error instanceof DomainError) return getRejectionText(error);
    return t(error instanceof ConnectionError ? 'errors.connection' : 'errors.unexpected');
  }

  function getRemainingStockText(name: string, qty: number, unit: ProductUnit): string {
    if (qty === 0) return t('errors.stackEmpty', { name });
    return t('errors.stockRemaining', {
      name,
      count: qty,
      qty: formatter?.formatQuantity(qty, unit),
    });
  }

  async function loadErrorText(error: unknown): Promise<string> {
    const isStockError = error instanceof DomainError && error.code === 'insufficient_stock';
    const { stackId, availableQty } = (isStockError && error.details) || {};
    if (!session || !stackId || availableQty === undefined) return getErrorText(error);
    const stack = await session.database
      .runRead((orm) => stackDetailQuery.readResult(orm, stackId))
      // A failed read must not hide `error`.
      .catch(() => null);
    return stack
      ? getRemainingStockText(stack.name, availableQty, stack.product.unit)
      : getErrorText(error);
  }

  return {
    getErrorText,
    loadErrorText,
    getRemainingStockText,
    getRejectionText,
    getFieldErrorText: (field, code) =>
      getSpecificText(field, code) ??
      t(`errors.byFieldCode.${code}`, { defaultValue: t('errors.byFieldCode.invalid_value') }),
  };
}
