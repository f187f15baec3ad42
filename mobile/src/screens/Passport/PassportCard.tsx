import { collectCountryCodes, computeLevelStartXp, type Passport } from '@wayfinch/common';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { GradientView } from '../../components/GradientView';
import { ProgressBar } from '../../components/ProgressBar';
import { Tag } from '../../components/Tag';
import { colors, gradients, radii, sizes, spacing } from '../../config/theme';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { WorldMap } from './WorldMap';

export function PassportCard({ passport: { xp, level, stamps } }: { passport: Passport }) {
  const { t } = useTranslation('passport');
  const user = useCurrentUser();
  const countryCodes = collectCountryCodes(stamps);
  const levelStartXp = computeLevelStartXp(level);
  const nextLevelXp = computeLevelStartXp(level + 1);
  const counts = [
    t('placeCount', { count: stamps.length }),
    t('countryCount', { count: countryCodes.size }),
  ];

  return (
    <GradientView gradient={gradients.passport} style={styles.card}>
      <View style={styles.header}>
        <Avatar user={user} size={44} />
        <View style={styles.titles}>
          <AppText variant="heading" numberOfLines={1}>
            {user.displayName}
          </AppText>
          <AppText variant="caption" color={colors.suggestionText}>
            {counts.join(' · ')}
          </AppText>
        </View>
        <Tag label={t('level', { level })} tone="xp" size="large" style={styles.level} />
      </View>
      <WorldMap countryCodes={countryCodes} />
      <ProgressBar
        label={t('levelProgress')}
        progress={(xp - levelStartXp) / (nextLevelXp - levelStartXp)}
        color={colors.success}
        height={8}
      />
      <View style={styles.footer}>
        <AppText variant="captionStrong">{t('xp', { xp })}</AppText>
        <AppText variant="caption" color={colors.suggestionText}>
          {t('xpToNextLevel', { xp: nextLevelXp - xp, level: level + 1 })}
        </AppText>
      </View>
    </GradientView>
  );
}

const styles = StyleSheet.create({
  card: { gap: 5, paddingHorizontal: 22, paddingVertical: 18, borderRadius: radii.featureCard },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1 },
  level: { alignSelf: 'center', minHeight: sizes.chip },
  footer: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
});
