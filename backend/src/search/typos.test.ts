import { describe, expect, it } from 'vitest';
import { isOneEditApart, listOneEditVariants } from './typos.ts';

const TYPOS = [
  ['deletion', 'towr'],
  ['insertion', 'towwer'],
  ['substitution', 'tover'],
  ['transposition', 'otwer'],
];

describe('listOneEditVariants', () => {
  it.each(TYPOS)('undoes a %s', (_edit, typo) => {
    expect(listOneEditVariants(typo)).toContain('tower');
  });

  it('lists only texts that are one edit away', () => {
    const variants = listOneEditVariants('tower');

    expect(variants.filter((variant) => !isOneEditApart('tower', variant))).toEqual([]);
  });
});

describe('isOneEditApart', () => {
  it.each(TYPOS)('accepts a %s', (_edit, typo) => {
    expect(isOneEditApart(typo, 'tower')).toBe(true);
  });

  it.each(['tower', 'twr', 'otwre', ''])('rejects %j', (text) => {
    expect(isOneEditApart(text, 'tower')).toBe(false);
  });
});
