export * from './area.schema.ts';
export * from './createPrivatePlace.ts';
export * from './destination.schema.ts';
export * from './place.schema.ts';
export * from './placeDetail.schema.ts';
export * from './placeQueries.schema.ts';
export * from './placeTaxonomy.ts';
