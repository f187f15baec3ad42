import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, spacing } from '../../config/theme';

/** The search field and the chips. */
const TOP_BAR_HEIGHT = 104;
export const DRAWER_COLLAPSED_HEIGHT = 66;
/** The buttons that float above the drawer, with their margin. */
export const CONTROLS_HEIGHT = spacing.md + sizes.button;
const DRAWER_MAX_DEFAULT_HEIGHT = 250;
const DRAWER_DEFAULT_WINDOW_RATIO = 0.29;

export function useExploreLayout() {
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const topBarBottom = insets.top + TOP_BAR_HEIGHT;
  const drawerHeight = Math.round(
    Math.min(DRAWER_MAX_DEFAULT_HEIGHT, height * DRAWER_DEFAULT_WINDOW_RATIO),
  );
  // Includes the map controls, which must not cover the map provider's logo.
  const mapPadding = { top: topBarBottom, bottom: drawerHeight + CONTROLS_HEIGHT };

  return { topBarBottom, drawerHeight, mapPadding };
}
