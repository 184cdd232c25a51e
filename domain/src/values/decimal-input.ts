import Big from 'big.js';

import type { Language } from '../records/enums';

export const NUMBER_SEPARATORS: Record<Language, { decimal: string; grouping: string }> = {
  en: { decimal: '.', grouping: ',' },
  tr: { decimal: ',', grouping: '.' },
};

export interface DecimalInputOptions {
  language: Language;
  maxDecimalPlaces: number;
}

export type DecimalInputErrorCode =
  'required' | 'invalid_number' | 'ambiguous_number' | 'too_many_decimals';
export type DecimalInputResult = { value: string } | { errorCode: DecimalInputErrorCode };

interface NumberParts {
  integerDigits: string;
  fractionDigits: string;
}

/** Parses digits with at most one `decimalMark` and no grouping. */
function parseUngrouped(text: string, decimalMark: string): NumberParts | null {
  const match = new RegExp(`^(\\d*)(?:[${decimalMark}](\\d*))?$`).exec(text);
  if (!match || !/\d/.test(text)) return null;
  return { integerDigits: match[1] || '0', fractionDigits: match[2] ?? '' };
}

/** Parses digits grouped in thousands by `groupingMark`, with an optional fraction. */
function parseGrouped(
  text: string,
  groupingMark: string,
  decimalMarks: string,
): NumberParts | null {
  const pattern = `^([1-9]\\d{0,2}(?:[${groupingMark}]\\d{3})+)(?:[${decimalMarks}](\\d*))?$`;
  const match = new RegExp(pattern).exec(text);
  return match && { integerDigits: match[1].replace(/\D/g, ''), fractionDigits: match[2] ?? '' };
}

/**
 * Parses a typed number into a decimal string. The decimal mark of `language` is always decimal.
 * Some keypads offer only the other mark, so that mark groups thousands where it fits the pattern
 * and is decimal otherwise. When both interpretations fit `maxDecimalPlaces`, the text is ambiguous.
 */
export function parseDecimalInput(
  text: string,
  { language, maxDecimalPlaces }: DecimalInputOptions,
): DecimalInputResult {
  const trimmedText = text.trim().replace(/\s/g, ' ');
  if (trimmedText === '') return { errorCode: 'required' };

  const sign = /^[-−]/.test(trimmedText) ? '-' : '';
  const unsignedText = trimmedText.replace(/^[-−+]/, '');
  const { decimal, grouping } = NUMBER_SEPARATORS[language];
  const groupedParts = parseGrouped(unsignedText, grouping, decimal);
  const otherMarkParts = parseUngrouped(unsignedText, grouping);
  if (groupedParts && otherMarkParts && otherMarkParts.fractionDigits.length <= maxDecimalPlaces) {
    return { errorCode: 'ambiguous_number' };
  }

  const parts =
    parseUngrouped(unsignedText, decimal) ??
    groupedParts ??
    otherMarkParts ??
    parseGrouped(unsignedText, ' ', '.,');
  if (!parts) return { errorCode: 'invalid_number' };

  const fractionDigits = parts.fractionDigits.replace(/0+$/, '');
  if (fractionDigits.length > maxDecimalPlaces) return { errorCode: 'too_many_decimals' };
  return { value: new Big(`${sign}${parts.integerDigits}.${fractionDigits}`).toFixed() };
}
