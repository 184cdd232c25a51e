import { normalizeSearchText } from '@windrow/domain';

const MAX_PART_LENGTH = 40;

/** Builds an ASCII file name, which every file system and messaging app accepts, from users' text. */
export function buildFileName(parts: string[], extension: string): string {
  const words = parts.flatMap(
    (part) =>
      normalizeSearchText(part)
        .slice(0, MAX_PART_LENGTH)
        .match(/[a-z0-9]+/g) ?? [],
  );
  return `${words.join('-') || 'windrow'}.${extension}`;
}
