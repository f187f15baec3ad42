import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { colors, spacing } from '../../config/theme';
import { useRuntime } from '../../runtime/RuntimeContext';
import { splitSentences } from '../../utils/splitSentences';
import { AppText } from '../AppText';
import { TextLink } from '../TextLink';

const COLLAPSED_SENTENCE_COUNT = 2;

/** The start of a guide. "More" or playback expands it, and the spoken sentence is highlighted. */
export function GuideText({ text }: { text: string }) {
  const { t } = useTranslation('place', { keyPrefix: 'description' });
  const [isExpanded, setIsExpanded] = useState(false);
  const spokenIndex = useStore(useRuntime().speechStore, ({ playback }) =>
    playback?.text === text ? playback.sentenceIndex : null,
  );
  const sentences = splitSentences(text);
  if (spokenIndex !== null && !isExpanded) setIsExpanded(true);
  const visibleSentences = isExpanded ? sentences : sentences.slice(0, COLLAPSED_SENTENCE_COUNT);

  return (
    <View style={styles.container}>
      <AppText>
        {visibleSentences.map((sentence, index) => (
          <AppText key={index} color={index === spokenIndex ? colors.text : colors.textSecondary}>
            {`${sentence} `}
          </AppText>
        ))}
      </AppText>
      {visibleSentences.length < sentences.length ? (
        <TextLink label={t('more')} onPress={() => setIsExpanded(true)} style={styles.link} />
      ) : (
        <AppText variant="footnote" color={colors.textMuted}>
          {t('disclaimer')}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  link: { alignSelf: 'flex-start', marginTop: -spacing.lg, marginBottom: -spacing.md },
});
