import { useTranslation } from 'react-i18next';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { colors } from '../../config/theme';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useRootNavigation } from '../../navigation/routes';

export function CommunitySettingsSection() {
  const { t } = useTranslation('moderation');
  const navigation = useRootNavigation();
  const { hostStatus, isModerator } = useCurrentUser();
  const hasApplied = hostStatus !== 'none';

  return (
    <ListGroup title={t('settingsSection')}>
      <ListRow
        icon="shield-checkmark"
        iconColor={colors.accent}
        title={hasApplied ? t('host.title') : t('host.intro.title')}
        value={hasApplied ? t(`host.status.${hostStatus}.tag`) : undefined}
        onPress={() => navigation.navigate('HostApplication')}
      />
      <ListRow
        icon="ban"
        iconColor={colors.pink}
        title={t('blocked.title')}
        onPress={() => navigation.navigate('BlockedUsers')}
      />
      {isModerator && (
        <ListRow
          icon="flag"
          iconColor={colors.warning}
          title={t('review.title')}
          subtitle={t('review.subtitle')}
          onPress={() => navigation.navigate('Moderation')}
        />
      )}
    </ListGroup>
  );
}
