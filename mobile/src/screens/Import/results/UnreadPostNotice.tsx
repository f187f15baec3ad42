import type { ImportErrorCode } from '@wayfinch/common';
import { useTranslation } from 'react-i18next';
import { NoticeBanner } from '../../../components/NoticeBanner';
import { ScreenshotButton } from '../ScreenshotButton';
import { StartImportFeedback } from '../StartImportFeedback';
import { useStartImport } from '../useStartImport';

/** Shown above results that come only from the pasted text or from a manual search. */
export function UnreadPostNotice({ errorCode }: { errorCode: ImportErrorCode }) {
  const { t } = useTranslation('import');
  const starter = useStartImport();

  return (
    <>
      <NoticeBanner
        tone="warning"
        title={t(`outcome.${errorCode}.title`)}
        message={t(`outcome.${errorCode}.message`)}
      />
      <ScreenshotButton starter={starter} variant="secondary" />
      <StartImportFeedback starter={starter} />
    </>
  );
}
