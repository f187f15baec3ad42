import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SectionHeader } from '../../../components/SectionHeader';
import { TextLink } from '../../../components/TextLink';
import { spacing } from '../../../config/theme';
import { useFormatters } from '../../../hooks/useFormatters';
import { useChatContext } from '../ChatContext';
import { formatDayTitle } from './formatDayTitle';
import type { ScheduledDay } from './scheduleItinerary';
import { usePlaceSelection } from './usePlaceSelection';

export function DayHeader({ day }: { day: ScheduledDay }) {
  const { t } = useTranslation('assistant');
  const { formatDate, formatDistance } = useFormatters();
  const { dayNumber, date } = day;
  const { steps, walkingDistanceM } = day.schedule;
  const placeIds = steps.map((step) => step.stop.placeId);
  const { areAllSaved, areAllSelected, setSelected } = usePlaceSelection(
    useChatContext(),
    placeIds,
  );
  const details = [
    date && formatDate(date, 'weekdayDayMonth'),
    t('stopCount', { count: steps.length }),
    walkingDistanceM > 0 &&
      t('itinerary.walkingDistance', { distance: formatDistance(walkingDistanceM) }),
  ];

  return (
    <SectionHeader
      title={formatDayTitle(day, t)}
      subtitle={details.filter(Boolean).join(' · ')}
      trailing={
        !areAllSaved && (
          <TextLink
            label={areAllSelected ? t('itinerary.clear') : t('itinerary.selectAll')}
            aria-label={t(areAllSelected ? 'itinerary.clearDay' : 'itinerary.selectDay', {
              dayNumber,
            })}
            hasHaptics
            onPress={() => setSelected(!areAllSelected)}
            style={styles.link}
          />
        )
      }
      style={styles.header}
    />
  );
}

const styles = StyleSheet.create({
  header: { marginTop: 14, marginBottom: spacing.sm, paddingHorizontal: 2 },
  // Fits both labels, so that the title keeps its line breaks when the label changes.
  link: { minWidth: 66, justifyContent: 'flex-end' },
});
