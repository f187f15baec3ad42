import type { ImportErrorCode, ImportJob } from '@wayfinch/common';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import type { IllustrationName } from '../../config/illustrations';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import { ImportLayout } from './ImportLayout';
import { AddPlaceButton } from './results/AddPlaceButton';
import { ScreenshotButton } from './ScreenshotButton';
import { SourceCard } from './SourceCard';
import { StartImportFeedback } from './StartImportFeedback';
import { useStartImport } from './useStartImport';

const OUTCOMES: Record<
  ImportErrorCode | 'empty',
  { illustration: IllustrationName; isRetryable: boolean }
> = {
  empty: { illustration: 'magnifier', isRetryable: false },
  POST_UNAVAILABLE: { illustration: 'lock', isRetryable: false },
  POST_BLOCKED: { illustration: 'shield', isRetryable: false },
  PLATFORM_UNREACHABLE: { illustration: 'cloud', isRetryable: true },
  TIMEOUT: { illustration: 'hourglass', isRetryable: true },
  ANALYSIS_FAILED: { illustration: 'rainCloud', isRetryable: true },
};

/** An import that failed or found no place. */
export function NoResults({ job }: { job: ImportJob }) {
  const { t } = useTranslation(['import', 'common']);
  const isShortScreen = useIsShortScreen();
  const starter = useStartImport();
  const [retryJobId] = useState(() => createUuid());
  const outcome = job.error ?? 'empty';
  const { illustration, isRetryable } = OUTCOMES[outcome];
  // A screenshot has no sourceText: it has been deleted, so it must be picked again.
  const retryText = isRetryable ? job.sourceText : null;

  return (
    <ImportLayout>
      <SourceCard job={job} />
      <StartImportFeedback starter={starter} />
      <EmptyState
        isCompact={isShortScreen}
        illustration={illustration}
        title={t(`outcome.${outcome}.title`)}
        message={t(`outcome.${outcome}.message`)}
      >
        {!job.error && <AddPlaceButton job={job} label={t('searchManually')} icon="search" />}
        {retryText !== null && (
          <Button
            label={t('common:retry')}
            icon="refresh"
            isLoading={starter.isSendingLink}
            onPress={() => starter.startImport({ id: retryJobId, text: retryText })}
          />
        )}
        <ScreenshotButton
          starter={starter}
          variant={job.error && !retryText ? 'primary' : 'secondary'}
        />
        {job.error && <AddPlaceButton job={job} label={t('searchManually')} variant="ghost" />}
      </EmptyState>
    </ImportLayout>
  );
}
