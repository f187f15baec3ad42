import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { colors } from '../config/theme';
import { ConsentSheet, type ConsentSheetControlProps } from './ConsentSheet';
import { ListRow } from './ListRow';

const DISCLOSURES = [
  { key: 'sent', icon: 'paper-plane', iconColor: colors.link },
  { key: 'notSent', icon: 'lock-closed', iconColor: colors.success },
  { key: 'accuracy', icon: 'alert-circle', iconColor: colors.warning },
] as const;

export function AiConsentSheet(sheetProps: ConsentSheetControlProps) {
  const { t } = useTranslation('assistant');

  return (
    <ConsentSheet
      {...sheetProps}
      consentField="hasAiConsent"
      title={t('consent.title')}
      message={t('consent.message')}
      confirmLabel={t('consent.allow')}
    >
      <View>
        {DISCLOSURES.map(({ key, ...iconProps }) => (
          <ListRow
            key={key}
            title={t(`consent.${key}.title`)}
            subtitle={t(`consent.${key}.detail`)}
            {...iconProps}
          />
        ))}
      </View>
    </ConsentSheet>
  );
}
