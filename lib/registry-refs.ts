import { normalizeSearchText, type RegistryRef } from '@windrow/domain';

export function formatRegistryRef({
  province,
  district,
  neighbourhood,
  block,
  parcelNo,
}: RegistryRef): string {
  // No-break spaces keep the two numbers on one line.
  return [province, district, neighbourhood, `${block}\u00a0/\u00a0${parcelNo}`].join(' / ');
}

/** Returns the default name of a parcel from the registry. */
export function getRegistryParcelName({ neighbourhood, block, parcelNo }: RegistryRef): string {
  return `${neighbourhood} ${block}/${parcelNo}`;
}

/** Removes whitespace and leading zeros from a block or parcel number. */
export function normalizeRegistryNumber(text: string): string {
  return text.replace(/\s/g, '').replace(/^0+(?=\d)/, '');
}

/** Returns the same key for references that differ only in case, accents or leading zeros. */
export function getRegistryKey({ block, parcelNo, ...locality }: RegistryRef): string {
  return normalizeSearchText(
    formatRegistryRef({
      ...locality,
      block: normalizeRegistryNumber(block),
      parcelNo: normalizeRegistryNumber(parcelNo),
    }),
  );
}
