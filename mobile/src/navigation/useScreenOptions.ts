import type { StackNavigationOptions } from '@react-navigation/stack';
import { useReducedMotion } from 'react-native-reanimated';

type ScreenOptions = Record<'stackOptions' | 'slideUpOptions', StackNavigationOptions>;

const INSTANT_TRANSITION = { animation: 'timing', config: { duration: 0 } } as const;
// `animation: 'none'` would also give a covered screen `display: none`, resetting its native views.
const REDUCED_MOTION_OPTIONS: StackNavigationOptions = {
  transitionSpec: { open: INSTANT_TRANSITION, close: INSTANT_TRANSITION },
};

export function useScreenOptions(): ScreenOptions {
  const motionOptions = useReducedMotion() ? REDUCED_MOTION_OPTIONS : {};

  return {
    stackOptions: { headerShown: false, cardStyle: { flex: 1 }, ...motionOptions },
    slideUpOptions: { animation: 'slide_from_bottom', gestureEnabled: false },
  };
}
