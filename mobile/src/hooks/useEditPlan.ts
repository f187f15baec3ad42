import type { Place, PlanEdit, ResolvedEdit } from '@wayfinch/common';
import { useCallback } from 'react';
import { usePlanSync } from './usePlanStore';
import { useShowErrorToast } from './useShowErrorToast';

interface AppliedEdit {
  /** Does nothing after `deletePlan`, or when the plan was not loaded. */
  undo: () => void;
}

/**
 * Returns a function that applies an edit at once and queues it for the API. `places` holds every
 * place that `edit` names. A refused edit shows its cause in a toast and yields null.
 */
export function useEditPlan() {
  const { enqueueEdit } = usePlanSync();
  const showErrorToast = useShowErrorToast();

  return useCallback(
    (planId: string, edit: PlanEdit, places: Place[] = []) => {
      function applyEdit(resolvedEdit: ResolvedEdit): AppliedEdit | null {
        try {
          const inverseEdit = enqueueEdit(planId, resolvedEdit);
          return { undo: () => void (inverseEdit && applyEdit(inverseEdit)) };
        } catch (error) {
          showErrorToast(error);
          return null;
        }
      }
      return applyEdit({ edit, places, removedStops: [] });
    },
    [enqueueEdit, showErrorToast],
  );
}
