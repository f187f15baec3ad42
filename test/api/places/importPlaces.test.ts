import { listCandidatePlaces } from '@wayfinch/backend/src/models/place.model.ts';
import { describe, expect, it } from 'vitest';
import { setUpTestServer } from '../../support/setUpTestServer.ts';
import { importPlaceFile, LISBON, listNames } from './placeTestHelpers.ts';

const server = await setUpTestServer();
const { database } = server.dependencies;

function listStoredPlaces(name: string) {
  return database.selectFrom('places').selectAll().where('name', '=', name).execute();
}

function importCsv(...lines: string[]): Promise<string> {
  return importPlaceFile(server, lines.join('\n'));
}

function importOsmNode(coordinates: number[], properties: object): Promise<string> {
  const feature = { type: 'Feature', properties, geometry: { type: 'Point', coordinates } };
  return importPlaceFile(server, JSON.stringify({ features: [feature] }), 'places.geojson');
}

describe('importPlaces', () => {
  it('derives the locality from the position', async () => {
    await importCsv('name,lat,lng', 'Chain Bridge,47.499,19.0437');

    expect(await listStoredPlaces('Chain Bridge')).toMatchObject([
      { city: 'Budapest', countryCode: 'HU', timeZone: 'Europe/Budapest' },
    ]);
  });

  it('reports each skipped row with its line under its cause', async () => {
    const summary = await importCsv(
      'name,lat,lng',
      'Buda Castle,47.496,19.039',
      'Too Far North,95,19',
      ',47,19',
    );

    expect(summary.split('\n')).toEqual([
      'Read 3 rows: 2 skipped, 1 added.',
      'Skipped 1: lat must be a number from -90 to 90',
      '  line 3: "95"',
      'Skipped 1: name is missing',
      '  line 4',
    ]);
  });

  it('changes nothing on a rerun', async () => {
    const lines = [
      'name,lat,lng,hours',
      'Wawel,50.054,19.935,Tu-Su 09:00-17:00',
      'WAWEL,50.0541,19.935,',
    ];
    await importCsv(...lines);

    expect(await importCsv(...lines)).toBe('Read 2 rows: 2 unchanged.');
  });

  it('updates a place from a newer version of its record', async () => {
    await importCsv('qid,name,lat,lng,address', 'Q900000001,Cloth Hall,50.0617,19.9373,Old Street');

    await importCsv('qid,name,lat,lng,address', 'Q900000001,Cloth Hall,50.0617,19.9373,New Street');

    expect(await listStoredPlaces('Cloth Hall')).toMatchObject([{ address: 'New Street' }]);
  });

  it('credits both sources of a merged place', async () => {
    await importCsv('qid,name,lat,lng', 'Q900000002,Amber Museum,54.3541,18.6498');

    await importOsmNode([18.65, 54.354], {
      '@id': 'node/1',
      name: 'Muzeum Bursztynu',
      tourism: 'museum',
      wikidata: 'Q900000002',
    });

    const [place] = await listStoredPlaces('Amber Museum');
    expect(place?.sources).toEqual([
      { credit: 'Wikidata (CC0)', url: 'https://www.wikidata.org/wiki/Q900000002' },
      { credit: 'OpenStreetMap contributors (ODbL)', url: 'https://www.openstreetmap.org/node/1' },
    ]);
  });

  it('merges a record into the catalog place with that local name', async () => {
    expect(await importCsv('name,lat,lng', 'Castelo de São Jorge,38.7139,-9.1335')).toBe(
      'Read 1 rows: 1 merged.',
    );
  });

  it('overwrites no catalog value', async () => {
    const [before] = await listStoredPlaces('Belém Tower');

    await importCsv(
      'name,lat,lng,description,hours,rating,source',
      'Torre de Belém,38.6917,-9.2158,Fort,24/7,1,Survey',
    );

    expect(await listStoredPlaces('Belém Tower')).toEqual([
      { ...before, sources: [{ credit: 'Survey', url: null }] },
    ]);
  });

  it.each([
    ['different names 30 m apart', ',Blue Door,45,20', ',Red Door,45.0003,20'],
    ['one name 1 km apart', ',Old Mill,46,20', ',Old Mill,46.01,20'],
    ['one name with two Wikidata ids', 'Q900000003,Twin,44,20', 'Q900000004,Twin,44.0003,20'],
  ])('keeps two places for %s', async (_kind, ...rows) => {
    expect(await importCsv('qid,name,lat,lng', ...rows)).toBe('Read 2 rows: 2 added.');
  });

  it('stores unknown hours for a value that depends on holidays', async () => {
    await importOsmNode([21, 52], {
      name: 'Neon Museum',
      tourism: 'museum',
      opening_hours: '10:00-18:00; PH off',
    });

    expect(await listStoredPlaces('Neon Museum')).toMatchObject([{ openingIntervals: null }]);
  });

  it.each([
    ['Water Museum', 'Museum in Lisbon', true],
    ['Tagus Opera', 'Destroyed opera house in Lisbon', false],
  ])('offers %s (%s) to the assistant: %s', async (name, summary, expected) => {
    await importCsv('name,lat,lng,description', `${name},38.7191,-9.1196,${summary}`);

    const candidates = await listCandidatePlaces(database, { ...LISBON, destinationId: 'lisbon' });

    expect(listNames(candidates).includes(name)).toBe(expected);
  });
});
