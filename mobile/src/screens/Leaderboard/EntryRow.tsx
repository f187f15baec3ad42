import type { LeaderboardEntry } from '@wayfinch/common';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { Divider } from '../../components/Divider';
import { FollowButton } from '../../components/FollowButton';
import { ScalePressable } from '../../components/ScalePressable';
import { colors, radii, sizes, spacing } from '../../config/theme';
import { useEntryDetails } from './useEntryDetails';

interface EntryRowProps {
  entry: LeaderboardEntry;
  /** The first and last rows draw the corners of the card that all rows form. */
  isFirst: boolean;
  isLast: boolean;
}

export function EntryRow({ entry, isFirst, isLast }: EntryRowProps) {
  const { isCurrentUser, name, rankText, xpText, label, openProfile } = useEntryDetails(entry);
  const textColor = isCurrentUser ? colors.link : colors.text;

  return (
    <View style={[styles.cell, isFirst && styles.firstCell, isLast && styles.lastCell]}>
      {!isFirst && <Divider />}
      <View style={styles.row}>
        <ScalePressable aria-label={label} onPress={openProfile} style={styles.entry}>
          <AppText variant="rowTitle" color={colors.textMuted} style={styles.rank}>
            {rankText}
          </AppText>
          <Avatar user={entry} size={36} />
          <AppText variant="rowTitle" color={textColor} numberOfLines={1} style={styles.name}>
            {name}
          </AppText>
          <AppText variant="label" color={textColor}>
            {xpText}
          </AppText>
        </ScalePressable>
        <View style={styles.action}>
          {!isCurrentUser && <FollowButton user={entry} isCompact />}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  cell: {
    paddingHorizontal: spacing.lg,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  firstCell: {
    borderTopWidth: 1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  lastCell: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  entry: { flex: 1, minHeight: 57, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  rank: { minWidth: 22 },
  name: { flex: 1 },
  action: { width: sizes.touchTarget, marginRight: -spacing.sm },
});
