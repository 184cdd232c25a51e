import { describe, expect, it } from 'vitest';

import { getParcelJobState } from './job-calculations';

describe('getParcelJobState', () => {
  it.each([
    [['done', 'planned', 'in_progress'], 'in_progress'],
    [['done', 'planned'], 'planned'],
    [['cancelled', 'done'], 'done'],
    [['cancelled'], 'none'],
  ])('reduces %j to %s', (jobStates, expected) => {
    expect(getParcelJobState(jobStates)).toBe(expected);
  });
});
