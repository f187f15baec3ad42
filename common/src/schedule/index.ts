export * from './openingHours.ts';
