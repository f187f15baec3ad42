import { useIsFocused } from '@react-navigation/native';
import { use, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { IconButton } from '../../components/IconButton';
import { spacing } from '../../config/theme';
import { useToastOffset } from '../../hooks/useToastOffset';
import { useRootNavigation } from '../../navigation/routes';
import { useRuntime } from '../../runtime/RuntimeContext';
import type { TripDay } from '../../services/activeTrip';
import { DayDoneCard } from './DayDoneCard';
import { GuideCardHeightContext } from './GuideCardLayout';
import { NextStopCard } from './NextStopCard';
import { TodayStopsSheet } from './TodayStopsSheet';
import { TripBanner } from './TripBanner';
import { TripMap } from './TripMap';
import { TripProgress } from './TripProgress';
import { TripSummarySheet } from './TripSummarySheet';

export function TodayView({ tripDay, onEnd }: { tripDay: TripDay; onEnd: () => void }) {
  const { t } = useTranslation('trip', { keyPrefix: 'today' });
  const navigation = useRootNavigation();
  const insets = useSafeAreaInsets();
  const guidePlace = useStore(useRuntime().proximityStore, (state) => state.cards[0]?.place);
  const guideCardHeight = use(GuideCardHeightContext);
  const [headerHeight, setHeaderHeight] = useState(0);
  const [stopCardHeight, setStopCardHeight] = useState(0);
  const [cameraRequestId, setCameraRequestId] = useState(0);
  const [openSheet, setOpenSheet] = useState<'stops' | 'summary' | null>(null);
  const [nextStop] = tripDay.remainingStops;

  const closeSheet = () => setOpenSheet(null);
  const showSummary = () => setOpenSheet('summary');

  function endTrip() {
    closeSheet();
    onEnd();
  }

  useToastOffset(useIsFocused() && !guidePlace ? stopCardHeight : null);

  return (
    <View style={styles.screen}>
      <TripMap
        tripDay={tripDay}
        selectedPlace={guidePlace ?? nextStop?.place}
        requestId={cameraRequestId}
        padding={{
          top: headerHeight,
          bottom: (guideCardHeight ?? stopCardHeight) + spacing.md,
          left: spacing.xl,
          right: spacing.xl,
        }}
      />
      <View
        onLayout={(event) => setHeaderHeight(event.nativeEvent.layout.height)}
        style={[styles.header, { paddingTop: insets.top + 6 }]}
      >
        <TripProgress tripDay={tripDay} onEnd={showSummary} />
        <TripBanner />
        <View style={styles.controls}>
          <IconButton
            icon="chevron-down"
            label={t('minimize')}
            variant="frosted"
            onPress={() => navigation.goBack()}
            style={styles.leadingControl}
          />
          <IconButton
            icon="locate"
            label={t('recenter')}
            variant="frosted"
            onPress={() => setCameraRequestId(cameraRequestId + 1)}
          />
          <IconButton
            icon="list"
            label={t('stops')}
            variant="frosted"
            onPress={() => setOpenSheet('stops')}
          />
        </View>
      </View>
      {!guidePlace && (
        <View
          onLayout={(event) => setStopCardHeight(event.nativeEvent.layout.height)}
          style={styles.card}
        >
          {nextStop ? (
            <NextStopCard key={nextStop.id} tripDay={tripDay} stop={nextStop} />
          ) : (
            <DayDoneCard tripDay={tripDay} onShowSummary={showSummary} />
          )}
        </View>
      )}
      <TodayStopsSheet tripDay={tripDay} isOpen={openSheet === 'stops'} onClose={closeSheet} />
      <TripSummarySheet
        tripDay={tripDay}
        isOpen={openSheet === 'summary'}
        onClose={closeSheet}
        onEnd={endTrip}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: {
    position: 'absolute',
    top: 0,
    left: spacing.gutter,
    right: spacing.gutter,
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  controls: { flexDirection: 'row', gap: spacing.sm, pointerEvents: 'box-none' },
  leadingControl: { marginRight: 'auto' },
  card: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'box-none' },
});
