import type * as Navigation from '@react-navigation/native';
import { createContext, use, type ComponentProps } from 'react';

export type InitialRoutes = Navigation.InitialState['routes'];

export const InitialRoutesContext = createContext<InitialRoutes | undefined>(undefined);

/** Replaces `NavigationContainer` with one that starts on the routes of `InitialRoutesContext`. */
export function createNavigationMock(): object {
  const navigation = jest.requireActual<typeof Navigation>('@react-navigation/native');

  function NavigationContainer(props: ComponentProps<typeof navigation.NavigationContainer>) {
    const routes = use(InitialRoutesContext);
    return <navigation.NavigationContainer {...props} initialState={routes && { routes }} />;
  }

  return { ...navigation, NavigationContainer };
}
