import type { Badge, BadgeKey } from '@wayfinch/common';
import { useTranslation } from 'react-i18next';

export function useBadgeTexts() {
  const { t } = useTranslation('passport');

  return {
    formatBadgeName: ({ code, city }: BadgeKey) => t(`badges.names.${code}`, { city: city ?? '' }),
    formatBadgeRule: ({ code, city, targetCount }: Badge) =>
      t(`badges.rules.${code}`, { city: city ?? '', targetCount }),
    formatBadgeProgress: ({ code, currentCount, targetCount }: Badge) =>
      t(code === 'globetrotter' ? 'badges.countryProgress' : 'badges.placeProgress', {
        currentCount,
        count: targetCount,
      }),
  };
}
