import type { Plan } from '@wayfinch/common';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlan } from '../../hooks/usePlan';
import { useRootNavigation } from '../../navigation/routes';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { ErrorState } from '../ErrorState';
import { Screen } from '../Screen';
import { ScreenHeader } from '../ScreenHeader';
import { PlanSkeleton } from './PlanSkeleton';

interface PlanLoaderProps {
  planId: string;
  renderPlan: (plan: Plan) => ReactNode;
}

/** Shows the loading, error and missing states of a screen that needs one plan. */
export function PlanLoader({ planId, renderPlan }: PlanLoaderProps) {
  const { t } = useTranslation('plans');
  const navigation = useRootNavigation();
  const { plan, status, error, refetch } = usePlan(planId);
  if (plan) return renderPlan(plan);
  if (status === 'loading') return <PlanSkeleton />;

  return (
    <Screen header={<ScreenHeader />} isScrollable>
      {status === 'error' && <ErrorState error={error} onRetry={refetch} />}
      {status === 'missing' && (
        <EmptyState
          illustration="map"
          title={t('detail.missingTitle')}
          message={t('detail.missingMessage')}
        >
          <Button
            label={t('detail.showPlans')}
            variant="secondary"
            onPress={() => navigation.popTo('Tabs', { screen: 'Plans' })}
          />
        </EmptyState>
      )}
    </Screen>
  );
}
