export const LIMITS = {
  requestBodyBytes: 5 * 1024 * 1024,
  mutationsPerSync: 500,
  defaultPageSize: 2_000,
  maxPageSize: 5_000,
  verticesPerParcel: 5_000,
  parcelsPerMerge: 100,
  importedFileBytes: 20 * 1024 * 1024,
  boundariesPerImport: 5_000,
  idsPerList: 2_000,
  nameLength: 200,
  noteLength: 2_000,
  minPasswordLength: 8,
  maxPasswordLength: 200,
  /** Exclusive upper bound. */
  quantity: 1e9,
  /** Exclusive upper bound. */
  money: 1e12,
} as const;

export const DECIMAL_PLACES = { quantity: 2, money: 2, areaRate: 6 } as const;
