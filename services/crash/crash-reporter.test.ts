import { DomainError } from '@windrow/domain';
import { describe, expect, it, vi } from 'vitest';

import { ConnectionError } from '../api/api-errors';
import { redactError, reportUnexpectedError } from './crash-reporter';

describe('redactError', () => {
  it('removes every line of the message', () => {
    const { message, stack } = redactError(new TypeError('params: Şahin\n  at 37.601, 32.813'));

    expect(message).toBe('TypeError');
    expect(stack).not.toMatch(/Şahin|37\.601/);
  });

  it('keeps the stack frames', () => {
    expect(redactError(new Error('failed')).stack).toContain('crash-reporter.test.ts');
  });

  it('keeps only the type of a thrown string', () => {
    expect(redactError('Şahin').message).toBe('thrown string');
  });
});

describe('reportUnexpectedError', () => {
  it.each([new DomainError('not_found', 'missing'), new ConnectionError('timeout')])(
    'skips $name',
    (error) => {
      const recordError = vi.fn();

      reportUnexpectedError({ recordError }, error);

      expect(recordError).not.toHaveBeenCalled();
    },
  );
});
