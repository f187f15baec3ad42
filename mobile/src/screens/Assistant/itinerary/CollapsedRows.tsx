import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Illustration } from '../../../components/Illustration';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { colors, getDayColor, spacing } from '../../../config/theme';
import { useChatContext } from '../ChatContext';
import { formatDayTitle } from './formatDayTitle';
import type { ItineraryReply, ScheduledDay } from './scheduleItinerary';

export function CollapsedItinerary({ reply }: { reply: ItineraryReply }) {
  const { t } = useTranslation('assistant');
  const { expandItinerary } = useChatContext();
  const { title, days } = reply.itinerary;

  return (
    <CollapsedRow
      title={title}
      subtitle={`${t('dayCount', { count: days.length })} · ${t('stopCount', { count: reply.suggestions.length })}`}
      leading={<Illustration name="map" size={36} />}
      onPress={() => expandItinerary(reply.id)}
    />
  );
}

export function CollapsedDay({ day }: { day: ScheduledDay }) {
  const { t } = useTranslation('assistant');
  const { expandDay } = useChatContext();

  return (
    <CollapsedRow
      title={formatDayTitle(day, t)}
      subtitle={`${t('stopCount', { count: day.schedule.steps.length })} · ${t('itinerary.samePlaces')}`}
      icon="calendar"
      iconColor={getDayColor(day.dayNumber)}
      onPress={() => expandDay(day.dayNumber)}
    />
  );
}

function CollapsedRow(rowProps: ComponentProps<typeof ListRow>) {
  const { t } = useTranslation('assistant');

  return (
    <ListGroup style={styles.group}>
      <ListRow
        {...rowProps}
        aria-label={t('itinerary.showItinerary', { title: rowProps.title })}
        aria-expanded={false}
        trailing={
          <AppText variant="label" color={colors.link}>
            {t('itinerary.show')}
          </AppText>
        }
      />
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  group: { marginTop: spacing.sm },
});
