import { expect, it } from 'vitest';

import * as en from './en';
import * as tr from './tr';

function listMessages(catalogue: object, prefix = ''): [string, string][] {
  return Object.entries(catalogue).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : listMessages(value, `${prefix}${key}.`),
  );
}

function getVariablesByKey(catalogue: object) {
  return Object.fromEntries(
    listMessages(catalogue).map(([key, text]) => [key, new Set(text.match(/{{.*?}}/g))]),
  );
}

it('has the same keys and interpolation variables in English and Turkish', () => {
  expect(getVariablesByKey(tr)).toEqual(getVariablesByKey(en));
});

it('has no empty message', () => {
  expect(listMessages({ en, tr }).filter(([, text]) => text.trim() === '')).toEqual([]);
});

it('has both forms of each plural message', () => {
  const keys = listMessages(en).map(([key]) => key);
  const listStems = (suffix) =>
    keys.filter((key) => key.endsWith(suffix)).map((key) => key.slice(0, -suffix.length));

  expect(listStems('_one')).toEqual(listStems('_other'));
});
