import { compact, uniq } from 'es-toolkit';
import type { TravelerNeed } from '../../../clients/aiRequest.schema.ts';
import type { Translator } from '../../../locales/getTranslator.ts';

/** Says what the itinerary does about each need, and what remains unchecked. */
export function describeNeeds(translate: Translator, needs: TravelerNeed[]): string[] {
  const diets = uniq(needs)
    .filter((need) => need !== 'wheelchair' && need !== 'foodAllergy')
    .map((need) => translate(`assistant.needs.diets.${need}`));
  return compact([
    needs.includes('wheelchair') && translate('assistant.needs.wheelchair'),
    diets.length > 0 && translate('assistant.needs.diet', { diets }),
    needs.includes('foodAllergy') && translate('assistant.needs.foodAllergy'),
  ]);
}
