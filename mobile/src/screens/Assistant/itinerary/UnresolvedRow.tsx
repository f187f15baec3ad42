import type { Place, UnresolvedSuggestion } from '@wayfinch/common';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PlaceRow } from '../../../components/PlaceRow';
import { PlacePickerSheet } from '../../../components/places/PlacePickerSheet';
import { TextLink } from '../../../components/TextLink';
import { spacing } from '../../../config/theme';
import { setPlacesSelected } from '../../../services/localChat';
import { useChatContext } from '../ChatContext';
import { useUpdateLocalChat } from '../useLocalChat';

export function UnresolvedRow({ suggestion }: { suggestion: UnresolvedSuggestion }) {
  const { t } = useTranslation('assistant');
  const updateChat = useUpdateLocalChat(useChatContext().threadId);
  const [pickerMode, setPickerMode] = useState<'search' | 'pin'>();
  const { id, name, searchCenter } = suggestion;

  // With nothing selected, the place stays unselected so that the bar still reads "Save all".
  function resolveSuggestion(place: Place) {
    updateChat((chat) => ({
      ...setPlacesSelected(chat, [place.id], chat.selectedPlaceIds.length > 0),
      placesByUnresolvedId: { ...chat.placesByUnresolvedId, [id]: place },
    }));
  }

  return (
    <>
      <PlaceRow place={null} title={name} subtitle={t('itinerary.unresolved')} style={styles.row}>
        <View style={styles.actions}>
          <TextLink
            label={t('itinerary.search')}
            aria-label={t('itinerary.searchFor', { name })}
            onPress={() => setPickerMode('search')}
          />
          <TextLink
            label={t('itinerary.dropPin')}
            aria-label={t('itinerary.dropPinFor', { name })}
            onPress={() => setPickerMode('pin')}
          />
        </View>
      </PlaceRow>
      <PlacePickerSheet
        isOpen={pickerMode !== undefined}
        onClose={() => setPickerMode(undefined)}
        title={t('itinerary.find')}
        center={searchCenter}
        initialQuery={name}
        initialMode={pickerMode}
        onSelect={resolveSuggestion}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: { marginTop: spacing.sm },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.xl,
    marginVertical: -spacing.sm,
  },
});
