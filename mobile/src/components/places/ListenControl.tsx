import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { colors, radii, spacing } from '../../config/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { useGuidePlayback } from '../../hooks/useGuidePlayback';
import { useRuntime } from '../../runtime/RuntimeContext';
import type { AudioGuide } from '../../stores/speech.store';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { FieldError } from '../FieldError';
import { Icon } from '../Icon';
import { Illustration } from '../Illustration';
import { ProgressBar } from '../ProgressBar';

const SPOKEN_CHARACTERS_PER_MINUTE = 900;

/** Plays and pauses one audio guide. Leaving the screen pauses it. */
export function ListenControl({ text, language }: AudioGuide) {
  const { t } = useTranslation('place', { keyPrefix: 'listen' });
  const { formatMinutes } = useFormatters();
  const { speechStore } = useRuntime();
  const progress = useStore(speechStore, ({ playback }) => playback?.progress ?? 0);
  const { status, action, togglePlayback } = useGuidePlayback({ text, language });

  useFocusEffect(
    useCallback(
      () => () => {
        const { playback, pausePlayback } = speechStore.getState();
        if (playback?.text === text) pausePlayback();
      },
      [speechStore, text],
    ),
  );

  return (
    <View style={styles.container}>
      <Card isPadded={false} aria-label={t(action)} onPress={togglePlayback} style={styles.pill}>
        <View style={styles.circle}>
          <Icon name={action === 'pause' ? 'pause' : 'play'} color={colors.cardText} />
        </View>
        <View style={styles.texts}>
          <AppText variant="rowTitle">{t(action)}</AppText>
          {action === 'play' ? (
            <AppText variant="caption" color={colors.textMuted}>
              {t('duration', {
                duration: formatMinutes(text.length / SPOKEN_CHARACTERS_PER_MINUTE),
              })}
            </AppText>
          ) : (
            <ProgressBar label={t('progress')} progress={progress} style={styles.progress} />
          )}
        </View>
        <Illustration name="headphones" size={32} />
      </Card>
      {status === 'failed' && <FieldError message={t('failed')} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: 10,
    paddingRight: spacing.lg,
    borderRadius: radii.round,
  },
  circle: {
    width: 46,
    height: 46,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.card,
  },
  texts: { flex: 1 },
  progress: { marginVertical: 6 },
});
