import { useMutation } from '@tanstack/react-query';
import { MAX_SCREENSHOT_EDGE_PX } from '@wayfinch/common';
import { Keyboard } from 'react-native';
import { v4 as createUuid } from 'uuid';
import { useAiConsent } from '../../hooks/useAiConsent';
import { useShowErrorToast } from '../../hooks/useShowErrorToast';
import { useRootNavigation } from '../../navigation/routes';
import { useRuntime } from '../../runtime/RuntimeContext';
import { createImport, getImportQueryKey, type ImportRequest } from '../../services/import.api';

/** Replaces the current screen with the new job. Render `StartImportFeedback` beside the caller. */
export function useStartImport() {
  const runtime = useRuntime();
  const navigation = useRootNavigation();
  const showErrorToast = useShowErrorToast();
  const { runWithConsent, consentSheetProps } = useAiConsent();

  const creation = useMutation({
    mutationFn: (request: ImportRequest) => createImport(runtime, request),
    onSuccess: (job) => {
      runtime.queryClient.setQueryData(getImportQueryKey(job.id), job);
      runtime.importStore.getState().trackJob(job.id);
    },
  });

  function startImport(request: ImportRequest): void {
    Keyboard.dismiss();
    runWithConsent(() =>
      // A callback passed to mutate does not run after the user has left the screen.
      creation.mutate(request, {
        onSuccess: (job) => navigation.replace('ImportJob', { jobId: job.id }),
      }),
    );
  }

  const picking = useMutation({
    mutationFn: () =>
      runtime.adapters.imagePicker.pickImages({ maxCount: 1, maxEdgePx: MAX_SCREENSHOT_EDGE_PX }),
    onSuccess: ([image]) => {
      if (image) startImport({ id: createUuid(), image });
    },
    onError: showErrorToast,
  });

  return {
    creation,
    consentSheetProps,
    startImport,
    pickScreenshot: () => picking.mutate(),
    isSendingLink: creation.isPending && 'text' in creation.variables,
    isSendingImage: picking.isPending || (creation.isPending && 'image' in creation.variables),
  };
}

export type ImportStarter = ReturnType<typeof useStartImport>;
