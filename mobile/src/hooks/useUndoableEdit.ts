import type { Place, PlanEdit } from '@wayfinch/common';
import { useTranslation } from 'react-i18next';
import { useEditPlan } from './useEditPlan';
import { useShowToast } from './useShowToast';

/** Returns a function that applies `edit` and shows `message` in a toast with Undo. */
export function useUndoableEdit(planId: string) {
  const { t } = useTranslation('common');
  const editPlan = useEditPlan();
  const showToast = useShowToast();

  return (edit: PlanEdit, message: string, places?: Place[]): void => {
    const result = editPlan(planId, edit, places);
    if (!result) return;
    showToast({ tone: 'success', message, actions: [{ label: t('undo'), onPress: result.undo }] });
  };
}
