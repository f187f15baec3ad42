import type { Coordinates, Place } from '@wayfinch/common';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { spacing } from '../../config/theme';
import { PlaceRow } from '../PlaceRow';
import { TextLink } from '../TextLink';
import { PlacePickerSheet } from './PlacePickerSheet';

interface UnresolvedPlaceRowProps {
  name: string;
  searchCenter: Coordinates | null;
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
  onResolve: (place: Place) => void;
}

/** A name that matched no place, greyed out, with Search and "Drop a pin". */
export function UnresolvedPlaceRow({
  name,
  searchCenter,
  onResolve,
  ...rowProps
}: UnresolvedPlaceRowProps) {
  const { t } = useTranslation('assistant');
  const [pickerMode, setPickerMode] = useState<'search' | 'pin'>();

  return (
    <>
      <PlaceRow place={null} title={name} subtitle={t('itinerary.unresolved')} {...rowProps}>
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
        onSelect={onResolve}
      />
    </>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.xl,
    marginVertical: -spacing.sm,
  },
});
