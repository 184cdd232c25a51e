import type { LoggerService } from '@nestjs/common';
import type { RequestHandler } from 'express';
import type { Logger } from 'pino';
import { pinoHttp } from 'pino-http';

/** Logs only the method, path and status. Headers, query strings and bodies hold personal data. */
export function createRequestLogger(logger: Logger): RequestHandler {
  return pinoHttp({
    logger,
    // Every sharing phone sends a position each 15 seconds, which would flood the log.
    customLogLevel: ({ url }, { statusCode }) =>
      url === '/positions' && statusCode < 300 ? 'debug' : 'info',
    serializers: {
      req: ({ method, url }: { method: string; url: string }) => ({
        method,
        path: url.split('?')[0],
      }),
      res: ({ statusCode }: { statusCode: number }) => ({ statusCode }),
    },
  });
}

export function createNestLogger(logger: Logger): LoggerService {
  return {
    log: (message: unknown) => logger.debug(message),
    warn: (message: unknown) => logger.warn(message),
    error: (message: unknown) => logger.error(message),
  };
}
