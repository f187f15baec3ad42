import { randomUUID } from 'node:crypto';
import { WEEKDAYS, type OpeningInterval, type Place } from '@wayfinch/common';

const TUESDAY_TO_SUNDAY = WEEKDAYS.slice(1);

function createHours(openHour: number, closeHour: number, weekdays = WEEKDAYS): OpeningInterval[] {
  const range = { openMinute: openHour * 60, closeMinute: closeHour * 60 };
  return [{ ...range, weekdays, validFrom: '01-01', validTo: '12-31' }];
}

/** Returns a catalog place in central Lisbon with a new id and unknown hours. */
export function createPlace(fields: Partial<Place> = {}): Place {
  return {
    id: randomUUID(),
    origin: 'catalog',
    name: 'Rossio Square',
    category: 'monument',
    type: 'square',
    lat: 38.7138,
    lng: -9.1394,
    destinationId: 'lisbon',
    city: 'Lisbon',
    district: 'Baixa',
    countryCode: 'PT',
    rating: 4.2,
    durationMinutes: 45,
    timeZone: 'Europe/Lisbon',
    openingIntervals: null,
    ...fields,
  };
}

export const SAO_JORGE_CASTLE = createPlace({
  name: 'São Jorge Castle',
  type: 'castle',
  lat: 38.7129,
  lng: -9.1331,
  district: 'Alfama',
  rating: 4.7,
  durationMinutes: 90,
  openingIntervals: createHours(9, 18),
});

export const CARMO_MUSEUM = createPlace({
  name: 'Carmo Convent Museum',
  category: 'museum',
  type: 'historyMuseum',
  lat: 38.712,
  lng: -9.1406,
  district: 'Chiado',
  rating: 4.6,
  openingIntervals: createHours(11, 19),
});

export const LISBON_CATHEDRAL = createPlace({
  name: 'Lisbon Cathedral',
  type: 'church',
  lat: 38.7098,
  lng: -9.1334,
  district: 'Alfama',
  rating: 4.3,
});

export const TIME_OUT_MARKET = createPlace({
  name: 'Time Out Market',
  category: 'food',
  type: 'market',
  lat: 38.707,
  lng: -9.1456,
  district: 'Cais do Sodré',
  rating: 4.4,
  durationMinutes: 60,
  openingIntervals: createHours(10, 24),
});

export const SANTA_LUZIA_VIEWPOINT = createPlace({
  name: 'Santa Luzia Viewpoint',
  category: 'viewpoint',
  type: 'viewpoint',
  lat: 38.7117,
  lng: -9.1303,
  district: 'Alfama',
  rating: 4.6,
  durationMinutes: 20,
  openingIntervals: createHours(0, 24),
});

export const BELEM_TOWER = createPlace({
  name: 'Belém Tower',
  type: 'tower',
  lat: 38.6917,
  lng: -9.216,
  district: 'Belém',
  rating: 4.6,
  openingIntervals: createHours(9.5, 17.5, TUESDAY_TO_SUNDAY),
});

export const JERONIMOS_MONASTERY = createPlace({
  name: 'Jerónimos Monastery',
  type: 'church',
  lat: 38.6976,
  lng: -9.2063,
  district: 'Belém',
  rating: 4.9,
  durationMinutes: 90,
  openingIntervals: createHours(9.5, 17.5, TUESDAY_TO_SUNDAY),
});

export const LISBON_PLACES = [
  JERONIMOS_MONASTERY,
  SAO_JORGE_CASTLE,
  CARMO_MUSEUM,
  BELEM_TOWER,
  SANTA_LUZIA_VIEWPOINT,
  TIME_OUT_MARKET,
  LISBON_CATHEDRAL,
];
