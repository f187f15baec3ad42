import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { NoticeBanner } from '../../components/NoticeBanner';
import { OfflineBanner } from '../../components/OfflineBanner';
import { useGuideIssue } from './useGuideIssue';

/** A guide issue or the offline banner: both would cover a small phone's map. */
export function TripBanner() {
  const { t } = useTranslation('trip');
  const { issue, disclosureSheetProps } = useGuideIssue();
  const [dismissedIssueName, setDismissedIssueName] = useState<string | null>(null);
  if (!issue || issue.name === dismissedIssueName) {
    return <OfflineBanner message={t('today.offline')} style={null} />;
  }

  const { name, ...bannerProps } = issue;
  return (
    <>
      <NoticeBanner tone="warning" onDismiss={() => setDismissedIssueName(name)} {...bannerProps} />
      <ConfirmSheet {...disclosureSheetProps} />
    </>
  );
}
