import type { Folder, PlanSummary } from '@wayfinch/common';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { BottomActionBar } from '../../components/BottomActionBar';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { Illustration } from '../../components/Illustration';
import { OfflineBanner } from '../../components/OfflineBanner';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SectionHeader } from '../../components/SectionHeader';
import { SkeletonRows } from '../../components/Skeleton';
import { colors, spacing } from '../../config/theme';
import { useFolder } from '../../hooks/useFolders';
import { usePlanList } from '../../hooks/usePlanList';
import type { RootScreenProps } from '../../navigation/routes';
import { PlanRow } from '../Plans/PlanRow';
import { AddPlanLink } from './AddPlanLink';
import { FolderMenuButton } from './FolderMenuButton';
import { InviteSheet } from './InviteSheet';
import { MemberList } from './MemberList';
import { ReconnectingMark } from './ReconnectingMark';
import { useFolderTexts } from './useFolderTexts';

export function FolderScreen({ route, navigation }: RootScreenProps<'Folder'>) {
  const { t } = useTranslation('sync');
  const folder = useFolder(route.params.folderId);
  const { plans, status, error, refetch } = usePlanList();
  if (folder) {
    const folderPlans = plans.filter((plan) => plan.folderId === folder.id);
    return <FolderDetail folder={folder} plans={folderPlans} />;
  }

  return (
    <Screen isScrollable header={<ScreenHeader />}>
      {status === 'loading' && <SkeletonRows />}
      {status === 'error' && <ErrorState error={error} onRetry={refetch} />}
      {status === 'ready' && (
        <EmptyState
          illustration="folder"
          title={t('detail.missingTitle')}
          message={t('detail.missingMessage')}
        >
          <Button
            label={t('detail.backToPlans')}
            onPress={() => navigation.popTo('Tabs', { screen: 'Plans' })}
          />
        </EmptyState>
      )}
    </Screen>
  );
}

function FolderDetail({ folder, plans }: { folder: Folder; plans: PlanSummary[] }) {
  const { t } = useTranslation('sync');
  const [isInviting, setIsInviting] = useState(false);

  return (
    <Screen
      header={<ScreenHeader actions={<FolderMenuButton folder={folder} />} />}
      footer={
        <BottomActionBar>
          <Button
            label={t('invite.action')}
            icon="person-add"
            onPress={() => setIsInviting(true)}
          />
        </BottomActionBar>
      }
    >
      <OfflineBanner message={t('detail.offline')} />
      <FlatList
        data={plans}
        renderItem={({ item }) => <PlanRow plan={item} />}
        ListHeaderComponent={<FolderHeading folder={folder} planCount={plans.length} />}
        ListEmptyComponent={
          <Card isPadded={false}>
            <EmptyState
              isCompact
              illustration="map"
              title={t('detail.emptyTitle')}
              message={t('detail.emptyMessage')}
            />
          </Card>
        }
        ListFooterComponent={<MemberList folder={folder} />}
        contentContainerStyle={styles.content}
      />
      <InviteSheet target={{ folder }} isOpen={isInviting} onClose={() => setIsInviting(false)} />
    </Screen>
  );
}

function FolderHeading({ folder, planCount }: { folder: Folder; planCount: number }) {
  const { t } = useTranslation('sync');
  const { formatFolderSummary } = useFolderTexts();

  return (
    <View style={styles.heading}>
      <View style={styles.titleRow}>
        <Illustration name="folder" size={64} />
        <View style={styles.titles}>
          <AppText role="heading" variant="titleSmall">
            {folder.name}
          </AppText>
          <AppText color={colors.textMuted}>{formatFolderSummary(folder, planCount)}</AppText>
          <ReconnectingMark />
        </View>
      </View>
      <SectionHeader title={t('detail.plans')} trailing={<AddPlanLink folder={folder} />} />
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingBottom: spacing.xxl },
  heading: { gap: spacing.md, marginBottom: -spacing.sm },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, marginTop: spacing.sm },
  titles: { flex: 1, gap: 2 },
});
