import { colors, spacing } from '@wayfinch/mobile/src/config/theme';
import { useMemo, type PropsWithChildren } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { SidePanel } from './SidePanel';
import { SystemBars } from './SystemBars';

const PHONE_WIDTH = 390;
const PHONE_HEIGHT = 844;
const MIN_WINDOW_WIDTH_FOR_PANEL = 800;
const MIN_HEIGHT_FOR_HOME_BAR = 700;
const HOME_BAR_INSETS = { top: 50, right: 0, bottom: 30, left: 0 };
const SMALL_PHONE_INSETS = { top: 24, right: 0, bottom: 0, left: 0 };

const phoneCss = `
  :root { color-scheme: dark; -webkit-font-smoothing: antialiased; }
  /* A browser scrolls an overflow: hidden box to a focused input, which would displace a sheet. */
  #phone, #phone [role='dialog'] > div { overflow: clip !important; }
  /* A phone detaches an inactive tab. A browser would still paint it and focus its controls. */
  #phone [style*='z-index: -1'] > [aria-hidden='true'] { visibility: hidden; }
  /* A covered screen keeps its size, as on a phone. A height of 0 would collapse a drawer. */
  #phone [style*='display: none']:has(> [aria-hidden='true']) {
    display: flex !important;
    visibility: hidden;
    content-visibility: hidden;
  }
  #phone * { scrollbar-width: none; }
  [data-testid='drag-handle'] { touch-action: none; cursor: grab; }
`;

/** Shows the app at phone size beside the side panel, or in the whole of a narrow window. */
export function PreviewFrame({ children }: PropsWithChildren) {
  const windowSize = useWindowDimensions();
  const isWide = windowSize.width >= MIN_WINDOW_WIDTH_FOR_PANEL;
  const width = isWide ? PHONE_WIDTH : windowSize.width;
  const height = isWide
    ? Math.min(PHONE_HEIGHT, windowSize.height - spacing.xxxl)
    : windowSize.height;
  const frame = useMemo(() => ({ x: 0, y: 0, width, height }), [width, height]);
  const insets = height >= MIN_HEIGHT_FOR_HOME_BAR ? HOME_BAR_INSETS : SMALL_PHONE_INSETS;

  return (
    <View style={styles.page}>
      <style>{phoneCss}</style>
      <View id="phone" style={[styles.phone, isWide && styles.bezel, { width, height }]}>
        <SafeAreaFrameContext value={frame}>
          <SafeAreaInsetsContext value={insets}>{children}</SafeAreaInsetsContext>
        </SafeAreaFrameContext>
        <SystemBars insets={insets} />
      </View>
      {isWide && <SidePanel maxHeight={height} />}
    </View>
  );
}

const styles = StyleSheet.create({
  page: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 48,
    backgroundColor: '#08090C',
  },
  phone: { backgroundColor: colors.background },
  bezel: { borderRadius: 36, boxShadow: `0 0 0 8px ${colors.raised}` },
});
