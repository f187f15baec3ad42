import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { CoreRuntime } from '../runtime/createCoreRuntime';
import { activeTripSchema, getTripDate } from '../services/activeTrip';
import { createUserStorage } from '../services/scopedStorage';
import type { PlanStore } from './plan.store';
import { subscribeToSession } from './session.store';

const STORAGE_KEY = 'trip';

const storedStateSchema = z.object({
  trip: activeTripSchema.nullable(),
  /** Plays the guide of each arrival during a trip. */
  isAutoAudioEnabled: z.boolean(),
});
type StoredState = z.infer<typeof storedStateSchema>;

const INITIAL_STATE: StoredState = { trip: null, isAutoAudioEnabled: false };

interface TripState extends StoredState {
  /** Resolves once the stored state of the current session has been read. */
  restored: Promise<void>;
  /** Replaces a running trip. */
  startTrip: (planId: string, dayNumber: number) => void;
  endTrip: () => void;
  setStopSkipped: (stopId: string, isSkipped: boolean) => void;
  setAutoAudioEnabled: (isEnabled: boolean) => void;
}

export type TripStore = StoreApi<TripState>;

export function createTripStore(core: CoreRuntime, planStore: PlanStore): TripStore {
  const { storage, clock, logError } = core.adapters;
  const getUser = () => core.sessionStore.getState().session?.user;

  const tripStore = createStore<TripState>((_set, get) => ({
    ...INITIAL_STATE,
    restored: Promise.resolve(),

    startTrip: (planId, startDayNumber) => {
      const startDate = getTripDate(clock.now());
      const startXp = getUser()?.xp ?? 0;
      saveState({ trip: { planId, startDayNumber, startDate, startXp, skippedStopIds: [] } });
    },

    endTrip: () => saveState({ trip: null }),

    setStopSkipped: (stopId, isSkipped) => {
      const { trip } = get();
      if (!trip) return;
      const otherStopIds = trip.skippedStopIds.filter((id) => id !== stopId);
      const skippedStopIds = isSkipped ? [...otherStopIds, stopId] : otherStopIds;
      saveState({ trip: { ...trip, skippedStopIds } });
    },

    setAutoAudioEnabled: (isAutoAudioEnabled) => saveState({ isAutoAudioEnabled }),
  }));

  function saveState(changes: Partial<StoredState>): void {
    const user = getUser();
    if (!user) return;
    tripStore.setState(changes);
    const storedState = storedStateSchema.parse(tripStore.getState());
    createUserStorage(storage, user.id).write(STORAGE_KEY, storedState).catch(logError);
  }

  async function restoreState(userId: string): Promise<void> {
    const state = await createUserStorage(storage, userId).read(STORAGE_KEY, storedStateSchema);
    if (!state || getUser()?.id !== userId) return;
    tripStore.setState(state);
    if (state.trip) planStore.getState().loadPlan(state.trip.planId).catch(logError);
  }

  subscribeToSession(core.sessionStore, (session) => {
    tripStore.setState(INITIAL_STATE);
    if (session) tripStore.setState({ restored: restoreState(session.user.id).catch(logError) });
  });

  return tripStore;
}
