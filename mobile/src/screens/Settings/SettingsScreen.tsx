import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/Avatar';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useSignOutConfirmation } from '../../hooks/useSignOutConfirmation';

export function SettingsScreen() {
  const { t } = useTranslation('settings');
  const user = useCurrentUser();
  const { requestSignOut, confirmSheetProps } = useSignOutConfirmation();

  return (
    <Screen isScrollable header={<ScreenHeader title={t('title')} />}>
      <ListGroup>
        <ListRow
          title={user.displayName}
          subtitle={user.email}
          leading={<Avatar user={user} size={44} />}
        />
        <ListRow title={t('signOut')} icon="log-out" isDestructive onPress={requestSignOut} />
      </ListGroup>
      <ConfirmSheet {...confirmSheetProps} />
    </Screen>
  );
}
