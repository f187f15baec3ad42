import type { i18n as I18n } from 'i18next';
import type { ProximityContext } from './proximityContext';
import type { WatchStatus } from './startProximityService';
import { NO_TRACKING, type TrackingRequest } from './trackingController';

export function createTrackingRequest(
  context: ProximityContext,
  { geofences, needsPreciseSamples }: WatchStatus,
  i18n: I18n,
): TrackingRequest {
  if (!context.canDetectVisits()) return NO_TRACKING;

  const tripDay = context.getTripDay();
  const hasNextStop = tripDay !== null && tripDay.remainingStops.length > 0;
  const precision = hasNextStop || needsPreciseSamples ? 'precise' : 'coarse';
  const foregroundPrecision = context.isAppOpen() ? precision : null;
  const canTrackInBackground = context.areAlertsOn() && context.hasBackgroundPermission();
  if (!canTrackInBackground) return { ...NO_TRACKING, foregroundPrecision };

  const tripNotice = hasNextStop
    ? { title: tripDay.plan.title, body: i18n.t('trip:notification.tripRunning') }
    : null;
  return { foregroundPrecision, geofences, hasApproachUpdates: needsPreciseSamples, tripNotice };
}
