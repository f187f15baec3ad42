import type { PushMessage } from '@wayfinch/common';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useShowToast } from '../../hooks/useShowToast';
import { useRootNavigation } from '../../navigation/routes';
import { useRuntime } from '../../runtime/RuntimeContext';
import { registerPushToken } from '../../services/push.api';

/** Registers the device with the push provider, if there is one, and shows its messages. */
export function usePushMessages(): void {
  const { t } = useTranslation('sync');
  const { apiClient, adapters } = useRuntime();
  const { pushService, logError } = adapters;
  const navigation = useRootNavigation();
  const showToast = useShowToast();
  const isOnline = useIsOnline();

  useEffect(() => {
    if (pushService && isOnline) registerPushToken(apiClient, pushService).catch(logError);
  }, [apiClient, pushService, isOnline, logError]);

  useEffect(() => {
    function openTarget(target: PushMessage['target']): void {
      if ('planId' in target) navigation.navigate('PlanDetail', target);
      else navigation.navigate('Folder', target);
    }

    return pushService?.onReceive(({ title, body, target }) => {
      const actions = [{ label: t('push.view'), onPress: () => openTarget(target) }];
      showToast({ message: title, detail: body, actions });
    });
  }, [pushService, navigation, showToast, t]);
}
