import BottomSheet from '@gorhom/bottom-sheet';
import { useIsFocused } from '@react-navigation/native';
import { useMemo, type ReactNode, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';
import Animated, { interpolate, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { AppText } from '../../components/AppText';
import { SheetBackground, SheetHandle } from '../../components/SheetParts';
import { colors, motion, sizes, spacing } from '../../config/theme';
import { useHardwareBack } from '../../hooks/useHardwareBack';
import type { DrawerState } from './useDrawerIndex';
import { DRAWER_COLLAPSED_HEIGHT, useExploreLayout } from './useExploreLayout';

export const DRAWER_INDEX = { collapsed: 0, default: 1, expanded: 2 };

interface ExploreDrawerProps extends DrawerState {
  sheetRef: RefObject<BottomSheet | null>;
  title: string;
  detail?: string;
  /** Floats over the map, above the drawer's top edge. */
  controls: ReactNode;
  children: ReactNode;
}

export function ExploreDrawer({
  sheetRef,
  index,
  animatedPosition,
  handleIndexChange,
  title,
  detail,
  controls,
  children,
}: ExploreDrawerProps) {
  const { t } = useTranslation('explore');
  const { topBarBottom, drawerHeight } = useExploreLayout();
  const isScreenFocused = useIsFocused();
  const animatedIndex = useSharedValue(DRAWER_INDEX.default);
  const snapPoints = useMemo(() => [DRAWER_COLLAPSED_HEIGHT, drawerHeight, '100%'], [drawerHeight]);
  const isExpanded = index === DRAWER_INDEX.expanded;

  const controlsStyle = useAnimatedStyle(() => {
    const indexes = [DRAWER_INDEX.collapsed, DRAWER_INDEX.default];
    const offsets = [-DRAWER_COLLAPSED_HEIGHT, -drawerHeight];
    return {
      transform: [{ translateY: interpolate(animatedIndex.get(), indexes, offsets, 'clamp') }],
    };
  });

  function toggleDrawer() {
    sheetRef.current?.snapToIndex(isExpanded ? DRAWER_INDEX.default : index + 1);
  }

  useHardwareBack(toggleDrawer, isExpanded && isScreenFocused);

  return (
    <>
      <Animated.View style={[styles.controls, controlsStyle]}>{controls}</Animated.View>
      <BottomSheet
        ref={sheetRef}
        accessible={false}
        accessibilityRole="none"
        accessibilityLabel={null}
        index={DRAWER_INDEX.default}
        snapPoints={snapPoints}
        topInset={topBarBottom}
        animateOnMount={false}
        enableDynamicSizing={false}
        animatedIndex={animatedIndex}
        animatedPosition={animatedPosition}
        animationConfigs={motion.sheetSpring}
        backgroundComponent={SheetBackground}
        handleComponent={SheetHandle}
        onChange={handleIndexChange}
      >
        <Pressable
          role="button"
          aria-expanded={isExpanded}
          accessibilityHint={isExpanded ? t('drawer.collapse') : t('drawer.expand')}
          onPress={toggleDrawer}
          style={styles.header}
        >
          <AppText role="heading" variant="heading" numberOfLines={1} style={styles.title}>
            {title}
          </AppText>
          <AppText variant="caption" color={colors.textMuted}>
            {detail}
          </AppText>
        </Pressable>
        {children}
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({
  controls: {
    position: 'absolute',
    left: spacing.gutter,
    right: spacing.gutter,
    bottom: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  header: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingBottom: spacing.md,
  },
  title: { flex: 1 },
});
