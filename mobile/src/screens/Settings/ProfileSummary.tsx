import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { GradientView } from '../../components/GradientView';
import { TintedIcon } from '../../components/TintedIcon';
import { colors, gradients, radii, spacing } from '../../config/theme';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useRootNavigation } from '../../navigation/routes';

export function ProfileSummary() {
  const { t } = useTranslation('settings');
  const navigation = useRootNavigation();
  const user = useCurrentUser();

  return (
    <Card
      aria-label={t('profile.edit')}
      onPress={() => navigation.navigate('EditProfile')}
      style={styles.card}
    >
      <GradientView gradient={gradients.passport} style={StyleSheet.absoluteFill} />
      <View style={styles.avatarRing}>
        <Avatar user={user} size={60} />
      </View>
      <View style={styles.texts}>
        <AppText variant="heading" numberOfLines={2}>
          {user.displayName}
        </AppText>
        <AppText variant="caption" color={colors.suggestionText} numberOfLines={1}>
          {user.email}
        </AppText>
      </View>
      <TintedIcon name="create" color={colors.text} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, borderWidth: 0 },
  avatarRing: { padding: 2, borderWidth: 2, borderRadius: radii.round, borderColor: colors.track },
  texts: { flex: 1, gap: 2 },
});
