import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { AppText } from '../../components/AppText';
import { BottomActionBar } from '../../components/BottomActionBar';
import { Button } from '../../components/Button';
import { IllustrationScene } from '../../components/IllustrationScene';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { colors, spacing } from '../../config/theme';
import { useRuntime } from '../../runtime/RuntimeContext';

const prompts = {
  foreground: {
    scene: { illustration: 'map', accents: ['castle', 'compass'] },
    benefits: [
      { name: 'nearby', icon: 'navigate', color: colors.accent },
      { name: 'guides', icon: 'headset', color: colors.pink },
      { name: 'stamps', icon: 'ribbon', color: colors.success },
    ],
  },
  background: {
    scene: { illustration: 'headphones', accents: ['church', 'bell'] },
    benefits: [
      { name: 'pocket', icon: 'notifications', color: colors.warning },
      { name: 'privacy', icon: 'shield-checkmark', color: colors.accent },
    ],
  },
} as const;

const ILLUSTRATION_TO_SCREEN_HEIGHT_RATIO = 0.16;

interface LocationPromptScreenProps {
  scope: keyof typeof prompts;
  /** Called after the system prompt, whatever the answer. */
  onAnswered: () => void;
  onSkip: () => void;
}

export function LocationPromptScreen({ scope, onAnswered, onSkip }: LocationPromptScreenProps) {
  const { t } = useTranslation(['onboarding', 'common']);
  const { adapters, locationStore } = useRuntime();
  const { height } = useSafeAreaFrame();
  const { scene, benefits } = prompts[scope];
  const permissionRequest = useMutation({
    mutationFn: locationStore.getState().requestPermission,
    onError: adapters.logError,
    onSettled: onAnswered,
  });

  return (
    <Screen
      isScrollable
      contentStyle={styles.content}
      footer={
        <BottomActionBar direction="column" style={styles.actions}>
          <Button
            label={t(`location.${scope}.submit`)}
            isLoading={permissionRequest.isPending}
            onPress={() => permissionRequest.mutate(scope)}
          />
          <Button label={t('common:notNow')} variant="ghost" size="medium" onPress={onSkip} />
        </BottomActionBar>
      }
    >
      <View style={styles.artwork}>
        <IllustrationScene {...scene} size={height * ILLUSTRATION_TO_SCREEN_HEIGHT_RATIO} />
      </View>
      <AppText role="heading" variant="title">
        {t(`location.${scope}.title`)}
      </AppText>
      <AppText color={colors.textSecondary}>{t(`location.${scope}.message`)}</AppText>
      <View>
        {benefits.map(({ name, icon, color }) => (
          <ListRow
            key={name}
            icon={icon}
            iconColor={color}
            title={t(`location.benefits.${name}`)}
          />
        ))}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, paddingHorizontal: spacing.xxl },
  artwork: { flexGrow: 1, justifyContent: 'center', paddingVertical: spacing.lg },
  actions: { paddingHorizontal: spacing.xxl, borderTopWidth: 0 },
});
