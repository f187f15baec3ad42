import type { Place } from '@wayfinch/common';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PlanPickerSheet } from '../plans/PlanPickerSheet';
import { DayPickerSheet } from './DayPickerSheet';
import { useNewPlanTitle, type StopTarget } from './useAddToPlan';

interface AddToPlanSheetProps {
  place: Place;
  onClose: () => void;
  /** Runs after `onClose`. */
  onSelect: (place: Place, target: StopTarget) => unknown;
}

/** Asks for a plan, then for one of its days. Open while mounted. */
export function AddToPlanSheet({ place, onClose, onSelect }: AddToPlanSheetProps) {
  const { t } = useTranslation('place');
  const getNewPlanTitle = useNewPlanTitle();
  const [planId, setPlanId] = useState<string | null>(null);

  function selectDay(dayNumber: number | null) {
    onClose();
    onSelect(place, { planId, dayNumber });
  }

  if (planId !== null)
    return <DayPickerSheet planId={planId} onSelect={selectDay} onClose={onClose} />;

  return (
    <PlanPickerSheet
      isOpen
      title={t('addToPlan')}
      newPlanTitle={getNewPlanTitle(place)}
      onSelect={(selectedId) => (selectedId === null ? selectDay(1) : setPlanId(selectedId))}
      onClose={onClose}
    />
  );
}
