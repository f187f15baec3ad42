import { CITY_FORMATS, type Language } from '@wayfinch/common';
import { createInstance } from 'i18next';
import { en } from './en/index.ts';
import { es } from './es/index.ts';
import { pt } from './pt/index.ts';

export type Translator = (key: string, values?: Record<string, unknown>) => string;

const i18n = createInstance({
  resources: { en: { translation: en }, es: { translation: es }, pt: { translation: pt } },
  fallbackLng: 'en',
  // The result is plain text. HTML pages escape it where they render it.
  interpolation: { escapeValue: false },
});
await i18n.init();
for (const [name, format] of Object.entries(CITY_FORMATS)) {
  i18n.services.formatter?.add(name, format);
}

export function getTranslator(language: Language): Translator {
  return (key, values) => i18n.t(key, { ...values, lng: language, defaultValue: key });
}
