/** Returns a repeatable pseudo-random number between -1 and 1. */
export function getNoise(seed: number): number {
  return Math.sin(seed * seed * 12.9898 + seed);
}
