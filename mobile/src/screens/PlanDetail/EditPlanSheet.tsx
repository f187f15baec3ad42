import { hasFields, pickChangedFields, type Plan, type PlanEdit } from '@wayfinch/common';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PlanFormSheet, type PlanFormValues } from '../../components/plans/PlanFormSheet';
import type { SheetControlProps } from '../../components/Sheet';
import { useEditPlan } from '../../hooks/useEditPlan';
import { useUndoableEdit } from '../../hooks/useUndoableEdit';

interface EditPlanSheetProps extends SheetControlProps {
  plan: Plan;
}

export function EditPlanSheet({ isOpen, ...sheetProps }: EditPlanSheetProps) {
  return isOpen ? <OpenEditPlanSheet {...sheetProps} /> : null;
}

function countStopsAfterDay({ stops }: Plan, lastDayNumber: number): number {
  return stops.filter(({ dayNumber }) => dayNumber !== null && dayNumber > lastDayNumber).length;
}

function OpenEditPlanSheet({ plan, onClose }: Omit<EditPlanSheetProps, 'isOpen'>) {
  const { t } = useTranslation(['plans', 'common']);
  const editPlan = useEditPlan();
  const editWithUndo = useUndoableEdit(plan.id);
  // Changes are relative to the plan at opening, so they keep a collaborator's later edit.
  const [initialValues] = useState<PlanFormValues>(plan);

  function getDayCountNotice(dayCount: number): string | null {
    const count = countStopsAfterDay(plan, dayCount);
    return count > 0 ? t('form.stopsWillMove', { count }) : null;
  }

  function savePlan(values: PlanFormValues) {
    onClose();
    const changes = pickChangedFields(initialValues, values);
    if (!hasFields(changes)) return;

    const edit: PlanEdit = { type: 'updatePlan', changes };
    const count = countStopsAfterDay(plan, changes.dayCount ?? plan.dayCount);
    if (count > 0) editWithUndo(edit, t('form.stopsMoved', { count }));
    else editPlan(plan.id, edit);
  }

  return (
    <PlanFormSheet
      title={t('form.editTitle')}
      initialValues={initialValues}
      submitLabel={t('common:save')}
      getDayCountNotice={getDayCountNotice}
      onSubmit={savePlan}
      onClose={onClose}
    />
  );
}
