import { useState } from 'react';
import { useCurrentUser } from './useCurrentUser';

export type ConsentField = 'hasAiConsent' | 'hasAcceptedTerms';

/**
 * `runWithConsent` runs an action at once when `consentField` of the user is true, and otherwise
 * after the user accepts. Render a `ConsentSheet` with `consentSheetProps` beside its caller.
 */
export function useConsent(consentField: ConsentField) {
  const hasConsent = useCurrentUser()[consentField];
  const [deferred, setDeferred] = useState<{ action: () => void } | null>(null);

  function runWithConsent(action: () => void): void {
    if (hasConsent) action();
    else setDeferred({ action });
  }

  const consentSheetProps = {
    isOpen: deferred !== null,
    onClose: () => setDeferred(null),
    onAccepted: () => {
      setDeferred(null);
      deferred?.action();
    },
  };
  return { runWithConsent, consentSheetProps };
}
