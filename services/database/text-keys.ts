import {
  normalizeSearchText,
  type ArchivableRecord,
  type Machine,
  type Parcel,
} from '@windrow/domain';
import { and, sql, type SQL, type SQLWrapper } from 'drizzle-orm';

/** `~` sorts after every ASCII letter, which puts each letter after its predecessor in the alphabet. */
const TURKISH_SORT_TOKENS: Record<string, string> = {
  ç: 'c~',
  ğ: 'g~',
  ı: 'h~',
  ö: 'o~',
  ş: 's~',
  ü: 'u~',
};
const SORTED_NUMBER_LENGTH = 8;

/** Returns a key whose binary order is alphabetical in English and Turkish, with 2 before 10. */
export function getSortKey(name: string): string {
  const tokenizedName = name
    .normalize('NFC')
    .replace(/I/g, 'ı')
    .toLowerCase()
    .replace(/[çğıöşü]/g, (letter) => TURKISH_SORT_TOKENS[letter]);
  return normalizeSearchText(tokenizedName).replace(/\d+/g, (digits) =>
    digits.padStart(SORTED_NUMBER_LENGTH, '0'),
  );
}

export function getSearchKey({
  name,
  registryRef,
  plate,
}: ArchivableRecord & Partial<Pick<Parcel, 'registryRef'> & Pick<Machine, 'plate'>>): string {
  const registryText =
    registryRef && `${registryRef.neighbourhood} ${registryRef.block}/${registryRef.parcelNo}`;
  return normalizeSearchText([name, registryText, plate].filter(Boolean).join(' '));
}

/** Matches rows in which every word of `searchText` occurs in one of the normalized `keys`. */
export function buildSearchCondition(searchText: string, ...keys: SQLWrapper[]): SQL | undefined {
  const joinedKeys = sql.join(
    keys.map((key) => sql`coalesce(${key}, '')`),
    sql` || ' ' || `,
  );
  const words = normalizeSearchText(searchText).split(' ').filter(Boolean);
  return and(...words.map((word) => sql`instr(${joinedKeys}, ${word}) > 0`));
}
