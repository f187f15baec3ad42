import en from 'cldr-localenames-full/main/en/territories.json';
import es from 'cldr-localenames-full/main/es/territories.json';
import pt from 'cldr-localenames-full/main/pt/territories.json';

// Hermes has no Intl.DisplayNames.
const countryNamesByLanguage: Record<string, Record<string, string>> = {
  en: en.main.en.localeDisplayNames.territories,
  es: es.main.es.localeDisplayNames.territories,
  pt: pt.main.pt.localeDisplayNames.territories,
};

export function formatCountryName(countryCode: string, language: string): string {
  return countryNamesByLanguage[language]?.[countryCode] ?? countryCode;
}
