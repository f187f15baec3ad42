import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ConsentSheet, type ConsentSheetControlProps } from '../../components/ConsentSheet';
import { ListRow } from '../../components/ListRow';
import { TextLink } from '../../components/TextLink';
import { colors } from '../../config/theme';
import { useOpenWebPage } from '../../hooks/useOpenWebPage';

const RULES = [
  { key: 'public', icon: 'earth', iconColor: colors.link },
  { key: 'honest', icon: 'heart', iconColor: colors.pink },
  { key: 'moderated', icon: 'shield-checkmark', iconColor: colors.accent },
] as const;

export function TermsSheet(sheetProps: ConsentSheetControlProps) {
  const { t } = useTranslation('community', { keyPrefix: 'terms' });
  const { openLegalPage } = useOpenWebPage();

  return (
    <ConsentSheet
      {...sheetProps}
      consentField="hasAcceptedTerms"
      title={t('title')}
      message={t('message')}
      confirmLabel={t('accept')}
    >
      <View>
        {RULES.map(({ key, ...iconProps }) => (
          <ListRow
            key={key}
            title={t(`${key}.title`)}
            subtitle={t(`${key}.detail`)}
            {...iconProps}
          />
        ))}
        <TextLink
          role="link"
          label={t('read')}
          trailingIcon="open-outline"
          onPress={() => openLegalPage('terms')}
        />
      </View>
    </ConsentSheet>
  );
}
