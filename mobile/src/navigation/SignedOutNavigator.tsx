import { createStackNavigator } from '@react-navigation/stack';
import { useStore } from 'zustand';
import { useRuntime } from '../runtime/RuntimeContext';
import { CodeScreen } from '../screens/Onboarding/CodeScreen';
import { EmailScreen } from '../screens/Onboarding/EmailScreen';
import { WelcomeScreen } from '../screens/Onboarding/WelcomeScreen';
import { STACK_SCREEN_OPTIONS } from './screenOptions';
import type { SignedOutParamList } from './signedOutRoutes';

const Stack = createStackNavigator<SignedOutParamList>();

export function SignedOutNavigator() {
  const isSessionExpired = useStore(useRuntime().sessionStore, (state) => state.isExpired);

  return (
    <Stack.Navigator
      initialRouteName={isSessionExpired ? 'Email' : 'Welcome'}
      screenOptions={STACK_SCREEN_OPTIONS}
    >
      <Stack.Screen name="Welcome" component={WelcomeScreen} />
      <Stack.Screen name="Email" component={EmailScreen} />
      <Stack.Screen name="Code" component={CodeScreen} />
    </Stack.Navigator>
  );
}
