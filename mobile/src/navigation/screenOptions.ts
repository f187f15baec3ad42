import type { StackNavigationOptions } from '@react-navigation/stack';

export const STACK_SCREEN_OPTIONS: StackNavigationOptions = {
  headerShown: false,
  cardStyle: { flex: 1 },
};

export const SLIDE_UP_SCREEN_OPTIONS: StackNavigationOptions = {
  animation: 'slide_from_bottom',
  gestureEnabled: false,
};
