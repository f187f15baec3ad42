import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useRootNavigation } from '../../navigation/routes';
import { useRuntime } from '../../runtime/RuntimeContext';
import type { TripDay } from '../../services/activeTrip';
import { TodayView } from './TodayView';
import { useTripDay } from './useTripDay';

export function TripScreen() {
  const { t } = useTranslation(['trip', 'plans']);
  const navigation = useRootNavigation();
  const { speechStore, tripStore } = useRuntime();
  // Keeps the view on screen during the closing transition.
  const [endedTripDay, setEndedTripDay] = useState<TripDay | null>(null);
  const tripDay = useTripDay() ?? endedTripDay;

  function endTrip() {
    setEndedTripDay(tripDay);
    tripStore.getState().endTrip();
    speechStore.getState().stopPlayback();
    navigation.goBack();
  }

  if (tripDay) return <TodayView tripDay={tripDay} onEnd={endTrip} />;

  // The plan was deleted, or its last day has passed.
  return (
    <Screen header={<ScreenHeader />} isScrollable>
      <EmptyState
        illustration="finishFlag"
        title={t('end.endedTitle')}
        message={t('end.endedMessage')}
      >
        <Button
          label={t('plans:detail.showPlans')}
          variant="secondary"
          onPress={() => navigation.popTo('Tabs', { screen: 'Plans' })}
        />
      </EmptyState>
    </Screen>
  );
}
