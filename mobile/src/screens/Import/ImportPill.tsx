import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { ScalePressable } from '../../components/ScalePressable';
import { colors, radii, sizes, spacing } from '../../config/theme';
import { useRootNavigation } from '../../navigation/routes';
import { useRuntime } from '../../runtime/RuntimeContext';
import { StatusIcon } from './StatusIcon';
import { useImportJob } from './useImportJob';
import { useImportTexts } from './useImportTexts';

/** Sits above the tab bar while the outcome of an import has not been seen. */
export function ImportPill() {
  const jobId = useStore(useRuntime().importStore, (state) => state.trackedJobIds.at(-1));
  return jobId ? <JobPill jobId={jobId} /> : null;
}

function JobPill({ jobId }: { jobId: string }) {
  const { t } = useTranslation('common');
  const { importStore } = useRuntime();
  const navigation = useRootNavigation();
  const { getTitle, describeStatus } = useImportTexts();
  const { job } = useImportJob(jobId);
  if (!job) return null;

  return (
    <View style={styles.dock}>
      <View style={styles.pill}>
        <ScalePressable
          style={styles.summary}
          onPress={() => navigation.navigate('ImportJob', { jobId })}
        >
          <StatusIcon job={job} />
          <View style={styles.texts}>
            <AppText variant="label" numberOfLines={1} aria-live="polite">
              {describeStatus(job)}
            </AppText>
            <AppText variant="footnote" color={colors.textSecondary} numberOfLines={1}>
              {getTitle(job)}
            </AppText>
          </View>
        </ScalePressable>
        <IconButton
          icon="close"
          variant="ghost"
          iconColor={colors.textSecondary}
          label={t('dismiss')}
          onPress={() => importStore.getState().untrackJob(jobId)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  dock: { paddingHorizontal: spacing.gutter, paddingVertical: 6, backgroundColor: colors.surface },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: spacing.xs,
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: colors.primary,
    backgroundColor: colors.raised,
  },
  summary: {
    flex: 1,
    minHeight: sizes.touchTarget + spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: 14,
  },
  texts: { flex: 1 },
});
