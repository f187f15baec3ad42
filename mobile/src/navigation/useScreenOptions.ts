import type { StackNavigationOptions } from '@react-navigation/stack';
import { useReducedMotion } from 'react-native-reanimated';

type ScreenOptions = Record<'stackOptions' | 'slideUpOptions', StackNavigationOptions>;

export function useScreenOptions(): ScreenOptions {
  const isMotionReduced = useReducedMotion();

  return {
    stackOptions: {
      headerShown: false,
      cardStyle: { flex: 1 },
      animation: isMotionReduced ? 'none' : undefined,
    },
    slideUpOptions: {
      animation: isMotionReduced ? 'none' : 'slide_from_bottom',
      gestureEnabled: false,
    },
  };
}
