import type { AppAdapters } from '../adapters/appAdapters';
import { createCelebrationStore } from '../stores/celebration.store';
import { createChatStore } from '../stores/chat.store';
import { createImportStore } from '../stores/import.store';
import { createInviteStore } from '../stores/invite.store';
import { createNotificationStore } from '../stores/notification.store';
import { createOfflineStore } from '../stores/offline.store';
import { createPlanStore } from '../stores/plan.store';
import { createProximityStore } from '../stores/proximity.store';
import { createPostDraftStore } from '../stores/postDraft.store';
import { createSpeechStore } from '../stores/speech.store';
import { createTripStore } from '../stores/trip.store';
import { createCoreRuntime } from './createCoreRuntime';

export function createAppRuntime(adapters: AppAdapters) {
  const core = createCoreRuntime(adapters);
  const chatStore = createChatStore(core);
  const importStore = createImportStore(core);
  const inviteStore = createInviteStore(core);
  const planStore = createPlanStore(core);
  const offlineStore = createOfflineStore(core, planStore);
  const postDraftStore = createPostDraftStore(core);
  const speechStore = createSpeechStore(core);
  core.sessionStore.getState().addSignOutHandler(adapters.fileSharing.deleteSharedFiles);
  const notificationStore = createNotificationStore(core);
  const tripStore = createTripStore(core, planStore);
  const proximityStore = createProximityStore({
    ...core,
    planStore,
    offlineStore,
    speechStore,
    tripStore,
  });

  // Starts last, so that every store has subscribed before the session is restored.
  const sessionRestored = core.sessionStore.getState().restoreSession();
  return {
    ...core,
    chatStore,
    importStore,
    inviteStore,
    offlineStore,
    planStore,
    speechStore,
    notificationStore,
    tripStore,
    proximityStore,
    sessionRestored,
  };
  const celebrationStore = createCelebrationStore(core);

  // Starts last, so that every store has subscribed before the session is restored.
  const sessionRestored = core.sessionStore.getState().restoreSession();
  return {
    ...core,
    celebrationStore,
    chatStore,
    inviteStore,
    offlineStore,
    planStore,
    speechStore,
    sessionRestored,
  };
  return {
    ...core,
    chatStore,
    inviteStore,
    offlineStore,
    planStore,
    postDraftStore,
    speechStore,
    sessionRestored,
  };
}

export type AppRuntime = ReturnType<typeof createAppRuntime>;
