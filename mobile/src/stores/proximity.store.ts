import type { LocationSample, VisitResult, WatchedPlace } from '@wayfinch/common';
import { AppState } from 'react-native';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { LocationEvent } from '../adapters/backgroundLocation';
import { createTrackingRequest } from '../services/proximity/createTrackingRequest';
import type { GuideCard } from '../services/proximity/guideCard';
import type { ProximityContext } from '../services/proximity/proximityContext';
import {
  startProximityService,
  type ProximityService,
} from '../services/proximity/startProximityService';
import { createTrackingController, NO_TRACKING } from '../services/proximity/trackingController';
import { createProximityContext, type ProximityDependencies } from './createProximityContext';
import { createGuideNotification, createVisitToast } from './proximityMessages';
import { subscribeToSession } from './session.store';

interface SessionData {
  /** Only the first is shown. */
  cards: GuideCard[];
  areCardsRestored: boolean;
  /** The places that can trigger a guide now. */
  watchedPlaces: WatchedPlace[];
  unsentVisitCount: number;
  /** The visit that the API accepted last. */
  lastVisit: VisitResult | null;
}

const INITIAL_DATA: SessionData = {
  cards: [],
  areCardsRestored: false,
  watchedPlaces: [],
  unsentVisitCount: 0,
  lastVisit: null,
};

interface ProximityState extends SessionData {
  /** Resolves once a background task may end. */
  handleLocationEvent: (event: LocationEvent) => Promise<void>;
  dismissCard: (cardId: string) => void;
}

type ProximityStore = StoreApi<ProximityState>;

/** Must be created after the stores in `dependencies`, whose session listeners then run first. */
export function createProximityStore(dependencies: ProximityDependencies): ProximityStore {
  const { adapters, i18n, sessionStore, locationStore, networkStore, toastStore } = dependencies;
  const { planStore, speechStore, tripStore } = dependencies;
  const { backgroundLocation, guideNotifier, locationSource, logError } = adapters;
  let service: ProximityService | null = null;

  const setTracking = createTrackingController({
    backgroundLocation,
    logError,
    watchInForeground: async (precision) =>
      precision === 'precise'
        ? locationStore.getState().watchLocation()
        : locationSource.watchCoarseReadings(handleForegroundSample),
  });

  const store = createStore<ProximityState>(() => ({
    ...INITIAL_DATA,

    handleLocationEvent: async (event) => {
      if (service) return service.handleLocationEvent(event);
      // After a failed read there may still be a session, so its registrations are kept.
      const { restoreStatus, restoreSession } = sessionStore.getState();
      return restoreStatus === 'failed' ? restoreSession() : setTracking(NO_TRACKING);
    },

    dismissCard: (cardId) => {
      service?.removeCard(cardId);
      guideNotifier.cancelNotification().catch(logError);
    },
  }));

  function handleForegroundSample(sample: LocationSample): void {
    service?.handleLocationEvent({ type: 'samples', samples: [sample] }).catch(logError);
  }

  function handleContextChange(): void {
    service?.handleContextChange().catch(logError);
  }

  async function announceCard(context: ProximityContext, card: GuideCard): Promise<void> {
    const shouldPlay = tripStore.getState().isAutoAudioEnabled && context.getTripDay() !== null;
    if (shouldPlay && card.audioGuide) void speechStore.getState().playGuide(card.audioGuide);

    if (context.isAppOpen() || (await guideNotifier.getPermission()) !== 'granted') return;
    await guideNotifier.displayNotification(createGuideNotification(i18n, card));
  }

  function startService(context: ProximityContext): ProximityService {
    return startProximityService(context, {
      onWatchStatus: (status) => {
        store.setState({ watchedPlaces: status.watchedPlaces });
        return setTracking(createTrackingRequest(context, status, i18n));
      },
      onCardsChange: (cards) => store.setState({ cards, areCardsRestored: true }),
      onUnsentCountChange: (unsentVisitCount) => store.setState({ unsentVisitCount }),
      onCardReady: (card) => announceCard(context, card),
      onVisitAccepted: (lastVisit) => {
        store.setState({ lastVisit });
        void sessionStore.getState().syncUser();
      },
      onAnswerWithoutCard: (placeName, result) =>
        toastStore.getState().showToast(createVisitToast(i18n, placeName, result)),
    });
  }

  subscribeToSession(sessionStore, (session) => {
    const { planSync } = planStore.getState();
    store.setState(INITIAL_DATA);
    if (session && planSync) {
      service = startService(createProximityContext(dependencies, planSync));
      return handleContextChange();
    }
    service = null;
    void setTracking(NO_TRACKING);
    guideNotifier.cancelNotification().catch(logError);
  });

  locationStore.subscribe(({ permissions, lastReading }, previous) => {
    if (permissions !== previous.permissions) handleContextChange();
    if (lastReading && lastReading !== previous.lastReading) handleForegroundSample(lastReading);
  });
  planStore.subscribe(({ plans }, previous) => {
    if (plans !== previous.plans) handleContextChange();
  });
  sessionStore.subscribe(handleContextChange);
  networkStore.subscribe(handleContextChange);
  tripStore.subscribe(handleContextChange);
  AppState.addEventListener('change', handleContextChange);

  return store;
}
