import type { Plan } from '@wayfinch/common';
import { useDeferredValue, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { colors } from '../../config/theme';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useTileSource } from '../../hooks/useTileSource';
import { estimateDownloadBytes } from '../../services/offline/estimateDownloadBytes';
import { useDownloadTexts } from './useDownloadTexts';

/** What a download of `plan` would contain, with its estimated size. */
export function DownloadOffer({ plan }: { plan: Plan }) {
  const { t } = useTranslation('offline', { keyPrefix: 'offer' });
  const { formatSize } = useDownloadTexts();
  const isOnline = useIsOnline();
  const tileSource = useTileSource();
  // Listing the tiles of a large plan must not delay the first render, or that of an edit.
  const deferredPlan = useDeferredValue<Plan | null>(plan, null);
  const sizeBytes = useMemo(
    () => deferredPlan && estimateDownloadBytes(deferredPlan, tileSource ?? null),
    [deferredPlan, tileSource],
  );

  function formatOffer(): string {
    if (!isOnline) return t('needsConnection');
    if (tileSource === undefined || sizeBytes === null) return t('unknownSize');
    return t(tileSource ? 'withMaps' : 'withoutMaps', { size: formatSize(sizeBytes) });
  }

  return (
    <AppText variant="footnote" color={colors.textMuted}>
      {formatOffer()}
    </AppText>
  );
}
