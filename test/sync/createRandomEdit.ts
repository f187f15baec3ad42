import { randomUUID } from 'node:crypto';
import {
  getDayStops,
  getStopIds,
  type ContentEdit,
  type Plan,
  type SingleEdit,
} from '@wayfinch/common';

export type RandomSource = () => number;

export function selectRandomItem<Item>(getRandomNumber: RandomSource, items: Item[]): Item {
  const item = items[Math.floor(getRandomNumber() * items.length)];
  if (item === undefined) throw new RangeError('items must not be empty');
  return item;
}

/** Returns an edit of `plan`, which must have a stop. It removes none of `keptStopIds`. */
export function createRandomEdit(
  getRandomNumber: RandomSource,
  plan: Plan,
  keptStopIds: string[] = [],
): ContentEdit {
  const select = <Item>(items: Item[]) => selectRandomItem(getRandomNumber, items);
  const { id: stopId, placeId } = select(plan.stops);
  const dayNumber = select([1, 2, 3, null]);
  const afterStopId = select([null, ...getStopIds(plan.stops)]);
  const dayStopIds = getStopIds(getDayStops(plan, dayNumber));

  const newStop = { id: randomUUID(), placeId, dayNumber, afterStopId };
  const addition: SingleEdit = { type: 'addStops', stops: [newStop] };
  const stopIds = keptStopIds.includes(stopId) ? [] : [stopId];
  const removal: SingleEdit = { type: 'removeStops', stopIds };
  return select<ContentEdit>([
    addition,
    removal,
    { type: 'batch', edits: [addition, removal] },
    { type: 'updateStop', stopId, changes: { note: `Note ${getRandomNumber()}` } },
    { type: 'updateStop', stopId, changes: { durationMinutes: select([15, 30, 45]) } },
    { type: 'updateStop', stopId, changes: { visited: select([true, false]) } },
    { type: 'moveStop', stopId, dayNumber, afterStopId },
    { type: 'reorderDay', dayNumber, stopIds: dayStopIds.reverse() },
    { type: 'updatePlan', changes: { dayCount: select([1, 2, 3]) } },
    { type: 'updatePlan', changes: { dayStartTimes: { 1: select(['08:00', '10:00', null]) } } },
  ]);
}
