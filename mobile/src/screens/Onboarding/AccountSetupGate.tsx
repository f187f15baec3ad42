import type { PropsWithChildren } from 'react';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { DisplayNameScreen } from './DisplayNameScreen';
import { LocationPromptScreen } from './LocationPromptScreen';
import { useLocationSetup } from './useLocationSetup';

/** Renders `children` once the user has a name and has answered the location prompts. */
export function AccountSetupGate({ children }: PropsWithChildren) {
  const { displayName } = useCurrentUser();
  const { step, advanceStep, finishSetup } = useLocationSetup();

  if (!displayName) return <DisplayNameScreen />;
  if (step === 'loading') return null;
  if (step === 'done') return children;
  return (
    <LocationPromptScreen key={step} scope={step} onAnswered={advanceStep} onSkip={finishSetup} />
  );
}
