import {
  addCalendarDays,
  formatLocalTime,
  getLocalDateTime,
  getOpenStatus,
  MINUTES_PER_DAY,
  type Place,
} from '@wayfinch/common';
import { useTranslation } from 'react-i18next';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useFormatters } from '../../hooks/useFormatters';

interface OpenStatusLabel {
  text: string;
  tone: 'open' | 'opensLater' | 'closed' | 'unknown';
}

/** Describes the current open status in the time zone of `place`. */
export function useOpenStatusLabel(place: Place): OpenStatusLabel {
  const { t } = useTranslation('place', { keyPrefix: 'hours' });
  const { formatDate } = useFormatters();
  const now = useCurrentTime();
  const status = getOpenStatus(place, now);

  switch (status.type) {
    case 'unknown':
      return { tone: 'unknown', text: t('unknown') };
    case 'open24Hours':
      return { tone: 'open', text: t('open24Hours') };
    case 'open': {
      const key = status.closeMinute === MINUTES_PER_DAY ? 'openUntilMidnight' : 'openUntil';
      return { tone: 'open', text: t(key, { time: formatLocalTime(status.closeMinute) }) };
    }
    case 'opensLater':
      return {
        tone: 'opensLater',
        text: t('opensAt', { time: formatLocalTime(status.openMinute) }),
      };
    case 'closed': {
      const { nextOpening } = status;
      if (!nextOpening || !place.timeZone) return { tone: 'closed', text: t('closed') };

      const time = formatLocalTime(nextOpening.openMinute);
      if (nextOpening.dayOffset === 1)
        return { tone: 'closed', text: t('opensTomorrow', { time }) };

      const today = getLocalDateTime(now, place.timeZone).date;
      const weekday = formatDate(addCalendarDays(today, nextOpening.dayOffset), 'weekday');
      return { tone: 'closed', text: t('opensOnWeekday', { weekday, time }) };
    }
  }
}
