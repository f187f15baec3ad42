import { createRequire } from 'node:module';
import type { Dependencies } from '@wayfinch/backend/src/dependencies.ts';
import { Router } from 'express';

const LAND_TOPOLOGY_PATH = createRequire(import.meta.url).resolve('world-atlas/land-10m.json');
const CITY_LABEL_COUNT = 3000;

async function listMapFeatures({ database }: Dependencies) {
  const catalogPlaces = database
    .selectFrom('places')
    .where('origin', '=', 'catalog')
    .where('destinationId', 'is not', null);

  const [places, districts, cities] = await Promise.all([
    catalogPlaces.select(['lat', 'lng']).execute(),
    catalogPlaces
      .where('district', 'is not', null)
      .select(({ fn }) => ['district as name', fn.avg('lat').as('lat'), fn.avg('lng').as('lng')])
      .groupBy(['destinationId', 'district'])
      .orderBy(({ fn }) => fn.countAll(), 'desc')
      .execute(),
    database
      .selectFrom('cities')
      .select(['name', 'lat', 'lng'])
      .where('isDistrict', '=', false)
      .orderBy('radiusM', 'desc')
      .limit(CITY_LABEL_COUNT)
      .execute(),
  ]);
  return { places, districts, cities };
}

/** Serves what the preview's map draws. */
export function createMapFeaturesRouter(dependencies: Dependencies): Router {
  const router = Router();

  router.get('/dev/map-features', async (_request, response) => {
    response.json(await listMapFeatures(dependencies));
  });

  router.get('/dev/map-land', (_request, response) => {
    response.sendFile(LAND_TOPOLOGY_PATH, { maxAge: '1d', dotfiles: 'allow' });
  });

  return router;
}
