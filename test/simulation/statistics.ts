type Counts = Record<string, number>;

export function createStatistics() {
  return {
    /** By mutation name. */
    queuedCounts: {},
    /** By mutation name. */
    appliedCounts: {},
    /** By error code. */
    rejectedCounts: {},
    /** By step type or request fault. */
    eventCounts: {},
  };
}

export function incrementCount(counts: Counts, key: string, amount = 1) {
  counts[key] = (counts[key] ?? 0) + amount;
}

export function sumCounts(counts: Counts) {
  return Object.values(counts).reduce((total, count) => total + count, 0);
}

export function addStatistics(totals, statistics) {
  for (const [category, counts] of Object.entries(statistics)) {
    for (const [key, count] of Object.entries(counts)) incrementCount(totals[category], key, count);
  }
}

export function formatStatistics({ queuedCounts, appliedCounts, rejectedCounts }) {
  return `${sumCounts(queuedCounts)} queued, ${sumCounts(appliedCounts)} applied, ${sumCounts(rejectedCounts)} rejected`;
}
