import { languageSchema, type Language } from '@wayfinch/common';
import type { Request } from 'express';

/** Reads `Accept-Language`, which the app sets to its current language. */
export function getLanguage(request: Request): Language {
  return languageSchema.safeParse(request.acceptsLanguages(...languageSchema.options)).data ?? 'en';
}
