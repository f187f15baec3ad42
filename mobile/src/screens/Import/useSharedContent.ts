import { useEffect } from 'react';
import { AppState, Linking } from 'react-native';
import { v4 as createUuid } from 'uuid';
import { useShowErrorToast } from '../../hooks/useShowErrorToast';
import { useRootNavigation } from '../../navigation/routes';
import { useRuntime } from '../../runtime/RuntimeContext';
import { coalesceCalls } from '../../utils/coalesceCalls';

/** Opens Import with what another app has shared. The system holds a share until sign-in. */
export function useSharedContent(): void {
  const { shareReceiver } = useRuntime().adapters;
  const navigation = useRootNavigation();
  const showErrorToast = useShowErrorToast();

  useEffect(() => {
    // One share raises both events below, and overlapping calls would each receive it.
    const openSharedContent = coalesceCalls(async () => {
      const content = await shareReceiver.takeSharedContent();
      if (content) navigation.push('Import', { sharedRequest: { ...content, id: createUuid() } });
    });
    const checkForShare = () => void openSharedContent().catch(showErrorToast);

    checkForShare();
    const subscriptions = [
      AppState.addEventListener('change', checkForShare),
      Linking.addEventListener('url', checkForShare),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, [navigation, shareReceiver, showErrorToast]);
}
