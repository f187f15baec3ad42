import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Illustration } from '../../../components/Illustration';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { colors, spacing } from '../../../config/theme';
import { useChatContext } from '../ChatContext';
import type { ItineraryReply } from './scheduleItinerary';

export function CollapsedItinerary({ reply }: { reply: ItineraryReply }) {
  const { t } = useTranslation('assistant');
  const { expandItinerary } = useChatContext();
  const { title, days } = reply.itinerary;

  return (
    <ListGroup style={styles.group}>
      <ListRow
        aria-label={t('itinerary.showItinerary', { title })}
        aria-expanded={false}
        title={title}
        subtitle={`${t('dayCount', { count: days.length })} · ${t('stopCount', { count: reply.suggestions.length })}`}
        leading={<Illustration name="map" size={36} />}
        trailing={
          <AppText variant="label" color={colors.link}>
            {t('itinerary.show')}
          </AppText>
        }
        onPress={() => expandItinerary(reply.id)}
      />
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  group: { marginTop: spacing.sm },
});
