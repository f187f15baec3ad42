import { MAX_STOP_NOTE_LENGTH, stopNoteSchema, type Plan, type Stop } from '@wayfinch/common';
import { useTranslation } from 'react-i18next';
import { PromptSheet } from '../../components/PromptSheet';
import { useEditPlan } from '../../hooks/useEditPlan';

interface StopNoteSheetProps {
  plan: Plan;
  stop: Stop;
  onClose: () => void;
}

export function StopNoteSheet({ plan, stop, onClose }: StopNoteSheetProps) {
  const { t } = useTranslation('plans');
  const editPlan = useEditPlan();

  function validateNote(note: string): string | null {
    if (!plan.stops.some(({ id }) => id === stop.id)) return t('stop.noLongerInPlan');
    if (stopNoteSchema.safeParse(note).success) return null;
    return t('stop.noteTooLong', { maxLength: MAX_STOP_NOTE_LENGTH });
  }

  return (
    <PromptSheet
      isOpen
      onClose={onClose}
      title={stop.place.name}
      label={t('stop.note')}
      placeholder={t('stop.notePlaceholder')}
      initialValue={stop.note ?? ''}
      characterLimit={MAX_STOP_NOTE_LENGTH}
      isMultiline
      validateValue={validateNote}
      onSubmit={(note) =>
        editPlan(plan.id, { type: 'updateStop', stopId: stop.id, changes: { note: note || null } })
      }
    />
  );
}
