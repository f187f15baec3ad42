import { hasErrorCode } from '@wayfinch/common';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useRootNavigation } from '../../navigation/routes';

/** Replaces community content that is unavailable, needs a connection or failed to load. */
export function LoadFailure({ error, onRetry }: { error: unknown; onRetry: () => unknown }) {
  const { t } = useTranslation('community');
  const navigation = useRootNavigation();
  const isOnline = useIsOnline();

  if (hasErrorCode(error, 'NOT_FOUND')) {
    return (
      <EmptyState
        illustration="magnifier"
        title={t('unavailable.title')}
        message={t('unavailable.message')}
      >
        <Button
          label={t('unavailable.action')}
          variant="secondary"
          onPress={() => navigation.goBack()}
        />
      </EmptyState>
    );
  }
  if (isOnline) return <ErrorState error={error} onRetry={onRetry} />;
  return (
    <EmptyState
      illustration="rainCloud"
      title={t('offline.title')}
      message={t('offline.message')}
    />
  );
}
