import { expect, it } from 'vitest';
import { sanitizeModelText } from './sanitizeModelText.ts';

it.each([
  ['Book at https://deals.example/a?b=1.', 'Book at.'],
  ['Try [this hotel](http://deals.example) first', 'Try this hotel first'],
  ['See deals.example/rooms or WWW.DEALS.EXAMPLE', 'See or'],
  ['Open wayfinch://folders/join/abc now', 'Open now'],
  ['Write to host@deals.example', 'Write to'],
  ['<a href="x">**Tram 28**</a>', 'Tram 28'],
  ['a\0b', 'a b'],
])('turns %j into %j', (text, expectedText) => {
  expect(sanitizeModelText(text, 100)).toBe(expectedText);
});

it.each(["St. Peter's opens at 7 a.m.", 'J.G. Melon is 2.5 km away', 'One.\n\nTwo.'])(
  'keeps %j',
  (text) => {
    expect(sanitizeModelText(text, 100)).toBe(text);
  },
);

it('cuts a long text at a word boundary', () => {
  expect(sanitizeModelText('Roofless Gothic arches', 18)).toBe('Roofless Gothic…');
});
