import type { PublicUser, RouteOverview } from '@wayfinch/common';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';

export function useCommunityTexts() {
  const { t } = useTranslation(['plans', 'moderation']);
  const { formatDistance } = useFormatters();

  function formatUserName({ displayName }: Pick<PublicUser, 'displayName'>): string {
    return displayName || t('moderation:unnamedUser');
  }

  /** "5 stops · 2.1 km", or "2 days · 9 stops" for several days. */
  function formatRouteSummary({ dayCount, stopCount, distanceM }: RouteOverview): string {
    const stops = t('stopCount', { count: stopCount });
    if (dayCount > 1) return `${t('dayCount', { count: dayCount })} · ${stops}`;
    return distanceM > 0 ? `${stops} · ${formatDistance(distanceM)}` : stops;
  }

  return { formatUserName, formatRouteSummary };
}
