import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { TabBar } from '../components/TabBar';
import { ExploreScreen } from '../screens/Explore/ExploreScreen';
import { CollaborationHost } from '../screens/Folder/CollaborationHost';
import { PlansScreen } from '../screens/Plans/PlansScreen';
import type { TabParamList } from './routes';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator() {
  return (
    <>
      <Tab.Navigator
        tabBar={(props) => <TabBar {...props} />}
        screenOptions={{ headerShown: false }}
      >
        <Tab.Screen name="Explore" component={ExploreScreen} />
        <Tab.Screen name="Plans" component={PlansScreen} />
      </Tab.Navigator>
      <CollaborationHost />
    </>
  );
}
