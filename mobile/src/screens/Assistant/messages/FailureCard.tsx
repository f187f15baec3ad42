import type { ErrorCode } from '@wayfinch/common';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { TintedIcon } from '../../../components/TintedIcon';
import { colors, spacing } from '../../../config/theme';
import { useChatContext } from '../ChatContext';

interface FailureCardProps {
  /** Null when the API did not answer. */
  errorCode: ErrorCode | null;
  /** The text that Retry sends. Without it there is no Retry. */
  retryText?: string;
}

function describeFailure(errorCode: ErrorCode | null) {
  switch (errorCode) {
    case null:
      return { key: 'network', icon: 'cloud-offline', offersInterestsForm: false } as const;
    case 'ASSISTANT_QUOTA_EXCEEDED':
      return { key: 'quota', icon: 'moon', offersInterestsForm: true } as const;
    case 'AI_TIMEOUT':
      return { key: 'timeout', icon: 'hourglass', offersInterestsForm: true } as const;
    default:
      return {
        key: 'other',
        icon: 'warning',
        offersInterestsForm: errorCode === 'AI_UNAVAILABLE',
      } as const;
  }
}

export function FailureCard({ errorCode, retryText }: FailureCardProps) {
  const { t } = useTranslation(['assistant', 'common', 'errors']);
  const { canSend, sendText, openInterestsForm } = useChatContext();
  const { key, icon, offersInterestsForm } = describeFailure(errorCode);

  return (
    <Card style={styles.card}>
      <View style={styles.summary}>
        <TintedIcon name={icon} color={colors.warning} />
        <View accessible role="alert" aria-live="polite" style={styles.texts}>
          <AppText variant="rowTitle">{t(`failure.${key}`)}</AppText>
          <AppText variant="caption" color={colors.textSecondary}>
            {t(`errors:${errorCode ?? 'network'}`)}
          </AppText>
        </View>
      </View>
      {retryText !== undefined && (
        <Button
          label={t('common:retry')}
          icon="refresh"
          variant="solid"
          size="medium"
          isDisabled={!canSend}
          onPress={() => sendText(retryText)}
        />
      )}
      {offersInterestsForm && (
        <>
          <Button
            label={t('interestsForm.title')}
            icon="options-outline"
            variant={retryText === undefined ? 'solid' : 'secondary'}
            size="medium"
            isDisabled={!canSend}
            onPress={openInterestsForm}
          />
          <AppText variant="footnote" color={colors.textMuted} align="center">
            {t('failure.interestsHint')}
          </AppText>
        </>
      )}
    </Card>
  );
}

export function QuotaNotice() {
  return <FailureCard errorCode="ASSISTANT_QUOTA_EXCEEDED" />;
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  summary: { flexDirection: 'row', gap: spacing.md, marginBottom: spacing.xs },
  texts: { flex: 1, gap: 2 },
});
