import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, sizes, spacing } from '../../config/theme';
import { AppText } from '../AppText';
import { Screen } from '../Screen';
import { FloatingHeader } from '../ScreenHeader';

interface CoverScreenProps {
  overline: string;
  title: string;
  subtitle?: string | null;
  /** The content overlaps the lowest COVER_OVERLAP points. */
  renderCover: (height: number) => ReactNode;
  /** Keeps the status bar light over the cover. */
  isCoverDark?: boolean;
  headerActions?: ReactNode;
  footer: ReactNode;
  children: ReactNode;
}

export const COVER_OVERLAP = 26;
const MAX_COVER_HEIGHT = 300;
const COVER_WINDOW_RATIO = 0.355;
const HEADER_HEIGHT = sizes.touchTarget + spacing.md;

export function useCoverHeight(): number {
  return Math.min(MAX_COVER_HEIGHT, useWindowDimensions().height * COVER_WINDOW_RATIO);
}

/** A page that scrolls under a cover. Once the cover is gone, a bar shows the title. */
export function CoverScreen({
  overline,
  title,
  subtitle,
  renderCover,
  isCoverDark = false,
  headerActions,
  footer,
  children,
}: CoverScreenProps) {
  const coverHeight = useCoverHeight();
  const barHeight = useSafeAreaInsets().top + HEADER_HEIGHT;
  const isFocused = useIsFocused();
  const [isCoverVisible, setIsCoverVisible] = useState(true);

  const header = (
    <>
      {!isCoverVisible && (
        <Animated.View
          entering={FadeIn}
          exiting={FadeOut}
          style={[styles.bar, { height: barHeight }]}
        />
      )}
      <FloatingHeader backVariant="scrim" actions={headerActions}>
        {!isCoverVisible && (
          <AppText aria-hidden variant="rowTitle" numberOfLines={1}>
            {title}
          </AppText>
        )}
      </FloatingHeader>
    </>
  );

  return (
    <Screen isFullBleed header={header} footer={footer}>
      {isFocused && isCoverVisible && !isCoverDark && <StatusBar style="dark" />}
      <ScrollView
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) =>
          setIsCoverVisible(nativeEvent.contentOffset.y < coverHeight - COVER_OVERLAP - barHeight)
        }
      >
        {renderCover(coverHeight)}
        <View style={styles.panel}>
          <View style={styles.titles}>
            <AppText variant="overline" color={colors.warning} style={styles.overline}>
              {overline}
            </AppText>
            <AppText role="heading" variant="titleSmall">
              {title}
            </AppText>
            {subtitle ? <AppText color={colors.textMuted}>{subtitle}</AppText> : null}
          </View>
          {children}
        </View>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    left: 0,
    right: 0,
    zIndex: 1,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.surface,
  },
  panel: {
    gap: spacing.lg,
    marginTop: -COVER_OVERLAP,
    padding: spacing.xl,
    borderTopLeftRadius: radii.featureCard,
    borderTopRightRadius: radii.featureCard,
    backgroundColor: colors.background,
  },
  titles: { gap: 2 },
  overline: { textTransform: 'uppercase' },
});
