import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { createContext, useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable, StyleSheet, View } from 'react-native';
import Animated, { FadeIn, FadeOut, SlideOutDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, motion, sizes, spacing } from '../config/theme';
import { useHardwareBack } from '../hooks/useHardwareBack';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { ModalPortal } from './ModalHost';
import { SheetBackground, SheetHandle } from './SheetParts';

export interface SheetControlProps {
  isOpen: boolean;
  onClose: () => void;
}

interface SheetProps extends SheetControlProps {
  title: string;
  subtitle?: string;
  /** Fills the screen instead of fitting the content, for results that change while typing. */
  isFullHeight?: boolean;
  /** Ignores the backdrop and the swipe, so that an accidental touch loses no typed text. */
  hasUnsavedInput?: boolean;
  /** Leaves vertical swipes on the content to a native control, such as a picker wheel. */
  hasVerticalGestures?: boolean;
  children: ReactNode;
}

const FULL_HEIGHT_SNAP_POINTS = ['100%'];

export const IsInsideSheetContext = createContext(false);

/**
 * A modal bottom sheet. `children` mount on each opening, in a portal that receives props one
 * render late: keep the state of a text input in a component inside the sheet.
 */
export function Sheet({ isOpen, ...sheetProps }: SheetProps) {
  // A keyboard that the screen opened would cover the sheet.
  useEffect(() => {
    if (isOpen) Keyboard.dismiss();
  }, [isOpen]);

  if (!isOpen) return null;

  return (
    <ModalPortal>
      <OpenSheet {...sheetProps} />
    </ModalPortal>
  );
}

function OpenSheet({
  onClose,
  title,
  subtitle,
  isFullHeight = false,
  hasUnsavedInput = false,
  hasVerticalGestures = false,
  children,
}: Omit<SheetProps, 'isOpen'>) {
  const { t } = useTranslation('common');
  const insets = useSafeAreaInsets();
  useHardwareBack(onClose);

  return (
    <>
      <Animated.View
        entering={FadeIn}
        exiting={FadeOut}
        style={[StyleSheet.absoluteFill, styles.backdrop]}
      >
        <Pressable
          aria-hidden
          tabIndex={-1}
          disabled={hasUnsavedInput}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
      </Animated.View>
      <Animated.View
        role="dialog"
        aria-modal
        accessibilityViewIsModal
        onAccessibilityEscape={onClose}
        aria-label={title}
        exiting={SlideOutDown}
        style={[StyleSheet.absoluteFill, styles.container]}
      >
        <BottomSheet
          accessible={false}
          accessibilityRole="none"
          accessibilityLabel={null}
          animationConfigs={motion.sheetSpring}
          backgroundComponent={SheetBackground}
          handleComponent={SheetHandle}
          enableDynamicSizing={!isFullHeight}
          snapPoints={isFullHeight ? FULL_HEIGHT_SNAP_POINTS : undefined}
          topInset={insets.top + spacing.sm}
          enablePanDownToClose={!hasUnsavedInput}
          enableContentPanningGesture={!hasVerticalGestures}
          enableBlurKeyboardOnGesture
          keyboardBlurBehavior="restore"
          onClose={onClose}
        >
          <BottomSheetScrollView keyboardShouldPersistTaps="handled">
            <View style={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}>
              <View style={styles.header}>
                <View style={styles.titles}>
                  <AppText role="heading" variant="heading" numberOfLines={3}>
                    {title}
                  </AppText>
                  {subtitle ? (
                    <AppText variant="caption" color={colors.textMuted}>
                      {subtitle}
                    </AppText>
                  ) : null}
                </View>
                <IconButton
                  icon="close"
                  label={t('close')}
                  size={sizes.chip}
                  onPress={onClose}
                  style={styles.closeButton}
                />
              </View>
              <IsInsideSheetContext value>{children}</IsInsideSheetContext>
            </View>
          </BottomSheetScrollView>
        </BottomSheet>
      </Animated.View>
    </>
  );
}

const styles = StyleSheet.create({
  backdrop: { backgroundColor: colors.backdrop },
  container: { pointerEvents: 'box-none' },
  content: { gap: spacing.md, paddingHorizontal: spacing.xl },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  titles: { flex: 1, gap: 2 },
  closeButton: { alignSelf: 'flex-start', marginRight: -spacing.xs },
});
