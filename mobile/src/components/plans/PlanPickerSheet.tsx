import { normalizeText, type PlanSummary } from '@wayfinch/common';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../config/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { usePlanList } from '../../hooks/usePlanList';
import { AppText } from '../AppText';
import { getCoverGradient } from '../Cover';
import { ErrorState } from '../ErrorState';
import { GradientView } from '../GradientView';
import { Illustration } from '../Illustration';
import { ListRow } from '../ListRow';
import { SearchField } from '../SearchField';
import { Sheet, type SheetControlProps } from '../Sheet';
import { SkeletonRows } from '../Skeleton';

interface PlanOptionsProps {
  /** Null selects "New plan". When omitted, the rows are buttons instead of radio buttons. */
  selectedPlanId?: string | null;
  /** When omitted, only existing plans are offered. */
  newPlanTitle?: string;
  /** `planId` is null for a new plan. The caller closes the sheet. */
  onSelect: (planId: string | null) => void;
}

interface PlanPickerSheetProps extends SheetControlProps, PlanOptionsProps {
  title: string;
}

const MIN_SEARCHABLE_PLAN_COUNT = 8;
/** The rows are not virtualized. Older plans are reached through the search field. */
const MAX_LISTED_PLAN_COUNT = 30;

export function PlanPickerSheet({ isOpen, onClose, title, ...optionsProps }: PlanPickerSheetProps) {
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={title}>
      <PlanOptions {...optionsProps} />
    </Sheet>
  );
}

function PlanOptions({ selectedPlanId, newPlanTitle, onSelect }: PlanOptionsProps) {
  const { t } = useTranslation('assistant');
  const { formatDateRange } = useFormatters();
  const { plans, status, error, refetch } = usePlanList();
  const [query, setQuery] = useState('');
  const normalizedQuery = normalizeText(query);
  const matchingPlans = plans.filter(({ title }) => normalizeText(title).includes(normalizedQuery));

  function getOptionProps(planId: string | null) {
    const isSelected = selectedPlanId === undefined ? undefined : planId === selectedPlanId;
    return { isSelected, hasHaptics: true, onPress: () => onSelect(planId) };
  }

  function describePlan({ startDate, endDate, dayCount, stopCount }: PlanSummary): string {
    const days = startDate
      ? formatDateRange(startDate, endDate)
      : t('dayCount', { count: dayCount });
    return `${days} · ${t('stopCount', { count: stopCount })}`;
  }

  return (
    <>
      {plans.length >= MIN_SEARCHABLE_PLAN_COUNT && (
        <SearchField label={t('save.searchPlans')} value={query} onChangeText={setQuery} />
      )}
      <View>
        {newPlanTitle !== undefined && (
          <ListRow
            icon="add"
            title={t('save.newPlan')}
            subtitle={newPlanTitle}
            {...getOptionProps(null)}
          />
        )}
        {matchingPlans.slice(0, MAX_LISTED_PLAN_COUNT).map((plan) => (
          <ListRow
            key={plan.id}
            title={plan.title}
            subtitle={describePlan(plan)}
            leading={
              <GradientView gradient={getCoverGradient(plan.id)} style={styles.cover}>
                <Illustration name={plan.coverTypes[0] ?? 'map'} size={26} />
              </GradientView>
            }
            {...getOptionProps(plan.id)}
          />
        ))}
      </View>
      {matchingPlans.length > MAX_LISTED_PLAN_COUNT && <Hint text={t('save.searchOlderPlans')} />}
      {query !== '' && matchingPlans.length === 0 && <Hint text={t('save.noMatchingPlan')} />}
      {status === 'loading' && <SkeletonRows rowCount={2} />}
      {status === 'error' && <ErrorState isCompact error={error} onRetry={refetch} />}
    </>
  );
}

function Hint({ text }: { text: string }) {
  return (
    <AppText variant="caption" color={colors.textMuted} align="center">
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  cover: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: spacing.md,
  },
});
