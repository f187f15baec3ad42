export * from './hostApplication.schema.ts';
export * from './moderationCase.schema.ts';
export * from './report.schema.ts';
