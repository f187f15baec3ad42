import { orderBy, sumBy, uniq } from 'es-toolkit';
import { listSights, type Visit } from './visits.ts';

const MAX_TITLE_DISTRICT_COUNT = 2;

/** Returns the districts in which the day spends the most time, in visiting order. */
export function getDayDistricts(
  route: Pick<Visit, 'candidate' | 'mealType' | 'durationMinutes'>[],
): string[] {
  const sights = listSights(route);
  const visits = sights.length > 0 ? sights : route;
  const districts = uniq(visits.flatMap(({ candidate }) => candidate.district ?? []));
  const sumMinutes = (district: string) =>
    sumBy(visits, (visit) => (visit.candidate.district === district ? visit.durationMinutes : 0));
  const mainDistricts = orderBy(
    districts.map((district) => ({ district, minutes: sumMinutes(district) })),
    ['minutes'],
    ['desc'],
  ).slice(0, MAX_TITLE_DISTRICT_COUNT);
  return districts.filter((district) => mainDistricts.some((main) => main.district === district));
}
