import { spokenLanguageSchema, type SpokenLanguage } from '@wayfinch/common';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { FieldError } from '../../components/FieldError';
import { colors, spacing } from '../../config/theme';
import { formatLanguageName } from '../../utils/formatLanguageName';

interface LanguageFieldProps {
  value: SpokenLanguage[];
  error: string | null;
  onChange: (languages: SpokenLanguage[]) => void;
}

const FEATURED_LANGUAGES: SpokenLanguage[] = ['en', 'es', 'pt', 'fr', 'de', 'it', 'ja', 'zh'];

export function LanguageField({ value, error, onChange }: LanguageFieldProps) {
  const { t, i18n } = useTranslation('moderation');
  const [isExpanded, setIsExpanded] = useState(false);
  const getLabel = (language: SpokenLanguage) => formatLanguageName(language, i18n.language);
  const additionalLanguages = (isExpanded ? spokenLanguageSchema.options : value)
    .filter((language) => !FEATURED_LANGUAGES.includes(language))
    .sort((first, second) => getLabel(first).localeCompare(getLabel(second), i18n.language));

  function toggleLanguage(language: SpokenLanguage) {
    const otherLanguages = value.filter((selectedLanguage) => selectedLanguage !== language);
    onChange(value.includes(language) ? otherLanguages : [...value, language]);
  }

  return (
    <View style={styles.field}>
      <AppText variant="captionStrong" color={colors.textSecondary}>
        {t('host.form.languages.label')}
      </AppText>
      {error ? <FieldError message={error} /> : null}
      <ChipRow isWrapping>
        {[...FEATURED_LANGUAGES, ...additionalLanguages].map((language) => (
          <Chip
            key={language}
            role="checkbox"
            label={getLabel(language)}
            isSelected={value.includes(language)}
            onPress={() => toggleLanguage(language)}
          />
        ))}
        {!isExpanded && (
          <Chip
            label={t('host.form.languages.more')}
            variant="suggestion"
            icon="add"
            onPress={() => setIsExpanded(true)}
          />
        )}
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
});
