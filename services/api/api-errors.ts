import {
  DomainError,
  HTTP_STATUS_BY_ERROR_CODE,
  type ErrorBody,
  type ErrorCode,
} from '@windrow/domain';
import type { AxiosResponse } from 'axios';

/** The API did not answer. The request may still have been applied. */
export class ConnectionError extends Error {
  override readonly name = 'ConnectionError';
}

function isErrorBody(data: unknown): data is ErrorBody {
  const code = (data as Partial<ErrorBody> | null)?.code;
  return typeof code === 'string' && code in HTTP_STATUS_BY_ERROR_CODE;
}

export function hasErrorCode(error: unknown, code: ErrorCode): error is DomainError {
  return error instanceof DomainError && error.code === code;
}

/** Returns the body of a successful reply. Throws the API's error as a `DomainError`. */
export function readResponseBody<Body>({ status, data }: AxiosResponse): Body {
  const isSuccess = status >= 200 && status < 300;
  if (status === 204 || (isSuccess && typeof data === 'object' && data !== null)) return data;
  if (isErrorBody(data)) {
    throw new DomainError(data.code, data.message, data.fieldErrors, data.details);
  }

  // The reply came from a reverse proxy or a captive portal.
  const message = `status ${status} without an API reply`;
  if (status === 413) throw new DomainError('payload_too_large', message);
  if (status >= 500) throw new DomainError('internal_error', message);
  throw new ConnectionError(message);
}
