import { IMPORT_STAGES, type ImportJob } from '@wayfinch/common';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { BottomActionBar } from '../../components/BottomActionBar';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { PLACES_MAP_HEIGHT } from '../../components/map/PlacesMap';
import { Mascot } from '../../components/Mascot';
import { ProgressBar } from '../../components/ProgressBar';
import { SkeletonRows } from '../../components/Skeleton';
import { colors, spacing } from '../../config/theme';
import { useRootNavigation } from '../../navigation/routes';
import { ImportLayout } from './ImportLayout';
import { SourceCard } from './SourceCard';
import { useDeleteImport } from './useDeleteImport';
import { useImportTexts } from './useImportTexts';

export function ImportProgress({ job }: { job: ImportJob }) {
  const { t } = useTranslation('import');
  const navigation = useRootNavigation();
  const { describeStatus } = useImportTexts();
  const { deleteJob, isDeleting } = useDeleteImport(job.id);
  const stageNumber = job.stage ? IMPORT_STAGES.indexOf(job.stage) + 1 : 0;

  return (
    <ImportLayout
      footer={
        <BottomActionBar direction="column">
          <Button label={t('progress.leave')} onPress={() => navigation.popToTop()} />
          <Button
            label={t('progress.cancel')}
            variant="ghost"
            size="medium"
            isLoading={isDeleting}
            onPress={deleteJob}
          />
        </BottomActionBar>
      }
    >
      <SourceCard job={job} />
      <Card style={styles.card}>
        <View style={styles.status}>
          <Mascot size={56} hasGlow />
          <AppText variant="subheading" align="center" aria-live="polite">
            {describeStatus(job)}
          </AppText>
        </View>
        <ProgressBar
          label={t('progress.label')}
          progress={stageNumber / (IMPORT_STAGES.length + 1)}
          color={colors.link}
        />
      </Card>
      <SkeletonRows rowCount={3} />
    </ImportLayout>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: PLACES_MAP_HEIGHT,
    justifyContent: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.xxxl,
  },
  status: { alignItems: 'center', gap: spacing.sm },
});
