import { sumTravelTotals, type Plan, type PlanDay } from '@wayfinch/common';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { ListGroup } from '../../components/ListGroup';
import { colors, spacing } from '../../config/theme';
import { useScheduleTexts } from '../../hooks/useScheduleTexts';
import { DownloadRow } from '../Offline/DownloadRow';
import { TravelModeButton } from './TravelModeButton';

interface TravelCardProps {
  plan: Plan;
  /** The numbered days, which make up the total. */
  days: PlanDay[];
  selectedDay: PlanDay;
}

export function TravelCard({ plan, days, selectedDay }: TravelCardProps) {
  const { t } = useTranslation('plans');
  const { formatTravelTotals } = useScheduleTexts();
  const tripTotals = sumTravelTotals(days);
  const hasRoute = selectedDay.path.length > 1;
  const hasTripTotals =
    selectedDay.dayNumber !== null && tripTotals.distanceM > selectedDay.schedule.distanceM;

  return (
    <ListGroup style={styles.card}>
      <View style={styles.row}>
        <TravelModeButton plan={plan} />
        <View style={styles.totals}>
          <AppText variant="label" align="right" color={hasRoute ? colors.text : colors.textMuted}>
            {hasRoute ? formatTravelTotals(selectedDay.schedule) : t('detail.noRoute')}
          </AppText>
          {hasTripTotals && (
            <AppText variant="footnote" color={colors.textMuted} align="right">
              {t('detail.tripTotals', { totals: formatTravelTotals(tripTotals) })}
            </AppText>
          )}
        </View>
      </View>
      <DownloadRow plan={plan} />
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: spacing.gutter },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  totals: { flex: 1, paddingVertical: spacing.sm },
});
