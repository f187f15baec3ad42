import { borders, iso1A2Code } from '@rapideditor/country-coder';
import { languageSchema, normalizeText, type Coordinates, type Language } from '@wayfinch/common';

const REGION_NAMES_BY_LANGUAGE = new Map(
  languageSchema.options.map((language) => [
    language,
    new Intl.DisplayNames(language, { type: 'region' }),
  ]),
);

const INFORMAL_NAMES_BY_COUNTRY_CODE = {
  AE: ['uae', 'emirates'],
  BA: ['bosnia', 'bosnia and herzegovina'],
  CI: ['ivory coast'],
  CZ: ['czech republic', 'republica checa'],
  GB: [
    'uk',
    'britain',
    'great britain',
    'england',
    'scotland',
    'wales',
    'northern ireland',
    'inglaterra',
    'escocia',
  ],
  HK: ['hong kong'],
  KR: ['korea', 'corea', 'coreia'],
  MM: ['myanmar', 'burma'],
  MO: ['macau', 'macao'],
  NL: ['holland', 'holanda'],
  PS: ['palestine'],
  TR: ['turkey'],
  US: ['us', 'usa', 'u s', 'u s a', 'america', 'united states of america', 'eeuu', 'eua'],
};

export function getCountryName(countryCode: string, language: Language): string {
  return REGION_NAMES_BY_LANGUAGE.get(language)?.of(countryCode) ?? countryCode;
}

/** Without the exceptionally reserved codes, such as EU, and EA for Ceuta and Melilla. */
const COUNTRY_CODES = borders.features
  .filter((feature) => feature.properties.isoStatus !== 'excRes')
  .flatMap((feature) => feature.properties.iso1A2 ?? []);

function indexCountryCodesByName(): Map<string, string> {
  const countryCodeByName = new Map<string, string>();
  for (const countryCode of COUNTRY_CODES) {
    for (const language of languageSchema.options) {
      countryCodeByName.set(normalizeText(getCountryName(countryCode, language)), countryCode);
    }
  }
  for (const [countryCode, names] of Object.entries(INFORMAL_NAMES_BY_COUNTRY_CODE)) {
    for (const name of names) countryCodeByName.set(name, countryCode);
  }
  return countryCodeByName;
}

const COUNTRY_CODE_BY_NAME = indexCountryCodesByName();

/** Returns null on the open sea. A territory such as Hong Kong has its own code. */
export function findCountryCodeAt({ lat, lng }: Coordinates): string | null {
  const territoryCode = iso1A2Code([lng, lat], { level: 'territory' });
  return territoryCode && isCountryCode(territoryCode) ? territoryCode : iso1A2Code([lng, lat]);
}

export function isCountryCode(text: string): boolean {
  return COUNTRY_CODES.includes(text);
}

/** `normalizedName` is an English, Spanish or Portuguese name in the form of `normalizeText`. */
export function findCountryCode(normalizedName: string): string | undefined {
  return COUNTRY_CODE_BY_NAME.get(normalizedName.replace(/^the /, ''));
}
