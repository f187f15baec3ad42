import type { Profile } from '@wayfinch/common';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Avatar } from '../../../components/Avatar';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { FollowButton } from '../../../components/FollowButton';
import { HostProfileCard } from '../../../components/HostProfileCard';
import { Skeleton, SkeletonGroup } from '../../../components/Skeleton';
import { Tag } from '../../../components/Tag';
import { colors, radii, spacing } from '../../../config/theme';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { useFormatters } from '../../../hooks/useFormatters';
import { useRootNavigation } from '../../../navigation/routes';

const AVATAR_SIZE = 96;
const COUNT_NAMES = ['postCount', 'followerCount', 'followingCount'] as const;

interface ProfileHeaderProps {
  profile: Profile;
  isOwnProfile: boolean;
}

export function ProfileHeader({ profile, isOwnProfile }: ProfileHeaderProps) {
  const { t } = useTranslation('community');
  const { formatNumber, formatUserName } = useFormatters();

  return (
    <View style={styles.header}>
      <View style={styles.identity}>
        <Avatar user={profile} size={AVATAR_SIZE} />
        <AppText role="heading" variant="titleSmall" align="center" style={styles.name}>
          {formatUserName(profile)}
        </AppText>
        <View style={styles.tags}>
          {profile.isHost && (
            <Tag label={t('hostBadge')} tone="accent" icon="shield-checkmark" size="large" />
          )}
          {profile.homeCity ? <Tag label={profile.homeCity} icon="home" size="large" /> : null}
        </View>
      </View>
      <Card style={styles.counts}>
        {COUNT_NAMES.map((name) => (
          <View key={name} accessible style={styles.count}>
            <AppText variant="heading">{formatNumber(profile[name])}</AppText>
            <AppText variant="caption" color={colors.textMuted}>
              {t(`profile.${name}`, { count: profile[name] })}
            </AppText>
          </View>
        ))}
      </Card>
      {isOwnProfile ? <OwnActions /> : <FollowButton user={profile} />}
      {profile.host && <HostProfileCard profile={profile.host} />}
    </View>
  );
}

function OwnActions() {
  const { t } = useTranslation('community', { keyPrefix: 'profile' });
  const navigation = useRootNavigation();
  const { hostStatus } = useCurrentUser();
  const buttonProps = { variant: 'secondary', size: 'medium', style: styles.action } as const;

  return (
    <View style={styles.actions}>
      <Button
        {...buttonProps}
        label={t('edit')}
        onPress={() => navigation.navigate('EditProfile')}
      />
      <Button
        {...buttonProps}
        label={hostStatus === 'none' ? t('becomeHost') : t('hostStatus')}
        onPress={() => navigation.navigate('HostApplication')}
      />
    </View>
  );
}

export function ProfileSkeleton() {
  return (
    <SkeletonGroup style={styles.identity}>
      <Skeleton width={AVATAR_SIZE} height={AVATAR_SIZE} radius={radii.round} />
      <Skeleton width="45%" height={28} />
      <Skeleton height={80} radius={radii.card} />
      <Skeleton height={300} radius={radii.featureCard} />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingBottom: spacing.sm },
  identity: { alignItems: 'center', gap: spacing.sm, paddingBottom: spacing.xs },
  name: { alignSelf: 'stretch' },
  tags: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  counts: { flexDirection: 'row' },
  count: { flex: 1, alignItems: 'center' },
  actions: { flexDirection: 'row', gap: spacing.sm },
  action: { flex: 1 },
});
