import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { sizes, spacing } from '../../../config/theme';
import { useIsShortScreen } from '../../../hooks/useIsShortScreen';
import { useOpenPlace } from '../../../hooks/useOpenPlace';
import { useRootNavigation } from '../../../navigation/routes';
import { useChatContext } from '../ChatContext';
import { DayChips, ItineraryMap } from './ItineraryMap';
import type { ItineraryReply } from './scheduleItinerary';

const DAY_CHIPS_PADDING = 46;
const EXPAND_BUTTON_PADDING = 32;

interface ReplyMapProps {
  reply: ItineraryReply;
  initialDayNumber: number;
}

export function ReplyMap({ reply, initialDayNumber }: ReplyMapProps) {
  const { t } = useTranslation('assistant');
  const { threadId, targetPlanId } = useChatContext();
  const navigation = useRootNavigation();
  const openPlace = useOpenPlace();
  const isShortScreen = useIsShortScreen();
  const [dayNumber, setDayNumber] = useState(initialDayNumber);
  const hasDayChips = reply.itinerary.days.length > 1;

  function openSuggestion(suggestionId: string) {
    const suggestion = reply.suggestions.find(({ id }) => id === suggestionId);
    if (suggestion) openPlace(suggestion.place);
  }

  return (
    <Card isPadded={false} style={[styles.card, isShortScreen && styles.shortCard]}>
      <ItineraryMap
        reply={reply}
        selectedDayNumber={dayNumber}
        isInteractive={false}
        padding={{
          top: hasDayChips ? DAY_CHIPS_PADDING : 0,
          right: EXPAND_BUTTON_PADDING,
          left: spacing.md,
        }}
        onStopPress={openSuggestion}
      />
      {hasDayChips && (
        <DayChips
          reply={reply}
          selectedDayNumber={dayNumber}
          onSelect={setDayNumber}
          style={styles.dayChips}
        />
      )}
      <IconButton
        icon="expand-outline"
        label={t('itinerary.expandMap')}
        variant="frosted"
        size={sizes.chip}
        onPress={() =>
          navigation.navigate('ItineraryMap', { threadId, targetPlanId, reply, dayNumber })
        }
        style={styles.expandButton}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { height: 232, marginTop: spacing.sm },
  shortCard: { height: 200 },
  dayChips: { position: 'absolute', top: 6, left: -6, right: -6 },
  expandButton: { position: 'absolute', right: 6, bottom: 6 },
});
