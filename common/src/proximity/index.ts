export * from './dwell.ts';
export * from './locationSample.schema.ts';
