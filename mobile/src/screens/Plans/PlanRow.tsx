import type { PlanSummary } from '@wayfinch/common';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Flag } from '../../components/Flag';
import { PlanCover } from '../../components/plans/PlanCover';
import { ScalePressable } from '../../components/ScalePressable';
import { colors, radii, spacing } from '../../config/theme';
import { useRootNavigation } from '../../navigation/routes';
import { PlanCardCaption } from './PlanCardCaption';
import { PlanMenuButton } from './PlanMenuButton';

export function PlanRow({ plan }: { plan: PlanSummary }) {
  const navigation = useRootNavigation();

  return (
    <Card variant="light" isPadded={false} style={styles.card}>
      <ScalePressable
        onPress={() => navigation.navigate('PlanDetail', { planId: plan.id })}
        style={styles.summary}
      >
        <PlanCover plan={plan} height={60} maxIllustrationCount={1} style={styles.cover} />
        <View style={styles.texts}>
          <AppText variant="rowTitle" color={colors.cardText} numberOfLines={2}>
            {plan.title}
          </AppText>
          <PlanCardCaption plan={plan} />
        </View>
        {plan.countryCode ? <Flag countryCode={plan.countryCode} /> : null}
      </ScalePressable>
      <PlanMenuButton plan={plan} variant="cardGhost" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 10,
    paddingLeft: 10,
  },
  cover: { width: 72, borderRadius: radii.tile },
  texts: { flex: 1, gap: 2 },
});
