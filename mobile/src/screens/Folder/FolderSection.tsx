import type { Folder } from '@wayfinch/common';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Illustration } from '../../components/Illustration';
import { SectionHeader } from '../../components/SectionHeader';
import { TextLink } from '../../components/TextLink';
import { colors, spacing } from '../../config/theme';
import { useFolders } from '../../hooks/useFolders';
import { usePlanStore } from '../../hooks/usePlanStore';
import { useRootNavigation } from '../../navigation/routes';
import { useFolderTexts } from './useFolderTexts';

const COLLAPSED_FOLDER_COUNT = 4;

export function FolderSection() {
  const { t } = useTranslation('sync');
  const folders = useFolders();
  const [isExpanded, setIsExpanded] = useState(false);
  if (folders.length === 0) return null;

  const visibleFolders = isExpanded ? folders : folders.slice(0, COLLAPSED_FOLDER_COUNT);
  const toggleLink = folders.length > COLLAPSED_FOLDER_COUNT && (
    <TextLink
      label={isExpanded ? t('folders.showFewer') : t('folders.showAll', { total: folders.length })}
      aria-expanded={isExpanded}
      onPress={() => setIsExpanded(!isExpanded)}
    />
  );

  return (
    <View>
      <SectionHeader title={t('folders.title')} trailing={toggleLink} />
      <View style={styles.grid}>
        {visibleFolders.map((folder) => (
          <View key={folder.id} style={styles.cell}>
            <FolderCard folder={folder} />
          </View>
        ))}
      </View>
    </View>
  );
}

function FolderCard({ folder }: { folder: Folder }) {
  const navigation = useRootNavigation();
  const { formatFolderSummary } = useFolderTexts();
  const planCount = usePlanStore(
    (state) => state.summaries.filter((plan) => plan.folderId === folder.id).length,
  );

  return (
    <Card
      onPress={() => navigation.navigate('Folder', { folderId: folder.id })}
      style={styles.card}
    >
      <Illustration name="folder" size={38} />
      <AppText variant="rowTitle" numberOfLines={2}>
        {folder.name}
      </AppText>
      <AppText variant="caption" color={colors.textMuted}>
        {formatFolderSummary(folder, planCount)}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { width: '50%', padding: spacing.xs },
  card: { flexGrow: 1, gap: 2, paddingHorizontal: 14, paddingVertical: spacing.md },
});
