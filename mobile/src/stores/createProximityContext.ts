import { DEFAULT_ALERT_RADIUS_M } from '@wayfinch/common';
import { AppState } from 'react-native';
import type { CoreRuntime } from '../runtime/createCoreRuntime';
import { computeTripDay } from '../services/activeTrip';
import { fetchPlaceDetail } from '../services/place.api';
import type { PlanSync } from '../services/planSync/startPlanSync';
import type { ProximityContext } from '../services/proximity/proximityContext';
import type { OfflineStore } from './offline.store';
import type { PlanStore } from './plan.store';
import type { SpeechStore } from './speech.store';
import type { TripStore } from './trip.store';

export interface ProximityDependencies extends CoreRuntime {
  planStore: PlanStore;
  offlineStore: OfflineStore;
  speechStore: SpeechStore;
  tripStore: TripStore;
}

/** Gives the proximity service read access to the stores. */
export function createProximityContext(
  dependencies: ProximityDependencies,
  planSync: PlanSync,
): ProximityContext {
  const { i18n, sessionStore, locationStore, networkStore } = dependencies;
  const { planStore, offlineStore, speechStore, tripStore } = dependencies;
  const { apiClient, clock, sessionSignal, logError } = planSync.context;
  const getUser = () => sessionStore.getState().session?.user;
  const areAlertsOn = () => getUser()?.proximityAlerts ?? false;
  // `focusManager` would report true after a headless start, which emits no change event.
  const isAppOpen = () => AppState.currentState !== 'background';

  return {
    ...planSync.context,
    planSync,
    dependenciesRestored: Promise.all([
      locationStore.getState().refreshPermissions().catch(logError),
      tripStore.getState().restored,
      offlineStore.getState().downloadManager?.restored,
    ]),

    canDetectVisits: () => {
      const { permissions } = locationStore.getState();
      if (sessionSignal.aborted || !(areAlertsOn() || isAppOpen())) return false;
      return permissions?.foreground === 'granted' && permissions.isPrecise;
    },

    hasBackgroundPermission: () => locationStore.getState().permissions?.background === 'granted',
    areAlertsOn,
    isAppOpen,
    isOnline: () => networkStore.getState().isOnline,

    isSpeaking: (text) => {
      const { playback } = speechStore.getState();
      return playback?.status === 'playing' && playback.text === text;
    },

    getAlertRadiusM: () => getUser()?.alertRadiusM ?? DEFAULT_ALERT_RADIUS_M,

    getTripDay: () => {
      const { trip } = tripStore.getState();
      const plan = trip && planStore.getState().plans[trip.planId];
      return plan ? computeTripDay(trip, plan, clock.now()) : null;
    },

    listLoadedPlans: () => Object.values(planStore.getState().plans).flatMap((plan) => plan ?? []),
    listPlanSummaries: () => planStore.getState().summaries,

    canGenerateDescription: ({ descriptionLang }) =>
      getUser()?.hasAiConsent === true && descriptionLang !== i18n.language,

    loadPlaceDetail: async (placeId) =>
      (await offlineStore.getState().readPlaceDetail(placeId)) ??
      fetchPlaceDetail(apiClient, placeId),
  };
}
