import { useTranslation } from 'react-i18next';
import { useRootNavigation } from '../navigation/routes';
import type { ToastOptions } from '../stores/toast.store';
import type { SaveResult } from './useSaveToPlan';

/** Returns a function that creates the confirmation of a save, with Undo and "View plan". */
export function useSaveToast(): (result: SaveResult, onUndone?: () => void) => ToastOptions {
  const { t } = useTranslation(['assistant', 'common']);
  const viewPlan = useViewPlan();

  return ({ planId, message, detail, undo }, onUndone) => {
    const viewAction = { label: t('save.viewPlan'), onPress: () => viewPlan(planId) };
    if (!undo) return { message, detail, tone: 'info', actions: [viewAction] };

    const undoAction = {
      label: t('common:undo'),
      onPress: () => {
        undo();
        onUndone?.();
      },
    };
    return { message, detail, tone: 'success', actions: [undoAction, viewAction] };
  };
}

/** Returns a function that opens a plan, by going back when the previous screen shows it. */
export function useViewPlan(): (planId: string) => void {
  const navigation = useRootNavigation();

  return (planId) => {
    const { name, params } = navigation.getState().routes.at(-2) ?? {};
    const isPreviousScreen =
      name === 'PlanDetail' && params && 'planId' in params && params.planId === planId;
    if (isPreviousScreen) navigation.goBack();
    else navigation.push('PlanDetail', { planId });
  };
}
