import type { Member } from '@windrow/domain';

import { findRecords } from '@/services/database/record-rows';

import type { TestPhone } from '../support/test-phone';

/** Selecting among few records makes phones edit the same ones. */
const CANDIDATE_COUNT = 4;

/** Matches a value of `generatePrice` in JSON text. */
export const PRICE_PATTERN = /(?<="-?)73\d{5}\.\d7(?=")/g;

/** The phone has no record that the mutation could refer to. */
export class MissingRecordError extends Error {}

/** Generates the unique values of one scenario. */
export class ValueSequence {
  private idCount = 0;
  private priceCount = 0;

  /** Ids ascend, so the order of records is the same in every run of a seed. */
  generateId = () => `00000000-0000-4000-8000-${String(this.idCount++).padStart(12, '0')}`;

  /** The last digit is never 0, so normalization does not change the text. */
  generatePrice = () => `${7_300_000 + this.priceCount++}.${this.priceCount % 10}7`;
}

/** Turns `choices` into values, and into references to the records that `phone` shows. */
export function createInputSource(
  phone: TestPhone,
  member: Member,
  { sequence, memberIds }: { sequence: ValueSequence; memberIds: string[] },
  choices: number[],
) {
  let choiceIndex = 0;
  const selectInteger = (limit: number) => choices[choiceIndex++ % choices.length] % limit;
  const selectItem = (items) => items[selectInteger(items.length)];
  const listRecords = async (collection, filter = {}) => {
    const { database } = phone.session;
    const records = await database.runRead((orm) => findRecords(orm, collection, filter));
    return records.sort((first, second) => (first.id < second.id ? -1 : 1));
  };
  const selectRecord = async (collection, filter?) => {
    const candidates = (await listRecords(collection, filter)).slice(-CANDIDATE_COUNT);
    if (candidates.length === 0) throw new MissingRecordError(`no match in ${collection}`);
    return selectItem(candidates);
  };

  return {
    generateId: sequence.generateId,
    generatePrice: sequence.generatePrice,
    generateText: () => `Işık ${selectInteger(1_000)}`,
    generateQty: () => (1 + selectInteger(6_000)) / 100,
    selectInteger,
    selectItem,
    selectMemberId: () => selectItem(memberIds),
    listRecords,
    selectRecord,
    selectId: async (collection, filter?) => (await selectRecord(collection, filter)).id,
    /** Restricts an operator to their own records. */
    getOwnerFilter: (field: string) => (member.role === 'operator' ? { [field]: member.id } : {}),
  };
}
