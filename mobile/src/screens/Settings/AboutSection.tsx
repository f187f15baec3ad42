import { useTranslation } from 'react-i18next';
import { Icon } from '../../components/Icon';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { colors } from '../../config/theme';
import { useOpenWebPage } from '../../hooks/useOpenWebPage';
import { useRootNavigation } from '../../navigation/routes';

export function AboutSection() {
  const { t } = useTranslation('settings');
  const navigation = useRootNavigation();
  const { openLegalPage } = useOpenWebPage();
  const linkIcon = <Icon name="open-outline" size={18} color={colors.textMuted} />;

  return (
    <ListGroup title={t('about.title')}>
      <ListRow
        role="link"
        title={t('about.privacy')}
        icon="shield-checkmark"
        iconColor={colors.accent}
        trailing={linkIcon}
        onPress={() => openLegalPage('privacy')}
      />
      <ListRow
        role="link"
        title={t('about.terms')}
        icon="document-text"
        trailing={linkIcon}
        onPress={() => openLegalPage('terms')}
      />
      <ListRow
        title={t('credits.title')}
        icon="library"
        iconColor={colors.warning}
        onPress={() => navigation.navigate('Credits')}
      />
    </ListGroup>
  );
}
