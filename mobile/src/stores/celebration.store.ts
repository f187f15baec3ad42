import type { VisitResult } from '@wayfinch/common';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { CoreRuntime } from '../runtime/createCoreRuntime';
import { LEADERBOARD_KEY, PASSPORT_KEY } from '../services/passportQueries';
import { subscribeToSession } from './session.store';

export type Celebration = Pick<VisitResult, 'newLevel' | 'newBadges'>;

interface CelebrationState {
  /** Everything that was earned since the last dismissal. */
  celebration: Celebration | null;
  receiveVisit: (visit: VisitResult) => void;
  dismissCelebration: () => void;
}

export function createCelebrationStore({
  queryClient,
  sessionStore,
}: CoreRuntime): StoreApi<CelebrationState> {
  const celebrationStore = createStore<CelebrationState>((set) => ({
    celebration: null,

    receiveVisit: ({ xpAwarded, newLevel, newBadges }) => {
      if (xpAwarded === 0) return;
      void queryClient.invalidateQueries({ queryKey: PASSPORT_KEY });
      void queryClient.invalidateQueries({ queryKey: LEADERBOARD_KEY });

      if (newLevel === null && newBadges.length === 0) return;
      set(({ celebration }) => ({
        celebration: {
          newLevel: newLevel ?? celebration?.newLevel ?? null,
          newBadges: [...(celebration?.newBadges ?? []), ...newBadges],
        },
      }));
    },

    dismissCelebration: () => set({ celebration: null }),
  }));

  subscribeToSession(sessionStore, celebrationStore.getState().dismissCelebration);
  return celebrationStore;
}
