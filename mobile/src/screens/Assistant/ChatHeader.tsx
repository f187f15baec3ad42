import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { BackButton } from '../../components/BackButton';
import { IconButton } from '../../components/IconButton';
import { Mascot } from '../../components/Mascot';
import { colors, spacing } from '../../config/theme';
import { useRootNavigation } from '../../navigation/routes';
import { useAssistantQuota } from './useAssistantQuota';

export function ChatHeader({ threadId, title }: { threadId: string; title?: string | null }) {
  const { t } = useTranslation('assistant');
  const navigation = useRootNavigation();
  const quota = useAssistantQuota();

  return (
    <View style={styles.header}>
      <BackButton backIcon="chevron-down" />
      <Mascot size={36} />
      <View style={styles.titles}>
        <AppText role="heading" variant="rowTitle" numberOfLines={1}>
          {title ?? t('title')}
        </AppText>
        {quota && (
          <AppText
            variant="caption"
            color={quota.remaining > 0 ? colors.textMuted : colors.warning}
            numberOfLines={2}
          >
            {t('quota', { count: quota.remaining, limit: quota.limit })}
          </AppText>
        )}
      </View>
      <IconButton
        icon="time-outline"
        label={t('history.open')}
        onPress={() => navigation.navigate('ThreadHistory', { currentThreadId: threadId })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 9,
    paddingHorizontal: spacing.gutter,
    paddingTop: 6,
    paddingBottom: 9,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  titles: { flex: 1 },
});
