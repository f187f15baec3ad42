// Hermes has no Intl.PluralRules, which i18next needs.
import '@formatjs/intl-pluralrules/polyfill-force.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
import '@formatjs/intl-pluralrules/locale-data/es.js';
import '@formatjs/intl-pluralrules/locale-data/pt.js';
import { getRandomValues } from 'expo-crypto';

// Neither React Native nor Expo defines `crypto`, which uuid needs.
Object.defineProperty(globalThis, 'crypto', { value: { getRandomValues }, configurable: true });
