import fc from 'fast-check';

/** Values at or beyond the edge of what a field's type, JavaScript or PostgreSQL accepts. */
const EDGE_VALUES = [
  undefined,
  null,
  true,
  [],
  {},
  [null],
  JSON.parse('{"__proto__":{"id":1},"toString":1}'),
  ...[0, -1, 0.001, 5e-324, 999_999_999.99, 2 ** 31, 2 ** 53, 1e308],
  ...['', ' ', 'a\0b', '\ud800', 'ş'.repeat(2_001), 'constructor', `'"%\\`],
  ...['NaN', '-0', '1e3', '999999999999.99', '00000000-0000-0000-0000-000000000000'],
  ...['2026-02-30', '0000-01-01', '1900-01-01T00:00:00+23:59', '2999-12-31T23:59:59-23:59'],
];

const invalidValueArbitrary = fc.oneof(
  { weight: 4, arbitrary: fc.constantFrom(...EDGE_VALUES) },
  fc.jsonValue({ maxDepth: 2, stringUnit: 'binary' }),
  fc.string({ unit: 'binary' }),
);

function listPaths(value): string[][] {
  if (typeof value !== 'object' || value === null) return [];
  return Object.keys(value).flatMap((key) => [
    [key],
    ...listPaths(value[key]).map((path) => [key, ...path]),
  ]);
}

function replaceAtPath(value, [key, ...remainingPath]: string[], replacement) {
  if (key === undefined) return replacement;
  return Object.assign(structuredClone(value), {
    [key]: replaceAtPath(value[key], remainingPath, replacement),
  });
}

/** Replaces one field, one nested value or all of `validInput`, so that the rest passes validation. */
export function createCorruptionArbitrary(validInput: object, fieldNames: string[] = []) {
  const pathArbitrary = fc.oneof(
    fc.constantFrom(...listPaths(validInput), []),
    fc.constantFrom(...[...fieldNames, 'unknownField'].map((name) => [name])),
  );
  return fc.noBias(
    fc
      .tuple(pathArbitrary, invalidValueArbitrary)
      .map(([path, value]) => replaceAtPath(validInput, path, value)),
  );
}
