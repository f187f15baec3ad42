import { useConsent } from './useConsent';

/** Render `<AiConsentSheet {...consentSheetProps} />` beside the caller of `runWithConsent`. */
export function useAiConsent() {
  return useConsent('hasAiConsent');
}
