import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/Avatar';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useShowErrorToast } from '../../hooks/useShowErrorToast';
import { useRuntime } from '../../runtime/RuntimeContext';

export function SettingsScreen() {
  const { t } = useTranslation('settings');
  const { sessionStore } = useRuntime();
  const user = useCurrentUser();
  const showErrorToast = useShowErrorToast();
  const signOut = () => void sessionStore.getState().signOut().catch(showErrorToast);

  return (
    <Screen isScrollable header={<ScreenHeader title={t('title')} />}>
      <ListGroup>
        <ListRow
          title={user.displayName}
          subtitle={user.email}
          leading={<Avatar user={user} size={44} />}
        />
        <ListRow title={t('signOut')} icon="log-out" isDestructive onPress={signOut} />
      </ListGroup>
    </Screen>
  );
}
