// Writes the passport's world map as SVG paths, so that the app bundles no atlas or projection.
import { readFile, writeFile } from 'node:fs/promises';
import { iso1A2Code } from '@rapideditor/country-coder';
import { geoNaturalEarth1, geoPath } from 'd3-geo';
import type { Feature } from 'geojson';
import { feature } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';
import { z } from 'zod';

const OUTPUT_URL = new URL('../../mobile/src/screens/Passport/worldOutlines.json', import.meta.url);
const MAP_WIDTH = 1000;
/** In square map units. A smaller country is too small to see, so it also gets a marker. */
const MIN_VISIBLE_AREA = 30;

const atlasSchema = z.custom<Topology<{ countries: GeometryCollection }>>();

/** Returns undefined for a disputed area that has no ISO 3166 code. */
function getCountryCode(country: Feature): string | undefined {
  return country.id === undefined ? undefined : (iso1A2Code(country.id) ?? undefined);
}

async function readCountries(scale: '110m' | '50m'): Promise<Feature[]> {
  const atlasUrl = new URL(import.meta.resolve(`world-atlas/countries-${scale}.json`));
  const atlas = atlasSchema.parse(JSON.parse(await readFile(atlasUrl, 'utf8')));
  const { features } = feature(atlas, atlas.objects.countries);
  return features.filter((country) => getCountryCode(country) !== 'AQ');
}

const land = { type: 'FeatureCollection', features: await readCountries('110m') } as const;
const pathGenerator = geoPath(geoNaturalEarth1().fitWidth(MAP_WIDTH, land)).digits(0);
const [, [, bottomY]] = pathGenerator.bounds(land);

const outlines = land.features.map((country) => ({
  countryCode: getCountryCode(country) ?? '',
  path: pathGenerator(country),
}));
const visibleCountryCodes = new Set(
  land.features
    .filter((country) => pathGenerator.area(country) >= MIN_VISIBLE_AREA)
    .map(getCountryCode),
);
const markers = (await readCountries('50m'))
  .filter((country) => getCountryCode(country) && !visibleCountryCodes.has(getCountryCode(country)))
  .map((country) => {
    const [x, y] = pathGenerator.centroid(country).map(Math.round);
    return { countryCode: getCountryCode(country), x, y };
  });

const worldMap = { width: MAP_WIDTH, height: Math.ceil(bottomY), outlines, markers };
await writeFile(OUTPUT_URL, `${JSON.stringify(worldMap, null, 2)}\n`);
