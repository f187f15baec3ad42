import type { SpokenLanguage } from '@wayfinch/common';
import en from 'cldr-localenames-full/main/en/languages.json';
import es from 'cldr-localenames-full/main/es/languages.json';
import pt from 'cldr-localenames-full/main/pt/languages.json';

// Hermes has no Intl.DisplayNames.
const namesByDisplayLanguage: Record<string, Record<SpokenLanguage, string>> = {
  en: en.main.en.localeDisplayNames.languages,
  es: es.main.es.localeDisplayNames.languages,
  pt: pt.main.pt.localeDisplayNames.languages,
};

/** Capitalized, for a chip or a list. */
export function formatLanguageName(language: SpokenLanguage, displayLanguage: string): string {
  const name = namesByDisplayLanguage[displayLanguage]?.[language] ?? language;
  return name.charAt(0).toUpperCase() + name.slice(1);
}
