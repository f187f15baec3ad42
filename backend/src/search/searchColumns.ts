import { CATALOG_LANGUAGE, normalizeText, type Place } from '@wayfinch/common';
import { getCountryName } from './countries.ts';
import { createLexeme, expandAbbreviation, removeSpaces, splitWords } from './words.ts';

interface IndexedPlace extends Pick<
  Place,
  'name' | 'category' | 'type' | 'city' | 'district' | 'countryCode'
> {
  localName: string | null;
  alternateNames: string[];
}

export interface SearchText {
  /** Every normalized name of the place. */
  searchNames: string[];
  /** Normalized words that people type beside a name: its type, district, city and country. */
  searchContext: string[];
}

export interface SearchColumns extends SearchText {
  /** Space-separated lexemes, which is the text form of a tsvector. */
  searchVector: string;
}

function listContextWords(place: IndexedPlace, cityAlternateNames: string[]): string[] {
  const context = [
    place.category,
    place.type.replace(/[A-Z]/g, ' $&'),
    place.district,
    place.city,
    ...cityAlternateNames,
    place.countryCode && getCountryName(place.countryCode, CATALOG_LANGUAGE),
  ];
  return [...new Set(splitWords(normalizeText(context.join(' '))))];
}

export function listSearchNames({
  name,
  localName,
  alternateNames,
}: Pick<IndexedPlace, 'name' | 'localName' | 'alternateNames'>): string[] {
  const names = [name, localName ?? '', ...alternateNames];
  return [...new Set(names.map(normalizeText).filter(Boolean))];
}

export function createSearchColumns(
  place: IndexedPlace,
  cityAlternateNames: string[],
): SearchColumns {
  const searchNames = listSearchNames(place);
  const searchContext = listContextWords(place, cityAlternateNames);
  const words = [...searchNames.flatMap(splitWords), ...searchContext];
  const lexemes = [...words, ...words.map(expandAbbreviation), ...searchNames.map(removeSpaces)];
  return {
    searchNames,
    searchContext,
    searchVector: [...new Set(lexemes.map(createLexeme))].join(' '),
  };
}
