import { getTranslator } from '@wayfinch/backend/src/locales/getTranslator.ts';
import { languageSchema, type Language } from '@wayfinch/common';
import { createI18n, selectLanguage } from '@wayfinch/mobile/src/config/i18n.ts';
import { describe, expect, it } from 'vitest';
import { API_TEXTS, APP_TEXTS, listEntries, listKeys } from './localeTexts.ts';

const PLURAL_SUFFIX_PATTERN = /_(?:zero|one|two|few|many|other)$/;

function getBaseKey(key: string): string {
  return key.replace(PLURAL_SUFFIX_PATTERN, '');
}

/** Returns the keys that `language` needs in place of `englishKey`. */
function listRequiredKeys(englishKey: string, language: Language): string[] {
  const baseKey = getBaseKey(englishKey);
  if (baseKey === englishKey || englishKey.endsWith('_zero')) return [englishKey];

  const type = baseKey.endsWith('_ordinal') ? 'ordinal' : 'cardinal';
  const rules = new Intl.PluralRules(language, { type });
  // Portuguese selects `one` for 0, which would read "0 parada".
  const zeroForms = rules.select(0) === 'one' ? ['zero'] : [];
  const forms = [...zeroForms, ...rules.resolvedOptions().pluralCategories];
  return forms.map((form) => `${baseKey}_${form}`);
}

/** Leaves out the city formats, and the list format that they replace. */
function getPlaceholders(text = ''): string {
  const placeholders = text.replace(/, (?:city|inCity|list)(?=}})/g, '').match(/{{.*?}}/g);
  return [...new Set(placeholders)].sort().join();
}

describe.each([
  ['app', APP_TEXTS],
  ['API', API_TEXTS],
])('the texts of the %s', (_name, textsByLanguage) => {
  const englishTexts = new Map(listEntries(textsByLanguage.en));

  describe.each(languageSchema.options)('in %s', (language) => {
    const entries = listEntries(textsByLanguage[language]);
    const keys = new Set(listKeys(textsByLanguage[language]));
    const requiredKeys = new Set(
      listKeys(textsByLanguage.en).flatMap((key) => listRequiredKeys(key, language)),
    );

    it('lack no key or plural form', () => {
      expect([...requiredKeys].filter((key) => !keys.has(key))).toEqual([]);
    });

    it('have no extra key', () => {
      expect([...keys].filter((key) => !requiredKeys.has(key))).toEqual([]);
    });

    it('have no empty text', () => {
      expect(entries.filter(([, text]) => text.trim() === '')).toEqual([]);
    });

    it('keep the English placeholders', () => {
      const changedEntries = entries.filter(([key, text]) => {
        const englishText = englishTexts.get(key) ?? englishTexts.get(`${getBaseKey(key)}_other`);
        return getPlaceholders(text) !== getPlaceholders(englishText);
      });

      expect(changedEntries).toEqual([]);
    });
  });
});

describe('createI18n', () => {
  it.each<[Language, number, string]>([
    ['es', 0, '0 días'],
    ['es', 1, '1 día'],
    ['pt', 0, '0 dias'],
    ['pt', 1, '1 dia'],
  ])('in %s writes a count of %i as "%s"', (language, count, expectedText) => {
    expect(createI18n(language).t('plans:dayCount', { count })).toBe(expectedText);
  });

  it.each<[Language, string, string]>([
    ['es', 'Porto', 'Lugares en Oporto'],
    ['es', 'Braga', 'Lugares en Braga'],
    ['pt', 'Lisbon', 'Lugares em Lisboa'],
    ['pt', 'Cape Town', 'Lugares na Cidade do Cabo'],
  ])('in %s writes %s as "%s"', (language, name, expectedText) => {
    expect(createI18n(language).t('explore:drawer.placesIn', { name })).toBe(expectedText);
  });
});

it.each<[Language, string]>([
  ['en', '4 days in Porto and Lisbon'],
  ['es', '4 días en Oporto y Lisboa'],
  ['pt', '4 dias no Porto e em Lisboa'],
])('getTranslator in %s lists cities as "%s"', (language, expectedText) => {
  const values = { count: 4, names: ['Porto', 'Lisbon'] };

  expect(getTranslator(language)('assistant.titles.trip', values)).toBe(expectedText);
});

it.each([
  [['pt-BR', 'en-US'], 'pt'],
  [['de-DE', 'es-419'], 'es'],
  [['ja-JP'], 'en'],
])('selectLanguage(%j) is %s', (languageTags, expectedLanguage) => {
  expect(selectLanguage(languageTags)).toBe(expectedLanguage);
});
