import type { Language } from '@wayfinch/common';
import { en, type Sentences } from './en.ts';
import { es } from './es.ts';
import { pt } from './pt.ts';

export type { Sentences };

export const SENTENCES: Record<Language, Sentences> = { en, es, pt };
