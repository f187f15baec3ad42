import { expect, it } from 'vitest';
import { normalizeText } from './normalizeText.ts';

it.each([
  ['  Torre de BELÉM! ', 'torre de belem'],
  ['St. Peter’s Basilica', 'st peters basilica'],
  ['İstanbul Topkapı', 'istanbul topkapi'],
  ['Schloß Schönbrunn', 'schloss schonbrunn'],
  ['Kiyomizu-dera ❤️ 清水寺', 'kiyomizu dera 清水寺'],
  ['경복궁', '경복궁'],
])('normalizes %j to %j', (text, expected) => {
  expect(normalizeText(text)).toBe(expected);
});
