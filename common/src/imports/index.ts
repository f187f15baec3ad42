export * from './findPostLink.ts';
export * from './import.schema.ts';
