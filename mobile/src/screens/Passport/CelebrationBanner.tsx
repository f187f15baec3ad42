import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../components/AppText';
import { GradientView } from '../../components/GradientView';
import { IconButton } from '../../components/IconButton';
import { Illustration } from '../../components/Illustration';
import { ScalePressable } from '../../components/ScalePressable';
import { colors, gradients, motion, radii, shadows, spacing } from '../../config/theme';
import { useRootNavigation } from '../../navigation/routes';
import type { Celebration } from '../../stores/celebration.store';
import { playSuccessHaptic } from '../../utils/haptics';
import { badgeIllustrations } from './badgeIllustrations';
import { useBadgeTexts } from './useBadgeTexts';

const CELEBRATION_TIMEOUT_MS = 7000;

interface CelebrationBannerProps {
  celebration: Celebration;
  onDismiss: () => void;
}

export function CelebrationBanner({ celebration, onDismiss }: CelebrationBannerProps) {
  const { t } = useTranslation(['passport', 'common']);
  const navigation = useRootNavigation();
  const insets = useSafeAreaInsets();
  const { formatBadgeName } = useBadgeTexts();
  const { newLevel, newBadges } = celebration;
  const [firstBadge] = newBadges;
  const count = newBadges.length;
  const title = newLevel
    ? t('celebration.level', { level: newLevel })
    : t('celebration.badgeTitle', { count });
  const detail = firstBadge
    ? t('celebration.badges', { count, names: newBadges.map(formatBadgeName).join(', ') })
    : t('celebration.openPassport');

  useEffect(() => {
    playSuccessHaptic();
    AccessibilityInfo.announceForAccessibility(`${title} ${detail}`);
    const timer = setTimeout(onDismiss, CELEBRATION_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [title, detail, onDismiss]);

  function openPassport() {
    onDismiss();
    navigation.navigate('Tabs', { screen: 'Passport' }, { pop: true });
  }

  return (
    <Animated.View
      entering={FadeInUp.duration(motion.fadeDurationMs)}
      style={[styles.container, { top: insets.top + spacing.xs }]}
    >
      <GradientView gradient={gradients.passport} style={styles.banner}>
        <ScalePressable onPress={openPassport} style={styles.content}>
          <Illustration
            name={firstBadge ? badgeIllustrations[firstBadge.code] : 'trophy'}
            size={52}
          />
          <View style={styles.texts}>
            <AppText variant="subheading">{title}</AppText>
            <AppText variant="caption" color={colors.suggestionText} numberOfLines={3}>
              {detail}
            </AppText>
          </View>
        </ScalePressable>
        <IconButton icon="close" label={t('common:dismiss')} variant="ghost" onPress={onDismiss} />
      </GradientView>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    borderRadius: radii.featureCard,
    boxShadow: shadows.primaryGlow,
  },
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: spacing.sm,
    borderRadius: radii.featureCard,
  },
  content: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: 14 },
  texts: { flex: 1 },
});
