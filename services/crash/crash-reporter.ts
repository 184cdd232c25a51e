import { DomainError } from '@windrow/domain';

import { ConnectionError } from '../api/api-errors';

export interface CrashReporter {
  /** The member id is the only personal value that a report carries. */
  setMemberId(memberId: string | null): void;
  recordError(error: Error): void;
}

/** Returns `error` with its name and stack frames only. A message can hold names or coordinates. */
export function redactError(error: unknown): Error {
  if (!(error instanceof Error)) return new Error(`thrown ${typeof error}`);
  const frames = (error.stack ?? '')
    .replace(error.message, '')
    .split('\n')
    .filter((line) => /^\s+at /.test(line));
  return Object.assign(new Error(error.name), { stack: [error.name, ...frames].join('\n') });
}

/** Records a non-fatal error, unless it is a violated rule or a missing connection. */
export function reportUnexpectedError(crashReporter: CrashReporter, error: unknown): void {
  if (error instanceof DomainError || error instanceof ConnectionError) return;
  crashReporter.recordError(redactError(error));
}
