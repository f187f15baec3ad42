import type { Place, UnresolvedSuggestion } from '@wayfinch/common';
import { StyleSheet } from 'react-native';
import { UnresolvedPlaceRow } from '../../../components/places/UnresolvedPlaceRow';
import { spacing } from '../../../config/theme';
import { setPlacesSelected } from '../../../services/localChat';
import { useChatContext } from '../ChatContext';
import { useUpdateLocalChat } from '../useLocalChat';

export function UnresolvedRow({ suggestion }: { suggestion: UnresolvedSuggestion }) {
  const updateChat = useUpdateLocalChat(useChatContext().threadId);
  const { id, name, searchCenter } = suggestion;

  // With nothing selected, the place stays unselected so that the bar still reads "Save all".
  function resolveSuggestion(place: Place) {
    updateChat((chat) => ({
      ...setPlacesSelected(chat, [place.id], chat.selectedPlaceIds.length > 0),
      placesByUnresolvedId: { ...chat.placesByUnresolvedId, [id]: place },
    }));
  }

  return (
    <UnresolvedPlaceRow
      name={name}
      searchCenter={searchCenter}
      onResolve={resolveSuggestion}
      style={styles.row}
    />
  );
}

const styles = StyleSheet.create({
  row: { marginTop: spacing.sm },
});
