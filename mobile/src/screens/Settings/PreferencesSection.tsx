import { languageSchema, unitsSchema, type Language } from '@wayfinch/common';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet } from '../../components/ActionSheet';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { colors } from '../../config/theme';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useRuntime } from '../../runtime/RuntimeContext';
import { formatLanguageName } from '../../utils/formatLanguageName';

/** A language is named in itself, so that its speakers find it in any other. */
function formatNativeName(language: Language): string {
  return formatLanguageName(language, language);
}

export function PreferencesSection() {
  const { t } = useTranslation('settings');
  const user = useCurrentUser();
  const { changeSettings } = useRuntime().sessionStore.getState();
  const [openSheet, setOpenSheet] = useState<'units' | 'language' | null>(null);

  return (
    <>
      <ListGroup title={t('preferences.title')}>
        <ListRow
          title={t('units.title')}
          value={t(`units.${user.units}.name`)}
          icon="speedometer"
          iconColor={colors.warning}
          onPress={() => setOpenSheet('units')}
        />
        <ListRow
          title={t('preferences.language')}
          value={formatNativeName(user.language)}
          icon="language"
          iconColor={colors.accent}
          onPress={() => setOpenSheet('language')}
        />
      </ListGroup>
      <ActionSheet
        isOpen={openSheet === 'units'}
        onClose={() => setOpenSheet(null)}
        title={t('units.title')}
        actions={unitsSchema.options.map((units) => ({
          label: t(`units.${units}.name`),
          subtitle: t(`units.${units}.detail`),
          isSelected: units === user.units,
          onPress: () => changeSettings({ units }),
        }))}
      />
      <ActionSheet
        isOpen={openSheet === 'language'}
        onClose={() => setOpenSheet(null)}
        title={t('preferences.language')}
        actions={languageSchema.options.map((language) => ({
          label: formatNativeName(language),
          isSelected: language === user.language,
          onPress: () => changeSettings({ language }),
        }))}
      />
    </>
  );
}
