export * from './assistantEvents.ts';
export * from './itinerary.schema.ts';
export * from './message.schema.ts';
export * from './thread.schema.ts';
