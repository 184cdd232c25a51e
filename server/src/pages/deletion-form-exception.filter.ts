import { Catch, type ArgumentsHost } from '@nestjs/common';
import { HTTP_STATUS_BY_ERROR_CODE } from '@windrow/domain';
import type { Request, Response } from 'express';

import { ApiExceptionFilter } from '../common/api-exception.filter';
import { getRequestLanguage } from '../common/request-language';
import { renderDeletionPage } from './render-pages';

/** Replies with the form and an error message in place of a JSON error. */
@Catch()
export class DeletionFormExceptionFilter extends ApiExceptionFilter {
  override catch(error: unknown, host: ArgumentsHost): void {
    const { code: errorCode } = this.getErrorBody(error);
    const request = host.switchToHttp().getRequest<Request>();
    const email = typeof request.body?.email === 'string' ? request.body.email : '';
    const page = renderDeletionPage(getRequestLanguage(request), { errorCode, email });
    host
      .switchToHttp()
      .getResponse<Response>()
      .status(HTTP_STATUS_BY_ERROR_CODE[errorCode])
      .send(page);
  }
}
