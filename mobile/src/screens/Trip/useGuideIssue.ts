import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import type { IconName } from '../../components/Icon';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useLocationPermissions } from '../../hooks/useLocationPermissions';
import { useShowErrorToast } from '../../hooks/useShowErrorToast';
import { useRuntime } from '../../runtime/RuntimeContext';

type IssueName = 'alerts' | 'foreground' | 'precise' | 'background' | 'notifications';

const issueIcons: Record<IssueName, IconName> = {
  alerts: 'notifications-off',
  foreground: 'location',
  precise: 'locate',
  background: 'phone-portrait',
  notifications: 'notifications-off',
};

/**
 * `issue` is the most severe setting or permission that limits guides, with its remedy.
 * Pass `disclosureSheetProps` to ConfirmSheet.
 */
export function useGuideIssue() {
  const { t } = useTranslation(['trip', 'common', 'onboarding']);
  const { adapters, sessionStore, locationStore, notificationStore } = useRuntime();
  const { requestPermission } = locationStore.getState();
  const notifications = useStore(notificationStore);
  const permissions = useLocationPermissions();
  const { proximityAlerts } = useCurrentUser();
  const showErrorToast = useShowErrorToast();
  const [isDisclosureOpen, setIsDisclosureOpen] = useState(false);

  function createIssue(name: IssueName, isBlocked: boolean, resolve: () => Promise<void> | void) {
    return {
      name,
      icon: issueIcons[name],
      title: t(`issues.${name}.title`),
      message: t(`issues.${name}.message`),
      action: {
        label: isBlocked ? t('common:openSettings') : t('issues.turnOn'),
        onPress: () => void Promise.resolve(resolve()).catch(showErrorToast),
      },
    };
  }

  function findIssue() {
    if (!permissions || !notifications.permission) return null;

    const { foreground, background, isPrecise } = permissions;
    if (foreground !== 'granted') {
      const requestForeground = () => requestPermission('foreground');
      return createIssue('foreground', foreground === 'blocked', requestForeground);
    }
    if (!isPrecise) return createIssue('precise', true, adapters.openSystemSettings);
    if (!proximityAlerts) {
      const { changeSettings } = sessionStore.getState();
      return createIssue('alerts', false, () => changeSettings({ proximityAlerts: true }));
    }
    if (background !== 'granted') {
      return createIssue('background', false, () => setIsDisclosureOpen(true));
    }
    if (notifications.permission === 'granted') return null;
    const isBlocked = notifications.permission === 'blocked';
    return createIssue('notifications', isBlocked, notifications.requestPermission);
  }

  return {
    issue: findIssue(),
    // Both app stores require this disclosure before the background prompt.
    disclosureSheetProps: {
      isOpen: isDisclosureOpen,
      title: t('onboarding:location.background.title'),
      message: t('onboarding:location.background.message'),
      confirmLabel: t(
        permissions?.background === 'blocked' ? 'common:openSettings' : 'common:continue',
      ),
      cancelLabel: t('common:notNow'),
      onClose: () => setIsDisclosureOpen(false),
      onConfirm: () => {
        setIsDisclosureOpen(false);
        requestPermission('background').catch(showErrorToast);
      },
    },
  };
}
