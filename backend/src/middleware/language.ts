import { languageSchema, type Language } from '@wayfinch/common';
import type { Request } from 'express';

/** Reads `Accept-Language`, which the app sets to its current language. */
export function getLanguage(request: Request): Language {
  return languageSchema.safeParse(request.acceptsLanguages(...languageSchema.options)).data ?? 'en';
}

/** The `language` query parameter overrides the language of the browser. */
export function getPageLanguage(request: Request): Language {
  return languageSchema.safeParse(request.query.language).data ?? getLanguage(request);
}
