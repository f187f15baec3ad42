import { useRoute, type RouteProp } from '@react-navigation/native';
import type { Destination, Place } from '@wayfinch/common';
import { useEffect, useEffectEvent } from 'react';
import { useDestinations } from '../../hooks/useDestinations';
import type { TabParamList } from '../../navigation/routes';

/** Calls one of the handlers each time a navigation passes a place or a destination. */
export function useRouteFocus(
  onFocusPlace: (place: Place) => void,
  onFocusDestination: (destination: Destination) => void,
): void {
  const { params } = useRoute<RouteProp<TabParamList, 'Explore'>>();
  const destination = useDestinations().data?.find(({ id }) => id === params?.destinationId);
  const focusPlace = useEffectEvent(onFocusPlace);
  const focusDestination = useEffectEvent(onFocusDestination);

  useEffect(() => {
    if (params?.place) focusPlace(params.place);
    else if (destination) focusDestination(destination);
  }, [params, destination]);
}
