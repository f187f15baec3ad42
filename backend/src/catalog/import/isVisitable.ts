import { normalizeText } from '@wayfinch/common';

function createWordPattern(...alternatives: string[]): RegExp {
  return new RegExp(`\\b(${alternatives.join('|')})\\b`);
}

const NO_SITE_PATTERN = createWordPattern(
  'demolished|destroyed|defunct|closed|vanished|lost|proposed|planned|unbuilt|submerged|sunken',
  'accident|crash|collision|disaster|incident|bombing|flight',
  '(ship)?wreck|(battle|war|steam)?ship|boat|submarine|destroyer|cruiser|frigate|corvette|liner',
  'airport|airfield|air ?base|air (force|station)|(military|naval|army) (base|installation)',
);

const NO_LONGER_STANDING_PATTERN = createWordPattern(
  'demolished|no longer (exists?|extant|standing)|(that|which) (once )?stood',
);

const PRESENT_USE_PATTERN = createWordPattern('now|today|current(ly)?|ruins?');

/** A former capital or abbey still stands as a rule. A former zoo or fortress does not. */
const SURVIVING_FORMER_SITE_PATTERN = createWordPattern(
  'capital|city(?! gate)|temple|monastery|abbey|convent|priory|cathedral|imperial palace|royal residence',
);

/** Returns "marble mausoleum" for "Marble mausoleum in Agra, India". */
export function getSummarySubject(summary: string): string {
  return normalizeText(
    summary.replace(/([,;(]| (in|on|at|near|across|over|off|by|to|for|that|which) ).*/, ''),
  );
}

/** Judges from a one-line English summary, such as Wikidata's, whether there is a site to visit. */
export function isVisitable(summary: string): boolean {
  const text = normalizeText(summary);
  const subject = getSummarySubject(summary);
  if (NO_LONGER_STANDING_PATTERN.test(text)) return false;
  if (NO_SITE_PATTERN.test(subject)) return /museum ship|ship museum/.test(text);
  if (!subject.startsWith('former ')) return true;
  return SURVIVING_FORMER_SITE_PATTERN.test(subject) || PRESENT_USE_PATTERN.test(text);
}
