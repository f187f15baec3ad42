export * from './place.schema.ts';
export * from './placeTaxonomy.ts';
