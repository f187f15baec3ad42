import { useQuery } from '@tanstack/react-query';
import { hasErrorCode } from '@wayfinch/common';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ContentMenu } from '../../components/ContentMenu';
import { EmptyState } from '../../components/EmptyState';
import { OfflineBanner } from '../../components/OfflineBanner';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import type { RootScreenProps } from '../../navigation/routes';
import { useRuntime } from '../../runtime/RuntimeContext';
import { getProfileQuery } from '../../services/communityQueries';
import { PostList } from './feed/PostList';
import { LoadFailure } from './LoadFailure';
import { ProfileHeader, ProfileSkeleton } from './profile/ProfileHeader';

export function ProfileScreen({ navigation, route }: RootScreenProps<'Profile'>) {
  const { t } = useTranslation('community');
  const { apiClient } = useRuntime();
  const { userId } = route.params;
  const isOwnProfile = useCurrentUser().id === userId;
  const { data: profile, error, refetch } = useQuery(getProfileQuery(apiClient, userId));

  if (!profile || hasErrorCode(error, 'NOT_FOUND')) {
    return (
      <Screen header={<ScreenHeader title={t('profile.title')} />} isScrollable>
        {error ? <LoadFailure error={error} onRetry={refetch} /> : <ProfileSkeleton />}
      </Screen>
    );
  }

  const menu = (
    <ContentMenu
      target={{ targetType: 'profile', targetId: userId }}
      author={profile}
      variant="secondary"
      onBlocked={() => navigation.popToTop()}
    />
  );
  const emptyState = (
    <EmptyState
      isCompact
      illustration="speechBubble"
      title={t('profile.emptyTitle')}
      message={isOwnProfile ? t('profile.ownEmptyMessage') : t('profile.emptyMessage')}
    >
      {isOwnProfile && (
        <Button label={t('feed.writePost')} onPress={() => navigation.navigate('PostComposer')} />
      )}
    </EmptyState>
  );

  return (
    <Screen header={<ScreenHeader title={t('profile.title')} actions={menu} />}>
      <OfflineBanner message={t('offline.banner')} />
      <PostList
        filter={{ authorId: userId }}
        adContext={null}
        header={<ProfileHeader profile={profile} isOwnProfile={isOwnProfile} />}
        emptyState={emptyState}
      />
    </Screen>
  );
}
