import {
  Catch,
  HttpException,
  Logger,
  type ArgumentsHost,
  type ExceptionFilter,
} from '@nestjs/common';
import { DomainError, HTTP_STATUS_BY_ERROR_CODE, LIMITS, type ErrorBody } from '@windrow/domain';
import type { Response } from 'express';

import { describeError } from './describe-error';

const MALFORMED_REQUEST: ErrorBody = {
  code: 'malformed_request',
  message: 'request URL or JSON body cannot be parsed',
};

const ERROR_BODY_BY_STATUS: Partial<Record<number, ErrorBody>> = {
  404: { code: 'not_found', message: 'route does not exist' },
  413: {
    code: 'payload_too_large',
    message: `request body exceeds ${LIMITS.requestBodyBytes} bytes`,
  },
  429: { code: 'too_many_requests', message: 'request rate limit exceeded' },
};

/** Returns the status of an error from Nest or from Express middleware. */
function getHttpStatus(error: unknown): number {
  if (error instanceof HttpException) return error.getStatus();
  return error instanceof Error && 'status' in error ? Number(error.status) : 500;
}

@Catch()
export class ApiExceptionFilter implements ExceptionFilter {
  private readonly logger = new Logger(ApiExceptionFilter.name);

  catch(error: unknown, host: ArgumentsHost): void {
    const body = this.getErrorBody(error);
    host
      .switchToHttp()
      .getResponse<Response>()
      .status(HTTP_STATUS_BY_ERROR_CODE[body.code])
      .json(body);
  }

  protected getErrorBody(error: unknown): ErrorBody {
    if (error instanceof DomainError) return error.toErrorBody();
    const status = getHttpStatus(error);
    if (status < 500) return ERROR_BODY_BY_STATUS[status] ?? MALFORMED_REQUEST;
    this.logger.error(describeError(error));
    return { code: 'internal_error', message: 'request failed unexpectedly' };
  }
}
