import { useRuntime } from '../runtime/RuntimeContext';
import { useShowErrorToast } from './useShowErrorToast';

/** Opens pages in the in-app browser. A failure shows a toast. */
export function useOpenWebPage() {
  const { adapters, i18n } = useRuntime();
  const showErrorToast = useShowErrorToast();

  const openUrl = (url: string) => void adapters.openInAppBrowser(url).catch(showErrorToast);

  return {
    openUrl,
    // The browser sends the language of the device, which may differ from that of the app.
    openLegalPage: (pageName: 'privacy' | 'terms') =>
      openUrl(`${adapters.apiUrl}/${pageName}?language=${i18n.language}`),
  };
}
