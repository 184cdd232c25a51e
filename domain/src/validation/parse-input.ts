import type { z } from 'zod';

import { DomainError, type FieldErrorCode, type FieldErrors } from '../errors';

const MAX_REPORTED_FIELD_COUNT = 20;

/** A zod error map that makes every issue message a `FieldErrorCode`. */
export function getFieldErrorCode(issue: z.core.$ZodRawIssue): FieldErrorCode {
  if (issue.input === undefined || issue.input === null || issue.input === '') return 'required';
  switch (issue.code) {
    case 'too_big':
      return issue.origin === 'number' ? 'too_large' : 'too_long';
    case 'too_small':
      return issue.origin === 'number' ? 'invalid_value' : 'too_short';
    case 'invalid_format':
      if (issue.format === 'email') return 'invalid_email';
      return issue.format === 'date' ? 'invalid_date' : 'invalid_value';
    case 'unrecognized_keys':
      return 'unknown_field';
    default:
      return 'invalid_value';
  }
}

function getIssueFields(issue: z.core.$ZodIssue): string[] {
  if (issue.path.length > 0) return [String(issue.path[0])];
  if (issue.code !== 'unrecognized_keys') return ['input'];
  // Unknown keys are arbitrary client text, and the server stores the error that names them.
  return issue.keys.map((key) => key.slice(0, 64).replace(/\W/g, '?'));
}

/** Parses `input`, or throws `validation_failed` with the first error of each invalid field. */
export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): z.output<Schema> {
  const result = schema.safeParse(input, { error: getFieldErrorCode });
  if (result.success) return result.data;

  const entries = result.error.issues
    .flatMap((issue) => getIssueFields(issue).map((field) => [field, issue.message]))
    .slice(0, MAX_REPORTED_FIELD_COUNT);
  const message = entries.map((entry) => entry.join(': ')).join(', ');
  const fieldErrors: FieldErrors = Object.fromEntries(entries.toReversed());
  throw new DomainError('validation_failed', message, fieldErrors);
}
