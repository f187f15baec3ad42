import type { Stop } from '@wayfinch/common';
import { useTranslation } from 'react-i18next';
import { useShowToast } from '../../hooks/useShowToast';
import { useUndoableEdit } from '../../hooks/useUndoableEdit';
import { useRuntime } from '../../runtime/RuntimeContext';
import type { TripDay } from '../../services/activeTrip';

/** Each action shows a toast with Undo. */
export function useStopActions({ plan, dayNumber }: TripDay, { id: stopId, place }: Stop) {
  const { t } = useTranslation(['trip', 'common']);
  const { setStopSkipped } = useRuntime().tripStore.getState();
  const applyEdit = useUndoableEdit(plan.id);
  const showToast = useShowToast();
  const { name } = place;

  return {
    markDone: () =>
      applyEdit(
        { type: 'updateStop', stopId, changes: { visited: true } },
        t('stop.doneMessage', { name }),
      ),

    moveToTomorrow: () =>
      applyEdit(
        { type: 'moveStop', stopId, dayNumber: dayNumber + 1 },
        t('stop.movedMessage', { name }),
      ),

    skipStop: () => {
      setStopSkipped(stopId, true);
      showToast({
        message: t('stop.skippedMessage', { name }),
        actions: [{ label: t('common:undo'), onPress: () => setStopSkipped(stopId, false) }],
      });
    },
  };
}
