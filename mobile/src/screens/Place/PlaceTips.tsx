import type { PlaceDetail } from '@wayfinch/common';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Tag } from '../../components/Tag';
import { colors, spacing } from '../../config/theme';

const PRICE_LEVEL_KEYS = ['free', 'inexpensive', 'moderate', 'expensive'] as const;

export function PlaceTips({ detail }: { detail: PlaceDetail }) {
  const { t } = useTranslation('place');
  const { priceLevel, isIndoor, isChildFriendly, isReservationRecommended, localTip } = detail;
  const priceKey = priceLevel === null ? undefined : PRICE_LEVEL_KEYS[priceLevel];
  const hasTraits =
    priceKey !== undefined || isIndoor || isChildFriendly || isReservationRecommended;

  return (
    <>
      {hasTraits && (
        <View style={styles.traits}>
          {isReservationRecommended && (
            <Tag size="large" tone="warning" icon="calendar" label={t('traits.reservation')} />
          )}
          {priceKey && <Tag size="large" icon="pricetag" label={t(`traits.${priceKey}`)} />}
          {isIndoor && <Tag size="large" icon="umbrella" label={t('traits.indoor')} />}
          {isChildFriendly && <Tag size="large" icon="happy" label={t('traits.childFriendly')} />}
        </View>
      )}
      {localTip !== null && (
        <ListGroup>
          <ListRow
            icon="bulb"
            iconColor={colors.warning}
            title={t('localTip')}
            subtitle={localTip}
          />
        </ListGroup>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  traits: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
