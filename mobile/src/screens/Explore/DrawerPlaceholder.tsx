import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { RetryBanner } from '../../components/RetryBanner';
import { SkeletonRows } from '../../components/Skeleton';
import { colors, spacing } from '../../config/theme';
import { useIsOnline } from '../../hooks/useIsOnline';

/** The drawer's content while it has no result: offline, failed or loading. */
export function DrawerPlaceholder({
  error,
  onRetry,
}: {
  error: Error | null;
  onRetry: () => unknown;
}) {
  const { t } = useTranslation('explore');
  const isOnline = useIsOnline();

  if (!isOnline) {
    return (
      <AppText color={colors.textSecondary} style={styles.offlineText}>
        {t('drawer.offline')}
      </AppText>
    );
  }
  if (error) return <RetryBanner error={error} onRetry={onRetry} style={styles.content} />;
  return <SkeletonRows style={styles.content} />;
}

const styles = StyleSheet.create({
  content: { marginHorizontal: spacing.gutter },
  offlineText: { marginHorizontal: spacing.xl },
});
