import type { NextFunction, Request, Response } from 'express';
import helmet from 'helmet';

const setDocumentHeaders = helmet();
const setTransportHeaders = helmet.strictTransportSecurity();

/**
 * A browser cannot navigate with a JSON body, so the reply to one is never rendered as a document.
 * Omitting the document policies from it saves a third of the bytes of an empty sync.
 */
export function setSecurityHeaders(request: Request, response: Response, next: NextFunction): void {
  const setHeaders = request.is('application/json') ? setTransportHeaders : setDocumentHeaders;
  setHeaders(request, response, next);
}
