import type { SponsorshipEvent } from '@wayfinch/common';
import { useEffect } from 'react';
import { useOpenWebPage } from '../../hooks/useOpenWebPage';
import { useRuntime } from '../../runtime/RuntimeContext';
import { sendSponsorshipEvent } from '../../services/sponsorship.api';

/** Reports an impression, and returns a function that reports a click and opens `url`. */
export function useSponsoredLink(
  itemType: SponsorshipEvent['itemType'],
  itemId: string,
  url: string,
): () => void {
  const { apiClient, adapters } = useRuntime();
  const { openUrl } = useOpenWebPage();

  useEffect(() => {
    sendSponsorshipEvent(apiClient, { itemType, itemId, eventType: 'impression' }).catch(
      adapters.logError,
    );
  }, [apiClient, adapters, itemType, itemId]);

  return () => {
    sendSponsorshipEvent(apiClient, { itemType, itemId, eventType: 'click' }).catch(
      adapters.logError,
    );
    openUrl(url);
  };
}
