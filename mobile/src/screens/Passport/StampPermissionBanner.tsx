import { useTranslation } from 'react-i18next';
import { NoticeBanner } from '../../components/NoticeBanner';
import { useLocationPermissions } from '../../hooks/useLocationPermissions';
import { useShowErrorToast } from '../../hooks/useShowErrorToast';
import { useRuntime } from '../../runtime/RuntimeContext';

/** Renders nothing while the location permission allows visits. */
export function StampPermissionBanner() {
  const { t } = useTranslation(['passport', 'common']);
  const { locationStore, adapters } = useRuntime();
  const permissions = useLocationPermissions();
  const showErrorToast = useShowErrorToast();
  const isGranted = permissions?.foreground === 'granted';
  if (!permissions || (isGranted && permissions.isPrecise)) return null;

  const canPrompt = !isGranted && permissions.foreground !== 'blocked';
  const requestAccess = () =>
    canPrompt
      ? locationStore.getState().requestPermission('foreground')
      : adapters.openSystemSettings();

  return (
    <NoticeBanner
      icon="location"
      title={t(isGranted ? 'permission.approximateTitle' : 'permission.title')}
      message={t('permission.message')}
      action={{
        label: canPrompt ? t('permission.allow') : t('common:openSettings'),
        onPress: () => void requestAccess().catch(showErrorToast),
      }}
    />
  );
}
