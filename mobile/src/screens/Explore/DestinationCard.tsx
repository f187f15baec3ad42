import type { Destination } from '@wayfinch/common';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Cover, getCoverGradient } from '../../components/Cover';
import { Flag } from '../../components/Flag';
import { colors, spacing } from '../../config/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { useRootNavigation } from '../../navigation/routes';

export function DestinationCard({
  destination,
  subtitle,
}: {
  destination: Destination;
  subtitle: string;
}) {
  const navigation = useRootNavigation();
  const { id, countryCode, coverTypes } = destination;
  const name = useFormatters().formatCityName(destination.name);

  return (
    <Card
      variant="light"
      isPadded={false}
      aria-label={`${name}, ${subtitle}`}
      onPress={() => navigation.navigate('Destination', { destinationId: id })}
      style={styles.card}
    >
      <Cover gradient={getCoverGradient(id)} illustrations={coverTypes} height={84} />
      <View style={styles.texts}>
        <View style={styles.titleRow}>
          <AppText
            variant="rowTitle"
            color={colors.cardText}
            numberOfLines={1}
            style={styles.title}
          >
            {name}
          </AppText>
          <Flag countryCode={countryCode} size={18} />
        </View>
        <AppText variant="footnote" color={colors.cardTextMuted} numberOfLines={2}>
          {subtitle}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, maxWidth: '50%' },
  texts: {
    gap: 2,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  title: { flex: 1 },
});
