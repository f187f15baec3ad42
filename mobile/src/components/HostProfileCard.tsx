import type { HostProfile } from '@wayfinch/common';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../config/theme';
import { formatLanguageName } from '../utils/formatLanguageName';
import { AppText } from './AppText';
import { Card } from './Card';
import { Icon } from './Icon';
import { Tag } from './Tag';

export function HostProfileCard({ profile }: { profile: HostProfile }) {
  const { i18n } = useTranslation();

  return (
    <Card variant="light" style={styles.card}>
      <View style={styles.cityRow}>
        <Icon name="location" size={18} color={colors.cardLink} />
        <AppText variant="rowTitle" color={colors.cardText} style={styles.city}>
          {profile.city}
        </AppText>
      </View>
      <AppText color={colors.cardText}>{profile.bio}</AppText>
      <View style={styles.languages}>
        {profile.languages.map((language) => (
          <Tag
            key={language}
            tone="cardPrimary"
            label={formatLanguageName(language, i18n.language)}
          />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, borderRadius: radii.tile },
  cityRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  city: { flex: 1 },
  languages: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
