export * from './durationMatrix.ts';
export * from './nearestNeighbor.ts';
export * from './optimizePlanDay.ts';
export * from './optimizeStopOrder.ts';
export * from './planDay.ts';
export * from './seededRandom.ts';
export * from './twoOpt.ts';
