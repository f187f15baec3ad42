import { useIsFocused } from '@react-navigation/native';
import type { Area, Coordinates, Destination, Place } from '@wayfinch/common';
import { LinearGradient } from 'expo-linear-gradient';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { PlaceSearchResults } from '../../components/places/PlaceSearchResults';
import { SearchField } from '../../components/SearchField';
import { TextLink } from '../../components/TextLink';
import { applyOpacity, colors, spacing } from '../../config/theme';
import { useHardwareBack } from '../../hooks/useHardwareBack';
import { useRootNavigation } from '../../navigation/routes';
import { SearchSuggestions } from './SearchSuggestions';
import { useExploreLayout } from './useExploreLayout';
import { useRecentSearches } from './useRecentSearches';

/** Keeps the status bar readable over the labels and pins of the map. */
const SCRIM_GRADIENT = [colors.background, applyOpacity(colors.background, 0)] as const;

interface ExploreSearchProps {
  /** While open, the results cover the screen. */
  isOpen: boolean;
  mapCenter: Coordinates | null;
  userLocation: Coordinates | null;
  onOpenChange: (isOpen: boolean) => void;
  onSelectPlace: (place: Place) => void;
  onSelectArea: (area: Area | Destination) => void;
  /** Shown below the field while the search is closed. */
  children: ReactNode;
}

export function ExploreSearch({
  isOpen,
  mapCenter,
  userLocation,
  onOpenChange,
  onSelectPlace,
  onSelectArea,
  children,
}: ExploreSearchProps) {
  const { t } = useTranslation(['explore', 'common', 'import']);
  const navigation = useRootNavigation();
  const insets = useSafeAreaInsets();
  const { topBarBottom } = useExploreLayout();
  const isScreenFocused = useIsFocused();
  const { addRecentQuery } = useRecentSearches();
  const [text, setText] = useState('');
  const query = text.trim();

  function closeSearch() {
    Keyboard.dismiss();
    setText('');
    onOpenChange(false);
  }

  function completeSearch(onComplete: () => void) {
    if (query !== '') addRecentQuery(query);
    closeSearch();
    onComplete();
  }

  function askAssistant() {
    completeSearch(() => navigation.navigate('Assistant', { draftText: query }));
  }

  useHardwareBack(closeSearch, isOpen && isScreenFocused);

  return (
    <View
      style={[
        StyleSheet.absoluteFill,
        isOpen ? styles.open : styles.closed,
        { paddingTop: insets.top },
      ]}
    >
      <LinearGradient colors={SCRIM_GRADIENT} style={[styles.scrim, { height: topBarBottom }]} />
      <View style={styles.fieldRow}>
        <SearchField
          label={t('search.label')}
          value={text}
          onChangeText={setText}
          onFocus={() => onOpenChange(true)}
          style={styles.field}
        />
        {isOpen ? (
          <TextLink label={t('common:cancel')} onPress={closeSearch} />
        ) : (
          <IconButton
            icon="videocam"
            variant="frosted"
            size={50}
            label={t('import:importVideo')}
            onPress={() => navigation.navigate('Import')}
          />
        )}
      </View>
      {isOpen ? (
        <KeyboardAwareScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.results}
        >
          {query === '' ? (
            <SearchSuggestions
              onSelectQuery={setText}
              onSelectDestination={(destination) => completeSearch(() => onSelectArea(destination))}
            />
          ) : (
            <PlaceSearchResults
              query={query}
              center={mapCenter}
              origin={userLocation}
              emptyActions={
                <Button label={t('askAssistant')} icon="sparkles" onPress={askAssistant} />
              }
              onSelectPlace={(place) => completeSearch(() => onSelectPlace(place))}
              onSelectArea={(area) => completeSearch(() => onSelectArea(area))}
            />
          )}
        </KeyboardAwareScrollView>
      ) : (
        children
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  open: { backgroundColor: colors.background },
  closed: { pointerEvents: 'box-none' },
  scrim: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
  fieldRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginHorizontal: spacing.gutter,
    marginVertical: spacing.xs,
  },
  field: { flex: 1 },
  results: { gap: spacing.sm, padding: spacing.gutter, paddingTop: spacing.sm },
});
