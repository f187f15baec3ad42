import { AiConsentSheet } from '../../components/AiConsentSheet';
import { RetryBanner } from '../../components/RetryBanner';
import type { ImportStarter } from './useStartImport';

export function StartImportFeedback({ starter }: { starter: ImportStarter }) {
  const { creation, consentSheetProps, startImport } = starter;

  return (
    <>
      {creation.isError && (
        <RetryBanner error={creation.error} onRetry={() => startImport(creation.variables)} />
      )}
      <AiConsentSheet {...consentSheetProps} />
    </>
  );
}
