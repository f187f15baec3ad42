import type { AppAdapters } from '../adapters/appAdapters';
import { createCelebrationStore } from '../stores/celebration.store';
import { createChatStore } from '../stores/chat.store';
import { createImportStore } from '../stores/import.store';
import { createInviteStore } from '../stores/invite.store';
import { createNotificationStore } from '../stores/notification.store';
import { createOfflineStore } from '../stores/offline.store';
import { createPlanStore } from '../stores/plan.store';
import { createPlanLinkStore } from '../stores/planLink.store';
import { createProximityStore } from '../stores/proximity.store';
import { createPostDraftStore } from '../stores/postDraft.store';
import { createSpeechStore } from '../stores/speech.store';
import { createTripStore } from '../stores/trip.store';
import { createCoreRuntime } from './createCoreRuntime';

export function createAppRuntime(adapters: AppAdapters) {
  const core = createCoreRuntime(adapters);
  const planStore = createPlanStore(core);
  const stores = {
    planStore,
    celebrationStore: createCelebrationStore(core),
    chatStore: createChatStore(core),
    importStore: createImportStore(core),
    inviteStore: createInviteStore(core),
    notificationStore: createNotificationStore(core),
    offlineStore: createOfflineStore(core, planStore),
    planLinkStore: createPlanLinkStore(core),
    postDraftStore: createPostDraftStore(core),
    speechStore: createSpeechStore(core),
    tripStore: createTripStore(core, planStore),
  };
  const proximityStore = createProximityStore({ ...core, ...stores });
  proximityStore.subscribe(({ lastVisit }, previous) => {
    if (lastVisit && lastVisit !== previous.lastVisit) {
      stores.celebrationStore.getState().receiveVisit(lastVisit);
    }
  });
  core.sessionStore.getState().addSignOutHandler(adapters.fileSharing.deleteSharedFiles);

  // Starts last, so that every store has subscribed before the session is restored.
  const sessionRestored = core.sessionStore.getState().restoreSession();
  return { ...core, ...stores, proximityStore, sessionRestored };
}

export type AppRuntime = ReturnType<typeof createAppRuntime>;
