import path from 'node:path';
import { Readable } from 'node:stream';
import { gzipSync } from 'node:zlib';
import { readPlaceRecords } from '@wayfinch/backend/src/catalog/import/importPlaces.ts';
import { describe, expect, it } from 'vitest';
import { runWithFiles } from './placeTestHelpers.ts';

const POINT = { type: 'Point', coordinates: [-9.1, 38.7] };
const MUSEUM_TAGS = { name: 'Museu da Água', tourism: 'museum' };

function readFileRecords(content: string | Buffer, fileName = 'places.csv'): Promise<unknown[]> {
  return runWithFiles({ [fileName]: content }, (directory) =>
    Readable.from(readPlaceRecords(path.join(directory, fileName))).toArray(),
  );
}

function readFeature(properties: object | null, geometry: object | null = POINT) {
  const collection = { features: [{ type: 'Feature', properties, geometry }] };
  return readFileRecords(JSON.stringify(collection, null, 2), 'places.geojson');
}

describe('a CSV file of places', () => {
  it.each([
    ['a byte order mark with CRLF', '\ufeffname,lat,lng\r\nSé,38.7,-9.1\r\n'],
    ['semicolons with decimal commas', 'name;lat;lng\nSé;38,7;-9,1'],
    ['tabs', 'name\tlat\tlng\nSé\t38.7\t-9.1'],
    ['other headers in another order', 'Longitude, Latitude ,Place Name\n-9.1, 38.7 ,"Sé"'],
    ['title rows', 'My "best" places\n\nname,lat,lng\nSé,38.7,-9.1'],
    ['empty rows', 'name,lat,lng\n\n,,\nSé,38.7,-9.1\n\n'],
    ['hemisphere letters', 'name,lat,lng\nSé,38.7° N,9.1° W'],
    ['a typographic minus', 'name,lat,lng\nSé,38.7,−9.1'],
    ['decomposed accents', 'name,lat,lng\nSe\u0301,38.7,-9.1'],
    ['a null marker', 'name,lat,lng,rating\nSé,38.7,-9.1,N/A'],
  ])('may have %s', async (_kind, content) => {
    expect(await readFileRecords(content)).toMatchObject([{ name: 'Sé', lat: 38.7, lng: -9.1 }]);
  });

  it.each([
    ['Sé,38,7,-9,1', /more cells than the header/],
    ['Sé,,-9.1', /lat is missing/],
    ['Sé,38.7,west', /lng must be a number/],
    ['Sé,0,0', /both 0/],
    ['Q42,38.7,-9.1', /name is a Wikidata id/],
  ])('skips the row %j', async (row, expectedCause) => {
    const [record] = await readFileRecords(`name,lat,lng\n${row}`);

    expect(record).toHaveProperty('cause', expect.stringMatching(expectedCause));
  });

  it.each([
    ['no content', '', /no header row/],
    ['no lng column', 'name,lat\nSé,38.7', /columns name, lat, lng/],
    ['an unclosed quote', 'name,lat,lng\n"Sé,38.7,-9.1', /not valid CSV/],
    ['Latin-1 text', Buffer.from('name,lat,lng\nSé,38.7,-9.1', 'latin1'), /UTF-8/],
    ['gzip compression', gzipSync('name,lat,lng'), /uncompressed/],
  ])('is refused with %s', async (_kind, content, expectedMessage) => {
    await expect(readFileRecords(content)).rejects.toThrow(expectedMessage);
  });

  it.each([
    ['sacred', 'Buddhist temple in Nara', { category: 'monument', type: 'temple' }],
    ['structure', 'Road bridge across River Thames', { category: 'monument', type: 'bridge' }],
    ['Museums', 'Art museum in a palace', { category: 'museum', type: 'artMuseum' }],
    ['natural', 'Lake in Siberia', { category: 'nature', type: 'lake' }],
    ['food', '', { category: 'food', type: 'restaurant' }],
  ])('classifies the kind %j with the summary %j', async (category, summary, kind) => {
    const records = await readFileRecords(
      `name,lat,lng,kind,description\nX,1,1,${category},${summary}`,
    );

    expect(records).toMatchObject([{ kind }]);
  });

  it.each([
    ['castle', 'Former fortress in Paris', false],
    ['structure', 'Demolished bridge in Genoa', false],
    ['monument', 'Proposed arch', false],
    ['macabre', '1939 battleship', false],
    ['macabre', 'Cemetery in Paris', true],
    ['castle', 'Former palace that is now a museum', true],
    ['monument', 'Memorial to a flight disaster', true],
  ])('lists the kind %j with the summary %j: %s', async (category, summary, isListed) => {
    const records = await readFileRecords(
      `name,lat,lng,kind,description\nX,1,1,${category},${summary}`,
    );

    expect(records).toMatchObject([{ isListed }]);
  });
});

describe('an OSM GeoJSON file', () => {
  it('gives a polygon the position of its center', async () => {
    const ring = [
      [10, 40],
      [12, 40],
      [12, 42],
      [10, 40],
    ];

    const records = await readFeature(MUSEUM_TAGS, { type: 'MultiPolygon', coordinates: [[ring]] });

    expect(records).toMatchObject([{ lat: 41, lng: 11 }]);
  });

  it('may write coordinates as strings', async () => {
    const records = await readFeature(MUSEUM_TAGS, { coordinates: ['-9.1', '38.7'] });

    expect(records).toMatchObject([{ lat: 38.7, lng: -9.1 }]);
  });

  it('prefers the English name', async () => {
    const records = await readFeature({ ...MUSEUM_TAGS, 'name:en': 'Water Museum' });

    expect(records).toMatchObject([{ name: 'Water Museum', localName: 'Museu da Água' }]);
  });

  it.each([
    [{ tourism: 'museum', museum: 'art' }, 'artMuseum'],
    [{ tourism: 'attraction', historic: 'castle' }, 'castle'],
    [{ amenity: 'place_of_worship', religion: 'muslim' }, 'mosque'],
    [{ natural: 'peak' }, 'mountain'],
  ])('reads the tags %j as %s', async (tags, type) => {
    expect(await readFeature({ name: 'X', ...tags })).toMatchObject([{ kind: { type } }]);
  });

  it.each([
    ['name is missing', { tourism: 'museum' }, POINT],
    ['properties are missing', null, POINT],
    ['geometry is missing', MUSEUM_TAGS, null],
    ['geometry has no valid WGS 84 coordinates', MUSEUM_TAGS, { coordinates: [-1013000, 4679000] }],
    ['no tag names a supported kind of place', { name: 'Bank', amenity: 'bank' }, POINT],
  ])('skips a feature when %s', async (cause, properties, geometry) => {
    expect(await readFeature(properties, geometry)).toMatchObject([
      { location: 'line 4, feature 1', cause },
    ]);
  });

  it('may hold one feature on each line', async () => {
    const line = `\u001e${JSON.stringify({ properties: MUSEUM_TAGS, geometry: POINT })}\n`;

    const records = await readFileRecords(line + line, 'places.geojsonseq');

    expect(records).toMatchObject([{ name: 'Museu da Água' }, { name: 'Museu da Água' }]);
  });

  it.each([
    ['{"features": [', /not valid JSON/],
    ['{"elements": []}', /not a GeoJSON FeatureCollection/],
  ])('is refused with the content %j', async (content, expectedMessage) => {
    await expect(readFileRecords(content, 'places.json')).rejects.toThrow(expectedMessage);
  });
});
