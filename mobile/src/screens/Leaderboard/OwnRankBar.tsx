import { FIRST_VISIT_XP, type LeaderboardPage } from '@wayfinch/common';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { BottomActionBar } from '../../components/BottomActionBar';
import { colors, radii, spacing } from '../../config/theme';
import { useEntryDetails } from './useEntryDetails';

type OwnEntry = LeaderboardPage['currentUser'];

function formatHint({ rank, xp, nextRankXp }: OwnEntry, t: TFunction<'passport'>): string {
  if (rank === null) return t(xp > 0 ? 'leaderboard.hidden' : 'leaderboard.unranked');
  if (nextRankXp === null) return t('leaderboard.leading');

  // A tie goes to the earlier time, so passing an entry takes more than its XP.
  const placeCount = Math.floor((nextRankXp - xp) / FIRST_VISIT_XP) + 1;
  const nextRank = t('leaderboard.ordinal', { count: rank - 1, ordinal: true });
  return t('leaderboard.nextRank', { count: placeCount, rank: nextRank });
}

export function OwnRankBar({ entry }: { entry: OwnEntry }) {
  const { t } = useTranslation('passport');
  const { name, rankText, xpText, label } = useEntryDetails(entry);
  const hint = formatHint(entry, t);

  return (
    <BottomActionBar direction="column">
      <View accessible role="summary" aria-label={`${label}. ${hint}`} style={styles.card}>
        <AppText variant="rowTitle" color={colors.cardText} align="center" style={styles.rank}>
          {rankText}
        </AppText>
        <Avatar user={entry} size={36} />
        <View style={styles.texts}>
          <AppText variant="rowTitle" color={colors.cardText}>
            {name}
          </AppText>
          <AppText variant="footnote" color={colors.cardTextMuted} numberOfLines={2}>
            {hint}
          </AppText>
        </View>
        <AppText variant="label" color={colors.cardLink}>
          {xpText}
        </AppText>
      </View>
    </BottomActionBar>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: 62,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
  rank: { minWidth: 24 },
  texts: { flex: 1 },
});
