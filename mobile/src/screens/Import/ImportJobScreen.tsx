import { useIsFocused } from '@react-navigation/native';
import { isImportActive, type ImportJob } from '@wayfinch/common';
import { useEffect } from 'react';
import { ErrorState } from '../../components/ErrorState';
import type { RootScreenProps } from '../../navigation/routes';
import { useRuntime } from '../../runtime/RuntimeContext';
import { playSuccessHaptic } from '../../utils/haptics';
import { ImportLayout } from './ImportLayout';
import { ImportProgress } from './ImportProgress';
import { NoResults } from './NoResults';
import { ImportResults } from './results/ImportResults';
import { ResultsSkeleton } from './results/ResultsSkeleton';
import { useImportJob } from './useImportJob';

/** Ends the tracking of `job` once its outcome is on screen. */
function useAcknowledgeOutcome(job: ImportJob | undefined): void {
  const { importStore } = useRuntime();

  useEffect(() => {
    const { trackedJobIds, untrackJob } = importStore.getState();
    if (!job || isImportActive(job) || !trackedJobIds.includes(job.id)) return;
    untrackJob(job.id);
    if (job.status === 'done') playSuccessHaptic();
  }, [importStore, job]);
}

export function ImportJobScreen({ route }: RootScreenProps<'ImportJob'>) {
  const { job, error, refetch } = useImportJob(route.params.jobId);
  // A screen stays mounted during its closing animation.
  useAcknowledgeOutcome(useIsFocused() ? job : undefined);

  if (!job) {
    return (
      <ImportLayout>
        {error ? <ErrorState error={error} onRetry={refetch} /> : <ResultsSkeleton />}
      </ImportLayout>
    );
  }
  if (isImportActive(job)) return <ImportProgress job={job} />;
  return job.results.length > 0 ? <ImportResults job={job} /> : <NoResults job={job} />;
}
