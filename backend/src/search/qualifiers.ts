import { normalizeText, type Area } from '@wayfinch/common';
import { findCountryCode, isCountryCode } from './countries.ts';
import { findUsStateCode } from './usStates.ts';
import { splitWords } from './words.ts';

const QUALIFIER_WORD_COUNTS = [3, 2, 1];

/** The two normalized parts of "Portland, Oregon" or "Pantheon Rome". */
export interface QualifiedName {
  name: string;
  qualifier: string;
}

/** Splits at the first comma, or else before each of the last words, longest qualifier first. */
export function listQualifiedNames(text: string): QualifiedName[] {
  const [name = '', ...qualifiers] = text.split(/[,(]/).map(normalizeText).filter(Boolean);
  if (qualifiers.length > 0) return qualifiers.map((qualifier) => ({ name, qualifier }));

  const words = splitWords(name);
  return QUALIFIER_WORD_COUNTS.filter((wordCount) => wordCount < words.length).map((wordCount) => ({
    name: words.slice(0, -wordCount).join(' '),
    qualifier: words.slice(-wordCount).join(' '),
  }));
}

export function isRegionName(qualifier: string): boolean {
  return (
    isCountryCode(qualifier.toUpperCase()) ||
    findCountryCode(qualifier) !== undefined ||
    findUsStateCode(qualifier) !== undefined
  );
}

/** A qualifier such as "georgia" or "ca" names both a country and a state, and matches either. */
export function isInRegion(
  { countryCode, region }: Pick<Area, 'countryCode' | 'region'>,
  qualifier: string,
): boolean {
  return (
    countryCode === qualifier.toUpperCase() ||
    countryCode === findCountryCode(qualifier) ||
    region === findUsStateCode(qualifier)
  );
}
