import { useMutation } from '@tanstack/react-query';
import {
  ApiError,
  newPlanSchema,
  planTitleSchema,
  type NewPlan,
  type Plan,
} from '@wayfinch/common';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import { useEditPlan } from '../../hooks/useEditPlan';
import { useShowErrorToast } from '../../hooks/useShowErrorToast';
import { useShowToast } from '../../hooks/useShowToast';
import { useRootNavigation } from '../../navigation/routes';
import { useRuntime } from '../../runtime/RuntimeContext';

/** `newPlanSchema` drops the fields that belong to the original, such as `version`. */
function createPlanCopy(plan: Plan, preferredTitle: string): NewPlan {
  return newPlanSchema.parse({
    ...plan,
    title: planTitleSchema.safeParse(preferredTitle).data ?? plan.title,
    accommodationId: plan.accommodation?.id,
    stops: plan.stops.map((stop) => ({ ...stop, id: createUuid(), visited: false })),
  });
}

export function useDuplicatePlan(): (planId: string) => void {
  const { t } = useTranslation('plans');
  const { planStore } = useRuntime();
  const navigation = useRootNavigation();
  const editPlan = useEditPlan();
  const showToast = useShowToast();
  const showErrorToast = useShowErrorToast();

  async function duplicatePlan(planId: string): Promise<void> {
    const plan = await planStore.getState().loadPlan(planId);
    if (!plan) throw new ApiError('NOT_FOUND', `Plan ${planId} does not exist`);

    const copyId = createUuid();
    const copy = createPlanCopy(plan, t('menu.copyTitle', { title: plan.title }));
    const places = plan.stops.map((stop) => stop.place).concat(plan.accommodation ?? []);
    if (!editPlan(copyId, { type: 'createPlan', plan: copy }, places)) return;

    const openCopy = () => navigation.push('PlanDetail', { planId: copyId });
    showToast({
      tone: 'success',
      message: t('menu.duplicated'),
      actions: [{ label: t('menu.openCopy'), onPress: openCopy }],
    });
  }

  return useMutation({ mutationFn: duplicatePlan, onError: showErrorToast }).mutate;
}
