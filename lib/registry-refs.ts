import type { RegistryRef } from '@windrow/domain';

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
