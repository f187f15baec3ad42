import { NavigationContainer } from '@react-navigation/native';
import { useStore } from 'zustand';
import { ModalHost } from '../components/ModalHost';
import { ToastHost } from '../components/ToastHost';
import { navigationTheme } from '../config/navigationTheme';
import { CurrentUserContext } from '../hooks/useCurrentUser';
import { FormattersProvider } from '../hooks/useFormatters';
import { useRuntime } from '../runtime/RuntimeContext';
import { AccountSetupGate } from '../screens/Onboarding/AccountSetupGate';
import { CelebrationHost } from '../screens/Passport/CelebrationHost';
import { SignedInNavigator } from './SignedInNavigator';
import { SignedOutNavigator } from './SignedOutNavigator';

export function RootNavigator() {
  const user = useStore(useRuntime().sessionStore, (state) => state.session?.user ?? null);

  return (
    // The key unmounts every screen and open sheet in the render in which the user changes.
    <CurrentUserContext key={user?.id} value={user}>
      <FormattersProvider units={user?.units ?? 'metric'}>
        <NavigationContainer theme={navigationTheme} documentTitle={{ enabled: false }}>
          <ModalHost overlay={<ToastHost />}>
            {user ? (
              <AccountSetupGate>
                <SignedInNavigator />
              </AccountSetupGate>
            ) : (
              <SignedOutNavigator />
            )}
          </ModalHost>
          {user && <CelebrationHost />}
        </NavigationContainer>
      </FormattersProvider>
    </CurrentUserContext>
  );
}
