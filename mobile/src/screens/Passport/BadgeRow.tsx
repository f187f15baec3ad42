import type { Badge } from '@wayfinch/common';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { ProgressBar } from '../../components/ProgressBar';
import { colors, spacing } from '../../config/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { BadgeIllustration } from './BadgeIllustration';
import { useBadgeTexts } from './useBadgeTexts';

export function BadgeRow({ badge }: { badge: Badge }) {
  const { t } = useTranslation('passport');
  const { formatDate } = useFormatters();
  const { formatBadgeName, formatBadgeRule, formatBadgeProgress } = useBadgeTexts();
  const name = formatBadgeName(badge);

  return (
    <View accessible tabIndex={0} style={styles.row}>
      <BadgeIllustration badge={badge} size={52} />
      <View style={styles.texts}>
        <AppText variant="rowTitle">{name}</AppText>
        <AppText variant="caption" color={colors.textSecondary}>
          {formatBadgeRule(badge)}
        </AppText>
        {badge.earnedAt ? (
          <View style={styles.status}>
            <Icon name="checkmark-circle" size={15} color={colors.success} />
            <AppText variant="footnote" color={colors.success}>
              {t('badges.earnedOn', { date: formatDate(badge.earnedAt, 'dayMonthYear') })}
            </AppText>
          </View>
        ) : (
          <View style={styles.status}>
            <ProgressBar
              label={t('badges.progressLabel', { name })}
              progress={badge.currentCount / badge.targetCount}
              color={colors.success}
              trackColor={colors.borderStrong}
              style={styles.progressBar}
            />
            <AppText variant="footnote" color={colors.textMuted} align="right" style={styles.count}>
              {formatBadgeProgress(badge)}
            </AppText>
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 14, paddingVertical: spacing.md },
  texts: { flex: 1 },
  status: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, marginTop: spacing.xs },
  progressBar: { flex: 1 },
  // Gives the bars of all rows one length.
  count: { minWidth: '42%' },
});
