import type { LeaderboardEntry } from '@wayfinch/common';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { FollowButton } from '../../components/FollowButton';
import { Illustration } from '../../components/Illustration';
import { ScalePressable } from '../../components/ScalePressable';
import { applyOpacity, colors, radii, spacing } from '../../config/theme';
import { useEntryDetails } from './useEntryDetails';

const SIDE_STEP_COLOR = applyOpacity(colors.link, 0.2);
const STEP_BASE_COLOR = applyOpacity(colors.link, 0.05);

/** From left to right. */
export const PODIUM_STEPS = [
  { rank: 2, medal: 'silverMedal', height: 70, avatarSize: 56, color: SIDE_STEP_COLOR },
  { rank: 1, medal: 'goldMedal', height: 100, avatarSize: 68, color: colors.primary },
  { rank: 3, medal: 'bronzeMedal', height: 54, avatarSize: 56, color: SIDE_STEP_COLOR },
] as const;

export function isOnPodium({ rank }: LeaderboardEntry): boolean {
  return rank !== null && rank <= PODIUM_STEPS.length;
}

export function Podium({ entries }: { entries: LeaderboardEntry[] }) {
  return (
    <View style={styles.podium}>
      {PODIUM_STEPS.map(({ rank, medal, height, avatarSize, color }) => {
        const entry = entries.find((candidate) => candidate.rank === rank);
        return (
          <View key={rank} style={styles.column}>
            {entry ? (
              <PodiumEntry key={entry.id} entry={entry} avatarSize={avatarSize} />
            ) : (
              <View style={[styles.emptyAvatar, { width: avatarSize, height: avatarSize }]} />
            )}
            <LinearGradient colors={[color, STEP_BASE_COLOR]} style={[styles.step, { height }]}>
              <Illustration name={medal} size={38} />
            </LinearGradient>
          </View>
        );
      })}
    </View>
  );
}

function PodiumEntry({ entry, avatarSize }: { entry: LeaderboardEntry; avatarSize: number }) {
  const { isCurrentUser, name, xpText, label, openProfile } = useEntryDetails(entry);

  return (
    <View>
      <ScalePressable aria-label={label} onPress={openProfile} style={styles.entry}>
        <Avatar user={entry} size={avatarSize} />
        <AppText variant="rowTitle" numberOfLines={1} style={styles.name}>
          {name}
        </AppText>
        <AppText variant="captionStrong" color={colors.success} numberOfLines={1}>
          {xpText}
        </AppText>
      </ScalePressable>
      {!isCurrentUser && (
        <FollowButton
          user={entry}
          isCompact
          style={[styles.followButton, { marginLeft: avatarSize / 2 - spacing.xl }]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  podium: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: spacing.sm,
    paddingTop: spacing.sm,
    paddingBottom: 14,
  },
  column: { flex: 1, gap: spacing.sm },
  entry: { alignItems: 'center' },
  name: { maxWidth: '100%', marginTop: spacing.xs },
  followButton: { position: 'absolute', left: '50%', top: -spacing.sm },
  emptyAvatar: {
    alignSelf: 'center',
    borderRadius: radii.round,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: colors.borderStrong,
  },
  step: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 6,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
});
