import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, spacing } from '../config/theme';
import { AppText } from './AppText';
import { BackButton, type BackButtonProps } from './BackButton';

interface HeaderProps {
  title?: string;
  /** Buttons at the trailing edge. */
  actions?: ReactNode;
}

/** For the root of a tab. */
export function LargeTitleHeader({ title, actions }: HeaderProps) {
  return (
    <View style={[styles.header, styles.largeTitleHeader]}>
      <AppText
        role="heading"
        variant="title"
        numberOfLines={1}
        adjustsFontSizeToFit
        style={styles.title}
      >
        {title}
      </AppText>
      {actions}
    </View>
  );
}

/** A back button and a centered title. */
export function ScreenHeader({
  title,
  actions,
  ...backButtonProps
}: HeaderProps & BackButtonProps) {
  return (
    <View style={styles.header}>
      <View style={styles.side}>
        <BackButton {...backButtonProps} />
      </View>
      {title ? (
        <AppText role="heading" variant="rowTitle" numberOfLines={1} style={styles.centeredTitle}>
          {title}
        </AppText>
      ) : null}
      <View style={[styles.side, styles.trailingSide]}>{actions}</View>
    </View>
  );
}

interface FloatingHeaderProps extends BackButtonProps {
  actions?: ReactNode;
  /** Shown beside the back button. */
  children?: ReactNode;
}

/** Floats over the map or cover of a full-bleed screen. */
export function FloatingHeader({ actions, children, ...backButtonProps }: FloatingHeaderProps) {
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.header, styles.floatingHeader, { top: insets.top }]}>
      <BackButton {...backButtonProps} />
      <View style={styles.floatingContent}>{children}</View>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
  largeTitleHeader: {
    paddingLeft: spacing.xl,
    paddingTop: spacing.sm,
    paddingBottom: 14,
    minHeight: 66,
  },
  title: { flex: 1 },
  centeredTitle: { flexShrink: 1 },
  side: { flexGrow: 1, flexBasis: sizes.touchTarget, flexDirection: 'row', gap: spacing.sm },
  trailingSide: { justifyContent: 'flex-end' },
  floatingHeader: { position: 'absolute', left: 0, right: 0, zIndex: 1, pointerEvents: 'box-none' },
  floatingContent: { flex: 1, alignItems: 'flex-start', pointerEvents: 'box-none' },
});
