import { normalizeSearchText } from '@windrow/domain';

const TURKISH_PLATE = /^(\d{2})([a-z]{1,3})(\d{2,5})$/;

/** Returns a key that is equal for plates that differ only in spaces, hyphens or case. */
export function getPlateKey(plate: string): string {
  return normalizeSearchText(plate).replace(/[ -]/g, '');
}

/** Spaces a Turkish plate as `42 ABC 123`. Any other text keeps its own grouping. */
export function formatPlate(plate: string): string {
  const groups = TURKISH_PLATE.exec(getPlateKey(plate))?.slice(1) ?? plate.trim().split(/\s+/);
  return groups.join(' ').toUpperCase();
}
