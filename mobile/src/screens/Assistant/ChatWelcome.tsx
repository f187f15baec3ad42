import type { Plan } from '@wayfinch/common';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Illustration } from '../../components/Illustration';
import { Mascot } from '../../components/Mascot';
import { colors, sizes, spacing } from '../../config/theme';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import { useChatContext } from './ChatContext';
import { QuotaNotice } from './messages/FailureCard';
import { useAssistantQuota } from './useAssistantQuota';

const TRIP_PROMPTS = [
  { key: 'museums', illustration: 'tram' },
  { key: 'temples', illustration: 'shrine' },
  { key: 'food', illustration: 'pizza' },
  { key: 'nearby', illustration: 'compass' },
] as const;

const PLAN_PROMPTS = [
  { key: 'lighterDay', illustration: 'cafe' },
  { key: 'moreFood', illustration: 'pizza' },
  { key: 'addDay', illustration: 'calendar' },
  { key: 'transport', illustration: 'tram' },
] as const;

/** `plan` is the plan that the chat was started from. */
export function ChatWelcome({ plan }: { plan: Plan | null }) {
  const { t } = useTranslation('assistant');
  const { canSend, sendText, openInterestsForm } = useChatContext();
  const isQuotaExhausted = useAssistantQuota()?.remaining === 0;
  const isShortScreen = useIsShortScreen();
  const hasStops = plan !== null && plan.stops.length > 0;

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    >
      <View style={styles.topSpacer} />
      {!isShortScreen && <Mascot size={80} hasGlow />}
      <AppText role="heading" variant="title" style={!isShortScreen && styles.title}>
        {hasStops ? t('welcome.planTitle') : t('welcome.title')}
      </AppText>
      <AppText color={colors.textSecondary} style={styles.message}>
        {hasStops ? t('welcome.planMessage', { title: plan.title }) : t('welcome.message')}
      </AppText>
      {isQuotaExhausted ? (
        <QuotaNotice />
      ) : (
        <View style={styles.cards}>
          {(hasStops ? PLAN_PROMPTS : TRIP_PROMPTS).map(({ key, illustration }) => (
            <Card
              key={key}
              isDisabled={!canSend}
              hasHaptics
              onPress={() => sendText(t(`welcome.prompts.${key}`))}
              style={styles.promptCard}
            >
              <Illustration name={illustration} size={40} />
              <AppText variant="bodyStrong">{t(`welcome.prompts.${key}`)}</AppText>
            </Card>
          ))}
          <Card isDisabled={!canSend} onPress={openInterestsForm} style={styles.interestsCard}>
            <Icon name="options-outline" size={22} color={colors.link} />
            <AppText variant="bodyStrong" style={styles.interestsLabel}>
              {t('interestsForm.title')}
            </AppText>
            <Icon name="chevron-forward" size={18} color={colors.textMuted} />
          </Card>
        </View>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.xl, paddingVertical: spacing.md },
  topSpacer: { flexGrow: 1, maxHeight: 38 },
  title: { marginTop: spacing.xl },
  message: { marginTop: spacing.sm, marginBottom: spacing.xxl },
  cards: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  promptCard: { flexGrow: 1, flexBasis: '40%', gap: spacing.sm, padding: 14 },
  interestsCard: {
    width: '100%',
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: 13,
  },
  interestsLabel: { flex: 1 },
});
