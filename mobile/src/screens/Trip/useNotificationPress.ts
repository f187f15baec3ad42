import { useDeferredValue, useEffect } from 'react';
import { useStore } from 'zustand';
import { useRootNavigation } from '../../navigation/routes';
import { useRuntime } from '../../runtime/RuntimeContext';

/** Opens the place of a pressed notification, unless its guide card is still showing. */
export function useNotificationPress(): void {
  const navigation = useRootNavigation();
  const { notificationStore, proximityStore } = useRuntime();
  const pressedPlaceId = useStore(notificationStore, (state) => state.pressedPlaceId);
  // Null in the first commit, in which the navigator is not ready and would drop the navigation.
  const placeId = useDeferredValue(pressedPlaceId, null);
  const areCardsRestored = useStore(proximityStore, (state) => state.areCardsRestored);

  useEffect(() => {
    if (!placeId || !areCardsRestored) return;
    notificationStore.getState().clearPress();
    const [visibleCard] = proximityStore.getState().cards;
    if (visibleCard?.place.id !== placeId) navigation.navigate('PlaceDetail', { placeId });
  }, [placeId, areCardsRestored, navigation, notificationStore, proximityStore]);
}
