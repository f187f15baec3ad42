import { CITY_FORMATS, languageSchema, type Language } from '@wayfinch/common';
import { createInstance, type i18n as I18n } from 'i18next';
import { en } from '../locales/en';
import { es } from '../locales/es';
import { pt } from '../locales/pt';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

/** Returns the first supported language of `languageTags`, or English. */
export function selectLanguage(languageTags: string[]): Language {
  const languages = languageTags.map((tag) => languageSchema.safeParse(tag.split('-')[0]).data);
  return languages.find(Boolean) ?? 'en';
}

export function createI18n(language: Language): I18n {
  const i18n = createInstance();
  void i18n.init({
    resources: { en, es, pt },
    lng: language,
    fallbackLng: 'en',
    defaultNS: 'common',
    initAsync: false,
    // React Native renders the result as text.
    interpolation: { escapeValue: false },
  });
  for (const [name, format] of Object.entries(CITY_FORMATS)) {
    i18n.services.formatter?.add(name, format);
  }
  return i18n;
}
