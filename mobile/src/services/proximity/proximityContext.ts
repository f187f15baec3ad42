import type { PlaceDetail, Plan, PlanSummary } from '@wayfinch/common';
import type { TripDay } from '../activeTrip';
import type { PlanSync } from '../planSync/startPlanSync';
import type { SyncContext } from '../planSync/syncContext';

/** What the proximity modules of one session share. */
export interface ProximityContext extends SyncContext {
  planSync: PlanSync;
  /** Resolves once the permissions, the trip and the downloaded plans have been read. */
  dependenciesRestored: Promise<unknown>;
  /** True while alerts are on and the precise location is granted. */
  isEnabled: () => boolean;
  hasBackgroundPermission: () => boolean;
  isAppOpen: () => boolean;
  isOnline: () => boolean;
  isSpeaking: (text: string | undefined) => boolean;
  getAlertRadiusM: () => number;
  getTripDay: () => TripDay | null;
  listLoadedPlans: () => Plan[];
  listPlanSummaries: () => PlanSummary[];
  loadPlaceDetail: (placeId: string) => Promise<PlaceDetail>;
}
