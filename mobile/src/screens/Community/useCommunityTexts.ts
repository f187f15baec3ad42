import type { RouteOverview } from '@wayfinch/common';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';

export function useCommunityTexts() {
  const { t } = useTranslation('plans');
  const { formatDistance } = useFormatters();

  /** "5 stops · 2.1 km", or "2 days · 9 stops" for several days. */
  function formatRouteSummary({ dayCount, stopCount, distanceM }: RouteOverview): string {
    const stops = t('stopCount', { count: stopCount });
    if (dayCount > 1) return `${t('dayCount', { count: dayCount })} · ${stops}`;
    return distanceM > 0 ? `${stops} · ${formatDistance(distanceM)}` : stops;
  }

  return { formatRouteSummary };
}
