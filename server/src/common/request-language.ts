import { LANGUAGES, type Language } from '@windrow/domain';
import type { Request } from 'express';

/** Returns the language of the `lang` query parameter, else of `Accept-Language`, else English. */
export function getRequestLanguage(request: Request): Language {
  const queryLanguage = LANGUAGES.find((language) => language === request.query.lang);
  const headerLanguage = request.acceptsLanguages(...LANGUAGES) as Language | false;
  return queryLanguage || headerLanguage || 'en';
}
