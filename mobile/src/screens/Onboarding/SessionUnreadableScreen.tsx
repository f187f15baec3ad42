import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { useRuntime } from '../../runtime/RuntimeContext';

export function SessionUnreadableScreen() {
  const { t } = useTranslation(['common', 'errors']);
  const { restoreSession, expireSession } = useRuntime().sessionStore.getState();

  // The keychain is unreadable in a background start before the first unlock, and readable on resume.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') void restoreSession();
    });
    return () => subscription.remove();
  }, [restoreSession]);

  return (
    <Screen isScrollable>
      <EmptyState
        illustration="lock"
        title={t('errorTitle')}
        message={t('errors:sessionUnreadable')}
      >
        <Button label={t('retry')} onPress={() => void restoreSession()} />
        {/* Android's keystore can fail permanently, and Retry then never succeeds. */}
        <Button label={t('errors:signInAgain')} variant="secondary" onPress={expireSession} />
      </EmptyState>
    </Screen>
  );
}
