import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { colors } from '../../config/theme';
import { useSignOutConfirmation } from '../../hooks/useSignOutConfirmation';
import { useRootNavigation } from '../../navigation/routes';

export function AccountSection() {
  const { t } = useTranslation('settings');
  const navigation = useRootNavigation();
  const { requestSignOut, confirmSheetProps } = useSignOutConfirmation();

  return (
    <>
      <ListGroup title={t('account.title')}>
        <ListRow
          title={t('account.signOut')}
          icon="log-out"
          iconColor={colors.textSecondary}
          hasChevron={false}
          onPress={requestSignOut}
        />
        <ListRow
          title={t('deletion.action')}
          icon="trash"
          isDestructive
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </ListGroup>
      <ConfirmSheet {...confirmSheetProps} />
    </>
  );
}
