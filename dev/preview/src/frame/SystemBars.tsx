import { AppText } from '@wayfinch/mobile/src/components/AppText';
import { Icon } from '@wayfinch/mobile/src/components/Icon';
import { applyOpacity, colors, radii, spacing } from '@wayfinch/mobile/src/config/theme';
import { StyleSheet, View } from 'react-native';
import type { EdgeInsets } from 'react-native-safe-area-context';

/** A picture of the phone's status bar and home bar. */
export function SystemBars({ insets }: { insets: EdgeInsets }) {
  const hasHomeBar = insets.bottom > 0;
  const iconSize = hasHomeBar ? 17 : 13;

  return (
    <>
      <View
        aria-hidden
        style={[styles.statusBar, hasHomeBar && styles.tallStatusBar, { height: insets.top }]}
      >
        <AppText variant={hasHomeBar ? 'button' : 'overline'} style={styles.time}>
          9:41
        </AppText>
        <Icon name="cellular" size={iconSize} />
        <Icon name="wifi" size={iconSize} />
        <Icon name="battery-full" size={iconSize + 6} />
      </View>
      {hasHomeBar && <View style={styles.homeBar} />}
    </>
  );
}

const styles = StyleSheet.create({
  statusBar: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 3,
    paddingHorizontal: spacing.lg,
    pointerEvents: 'none',
    mixBlendMode: 'difference',
  },
  tallStatusBar: { paddingTop: 6, paddingLeft: 40, paddingRight: 28 },
  time: { flex: 1 },
  homeBar: {
    position: 'absolute',
    bottom: spacing.sm,
    alignSelf: 'center',
    width: 134,
    height: 5,
    borderRadius: radii.round,
    backgroundColor: applyOpacity(colors.text, 0.5),
    pointerEvents: 'none',
  },
});
