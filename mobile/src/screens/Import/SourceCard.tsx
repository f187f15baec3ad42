import { isImportActive, type ImportJob } from '@wayfinch/common';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { colors, spacing } from '../../config/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { SourceSheet } from './SourceSheet';
import { SourceTile } from './SourceTile';
import { StatusIcon } from './StatusIcon';
import { useDeleteImport } from './useDeleteImport';
import { useImportTexts } from './useImportTexts';

/** Names the post and what was read. Once the job has ended, a tap shows the texts. */
export function SourceCard({ job }: { job: ImportJob }) {
  const { t } = useTranslation(['import', 'common']);
  const { formatRelativeTime } = useFormatters();
  const { getTitle, describeSources } = useImportTexts();
  const { deleteJob, isDeleting } = useDeleteImport(job.id);
  const [openSheet, setOpenSheet] = useState<'source' | 'delete' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  return (
    <>
      <Card
        isPadded={false}
        style={styles.card}
        onPress={isImportActive(job) ? undefined : () => setOpenSheet('source')}
      >
        <SourceTile platform={job.platform} />
        <View style={styles.texts}>
          <AppText variant="bodyStrong" numberOfLines={2}>
            {getTitle(job)}
          </AppText>
          <AppText variant="caption" color={colors.textMuted}>
            {describeSources(job) ?? formatRelativeTime(job.createdAt)}
          </AppText>
        </View>
        <StatusIcon job={job} />
      </Card>
      <SourceSheet
        job={job}
        isOpen={openSheet === 'source'}
        onClose={closeSheet}
        onDelete={() => setOpenSheet('delete')}
      />
      <ConfirmSheet
        isOpen={openSheet === 'delete'}
        onClose={closeSheet}
        title={t('source.deleteTitle')}
        message={t('source.deleteMessage')}
        confirmLabel={t('common:delete')}
        isDestructive
        isLoading={isDeleting}
        onConfirm={deleteJob}
      />
    </>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1 },
});
