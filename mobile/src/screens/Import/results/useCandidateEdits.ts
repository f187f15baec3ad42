import type { ImportCandidate, ImportJob, Place } from '@wayfinch/common';
import { useTranslation } from 'react-i18next';
import { useShowErrorToast } from '../../../hooks/useShowErrorToast';
import { useShowToast } from '../../../hooks/useShowToast';
import { useRuntime } from '../../../runtime/RuntimeContext';
import {
  getImportQueryKey,
  IMPORT_LIST_QUERY_KEY,
  saveCandidate,
  setCandidateRemoved,
} from '../../../services/import.api';

export function useCandidateEdits(jobId: string) {
  const { t } = useTranslation(['import', 'common']);
  const { apiClient, queryClient } = useRuntime();
  const showToast = useShowToast();
  const showErrorToast = useShowErrorToast();

  function storeJob(job: ImportJob): void {
    queryClient.setQueryData(getImportQueryKey(jobId), job);
    void queryClient.invalidateQueries({ queryKey: IMPORT_LIST_QUERY_KEY });
  }

  async function setRemoved(candidateId: string, isRemoved: boolean): Promise<void> {
    storeJob(await setCandidateRemoved(apiClient, { jobId, candidateId }, isRemoved));
  }

  /** Rejects on failure, so that the form can keep `name`. */
  async function renameCandidate(candidateId: string, name: string): Promise<void> {
    storeJob(await saveCandidate(apiClient, { jobId, candidateId }, { name }));
  }

  function setCandidatePlace(candidateId: string, place: Place): void {
    const input = place.origin === 'custom' ? { customPlace: place } : { placeId: place.id };
    saveCandidate(apiClient, { jobId, candidateId }, input).then(storeJob).catch(showErrorToast);
  }

  function removeCandidate({ id, name }: ImportCandidate): void {
    const undoAction = {
      label: t('common:undo'),
      onPress: () => void setRemoved(id, false).catch(showErrorToast),
    };
    setRemoved(id, true)
      .then(() => showToast({ message: t('results.removed', { name }), actions: [undoAction] }))
      .catch(showErrorToast);
  }

  return { renameCandidate, setCandidatePlace, removeCandidate };
}
