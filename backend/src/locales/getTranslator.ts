import type { Language } from '@wayfinch/common';
import { createInstance } from 'i18next';
import { en } from './en/index.ts';

export type Translator = (key: string, values?: Record<string, unknown>) => string;

const i18n = createInstance({
  resources: { en: { translation: en } },
  fallbackLng: 'en',
  // The result is plain text. HTML pages escape it where they render it.
  interpolation: { escapeValue: false },
});
await i18n.init();

export function getTranslator(language: Language): Translator {
  return (key, values) => i18n.t(key, { ...values, lng: language, defaultValue: key });
}
