import { en as apiEnglish } from '@wayfinch/backend/src/locales/en/index.ts';
import { es as apiSpanish } from '@wayfinch/backend/src/locales/es/index.ts';
import { pt as apiPortuguese } from '@wayfinch/backend/src/locales/pt/index.ts';
import type { Language } from '@wayfinch/common';
import { en as appEnglish } from '@wayfinch/mobile/src/locales/en/index.ts';
import { es as appSpanish } from '@wayfinch/mobile/src/locales/es/index.ts';
import { pt as appPortuguese } from '@wayfinch/mobile/src/locales/pt/index.ts';

interface Texts {
  [key: string]: string | Texts;
}

export const APP_TEXTS: Record<Language, Texts> = {
  en: appEnglish,
  es: appSpanish,
  pt: appPortuguese,
};
export const API_TEXTS: Record<Language, Texts> = {
  en: apiEnglish,
  es: apiSpanish,
  pt: apiPortuguese,
};

export function listEntries(texts: Texts, prefix = ''): [key: string, text: string][] {
  return Object.entries(texts).flatMap(([key, value]): [string, string][] =>
    typeof value === 'string' ? [[prefix + key, value]] : listEntries(value, `${prefix}${key}.`),
  );
}

export function listKeys(texts: Texts): string[] {
  return listEntries(texts).map(([key]) => key);
}
