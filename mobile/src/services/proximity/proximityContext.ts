import type { PlaceDetail, Plan, PlanSummary } from '@wayfinch/common';
import type { TripDay } from '../activeTrip';
import type { PlanSync } from '../planSync/startPlanSync';
import type { SyncContext } from '../planSync/syncContext';

/** What the proximity modules of one session share. */
export interface ProximityContext extends SyncContext {
  planSync: PlanSync;
  /** Resolves once the permissions, the trip and the downloaded plans have been read. */
  dependenciesRestored: Promise<unknown>;
  /** Requires the precise location. With alerts off, also requires that the app is open. */
  canDetectVisits: () => boolean;
  /** While false, a visit earns its stamp and XP but has no guide. */
  areAlertsOn: () => boolean;
  hasBackgroundPermission: () => boolean;
  isAppOpen: () => boolean;
  isOnline: () => boolean;
  isSpeaking: (text: string | undefined) => boolean;
  getAlertRadiusM: () => number;
  getTripDay: () => TripDay | null;
  listLoadedPlans: () => Plan[];
  listPlanSummaries: () => PlanSummary[];
  /** True when the user has given AI consent and the description is not in the app's language. */
  canGenerateDescription: (detail: PlaceDetail) => boolean;
  loadPlaceDetail: (placeId: string) => Promise<PlaceDetail>;
}
