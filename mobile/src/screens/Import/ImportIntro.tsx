import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { GradientView } from '../../components/GradientView';
import { Icon } from '../../components/Icon';
import { Illustration } from '../../components/Illustration';
import { colors, gradients, radii, spacing } from '../../config/theme';
import { SourceTile } from './SourceTile';

export function ImportIntro() {
  const { t } = useTranslation('import');

  return (
    <GradientView gradient={gradients.passport} style={styles.card}>
      <View aria-hidden style={styles.artwork}>
        <View style={styles.tiles}>
          <SourceTile platform="tiktok" style={styles.firstTile} />
          <SourceTile platform="instagram" style={styles.middleTile} />
          <SourceTile platform="youtube" style={styles.lastTile} />
        </View>
        <Icon name="arrow-forward" color={colors.suggestionText} />
        <Illustration name="map" size={60} />
      </View>
      <AppText role="heading" variant="heading" align="center">
        {t('form.heading')}
      </AppText>
      <AppText color={colors.suggestionText} align="center">
        {t('form.message')}
      </AppText>
    </GradientView>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    gap: spacing.xs,
    marginBottom: spacing.sm,
    padding: spacing.xl,
    borderRadius: radii.featureCard,
  },
  artwork: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    marginBottom: spacing.sm,
  },
  tiles: { flexDirection: 'row' },
  firstTile: { transform: [{ rotate: '-10deg' }] },
  middleTile: { zIndex: 1, marginHorizontal: -spacing.xs, transform: [{ translateY: -4 }] },
  lastTile: { transform: [{ rotate: '10deg' }] },
});
