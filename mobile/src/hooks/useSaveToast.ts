import { useTranslation } from 'react-i18next';
import type { ToastOptions } from '../stores/toast.store';
import type { SaveResult } from './useSaveToPlan';
import { useViewPlan } from './useViewPlan';

/** Returns a function that creates the confirmation of a save, with Undo and "View plan". */
export function useSaveToast(): (result: SaveResult) => ToastOptions {
  const { t } = useTranslation(['assistant', 'common']);
  const viewPlan = useViewPlan();

  return ({ planId, dayNumber, message, detail, undo }) => {
    const viewAction = { label: t('save.viewPlan'), onPress: () => viewPlan(planId, dayNumber) };
    if (!undo) return { message, detail, tone: 'info', actions: [viewAction] };

    const undoAction = { label: t('common:undo'), onPress: undo };
    return { message, detail, tone: 'success', actions: [undoAction, viewAction] };
  };
}
