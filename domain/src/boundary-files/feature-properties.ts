import { LIMITS } from '../limits';
import { registryRefSchema } from '../mutations/parcel-mutations';
import type { RegistryRef } from '../records/record-types';
import { normalizeSearchText } from '../values/search-text';

/** The property names in the land registry's downloads. */
export const REGISTRY_PROPERTIES: [field: keyof RegistryRef, propertyName: string][] = [
  ['province', 'Il'],
  ['district', 'Ilce'],
  ['neighbourhood', 'Mahalle'],
  ['block', 'Ada'],
  ['parcelNo', 'ParselNo'],
];
const NAME_PROPERTIES = ['name', 'field_name', 'title', 'ad', 'adi', 'isim'];
/** The registry's block number for parcels that lie in no block. */
const NO_BLOCK = '0';

/** Returns `text` as one line that `nameSchema` and XML accept. */
export function sanitizeName(text: string, suffix = ''): string {
  const line = text
    .normalize('NFC')
    .replace(/\s+/g, ' ')
    .trim()
    .slice(0, LIMITS.nameLength - suffix.length);
  return line.replace(/[\0-\x1f\ud800-\udfff\ufffe\uffff]/gu, '').trim() + suffix;
}

export function readFeatureProperties(properties: Record<string, unknown>): {
  name: string | null;
  registryRef: RegistryRef | null;
} {
  const textByKey = new Map<string, string>();
  for (const [key, value] of Object.entries(properties)) {
    const text = ['string', 'number'].includes(typeof value) && sanitizeName(String(value));
    if (text) textByKey.set(normalizeSearchText(key), text);
  }
  const getText = (key: string): string | undefined => textByKey.get(normalizeSearchText(key));
  const fields = Object.fromEntries(
    REGISTRY_PROPERTIES.map(([field, key]) => [field, getText(key)]),
  );
  return {
    name: NAME_PROPERTIES.map(getText).find(Boolean) ?? null,
    registryRef:
      registryRefSchema.safeParse({ ...fields, block: fields.block ?? NO_BLOCK }).data ?? null,
  };
}
