import { useMutation } from '@tanstack/react-query';
import { useShowErrorToast } from '../../hooks/useShowErrorToast';
import { useRootNavigation } from '../../navigation/routes';
import { useRuntime } from '../../runtime/RuntimeContext';
import { deleteImport, IMPORT_LIST_QUERY_KEY } from '../../services/import.api';

/** Deletes or cancels the job, then leaves its screen. */
export function useDeleteImport(jobId: string) {
  const { apiClient, importStore, queryClient } = useRuntime();
  const navigation = useRootNavigation();
  const showErrorToast = useShowErrorToast();
  const deletion = useMutation({
    mutationFn: () => deleteImport(apiClient, jobId),
    onSuccess: () => {
      importStore.getState().untrackJob(jobId);
      void queryClient.invalidateQueries({ queryKey: IMPORT_LIST_QUERY_KEY });
    },
    onError: showErrorToast,
  });

  return {
    isDeleting: deletion.isPending,
    deleteJob: () => deletion.mutate(undefined, { onSuccess: () => navigation.goBack() }),
  };
}
