import { summarizePlan, type Plan } from '@wayfinch/common';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { ScalePressable } from '../../components/ScalePressable';
import { colors, sizes, spacing } from '../../config/theme';
import { usePlanTexts } from '../../hooks/usePlanTexts';
import { PlanAvatars } from '../Folder/PlanAvatars';
import { EditPlanSheet } from './EditPlanSheet';

export function PlanTitleBlock({ plan }: { plan: Plan }) {
  const { t } = useTranslation('plans');
  const { formatPlanSummary } = usePlanTexts();
  const [isEditing, setIsEditing] = useState(false);
  const summary = formatPlanSummary(summarizePlan(plan));

  return (
    <View style={styles.block}>
      <ScalePressable
        aria-label={t('detail.titleLabel', { title: plan.title, summary })}
        onPress={() => setIsEditing(true)}
        style={styles.texts}
      >
        <AppText role="heading" variant="titleSmall" numberOfLines={3}>
          {plan.title}
        </AppText>
        <View style={styles.summary}>
          <AppText color={colors.textMuted} style={styles.summaryText}>
            {summary}
          </AppText>
          <Icon name="pencil" size={14} color={colors.link} />
        </View>
      </ScalePressable>
      <PlanAvatars plan={plan} />
      <EditPlanSheet plan={plan} isOpen={isEditing} onClose={() => setIsEditing(false)} />
    </View>
  );
}

const styles = StyleSheet.create({
  block: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.xl,
  },
  texts: { flex: 1, minHeight: sizes.touchTarget },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  summaryText: { flexShrink: 1 },
});
