import { SERVER_LANGUAGES, type ServerLanguage } from '@windrow/domain';
import type { Request } from 'express';

/** Returns the language of the `lang` query parameter, else of `Accept-Language`, else English. */
export function getRequestLanguage(request: Request): ServerLanguage {
  const queryLanguage = SERVER_LANGUAGES.find((language) => language === request.query.lang);
  const headerLanguage = request.acceptsLanguages(...SERVER_LANGUAGES) as ServerLanguage | false;
  return queryLanguage || headerLanguage || 'en';
}
