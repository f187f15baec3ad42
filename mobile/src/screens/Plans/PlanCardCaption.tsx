import type { PlanSummary } from '@wayfinch/common';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { colors, spacing } from '../../config/theme';
import { usePlanTexts } from '../../hooks/usePlanTexts';
import { OfflineMark } from '../Offline/OfflineMark';

/** The line under the title of a plan on a white card. */
export function PlanCardCaption({ plan }: { plan: PlanSummary }) {
  const { formatPlanSummary } = usePlanTexts();

  return (
    <View style={styles.row}>
      <AppText variant="caption" color={colors.cardTextMuted}>
        {formatPlanSummary(plan)}
      </AppText>
      <OfflineMark planId={plan.id} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
});
