import { getName, registerLocale } from 'i18n-iso-countries/index';
import en from 'i18n-iso-countries/langs/en.json';
import es from 'i18n-iso-countries/langs/es.json';
import pt from 'i18n-iso-countries/langs/pt.json';

// Hermes has no Intl.DisplayNames. The package's `index` entry bundles no language by itself.
[en, es, pt].forEach(registerLocale);

export function formatCountryName(countryCode: string, language: string): string {
  return getName(countryCode, language, { select: 'alias' }) ?? countryCode;
}
