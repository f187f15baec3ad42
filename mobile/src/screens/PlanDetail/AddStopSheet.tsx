import type { Coordinates, Place, Plan } from '@wayfinch/common';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import { PlacePickerSheet } from '../../components/places/PlacePickerSheet';
import type { SheetControlProps } from '../../components/Sheet';
import { useEditPlan } from '../../hooks/useEditPlan';
import { usePlanTexts } from '../../hooks/usePlanTexts';
import { playSuccessHaptic } from '../../utils/haptics';

interface AddStopSheetProps extends SheetControlProps {
  plan: Plan;
  dayNumber: number | null;
  center: Coordinates | null;
  onAdded: (stopId: string) => void;
}

export function AddStopSheet({ plan, dayNumber, onAdded, ...pickerProps }: AddStopSheetProps) {
  const { t } = useTranslation('plans');
  const { formatDayName } = usePlanTexts();
  const editPlan = useEditPlan();

  function appendStop(place: Place) {
    const stop = { id: createUuid(), placeId: place.id, dayNumber };
    if (!editPlan(plan.id, { type: 'addStops', stops: [stop] }, [place])) return;
    playSuccessHaptic();
    onAdded(stop.id);
  }

  return (
    <PlacePickerSheet
      {...pickerProps}
      title={t('stop.addTitle', { dayName: formatDayName(dayNumber) })}
      omittedPlaceIds={plan.stops.map((stop) => stop.placeId)}
      onSelect={appendStop}
    />
  );
}
