import { normalizeText } from '@wayfinch/common';
import type { Database } from '../../../database/database.ts';
import { listCitiesByNames } from '../../../models/city.model.ts';
import { listQualifiedNames } from '../../../search/qualifiers.ts';
import { resolveDestination, type DestinationResolution } from '../../places/area.service.ts';
import { sanitizeName } from './resolveSuggestions.ts';

/**
 * Resolves a name from the model. A gazetteer city that matches only after correcting a typo
 * counts as ambiguous, so the traveler confirms it: "Kerala" is one edit from a name of Karbala.
 */
export async function resolveDestinationName(
  database: Database,
  modelName: string,
): Promise<DestinationResolution> {
  const name = sanitizeName(modelName);
  const resolution = await resolveDestination(database, name);
  if (resolution.kind !== 'city') return resolution;

  const spellings = [normalizeText(name), ...listQualifiedNames(name).map((part) => part.name)];
  const exactMatches = await listCitiesByNames(database, spellings);
  return exactMatches.length > 0 ? resolution : { kind: 'ambiguous', areas: [resolution.area] };
}
