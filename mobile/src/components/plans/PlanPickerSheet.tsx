import { normalizeText } from '@wayfinch/common';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../config/theme';
import { usePlanList } from '../../hooks/usePlanList';
import { usePlanTexts } from '../../hooks/usePlanTexts';
import { AppText } from '../AppText';
import { ErrorState } from '../ErrorState';
import { ListRow } from '../ListRow';
import { SearchField } from '../SearchField';
import { Sheet, type SheetControlProps } from '../Sheet';
import { SkeletonRows } from '../Skeleton';
import { PlanCover } from './PlanCover';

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

const COVER_SIZE = 36;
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
  const { formatPlanSummary } = usePlanTexts();
  const { plans, status, error, refetch } = usePlanList();
  const [query, setQuery] = useState('');
  const normalizedQuery = normalizeText(query);
  const matchingPlans = plans.filter(({ title }) => normalizeText(title).includes(normalizedQuery));

  function getOptionProps(planId: string | null) {
    const isSelected = selectedPlanId === undefined ? undefined : planId === selectedPlanId;
    return { isSelected, hasHaptics: true, onPress: () => onSelect(planId) };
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
            subtitle={formatPlanSummary(plan)}
            leading={
              <PlanCover
                plan={plan}
                height={COVER_SIZE}
                maxIllustrationCount={1}
                style={styles.cover}
              />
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
  cover: { width: COVER_SIZE, borderRadius: spacing.md },
});
