import type { Stop } from '@wayfinch/common';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Checkbox } from '../../components/Checkbox';
import { Divider } from '../../components/Divider';
import { ListRow } from '../../components/ListRow';
import { useOpenStatusLabel } from '../../components/places/useOpenStatusLabel';
import { PlaceTile } from '../../components/PlaceTile';
import { Sheet, type SheetControlProps } from '../../components/Sheet';
import { TextLink } from '../../components/TextLink';
import { sizes, spacing } from '../../config/theme';
import { useEditPlan } from '../../hooks/useEditPlan';
import { useRuntime } from '../../runtime/RuntimeContext';
import type { TripDay } from '../../services/activeTrip';
import { AutoAudioRow } from './AutoAudioRow';

interface TodayStopsSheetProps extends SheetControlProps {
  tripDay: TripDay;
}

export function TodayStopsSheet({ tripDay, ...sheetProps }: TodayStopsSheetProps) {
  const { t } = useTranslation('trip');
  const subtitle = t(tripDay.stops.length > 0 ? 'today.stopsSubtitle' : 'dayDone.emptyTitle');

  return (
    <Sheet title={t('today.stops')} subtitle={subtitle} {...sheetProps}>
      <View>
        {tripDay.stops.map((stop) => (
          <TodayStopRow key={stop.id} tripDay={tripDay} stop={stop} />
        ))}
      </View>
      <Divider />
      <AutoAudioRow />
    </Sheet>
  );
}

function TodayStopRow({ tripDay: { trip }, stop }: { tripDay: TripDay; stop: Stop }) {
  const { t } = useTranslation(['trip', 'common']);
  const { setStopSkipped } = useRuntime().tripStore.getState();
  const editPlan = useEditPlan();
  const openStatus = useOpenStatusLabel(stop.place);
  const isSkipped = !stop.visited && trip.skippedStopIds.includes(stop.id);
  const { name } = stop.place;

  function getSubtitle(): string {
    if (stop.visited) return t('common:done');
    return isSkipped ? t('stop.skipped') : openStatus.text;
  }

  function setVisited(visited: boolean) {
    editPlan(trip.planId, { type: 'updateStop', stopId: stop.id, changes: { visited } });
  }

  return (
    <ListRow
      title={name}
      subtitle={getSubtitle()}
      leading={<PlaceTile place={stop.place} size={sizes.touchTarget} />}
      trailing={
        <View style={styles.controls}>
          {isSkipped && (
            <TextLink
              label={t('stop.unskip')}
              aria-label={t('stop.unskipNamed', { name })}
              onPress={() => setStopSkipped(stop.id, false)}
            />
          )}
          <Checkbox
            label={t('stop.markDone', { name })}
            isChecked={stop.visited}
            onChange={setVisited}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
