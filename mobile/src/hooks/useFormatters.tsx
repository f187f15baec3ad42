import { formatCityName, type PlaceType, type PublicUser, type Units } from '@wayfinch/common';
import { secondsInMinute } from 'date-fns/constants';
import { createContext, use, useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../runtime/RuntimeContext';
import { formatCountryName } from '../utils/formatCountryName';
import {
  formatDate,
  formatDateRange,
  formatRelativeTime,
  type DateStyle,
} from '../utils/formatDates';
import { formatDistance, formatMinutes, formatNumber } from '../utils/formatQuantities';

function useBoundFormatters(units: Units) {
  const { t, i18n } = useTranslation('common');
  const { t: translatePlaceType } = useTranslation('placeTypes');
  const { clock } = useRuntime().adapters;
  const { language } = i18n;

  return useMemo(
    () => ({
      formatNumber: (value: number, fractionDigits?: number) =>
        formatNumber(value, language, fractionDigits),
      formatDistance: (distanceM: number) => formatDistance(distanceM, units, language),
      formatMinutes,
      formatSeconds: (durationS: number) => formatMinutes(durationS / secondsInMinute),
      formatDate: (isoDate: string, style?: DateStyle) => formatDate(isoDate, language, style),
      formatDateRange: (startDate: string, endDate: string | null) =>
        formatDateRange(startDate, endDate ?? startDate, language, clock.now()),
      formatRelativeTime: (timestamp: string) =>
        formatRelativeTime(timestamp, language, clock.now(), t),
      formatCityName: (name: string) => formatCityName(name, language),
      formatCountryName: (countryCode: string) => formatCountryName(countryCode, language),
      formatUserName: (user: Pick<PublicUser, 'displayName'> | null) =>
        user?.displayName || t('unnamedUser'),
      formatPlaceType: (placeType: PlaceType) => translatePlaceType(placeType),
    }),
    [clock, language, t, translatePlaceType, units],
  );
}

type Formatters = ReturnType<typeof useBoundFormatters>;

const FormattersContext = createContext<Formatters | null>(null);

/** Shares one set of formatters, because each `useTranslation` call is costly to mount in a row. */
export function FormattersProvider({ units, children }: { units: Units; children: ReactNode }) {
  return <FormattersContext value={useBoundFormatters(units)}>{children}</FormattersContext>;
}

/** Formatters bound to the user's language and units. */
export function useFormatters(): Formatters {
  const formatters = use(FormattersContext);
  if (!formatters) throw new Error('useFormatters must be called inside FormattersProvider');
  return formatters;
}
