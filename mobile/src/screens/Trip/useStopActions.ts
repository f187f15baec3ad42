import type { Stop } from '@wayfinch/common';
import { useTranslation } from 'react-i18next';
import { useShowToast } from '../../hooks/useShowToast';
import { useUndoableEdit } from '../../hooks/useUndoableEdit';
import { useRuntime } from '../../runtime/RuntimeContext';
import type { TripDay } from '../../services/activeTrip';

/** Each action offers Undo. It removes the card with the Pause button, so it also stops the audio. */
export function useStopActions({ plan, dayNumber }: TripDay, { id: stopId, place }: Stop) {
  const { t } = useTranslation(['trip', 'common']);
  const { speechStore, tripStore } = useRuntime();
  const { stopPlayback } = speechStore.getState();
  const { setStopSkipped } = tripStore.getState();
  const applyEdit = useUndoableEdit(plan.id);
  const showToast = useShowToast();
  const { name } = place;

  return {
    markDone: () => {
      stopPlayback();
      const message = t('stop.doneMessage', { name });
      applyEdit({ type: 'updateStop', stopId, changes: { visited: true } }, message);
    },

    moveToTomorrow: () => {
      stopPlayback();
      const message = t('stop.movedMessage', { name });
      applyEdit({ type: 'moveStop', stopId, dayNumber: dayNumber + 1 }, message);
    },

    skipStop: () => {
      stopPlayback();
      setStopSkipped(stopId, true);
      showToast({
        message: t('stop.skippedMessage', { name }),
        actions: [{ label: t('common:undo'), onPress: () => setStopSkipped(stopId, false) }],
      });
    },
  };
}
