export * from './arrivals.ts';
export * from './dwell.ts';
export * from './geofences.ts';
export * from './locationSample.schema.ts';
export * from './watchedPlaces.ts';
