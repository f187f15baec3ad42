export * from './assistantEvents.ts';
