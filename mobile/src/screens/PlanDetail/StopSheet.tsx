import {
  MINUTES_PER_DAY,
  type Plan,
  type PlanDay,
  type ScheduleStep,
  type Stop,
  type StopChanges,
} from '@wayfinch/common';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { NoticeBanner } from '../../components/NoticeBanner';
import { Sheet } from '../../components/Sheet';
import { Stepper } from '../../components/Stepper';
import { useEditPlan } from '../../hooks/useEditPlan';
import { useFormatters } from '../../hooks/useFormatters';
import { usePlanTexts } from '../../hooks/usePlanTexts';
import { useScheduleTexts } from '../../hooks/useScheduleTexts';
import { useUndoableEdit } from '../../hooks/useUndoableEdit';
import { useStopAuthorName } from '../Folder/useStopAuthorName';
import { StopActionRow } from './StopActionRow';
import { StopScheduleFields } from './StopScheduleFields';

const VISIT_LENGTH_STEP_MINUTES = 15;

interface StopSheetProps {
  plan: Plan;
  day: PlanDay;
  step: ScheduleStep<Stop>;
  onEditNote: () => void;
  onChangeDay: () => void;
  onOpenPlace: () => void;
  onClose: () => void;
}

/** Each control saves at once. */
export function StopSheet({
  plan,
  day,
  step,
  onEditNote,
  onChangeDay,
  onOpenPlace,
  onClose,
}: StopSheetProps) {
  const { t } = useTranslation(['plans', 'sync']);
  const { formatMinutes, formatPlaceType } = useFormatters();
  const { formatConflict, formatStepTime } = useScheduleTexts();
  const { formatDayName } = usePlanTexts();
  const editPlan = useEditPlan();
  const editWithUndo = useUndoableEdit(plan.id);
  const { stop, conflict } = step;
  const isScheduled = stop.dayNumber !== null;
  const authorName = useStopAuthorName(plan.folderId)(stop);
  const details = [
    isScheduled ? formatStepTime(step) : formatPlaceType(stop.place.type),
    authorName && t('sync:activity.addedBy', { name: authorName }),
  ];

  function updateStop(changes: StopChanges) {
    editPlan(plan.id, { type: 'updateStop', stopId: stop.id, changes });
  }

  function removeStop() {
    onClose();
    editWithUndo(
      { type: 'removeStops', stopIds: [stop.id] },
      t('stop.removed', { name: stop.place.name }),
    );
  }

  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={stop.place.name}
      subtitle={details.filter(Boolean).join(' · ')}
    >
      {isScheduled && conflict && (
        <NoticeBanner tone="warning" message={formatConflict(conflict)} />
      )}
      {stop.localTip ? <NoticeBanner icon="bulb" message={stop.localTip} /> : null}
      <StopActionRow plan={plan} day={day} stop={stop} onOpenPlace={onOpenPlace} />
      <ListGroup>
        <ListRow
          title={t(stop.note ? 'stop.editNote' : 'stop.addNote')}
          subtitle={stop.note ?? undefined}
          onPress={onEditNote}
        />
        <ListRow
          title={t('stop.visitLength')}
          trailing={
            <Stepper
              label={t('stop.visitLength')}
              value={stop.durationMinutes}
              min={0}
              max={MINUTES_PER_DAY}
              step={VISIT_LENGTH_STEP_MINUTES}
              formatValue={formatMinutes}
              onChange={(durationMinutes) => updateStop({ durationMinutes })}
            />
          }
        />
        <ListRow
          title={t('stop.moveToDay')}
          value={formatDayName(stop.dayNumber)}
          onPress={onChangeDay}
        />
      </ListGroup>
      <StopScheduleFields step={step} planTravelMode={plan.travelMode} onChange={updateStop} />
      <Button
        label={t('stop.remove')}
        icon="trash-outline"
        variant="destructive"
        size="medium"
        onPress={removeStop}
      />
    </Sheet>
  );
}
