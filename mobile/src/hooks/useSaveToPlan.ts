import { ApiError, type Plan } from '@wayfinch/common';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import { useRuntime } from '../runtime/RuntimeContext';
import { createSaveEdit, omitDuplicateStops, type PlanDraft } from '../utils/createSaveEdit';
import { playSuccessHaptic } from '../utils/haptics';
import { useEditPlan } from './useEditPlan';
import { useShowErrorToast } from './useShowErrorToast';

interface SaveDraft extends PlanDraft {
  getStopId?: (planId: string, placeId: string) => string;
}

interface SaveRequest extends SaveDraft {
  /** Null creates a plan. */
  planId: string | null;
  /** True for a place that is added by hand. */
  allowsDuplicates?: boolean;
}

export interface SaveResult {
  planId: string;
  /** The day of the first stop that was added to an existing plan. Null means Ideas. */
  dayNumber?: number | null;
  message: string;
  detail: string;
  /** Null when the plan is unchanged. */
  undo: (() => void) | null;
}

/**
 * Returns a function that saves places as one plan mutation. It resolves to null after showing an
 * error toast, and when an earlier call is still running.
 */
export function useSaveToPlan(): (request: SaveRequest) => Promise<SaveResult | null> {
  const { t } = useTranslation('assistant');
  const { planStore } = useRuntime();
  const editPlan = useEditPlan();
  const showErrorToast = useShowErrorToast();
  const isSavingRef = useRef(false);

  async function loadTargetPlan(planId: string | null): Promise<Plan | null> {
    if (planId === null) return null;
    const plan = await planStore.getState().loadPlan(planId);
    if (!plan) throw new ApiError('NOT_FOUND', `Plan ${planId} does not exist`);
    return plan;
  }

  function saveDraft(
    plan: Plan | null,
    { getStopId, ...draft }: SaveDraft,
    skippedCount: number,
  ): SaveResult | null {
    if (plan && draft.stops.length === 0) {
      const message = t('save.allSkipped', { count: skippedCount });
      return { planId: plan.id, message, detail: plan.title, undo: null };
    }

    const planId = plan?.id ?? createUuid();
    const title = plan?.title ?? draft.title;
    const stops = draft.stops.map((stop) => ({
      ...stop,
      stopId: getStopId?.(planId, stop.place.id),
    }));
    const places = stops.map((stop) => stop.place);
    const appliedEdit = editPlan(planId, createSaveEdit(plan, { ...draft, stops }), places);
    if (!appliedEdit) return null;

    playSuccessHaptic();
    return {
      planId,
      dayNumber: plan ? (stops[0]?.dayNumber ?? null) : undefined,
      message: t('save.saved', { count: places.length }),
      detail: skippedCount > 0 ? t('save.skipped', { count: skippedCount, title }) : title,
      undo: appliedEdit.undo,
    };
  }

  return async ({ planId, allowsDuplicates = false, ...draft }) => {
    if (isSavingRef.current) return null;
    isSavingRef.current = true;
    try {
      const plan = await loadTargetPlan(planId);
      const stops = allowsDuplicates ? draft.stops : omitDuplicateStops(plan, draft.stops);
      return saveDraft(plan, { ...draft, stops }, draft.stops.length - stops.length);
    } catch (error) {
      showErrorToast(error);
      return null;
    } finally {
      isSavingRef.current = false;
    }
  };
}
