import { MAX_PLAN_TITLE_LENGTH, type Place } from '@wayfinch/common';
import { useTranslation } from 'react-i18next';
import { useSaveToast } from '../../hooks/useSaveToast';
import { useSaveToPlan } from '../../hooks/useSaveToPlan';
import { useShowToast } from '../../hooks/useShowToast';

export interface StopTarget {
  /** Null creates a plan. */
  planId: string | null;
  /** Null means Ideas. */
  dayNumber: number | null;
}

export function useNewPlanTitle(): (place: Place) => string {
  const { t } = useTranslation('place');
  return ({ city, name }) =>
    (city ? t('newPlanTitle', { name: city }) : name).slice(0, MAX_PLAN_TITLE_LENGTH);
}

/** Returns a function that adds one stop and offers Undo. It resolves to the plan's id on success. */
export function useAddToPlan(): (place: Place, target: StopTarget) => Promise<string | null> {
  const { t } = useTranslation('place');
  const getNewPlanTitle = useNewPlanTitle();
  const saveToPlan = useSaveToPlan();
  const createSaveToast = useSaveToast();
  const showToast = useShowToast();

  return async (place, { planId, dayNumber }) => {
    const title = getNewPlanTitle(place);
    const result = await saveToPlan({
      planId,
      title,
      stops: [{ place, dayNumber }],
      allowsDuplicates: true,
    });
    if (!result) return null;

    const message = dayNumber === null ? t('addedToIdeas') : t('addedToDay', { dayNumber });
    showToast({ ...createSaveToast(result), message });
    return result.planId;
  };
}
