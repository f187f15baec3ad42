import { expect, it } from 'vitest';
import { splitSentences } from './splitSentences';

it.each([
  ['', []],
  ['No final stop', ['No final stop']],
  ['Look up!  Why?\n\nIt leans.', ['Look up!', 'Why?', 'It leans.']],
  ['It fell in 1755. Évora did not.', ['It fell in 1755.', 'Évora did not.']],
  ['Mira arriba. ¿Lo ves?', ['Mira arriba.', '¿Lo ves?']],
  ['He said “never.” It rose.', ['He said “never.”', 'It rose.']],
  ['St. Paul faces Mt. Fuji.', ['St. Paul faces Mt. Fuji.']],
  ['I. M. Pei built it 21.6 m high.', ['I. M. Pei built it 21.6 m high.']],
  ['It opens at 9 a.m. on Sundays.', ['It opens at 9 a.m. on Sundays.']],
])('splits %j', (text, expectedSentences) => {
  expect(splitSentences(text)).toEqual(expectedSentences);
});
