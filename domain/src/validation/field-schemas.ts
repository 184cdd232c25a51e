// Every custom message is a FieldErrorCode.
import Big from 'big.js';
import { z } from 'zod';

import { DECIMAL_PLACES, LIMITS } from '../limits';
import { ARCHIVE_STATUSES } from '../records/enums';
import { isValidTimeZone } from '../values/calendar-dates';
import { roundMoney } from '../values/decimals';

// PostgreSQL cannot store NUL or an unpaired surrogate.
const UNSTORABLE_CHARACTER = /[\0\ud800-\udfff]/u;
const SUPPORTED_YEAR = /^(19|2\d)\d\d-/;

function fitsDecimalPlaces(value: string | number, maxDecimalPlaces: number): boolean {
  return new Big(value).round(maxDecimalPlaces).eq(value);
}

function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength)
    .refine((text) => !UNSTORABLE_CHARACTER.test(text), 'invalid_text');
}

function createDecimalSchema(maxDecimalPlaces: number): z.ZodString {
  return z
    .string()
    .regex(/^-?\d{1,30}(\.\d{1,30})?$/, { error: 'invalid_number', abort: true })
    .refine((value) => fitsDecimalPlaces(value, maxDecimalPlaces), 'too_many_decimals')
    .refine((value) => new Big(value).abs().lt(LIMITS.money), 'too_large');
}

function convertBlankToNull(text: string | null): string | null {
  return text || null;
}

function isPositiveDecimal(value: string): boolean {
  return new Big(value).gt(0);
}

export const idSchema = z.guid().toLowerCase();
export const idListSchema = z
  .array(idSchema)
  .max(LIMITS.idsPerList)
  .overwrite((ids) => [...new Set(ids)]);
export const idInputSchema = z.strictObject({ id: idSchema });
/** The fields that the update input of every archivable record has. */
export const archivableUpdateShape = { id: idSchema, status: z.enum(ARCHIVE_STATUSES).optional() };

export const nameSchema = createTextSchema(LIMITS.nameLength).min(1, 'required');
export const noteSchema = createTextSchema(LIMITS.noteLength).min(1, 'required');
export const optionalTextSchema = createTextSchema(LIMITS.nameLength)
  .nullable()
  .overwrite(convertBlankToNull)
  .optional();
export const optionalNoteSchema = createTextSchema(LIMITS.noteLength)
  .nullable()
  .overwrite(convertBlankToNull)
  .optional();

export const calendarDateSchema = z.iso.date().regex(SUPPORTED_YEAR, 'invalid_date');
export const instantSchema = z.iso
  .datetime({ offset: true })
  .regex(SUPPORTED_YEAR, 'invalid_date')
  .transform((instant) => new Date(instant).toISOString());

export const signedQuantitySchema = z
  .number()
  .refine((qty) => fitsDecimalPlaces(qty, DECIMAL_PLACES.quantity), 'too_many_decimals')
  .refine((qty) => Math.abs(qty) < LIMITS.quantity, 'too_large');
export const quantitySchema = signedQuantitySchema.positive('must_be_positive');

export const positiveMoneySchema = createDecimalSchema(DECIMAL_PLACES.money)
  .refine(isPositiveDecimal, 'must_be_positive')
  .transform(roundMoney);
export const signedMoneySchema = createDecimalSchema(DECIMAL_PLACES.money)
  .refine((amount) => !new Big(amount).eq(0), 'must_not_be_zero')
  .transform(roundMoney);
export const areaRateSchema = createDecimalSchema(DECIMAL_PLACES.areaRate)
  .refine(isPositiveDecimal, 'must_be_positive')
  .transform((rate) => new Big(rate).toFixed());

export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);
export const currencySchema = z
  .string()
  .trim()
  .toUpperCase()
  .regex(/^[A-Z]{3}$/);
export const timeZoneSchema = nameSchema.refine(isValidTimeZone);
