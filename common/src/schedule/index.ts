export * from './computeDaySchedule.ts';
export * from './openingHours.ts';
export * from './openStatus.ts';
export * from './visitTime.ts';
