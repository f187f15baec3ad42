import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import { OfflineBanner } from '../../components/OfflineBanner';
import { Screen } from '../../components/Screen';
import { LargeTitleHeader } from '../../components/ScreenHeader';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useRootNavigation } from '../../navigation/routes';
import { EmptyFeed } from './feed/EmptyFeed';
import { FeedFilters, type FeedFilter } from './feed/FeedFilters';
import { PostList } from './feed/PostList';

export function CommunityScreen() {
  const { t } = useTranslation(['community', 'common']);
  const navigation = useRootNavigation();
  const isOnline = useIsOnline();
  const [filter, setFilter] = useState<FeedFilter>({});
  const { destinationId, ...postFilter } = filter;

  const composeButton = (
    <IconButton
      icon="create-outline"
      label={t('composer.title')}
      variant="solid"
      isDisabled={!isOnline}
      onPress={() => navigation.navigate('PostComposer')}
    />
  );

  return (
    <Screen
      header={<LargeTitleHeader title={t('common:tabs.Community')} actions={composeButton} />}
    >
      <FeedFilters filter={filter} onChange={setFilter} />
      <OfflineBanner message={t('offline.banner')} />
      {/* A new key returns the list to its top. */}
      <PostList
        key={JSON.stringify(postFilter)}
        filter={postFilter}
        adContext={{ destinationId }}
        emptyState={<EmptyFeed filter={postFilter} onClearFilter={() => setFilter({})} />}
      />
    </Screen>
  );
}
