import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { useRuntime } from '../../runtime/RuntimeContext';

export function SessionUnreadableScreen() {
  const { t } = useTranslation(['common', 'errors']);
  const { restoreSession } = useRuntime().sessionStore.getState();

  return (
    <Screen isScrollable>
      <EmptyState
        illustration="lock"
        title={t('errorTitle')}
        message={t('errors:sessionUnreadable')}
      >
        <Button label={t('retry')} onPress={() => void restoreSession()} />
      </EmptyState>
    </Screen>
  );
}
