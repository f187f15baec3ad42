import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../components/AppText';
import { colors, motion, radii, shadows, spacing } from '../../config/theme';

export const CARD_PICTURE_SIZE = 64;

/** With large text, the content scrolls instead of covering the screen. */
const MAX_SCREEN_HEIGHT_RATIO = 0.62;

interface FloatingCardProps {
  /** Read by screen readers. */
  label: string;
  picture: ReactNode;
  overline: string;
  title: string;
  closeButton?: ReactNode;
  /** One row below a divider. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The white card at the bottom edge of the screen. */
export function FloatingCard({
  label,
  picture,
  overline,
  title,
  closeButton,
  footer,
  children,
}: FloatingCardProps) {
  const marginBottom = Math.max(useSafeAreaInsets().bottom, spacing.md);
  const maxHeight = useSafeAreaFrame().height * MAX_SCREEN_HEIGHT_RATIO;

  return (
    <Animated.View
      role="region"
      aria-label={label}
      entering={FadeInDown.duration(motion.fadeDurationMs)}
      style={[styles.card, { marginBottom, maxHeight }]}
    >
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <View style={styles.header}>
          {picture}
          <View accessible role="heading" style={styles.titles}>
            <AppText variant="caption" color={colors.cardTextMuted}>
              {/* The space separates the two texts in the name of the heading. */}
              {`${overline} `}
            </AppText>
            <AppText
              variant="heading"
              color={colors.cardText}
              numberOfLines={2}
              style={styles.title}
            >
              {title}
            </AppText>
          </View>
          {closeButton ? <View style={styles.closeButton}>{closeButton}</View> : null}
        </View>
        {children}
      </ScrollView>
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  card: {
    marginHorizontal: spacing.md,
    paddingBottom: spacing.xs,
    borderRadius: radii.sheet,
    backgroundColor: colors.card,
    boxShadow: shadows.overlay,
  },
  content: { gap: spacing.md, padding: 18, paddingBottom: 14 },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1 },
  title: { fontSize: 22 },
  closeButton: { alignSelf: 'flex-start', margin: -11 },
  footer: { marginHorizontal: 18, borderTopWidth: 1, borderTopColor: colors.cardBorder },
});
