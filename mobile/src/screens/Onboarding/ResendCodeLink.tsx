import { SIGN_IN_RESEND_INTERVAL_S } from '@wayfinch/common';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { TextLink } from '../../components/TextLink';
import { colors, sizes } from '../../config/theme';
import { useRuntime } from '../../runtime/RuntimeContext';

interface ResendCodeLinkProps {
  sentAt: Date;
  isSending: boolean;
  onPress: () => void;
}

const COUNTDOWN_INTERVAL_MS = 250;

export function ResendCodeLink({ sentAt, isSending, onPress }: ResendCodeLinkProps) {
  const { t } = useTranslation('onboarding');
  const { clock } = useRuntime().adapters;
  const [now, setNow] = useState(sentAt);
  const remainingS = SIGN_IN_RESEND_INTERVAL_S - Math.max(0, differenceInSeconds(now, sentAt));
  const isCountingDown = remainingS > 0;

  // Reads the clock instead of counting ticks, since timers pause while the mail app is open.
  useEffect(() => {
    if (!isCountingDown) return;
    const timer = setInterval(() => setNow(clock.now()), COUNTDOWN_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [clock, isCountingDown]);

  return (
    <View style={styles.container}>
      {isCountingDown ? (
        <AppText variant="caption" color={colors.textMuted} style={styles.countdown}>
          {t('code.resendCountdown', { time: `0:${String(remainingS).padStart(2, '0')}` })}
        </AppText>
      ) : (
        <TextLink label={t('code.resend')} isDisabled={isSending} onPress={onPress} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { minHeight: sizes.button, alignItems: 'center', justifyContent: 'center' },
  countdown: { fontVariant: ['tabular-nums'] },
});
