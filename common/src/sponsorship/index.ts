export * from './insertAdSlots.ts';
export * from './sponsorship.schema.ts';
