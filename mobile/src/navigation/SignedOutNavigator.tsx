import { createStackNavigator } from '@react-navigation/stack';
import { useStore } from 'zustand';
import { useRuntime } from '../runtime/RuntimeContext';
import { CodeScreen } from '../screens/Onboarding/CodeScreen';
import { EmailScreen } from '../screens/Onboarding/EmailScreen';
import { WelcomeScreen } from '../screens/Onboarding/WelcomeScreen';
import type { SignedOutParamList } from './signedOutRoutes';
import { useScreenOptions } from './useScreenOptions';

const Stack = createStackNavigator<SignedOutParamList>();

export function SignedOutNavigator() {
  const { stackOptions } = useScreenOptions();
  const isSessionExpired = useStore(useRuntime().sessionStore, (state) => state.isExpired);

  return (
    <Stack.Navigator
      initialRouteName={isSessionExpired ? 'Email' : 'Welcome'}
      screenOptions={stackOptions}
    >
      <Stack.Screen name="Welcome" component={WelcomeScreen} />
      <Stack.Screen name="Email" component={EmailScreen} />
      <Stack.Screen name="Code" component={CodeScreen} />
    </Stack.Navigator>
  );
}
