import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useCurrentUser } from './useCurrentUser';

/**
 * `runWithConsent` runs an action at once when the user has consented, and otherwise after the
 * user accepts. Render `<AiConsentSheet {...consentSheetProps} />` beside its caller.
 */
export function useAiConsent() {
  const { hasAiConsent } = useCurrentUser();
  const [deferred, setDeferred] = useState<{ action: () => void } | null>(null);

  function runWithConsent(action: () => void): void {
    if (hasAiConsent) return action();
    Keyboard.dismiss();
    setDeferred({ action });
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
