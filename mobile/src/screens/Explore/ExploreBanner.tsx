import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { NoticeBanner } from '../../components/NoticeBanner';
import { OfflineBanner } from '../../components/OfflineBanner';
import { spacing } from '../../config/theme';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useLocationPermissions } from '../../hooks/useLocationPermissions';
import { useShowErrorToast } from '../../hooks/useShowErrorToast';
import { useRuntime } from '../../runtime/RuntimeContext';
import { useExploreLayout } from './useExploreLayout';

/** The offline banner or the location permission banner: both would cover a small phone's map. */
export function ExploreBanner() {
  const { t } = useTranslation(['explore', 'common']);
  const { requestPermission } = useRuntime().locationStore.getState();
  const permission = useLocationPermissions()?.foreground;
  const isOnline = useIsOnline();
  const showErrorToast = useShowErrorToast();
  const [isDismissed, setIsDismissed] = useState(false);
  const style = [styles.banner, { top: useExploreLayout().topBarBottom }];

  if (!isOnline) return <OfflineBanner message={t('offline')} style={style} />;
  if (permission === undefined || permission === 'granted' || isDismissed) return null;

  return (
    <NoticeBanner
      icon="location"
      title={t('permission.title')}
      message={t('permission.message')}
      action={{
        label: permission === 'blocked' ? t('common:openSettings') : t('permission.allow'),
        onPress: () => void requestPermission('foreground').catch(showErrorToast),
      }}
      onDismiss={() => setIsDismissed(true)}
      style={style}
    />
  );
}

const styles = StyleSheet.create({
  banner: {
    position: 'absolute',
    left: spacing.gutter,
    right: spacing.gutter,
    marginTop: spacing.xs,
  },
});
