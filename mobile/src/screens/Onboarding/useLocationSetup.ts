import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { z } from 'zod';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useRuntime } from '../../runtime/RuntimeContext';
import { createUserStorage } from '../../services/scopedStorage';

type LocationSetupStep = 'loading' | 'foreground' | 'background' | 'done';

const STORAGE_KEY = 'hasFinishedLocationSetup';

/** Steps through the location prompts once, on a phone that has never asked for the permission. */
export function useLocationSetup() {
  const { adapters, locationStore } = useRuntime();
  const storage = createUserStorage(adapters.storage, useCurrentUser().id);
  const [step, setStep] = useState<LocationSetupStep>(() =>
    locationStore.getState().permissions?.foreground === 'undetermined' ? 'foreground' : 'done',
  );
  const { data: hasFinishedBefore, isLoading } = useQuery({
    queryKey: [STORAGE_KEY],
    queryFn: () => storage.read(STORAGE_KEY, z.boolean()),
    enabled: step === 'foreground',
  });

  function getVisibleStep(): LocationSetupStep {
    if (isLoading) return 'loading';
    return hasFinishedBefore ? 'done' : step;
  }

  function finishSetup() {
    setStep('done');
    storage.write(STORAGE_KEY, true).catch(adapters.logError);
  }

  function advanceStep() {
    const { permissions } = locationStore.getState();
    const canRequestBackground =
      permissions?.foreground === 'granted' && permissions.background !== 'granted';
    if (step === 'foreground' && canRequestBackground) setStep('background');
    else finishSetup();
  }

  return { step: getVisibleStep(), advanceStep, finishSetup };
}
