import type { Badge } from '@wayfinch/common';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, MAX_TILE_FONT_SCALE } from '../../components/AppText';
import { Card } from '../../components/Card';
import { SectionHeader } from '../../components/SectionHeader';
import { TextLink } from '../../components/TextLink';
import { colors, spacing } from '../../config/theme';
import { useRootNavigation } from '../../navigation/routes';
import { BadgeIllustration } from './BadgeIllustration';
import { selectSectionBadges } from './badgeSections';
import { useBadgeTexts } from './useBadgeTexts';

export function MilestoneBadges({ badges }: { badges: Badge[] }) {
  const { t } = useTranslation('passport');
  const navigation = useRootNavigation();
  const { formatBadgeName, formatBadgeProgress } = useBadgeTexts();
  const openBadges = () => navigation.navigate('Badges');

  return (
    <View>
      <SectionHeader
        title={t('badges.title')}
        trailing={<TextLink label={t('badges.seeAll')} onPress={openBadges} />}
      />
      <View style={styles.row}>
        {selectSectionBadges(badges, 'milestones').map((badge) => (
          <Card key={badge.code} isPadded={false} onPress={openBadges} style={styles.tile}>
            <BadgeIllustration badge={badge} size={42} />
            <AppText
              variant="captionStrong"
              align="center"
              maxFontSizeMultiplier={MAX_TILE_FONT_SCALE}
              style={styles.name}
            >
              {formatBadgeName(badge)}
            </AppText>
            <AppText
              variant="footnote"
              align="center"
              color={badge.earnedAt ? colors.success : colors.textMuted}
            >
              {badge.earnedAt ? t('badges.earned') : formatBadgeProgress(badge)}
            </AppText>
          </Card>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  tile: { flex: 1, alignItems: 'center', paddingHorizontal: spacing.xs, paddingVertical: 10 },
  name: { marginTop: spacing.xs },
});
