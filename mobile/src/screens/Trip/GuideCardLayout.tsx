import { StackActions } from '@react-navigation/native';
import type { Place } from '@wayfinch/common';
import { createContext, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useToastOffset } from '../../hooks/useToastOffset';
import { useRootNavigation } from '../../navigation/routes';
import { useRuntime } from '../../runtime/RuntimeContext';
import { GuideCardView } from './GuideCardView';
import { useNotificationPress } from './useNotificationPress';

/** The height that the guide card covers. Null while none is shown. */
export const GuideCardHeightContext = createContext<number | null>(null);

interface GuideCardLayoutProps {
  focusedRouteName: string | undefined;
  children: ReactNode;
}

/** Shows the first guide card over every screen. */
export function GuideCardLayout({ focusedRouteName, children }: GuideCardLayoutProps) {
  const navigation = useRootNavigation();
  const cards = useStore(useRuntime().proximityStore, (state) => state.cards);
  const [height, setHeight] = useState(0);
  // The cards that were waiting at "See details" must not cover the place that it opened.
  const [deferredCardIds, setDeferredCardIds] = useState<string[]>([]);
  const card = cards.find(
    ({ id }) => focusedRouteName !== 'PlaceDetail' || !deferredCardIds.includes(id),
  );
  const coveredHeight = card ? height : null;

  function openPlace(place: Place) {
    setDeferredCardIds(cards.map(({ id }) => id));
    // Outside a screen, `navigation` is the container, which has no `push`.
    navigation.dispatch(StackActions.push('PlaceDetail', { placeId: place.id, place }));
  }

  useNotificationPress();
  useToastOffset(coveredHeight);

  return (
    <>
      <GuideCardHeightContext value={coveredHeight}>{children}</GuideCardHeightContext>
      {card && (
        <View
          onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
          style={styles.overlay}
        >
          <GuideCardView key={card.id} card={card} onOpenPlace={openPlace} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'box-none' },
});
