import { DomainError, type ErrorBody, type FieldErrorCode } from '@windrow/domain';
import { useContext } from 'react';
import { useTranslation } from 'react-i18next';

import { FormatterContext } from '@/contexts/session-context';
import { ConnectionError } from '@/services/api/api-errors';

interface ErrorText {
  getErrorText(error: unknown): string;
  getRejectionText(error: ErrorBody): string;
  getFieldErrorText(field: string, code: FieldErrorCode): string;
}

/** Translates error codes. An error's `message` is technical and is never shown. */
export function useErrorText(): ErrorText {
  const { t } = useTranslation();
  const formatter = useContext(FormatterContext);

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

  return {
    getRejectionText,
    getFieldErrorText: (field, code) =>
      getSpecificText(field, code) ??
      t(`errors.byFieldCode.${code}`, { defaultValue: t('errors.byFieldCode.invalid_value') }),
    getErrorText(error) {
      if (error instanceof DomainError) return getRejectionText(error);
      return t(error instanceof ConnectionError ? 'errors.connection' : 'errors.unexpected');
    },
  };
}
