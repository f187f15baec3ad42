import { FIRST_VISIT_XP, NEW_COUNTRY_XP } from '@wayfinch/common';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Cover } from '../../components/Cover';
import { categoryIllustrations } from '../../config/illustrations';
import { colors, gradients, shadows, spacing } from '../../config/theme';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import { useRootNavigation } from '../../navigation/routes';

const ARTWORK_CARDS = [
  { category: 'nature', transform: [{ rotate: '-9deg' }, { translateY: 6 }], zIndex: 0 },
  { category: 'monument', transform: [{ rotate: '1deg' }], zIndex: 1 },
  { category: 'viewpoint', transform: [{ rotate: '9deg' }, { translateY: 6 }], zIndex: 0 },
] as const;

export function EmptyStamps() {
  const { t } = useTranslation('passport');
  const navigation = useRootNavigation();
  const isShortScreen = useIsShortScreen();

  return (
    <Card style={styles.card}>
      <View style={styles.artwork}>
        {ARTWORK_CARDS.map(({ category, ...layout }) => (
          <View key={category} style={[styles.artworkCard, layout]}>
            <Cover
              gradient={gradients[category]}
              illustrations={[categoryIllustrations[category]]}
              height={56}
              style={styles.cover}
            />
          </View>
        ))}
      </View>
      <AppText role="heading" variant="heading" align="center">
        {t('empty.title')}
      </AppText>
      <AppText variant="caption" color={colors.textSecondary} align="center">
        {t('empty.message', { placeXp: FIRST_VISIT_XP, countryXp: NEW_COUNTRY_XP })}
      </AppText>
      <Button
        label={t('empty.action')}
        icon="compass"
        size={isShortScreen ? 'medium' : 'large'}
        onPress={() => navigation.navigate('Tabs', { screen: 'Explore' })}
        style={styles.button}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, marginTop: spacing.xs },
  artwork: { flexDirection: 'row', justifyContent: 'center', marginBottom: spacing.md },
  artworkCard: {
    width: 76,
    marginHorizontal: -spacing.xs,
    padding: spacing.xs,
    paddingBottom: 14,
    borderRadius: 12,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
  cover: { borderRadius: 9 },
  button: { marginTop: spacing.sm },
});
