import { getCalendarDayDifference, type PlanSummary } from '@wayfinch/common';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { PlanCover } from '../../components/plans/PlanCover';
import { Tag } from '../../components/Tag';
import { colors, radii, spacing } from '../../config/theme';
import { useToday } from '../../hooks/useToday';
import { useRootNavigation } from '../../navigation/routes';
import { PlanAvatars } from '../Folder/PlanAvatars';
import { PlanCardCaption } from './PlanCardCaption';
import { PlanMenuButton } from './PlanMenuButton';

function useCountdownText({ startDate, dayCount }: PlanSummary): string {
  const { t } = useTranslation('plans');
  const today = useToday();
  if (!startDate) return t('countdown.undated');

  const daysUntilStart = getCalendarDayDifference(startDate, today);
  if (daysUntilStart > 0) return t('countdown.future', { count: daysUntilStart });
  if (dayCount === 1) return t('countdown.today');
  return t('countdown.inProgress', { dayNumber: 1 - daysUntilStart, dayCount });
}

export function FeaturedPlanCard({ plan }: { plan: PlanSummary }) {
  const navigation = useRootNavigation();
  const countdownText = useCountdownText(plan);

  return (
    <View>
      <Card
        variant="light"
        isPadded={false}
        onPress={() => navigation.navigate('PlanDetail', { planId: plan.id })}
        style={styles.card}
      >
        <PlanCover plan={plan} height={140}>
          <Tag label={countdownText} tone="scrim" style={styles.tag} />
        </PlanCover>
        <View style={styles.body}>
          <View style={styles.texts}>
            <AppText variant="heading" color={colors.cardText} numberOfLines={2}>
              {plan.title}
            </AppText>
            <PlanCardCaption plan={plan} />
          </View>
          <PlanAvatars plan={plan} backgroundColor={colors.card} />
        </View>
      </Card>
      <View style={styles.menu}>
        <PlanMenuButton plan={plan} variant="scrim" size={32} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.featureCard },
  tag: { position: 'absolute', left: 14, top: 14 },
  menu: { position: 'absolute', right: 6, top: 6 },
  body: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: 14,
  },
  texts: { flex: 1 },
});
