import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { TabBar } from '../components/TabBar';
import { CommunityScreen } from '../screens/Community/CommunityScreen';
import { ExploreScreen } from '../screens/Explore/ExploreScreen';
import { CollaborationHost } from '../screens/Folder/CollaborationHost';
import { ImportPill } from '../screens/Import/ImportPill';
import { useSharedContent } from '../screens/Import/useSharedContent';
import { PassportScreen } from '../screens/Passport/PassportScreen';
import { PlansScreen } from '../screens/Plans/PlansScreen';
import { RunningTripBar } from '../screens/Trip/RunningTripBar';
import type { TabParamList } from './routes';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator() {
  useSharedContent();

  return (
    <>
      <Tab.Navigator
        tabBar={(props) => (
          <>
            <ImportPill />
            <RunningTripBar />
            <TabBar {...props} />
          </>
        )}
        screenOptions={{ headerShown: false }}
      >
        <Tab.Screen name="Explore" component={ExploreScreen} />
        <Tab.Screen name="Plans" component={PlansScreen} />
        <Tab.Screen name="Community" component={CommunityScreen} />
        <Tab.Screen name="Passport" component={PassportScreen} />
      </Tab.Navigator>
      <CollaborationHost />
    </>
  );
}
