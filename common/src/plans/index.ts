export * from './planEvents.ts';
