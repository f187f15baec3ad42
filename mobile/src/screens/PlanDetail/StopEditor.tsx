import type { Plan, PlanDay, Stop } from '@wayfinch/common';
import { useEffect, useState } from 'react';
import { useOpenPlace } from '../../hooks/useOpenPlace';
import { MoveToDaySheet } from './MoveToDaySheet';
import { StopNoteSheet } from './StopNoteSheet';
import { StopSheet } from './StopSheet';

interface StopEditorProps {
  plan: Plan;
  /** The numbered days, then Ideas. */
  days: PlanDay[];
  /** The stop as it was when the editor opened. A collaborator may since have removed it. */
  initialStop: Stop;
  onClose: () => void;
}

/** The sheets that edit one stop. One of them is open while this is mounted. */
export function StopEditor({ plan, days, initialStop, onClose }: StopEditorProps) {
  const openPlace = useOpenPlace();
  const [openSheet, setOpenSheet] = useState<'stop' | 'note' | 'day'>('stop');
  const day = days.find(({ stops }) => stops.some(({ id }) => id === initialStop.id));
  const step = day?.schedule.steps.find(({ stop }) => stop.id === initialStop.id);

  // The note sheet stays open for a removed stop, so that typed text is not lost.
  const shouldClose = !step && openSheet !== 'note';
  useEffect(() => {
    if (shouldClose) onClose();
  }, [shouldClose, onClose]);

  function handleOpenPlace() {
    onClose();
    openPlace(initialStop.place);
  }

  if (openSheet === 'note') {
    return <StopNoteSheet plan={plan} stop={step?.stop ?? initialStop} onClose={onClose} />;
  }
  if (!day || !step) return null;
  if (openSheet === 'day') {
    return <MoveToDaySheet planId={plan.id} stop={step.stop} days={days} onClose={onClose} />;
  }
  return (
    <StopSheet
      plan={plan}
      day={day}
      step={step}
      onEditNote={() => setOpenSheet('note')}
      onChangeDay={() => setOpenSheet('day')}
      onOpenPlace={handleOpenPlace}
      onClose={onClose}
    />
  );
}
