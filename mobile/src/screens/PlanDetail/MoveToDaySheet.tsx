import type { PlanDay, Stop } from '@wayfinch/common';
import { useTranslation } from 'react-i18next';
import { ActionSheet, type SheetAction } from '../../components/ActionSheet';
import { useFormatters } from '../../hooks/useFormatters';
import { usePlanTexts } from '../../hooks/usePlanTexts';
import { useUndoableEdit } from '../../hooks/useUndoableEdit';

interface MoveToDaySheetProps {
  planId: string;
  stop: Stop;
  days: PlanDay[];
  onClose: () => void;
}

export function MoveToDaySheet({ planId, stop, days, onClose }: MoveToDaySheetProps) {
  const { t } = useTranslation('plans');
  const { formatDate } = useFormatters();
  const { formatDayName } = usePlanTexts();
  const editWithUndo = useUndoableEdit(planId);

  function moveToDay(dayNumber: number | null) {
    if (dayNumber === stop.dayNumber) return;
    const message = t('stop.moved', { dayName: formatDayName(dayNumber) });
    editWithUndo({ type: 'moveStop', stopId: stop.id, dayNumber }, message);
  }

  function createDayAction({ dayNumber, date, stops }: PlanDay): SheetAction {
    const stopCountText = t('stopCount', { count: stops.length });
    return {
      label: formatDayName(dayNumber),
      subtitle: date ? `${formatDate(date, 'weekdayDayMonth')} · ${stopCountText}` : stopCountText,
      icon: dayNumber === null ? 'bulb' : 'calendar',
      isSelected: dayNumber === stop.dayNumber,
      onPress: () => moveToDay(dayNumber),
    };
  }

  return (
    <ActionSheet
      isOpen
      onClose={onClose}
      title={t('stop.moveToDay')}
      subtitle={stop.place.name}
      actions={days.map(createDayAction)}
    />
  );
}
