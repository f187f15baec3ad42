import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button, type ButtonProps } from '../../components/Button';
import { colors, spacing } from '../../config/theme';
import { useGuidePlayback } from '../../hooks/useGuidePlayback';
import type { AudioGuide } from '../../stores/speech.store';

interface CardButtonsProps {
  /** Null hides the Listen button. */
  audioGuide: AudioGuide | null;
  listenVariant: 'cardPrimary' | 'cardSecondary';
  action: ButtonProps;
}

/** Listen, and one more action beside it. */
export function CardButtons({ audioGuide, listenVariant, action }: CardButtonsProps) {
  const { t } = useTranslation('place', { keyPrefix: 'listen' });
  const { status, action: playbackAction, togglePlayback } = useGuidePlayback(audioGuide);

  return (
    <>
      <View style={styles.row}>
        {audioGuide && (
          <Button
            label={t(playbackAction)}
            icon={status === 'playing' ? 'pause' : 'play'}
            variant={listenVariant}
            onPress={togglePlayback}
            style={styles.button}
          />
        )}
        <Button {...action} style={styles.button} />
      </View>
      {status === 'failed' && (
        <AppText role="alert" variant="caption" color={colors.cardError}>
          {t('failed')}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
});
