import { useShallow } from 'zustand/react/shallow';
import { usePlanStore } from '../../../hooks/usePlanStore';
import { setPlacesSelected } from '../../../services/localChat';
import { useLocalChat, useUpdateLocalChat } from '../useLocalChat';

export interface SelectionScope {
  threadId: string;
  targetPlanId: string | null;
}

/** Subscribes to the state of `placeIds` alone, so that a change re-renders no other row. */
export function usePlaceSelection({ threadId, targetPlanId }: SelectionScope, placeIds: string[]) {
  const updateChat = useUpdateLocalChat(threadId);
  const unsavedPlaceIds = usePlanStore(
    useShallow(({ plans }) => {
      const stops = targetPlanId ? plans[targetPlanId]?.stops : undefined;
      return placeIds.filter((placeId) => !stops?.some((stop) => stop.placeId === placeId));
    }),
  );
  const areAllSelected = useLocalChat(threadId, ({ selectedPlaceIds }) =>
    unsavedPlaceIds.every((placeId) => selectedPlaceIds.includes(placeId)),
  );

  return {
    areAllSaved: unsavedPlaceIds.length === 0,
    areAllSelected,
    setSelected: (isSelected: boolean) =>
      updateChat((chat) => setPlacesSelected(chat, unsavedPlaceIds, isSelected)),
  };
}
