import type { DestinationDetail } from '@wayfinch/common';
import { LISBON_PLACES } from './placeFixtures.ts';

const LISBON: DestinationDetail = {
  id: 'lisbon',
  name: 'Lisbon',
  countryCode: 'PT',
  timeZone: 'Europe/Lisbon',
  lat: 38.7138,
  lng: -9.1394,
  radiusM: 12_000,
  tagline: 'Tiled hills above the Tagus',
  coverTypes: ['tram', 'tower', 'castle'],
  history: 'Lisbon owes everything to its harbor. An earthquake destroyed the center in 1755.',
  historyLang: 'en',
  facts: {
    seasons: 'Spring and autumn are good for walking.',
    gettingAround: 'One card covers the metro, trams and buses.',
    airport: 'The metro reaches the center in about 35 minutes.',
    money: 'Portugal uses the euro.',
    tipping: 'Tips are optional.',
    safety: 'Pickpockets work the trams.',
    dishes: 'Start with a warm pastel de nata.',
  },
  stayAreas: [{ name: 'Baixa', lat: 38.7112, lng: -9.1378, description: 'Flat and central.' }],
  placeCount: LISBON_PLACES.length,
  topPlaces: LISBON_PLACES.slice(0, 3),
};

const PORTO: DestinationDetail = {
  ...LISBON,
  id: 'porto',
  name: 'Porto',
  lat: 41.1456,
  lng: -8.6109,
  tagline: 'Granite lanes above the Douro',
  history: 'Porto gave Portugal its name.',
  stayAreas: [],
  placeCount: 0,
  topPlaces: [],
};

export const DESTINATIONS = [LISBON, PORTO];
