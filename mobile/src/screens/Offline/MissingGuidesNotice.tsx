import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AiConsentSheet } from '../../components/AiConsentSheet';
import { AppText } from '../../components/AppText';
import { TextLink } from '../../components/TextLink';
import { colors, spacing } from '../../config/theme';
import { useAiConsent } from '../../hooks/useAiConsent';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useDownloadManager } from '../../hooks/useOfflineStore';

/** Says that `count` downloaded places have no description, and offers to request them again. */
export function MissingGuidesNotice({ count }: { count: number }) {
  const { t } = useTranslation('offline', { keyPrefix: 'missingGuides' });
  const { refreshDownloads } = useDownloadManager();
  const { runWithConsent, consentSheetProps } = useAiConsent();
  const isOnline = useIsOnline();

  return (
    <View style={styles.row}>
      <AppText variant="footnote" color={colors.textMuted} style={styles.text}>
        {t('notice', { count })}
      </AppText>
      {isOnline && (
        <TextLink label={t('action')} onPress={() => runWithConsent(refreshDownloads)} />
      )}
      <AiConsentSheet {...consentSheetProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg, marginTop: -spacing.sm },
  text: { flex: 1, paddingVertical: spacing.md },
});
