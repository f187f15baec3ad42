import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { DirectionsRequest, SharedText } from '../adapters/externalApps';
import { useRuntime } from '../runtime/RuntimeContext';
import { useShowToast } from './useShowToast';

/** The share sheet and the map app. A failure shows a toast. */
export function useExternalApps() {
  const { t } = useTranslation('plans');
  const { externalApps, logError } = useRuntime().adapters;
  const showToast = useShowToast();

  return useMemo(() => {
    const createErrorHandler = (message: string) => (error: unknown) => {
      logError(error);
      showToast({ tone: 'error', message });
    };

    return {
      shareText: (content: SharedText) => {
        externalApps.shareText(content).catch(createErrorHandler(t('externalApps.shareFailed')));
      },
      openDirections: (request: DirectionsRequest) => {
        externalApps
          .openDirections(request)
          .catch(createErrorHandler(t('externalApps.directionsFailed')));
      },
    };
  }, [externalApps, logError, showToast, t]);
}
