import type { MentionedPlace } from '@wayfinch/common';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { PlacesMap } from '../../../components/map/PlacesMap';
import { PlaceRow } from '../../../components/PlaceRow';
import { colors, spacing } from '../../../config/theme';
import { useOpenPlace } from '../../../hooks/useOpenPlace';

export function MentionedPlacesMap({ mentions }: { mentions: MentionedPlace[] }) {
  const { t } = useTranslation('assistant');
  const openPlace = useOpenPlace();

  return (
    <View style={styles.map}>
      <PlacesMap
        label={t('reply.mapLabel')}
        places={mentions.map(({ place }) => place)}
        onPressPin={openPlace}
      />
    </View>
  );
}

export function MentionedPlaceRow({ place, reason }: MentionedPlace) {
  const openPlace = useOpenPlace();

  return (
    <PlaceRow
      place={place}
      title={place.name}
      subtitle={reason}
      trailing={<Icon name="chevron-forward" color={colors.cardTextMuted} />}
      onPress={() => openPlace(place)}
      style={styles.row}
    />
  );
}

const styles = StyleSheet.create({
  map: { marginTop: spacing.sm },
  row: { marginTop: spacing.sm, paddingRight: 6 },
});
