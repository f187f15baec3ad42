import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { NoticeBanner } from '../../../components/NoticeBanner';
import { PlanPickerSheet } from '../../../components/plans/PlanPickerSheet';
import { RetryBanner } from '../../../components/RetryBanner';
import { SkeletonRows } from '../../../components/Skeleton';
import { usePlanList } from '../../../hooks/usePlanList';
import { useRootNavigation } from '../../../navigation/routes';
import { SelectionField } from './SelectionField';
import { usePostDraft } from './usePostDraft';
import type { PostForm } from './usePostForm';

interface PlanFieldProps extends Pick<PostForm, 'planResult'> {
  error?: string | null;
}

export function PlanField({ planResult, error }: PlanFieldProps) {
  const { t } = useTranslation('community', { keyPrefix: 'composer' });
  const navigation = useRootNavigation();
  const planList = usePlanList();
  const { draft, selectPlan } = usePostDraft();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const title = planList.plans.find(({ id }) => id === draft.planId)?.title;

  function handleSelect(planId: string | null) {
    setIsPickerOpen(false);
    selectPlan(planId);
  }

  if (planList.status === 'ready' && planList.plans.length === 0) {
    const openPlans = () => navigation.popTo('Tabs', { screen: 'Plans' });
    return (
      <NoticeBanner message={t('noPlans')} action={{ label: t('openPlans'), onPress: openPlans }} />
    );
  }

  return (
    <SelectionField label={t('plan')} error={error}>
      <ListGroup>
        <ListRow
          icon="map"
          title={title ?? t('choosePlan')}
          onPress={() => setIsPickerOpen(true)}
        />
      </ListGroup>
      {planResult.status === 'loading' && <SkeletonRows rowCount={2} />}
      {planResult.status === 'error' && (
        <RetryBanner error={planResult.error} onRetry={planResult.refetch} />
      )}
      <PlanPickerSheet
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        title={t('choosePlan')}
        selectedPlanId={draft.planId}
        onSelect={handleSelect}
      />
    </SelectionField>
  );
}
