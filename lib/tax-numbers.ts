import type { Group } from '@windrow/domain';

function sumIntegers(integers: number[]): number {
  return integers.reduce((total, integer) => total + integer, 0);
}

/** Checks the last digit of a 10-digit vergi kimlik numarası. */
function isValidVkn(digits: number[]): boolean {
  const terms = digits.slice(0, 9).map((digit, index) => {
    const weight = 9 - index;
    const shiftedDigit = (digit + weight) % 10;
    return shiftedDigit === 0 ? 0 : (shiftedDigit * 2 ** weight) % 9 || 9;
  });
  return (sumIntegers(terms) + digits[9]) % 10 === 0;
}

/** Checks the last two digits of an 11-digit T.C. kimlik numarası. */
function isValidTckn(digits: number[]): boolean {
  // The weight 9 is congruent to -1 modulo 10, and keeps the remainder non-negative.
  const terms = digits.slice(0, 9).map((digit, index) => digit * (index % 2 === 0 ? 7 : 9));
  return (
    sumIntegers(terms) % 10 === digits[9] && sumIntegers(digits.slice(0, 10)) % 10 === digits[10]
  );
}

/** Reports whether `group` is Turkish and a non-blank `taxNo` is neither a valid VKN nor a valid TCKN. */
export function shouldWarnAboutTaxNumber(
  taxNo: string,
  group: Pick<Group, 'currency' | 'timeZone'>,
): boolean {
  const isTurkishGroup = group.currency === 'TRY' || group.timeZone === 'Europe/Istanbul';
  const text = taxNo.replace(/[\s.-]/g, '');
  if (!isTurkishGroup || text === '') return false;
  const digits = [...text].map(Number);
  if (/^\d{10}$/.test(text)) return !isValidVkn(digits);
  if (/^[1-9]\d{10}$/.test(text)) return !isValidTckn(digits);
  return true;
}
