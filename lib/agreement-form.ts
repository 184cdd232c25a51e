import {
  agreementFieldsSchema,
  optionalNoteSchema,
  PAYMENT_DIRECTIONS,
  type Agreement,
  type AreaUnit,
} from '@windrow/domain';
import Big, { type BigSource } from 'big.js';
import { z } from 'zod';

import { SQUARE_METRES_PER_UNIT } from './formatter';

const baseSchema = agreementFieldsSchema.extend({
  paymentDirection: z.enum(PAYMENT_DIRECTIONS),
  reason: optionalNoteSchema,
});

type AgreementFormOutput = z.output<typeof baseSchema>;
export type AgreementTerms = Omit<AgreementFormOutput, 'reason'>;

/** The area and the rate are in the selected unit. They keep their API names so that field errors match. */
export type AgreementFormInput = Omit<z.input<typeof baseSchema>, 'contractedM2' | 'pricePerM2'> & {
  contractedM2: number | string;
  pricePerM2: string;
};

export function convertArea(area: BigSource, sourceUnit: AreaUnit, targetUnit: AreaUnit): string {
  return new Big(area)
    .times(SQUARE_METRES_PER_UNIT[sourceUnit])
    .div(SQUARE_METRES_PER_UNIT[targetUnit])
    .toFixed();
}

/** A price per unit of area scales inversely to an area. */
export function convertRate(rate: BigSource, sourceUnit: AreaUnit, targetUnit: AreaUnit): string {
  return convertArea(rate, targetUnit, sourceUnit);
}

/** Converts an area in `unit` to m². Nothing is rounded: excess precision is an error. */
export function createAreaSchema(unit: AreaUnit): z.ZodType<number, number | string> {
  return z
    .union([z.number(), z.string()])
    .transform((area) => Number(convertArea(area, unit, 'm2')))
    .pipe(baseSchema.shape.contractedM2);
}

/** Converts a price per `unit` to a price per m². Nothing is rounded: excess precision is an error. */
export function createRateSchema(unit: AreaUnit): z.ZodType<string, string> {
  return z
    .string()
    .transform((rate) => convertRate(rate, unit, 'm2'))
    .pipe(baseSchema.shape.pricePerM2);
}

export function createAgreementFormSchema(
  unit: AreaUnit,
): z.ZodType<AgreementFormOutput, AgreementFormInput> {
  return baseSchema.extend({
    contractedM2: createAreaSchema(unit),
    pricePerM2: createRateSchema(unit),
  });
}

/** Compares converted values, because a change of unit alters the typed text but not the terms. */
export function getChangedTerms(
  agreement: Agreement,
  terms: AgreementTerms,
): Partial<AgreementTerms> {
  const changedEntries = Object.entries(terms).filter(
    ([field, value]) =>
      JSON.stringify(value) !== JSON.stringify(agreement[field as keyof AgreementTerms]),
  );
  return Object.fromEntries(changedEntries);
}
