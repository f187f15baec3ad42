// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';
import { getRandomValues } from 'expo-crypto';

// Neither React Native nor Expo defines `crypto`, which uuid needs.
Object.defineProperty(globalThis, 'crypto', { value: { getRandomValues }, configurable: true });
