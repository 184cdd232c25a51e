import 'reflect-metadata';

import { NestFactory } from '@nestjs/core';
import type { NestExpressApplication } from '@nestjs/platform-express';
import { DocumentBuilder, SwaggerModule } from '@nestjs/swagger';
import { LIMITS } from '@windrow/domain';
import compression from 'compression';
import type { NextFunction, Request, Response } from 'express';
import type { IncomingMessage } from 'node:http';
import { fileURLToPath } from 'node:url';
import { pino } from 'pino';

import { AppModule, type ServerOptions } from './app.module';
import { createNestLogger, createRequestLogger } from './common/logging';
import { setSecurityHeaders } from './common/security-headers';
import { migrateDatabase } from './database/migrate-database';
import { DELETION_PAGE_PATH } from './pages/render-pages';

// This file and the built bundle are both one level below the server directory.
const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../migrations', import.meta.url));

const LARGE_REPLY_PATHS = ['/sync', '/groups', '/registry', '/openapi.json'];

/** Android's HTTP client would otherwise keep replies in its disk cache. */
function disableCaching(_request: Request, response: Response, next: NextFunction): void {
  response.setHeader('Cache-Control', 'no-store');
  next();
}

function serveOpenApiDocument(app: NestExpressApplication): void {
  const config = new DocumentBuilder().setTitle('Windrow API').addBearerAuth().build();
  SwaggerModule.setup('openapi', app, () => SwaggerModule.createDocument(app, config), {
    ui: false,
    raw: ['json'],
    jsonDocumentUrl: 'openapi.json',
  });
}

/** Migrates the database and returns the application, which is not yet listening. */
export async function createServer(options: ServerOptions): Promise<NestExpressApplication> {
  const { settings } = options;
  await migrateDatabase(settings.DATABASE_URL, MIGRATIONS_DIRECTORY);

  const logger = pino({ level: settings.LOG_LEVEL });
  const app = await NestFactory.create<NestExpressApplication>(AppModule.forRoot(options), {
    logger: createNestLogger(logger),
    bodyParser: false,
    abortOnError: false,
  });
  app.set('trust proxy', settings.TRUST_PROXY);
  app.set('etag', false);
  app.set('x-powered-by', false);
  app.use(createRequestLogger(logger), setSecurityHeaders, disableCaching);
  app.use(LARGE_REPLY_PATHS, compression());
  app.useBodyParser('json', { limit: LIMITS.requestBodyBytes });
  app.useBodyParser('urlencoded', {
    type: ({ url }: IncomingMessage) => url?.startsWith(DELETION_PAGE_PATH),
  });
  serveOpenApiDocument(app);
  return app;
}
