import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Chip } from '../../components/Chip';
import { Screen } from '../../components/Screen';
import { FloatingHeader } from '../../components/ScreenHeader';
import { Tag } from '../../components/Tag';
import { spacing } from '../../config/theme';
import type { RootScreenProps } from '../../navigation/routes';
import { DayChips, ItineraryMap } from './itinerary/ItineraryMap';
import { scheduleItinerary } from './itinerary/scheduleItinerary';
import { StepCarousel } from './itinerary/StepCarousel';

const HEADER_HEIGHT = 56;
const ESTIMATED_CONTROLS_HEIGHT = 140;

export function ItineraryMapScreen({ route }: RootScreenProps<'ItineraryMap'>) {
  const { t } = useTranslation('assistant');
  const insets = useSafeAreaInsets();
  const { reply, dayNumber: initialDayNumber, ...scope } = route.params;
  const [dayNumber, setDayNumber] = useState<number | null>(initialDayNumber);
  const [selectedStepId, setSelectedStepId] = useState<string | null>(null);
  const [controlsHeight, setControlsHeight] = useState(ESTIMATED_CONTROLS_HEIGHT);
  const controlsBottom = Math.max(insets.bottom, spacing.md);
  const days = useMemo(() => scheduleItinerary(reply), [reply]);
  const steps = days
    .filter((day) => dayNumber === null || day.dayNumber === dayNumber)
    .flatMap((day) => day.schedule.steps.map((step, index) => ({ step, number: index + 1 })));

  return (
    <Screen isFullBleed>
      <ItineraryMap
        reply={reply}
        selectedDayNumber={dayNumber}
        padding={{
          top: insets.top + HEADER_HEIGHT,
          bottom: controlsBottom + controlsHeight + spacing.sm,
          left: spacing.xl,
          right: spacing.xl,
        }}
        selectedStopId={selectedStepId}
        onStopPress={setSelectedStepId}
      />
      <FloatingHeader backIcon="close" backVariant="frosted">
        <Tag label={reply.itinerary.title} tone="scrim" size="large" />
      </FloatingHeader>
      <View
        onLayout={({ nativeEvent }) =>
          setControlsHeight(Math.max(controlsHeight, nativeEvent.layout.height))
        }
        style={[styles.bottomControls, { bottom: controlsBottom }]}
      >
        {days.length > 1 && (
          <DayChips reply={reply} selectedDayNumber={dayNumber} onSelect={setDayNumber}>
            <Chip
              role="tab"
              label={t('itinerary.allDays')}
              isSelected={dayNumber === null}
              onPress={() => setDayNumber(null)}
            />
          </DayChips>
        )}
        <StepCarousel
          key={dayNumber}
          steps={steps}
          scope={scope}
          selectedStepId={selectedStepId}
          onSelect={setSelectedStepId}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  bottomControls: { position: 'absolute', left: 0, right: 0, gap: 6, pointerEvents: 'box-none' },
});
