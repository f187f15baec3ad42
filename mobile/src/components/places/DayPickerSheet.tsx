import { addCalendarDays, getDayStops, type Plan } from '@wayfinch/common';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getDayColor } from '../../config/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { usePlan } from '../../hooks/usePlan';
import { ErrorState } from '../ErrorState';
import { ListRow } from '../ListRow';
import { NoticeBanner } from '../NoticeBanner';
import { Sheet } from '../Sheet';
import { SkeletonRows } from '../Skeleton';

interface DayPickerSheetProps {
  planId: string;
  /** Null means Ideas. */
  onSelect: (dayNumber: number | null) => void;
  onClose: () => void;
}

export function DayPickerSheet({ planId, onSelect, onClose }: DayPickerSheetProps) {
  const { t } = useTranslation(['place', 'errors']);
  const { plan, status, error, refetch } = usePlan(planId);

  return (
    <Sheet isOpen title={t('dayPicker.title')} subtitle={plan?.title} onClose={onClose}>
      {plan && <DayOptions plan={plan} onSelect={onSelect} />}
      {status === 'loading' && <SkeletonRows rowCount={2} />}
      {status === 'error' && <ErrorState isCompact error={error} onRetry={refetch} />}
      {status === 'missing' && <NoticeBanner tone="error" message={t('errors:NOT_FOUND')} />}
    </Sheet>
  );
}

function DayOptions({ plan, onSelect }: { plan: Plan } & Pick<DayPickerSheetProps, 'onSelect'>) {
  const { t } = useTranslation('place', { keyPrefix: 'dayPicker' });
  const { formatDate } = useFormatters();
  const dayNumbers = Array.from({ length: plan.dayCount }, (_, index) => index + 1);

  function describeDay(dayNumber: number): string {
    const stopCountText = t('stopCount', { count: getDayStops(plan, dayNumber).length });
    if (!plan.startDate) return stopCountText;
    const date = addCalendarDays(plan.startDate, dayNumber - 1);
    return `${formatDate(date, 'weekdayDayMonth')} · ${stopCountText}`;
  }

  return (
    <View>
      {dayNumbers.map((dayNumber) => (
        <ListRow
          key={dayNumber}
          icon="calendar"
          iconColor={getDayColor(dayNumber)}
          title={t('day', { dayNumber })}
          subtitle={describeDay(dayNumber)}
          onPress={() => onSelect(dayNumber)}
        />
      ))}
      <ListRow
        icon="bulb"
        iconColor={getDayColor(null)}
        title={t('ideas')}
        subtitle={t('ideasSubtitle')}
        onPress={() => onSelect(null)}
      />
    </View>
  );
}
