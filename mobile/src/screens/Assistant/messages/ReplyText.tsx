import type { Reply } from '@wayfinch/common';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { NoticeBanner } from '../../../components/NoticeBanner';
import { colors, spacing } from '../../../config/theme';

export function ReplyText({ reply }: { reply: Reply }) {
  const { t } = useTranslation('assistant');
  if (reply.status === 'cancelled' || reply.status === 'failed') {
    return (
      <AppText variant="caption" color={colors.textMuted} style={styles.text}>
        {t(`reply.${reply.status}`)}
      </AppText>
    );
  }

  return (
    <View style={styles.container}>
      <AppText selectable style={styles.text}>
        {reply.text}
      </AppText>
      {reply.notices.map((notice) => (
        <NoticeBanner key={notice} message={notice} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm, marginBottom: spacing.xs },
  text: { paddingHorizontal: 2 },
});
