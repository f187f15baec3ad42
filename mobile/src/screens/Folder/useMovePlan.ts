import type { Folder, PlanSummary } from '@wayfinch/common';
import { useTranslation } from 'react-i18next';
import { useEditPlan } from '../../hooks/useEditPlan';
import { useShowToast } from '../../hooks/useShowToast';

/** Returns a function that moves a plan into `folder`, or out of its folder when given null. */
export function useMovePlan() {
  const { t } = useTranslation('sync');
  const editPlan = useEditPlan();
  const showToast = useShowToast();

  return (plan: Pick<PlanSummary, 'id' | 'folderId'>, folder: Folder | null) => {
    const folderId = folder?.id ?? null;
    if (folderId === plan.folderId) return;
    if (!editPlan(plan.id, { type: 'updatePlan', changes: { folderId } })) return;
    const message = folder ? t('move.moved', { name: folder.name }) : t('move.movedOut');
    showToast({ tone: 'success', message });
  };
}
