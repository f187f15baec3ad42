import { useRootNavigation } from '../navigation/routes';

/** Returns a function that opens a plan, by going back when the previous screen shows it. */
export function useViewPlan(): (planId: string, initialDayNumber?: number | null) => void {
  const navigation = useRootNavigation();

  return (planId, initialDayNumber) => {
    const { name, params } = navigation.getState().routes.at(-2) ?? {};
    const isPreviousScreen =
      name === 'PlanDetail' && params && 'planId' in params && params.planId === planId;
    if (isPreviousScreen) navigation.goBack();
    else navigation.push('PlanDetail', { planId, initialDayNumber });
  };
}
