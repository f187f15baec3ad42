import { useTranslation } from 'react-i18next';
import { useErrorMessage } from '../hooks/useErrorMessage';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  /** Translated through `useErrorMessage`. */
  error: unknown;
  title?: string;
  isCompact?: boolean;
  onRetry: () => unknown;
}

export function ErrorState({ error, title, isCompact, onRetry }: ErrorStateProps) {
  const { t } = useTranslation('common');
  const getErrorMessage = useErrorMessage();

  return (
    <EmptyState
      illustration="rainCloud"
      title={title ?? t('errorTitle')}
      message={getErrorMessage(error)}
      isCompact={isCompact}
    >
      <Button label={t('retry')} icon="refresh" variant="secondary" onPress={onRetry} />
    </EmptyState>
  );
}
