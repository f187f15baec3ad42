import { isImportActive, type ImportJob, type ImportSummary } from '@wayfinch/common';
import { useTranslation } from 'react-i18next';

export function useImportTexts() {
  const { t } = useTranslation('import');

  function getTitle({ title, platform }: ImportSummary): string {
    return title ?? t(`sourceName.${platform ?? 'screenshot'}`);
  }

  function describeStatus(job: ImportSummary): string {
    if (isImportActive(job)) return t(`stage.${job.stage ?? 'queued'}`);
    if (job.resultCount > 0) return t('results.found', { count: job.resultCount });
    return t(`outcome.${job.error ?? 'empty'}.status`);
  }

  /** Returns null when nothing was read. */
  function describeSources({ texts }: ImportJob): string | null {
    const nouns = texts.map(({ source }) => t(`source.noun.${source}`));
    const last = nouns.at(-1);
    if (!last) return null;
    return t('source.readFrom', {
      count: nouns.length,
      others: nouns.slice(0, -1).join(', '),
      last,
    });
  }

  return { getTitle, describeStatus, describeSources };
}
