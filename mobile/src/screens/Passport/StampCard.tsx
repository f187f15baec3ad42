import { getLocalDateTime, type Stamp } from '@wayfinch/common';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Cover } from '../../components/Cover';
import { ScalePressable } from '../../components/ScalePressable';
import { colors, gradients, radii, spacing } from '../../config/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { useRootNavigation } from '../../navigation/routes';

export function StampCard({ stamp }: { stamp: Stamp }) {
  const { t } = useTranslation('passport');
  const navigation = useRootNavigation();
  const { formatDateRange } = useFormatters();
  const localDate = getLocalDateTime(new Date(stamp.visitedAt), stamp.timeZone ?? 'UTC').date;
  const date = formatDateRange(localDate, null);

  return (
    <ScalePressable
      aria-label={t('stampLabel', { name: stamp.name, date })}
      onPress={() => navigation.push('PlaceDetail', { placeId: stamp.placeId })}
      style={styles.card}
    >
      <Cover
        gradient={gradients[stamp.category]}
        illustrations={[stamp.type]}
        height={72}
        style={styles.cover}
      />
      <View style={styles.texts}>
        <AppText variant="overline" color={colors.cardText} numberOfLines={3} style={styles.name}>
          {stamp.name}
        </AppText>
        <AppText variant="footnote" color={colors.cardTextMuted} numberOfLines={1}>
          {date}
        </AppText>
      </View>
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, padding: 6, borderRadius: radii.tile, backgroundColor: colors.card },
  cover: { borderRadius: 11 },
  texts: {
    flexGrow: 1,
    justifyContent: 'space-between',
    paddingHorizontal: 3,
    paddingTop: spacing.xs,
    paddingBottom: 2,
  },
  name: { minHeight: 32, lineHeight: 15, letterSpacing: -0.25 },
});
