import { createStackNavigator } from '@react-navigation/stack';
import { AssistantScreen } from '../screens/Assistant/AssistantScreen';
import { ItineraryMapScreen } from '../screens/Assistant/ItineraryMapScreen';
import { ThreadHistoryScreen } from '../screens/Assistant/ThreadHistoryScreen';
import { TripInterestsScreen } from '../screens/Assistant/TripInterestsScreen';
import { PostComposerScreen } from '../screens/Community/PostComposerScreen';
import { PostDetailScreen } from '../screens/Community/PostDetailScreen';
import { PostPhotosScreen } from '../screens/Community/PostPhotosScreen';
import { ProfileScreen } from '../screens/Community/ProfileScreen';
import { DestinationScreen } from '../screens/Destination/DestinationScreen';
import { FolderScreen } from '../screens/Folder/FolderScreen';
import { JoinFolderScreen } from '../screens/Folder/JoinFolderScreen';
import { HostApplicationScreen } from '../screens/Host/HostApplicationScreen';
import { HostFormScreen } from '../screens/Host/HostFormScreen';
import { BlockedUsersScreen } from '../screens/Moderation/BlockedUsersScreen';
import { ModerationScreen } from '../screens/Moderation/ModerationScreen';
import { ImportJobScreen } from '../screens/Import/ImportJobScreen';
import { ImportScreen } from '../screens/Import/ImportScreen';
import { LeaderboardScreen } from '../screens/Leaderboard/LeaderboardScreen';
import { BadgesScreen } from '../screens/Passport/BadgesScreen';
import { PlaceDetailScreen } from '../screens/Place/PlaceDetailScreen';
import { PlaceMapScreen } from '../screens/Place/PlaceMapScreen';
import { PlanDetailScreen } from '../screens/PlanDetail/PlanDetailScreen';
import { RouteScreen } from '../screens/Route/RouteScreen';
import { CreditsScreen } from '../screens/Settings/CreditsScreen';
import { DeleteAccountScreen } from '../screens/Settings/DeleteAccountScreen';
import { EditProfileScreen } from '../screens/Settings/EditProfileScreen';
import { SettingsScreen } from '../screens/Settings/SettingsScreen';
import { GuideCardLayout } from '../screens/Trip/GuideCardLayout';
import { TripScreen } from '../screens/Trip/TripScreen';
import type { RootParamList } from './routes';
import { TabNavigator } from './TabNavigator';
import { useScreenOptions } from './useScreenOptions';

const Stack = createStackNavigator<RootParamList>();

export function SignedInNavigator() {
  const { stackOptions, slideUpOptions } = useScreenOptions();

  return (
    <Stack.Navigator
      screenOptions={stackOptions}
      layout={({ state, children }) => (
        <GuideCardLayout focusedRouteName={state.routes[state.index]?.name}>
          {children}
        </GuideCardLayout>
      )}
    >
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="Assistant" component={AssistantScreen} options={slideUpOptions} />
      <Stack.Screen name="ThreadHistory" component={ThreadHistoryScreen} />
      <Stack.Screen name="TripInterests" component={TripInterestsScreen} />
      <Stack.Screen name="ItineraryMap" component={ItineraryMapScreen} options={slideUpOptions} />
      <Stack.Screen name="Import" component={ImportScreen} />
      <Stack.Screen name="ImportJob" component={ImportJobScreen} />
      <Stack.Screen name="PlaceDetail" component={PlaceDetailScreen} />
      <Stack.Screen name="PlaceMap" component={PlaceMapScreen} />
      <Stack.Screen name="Destination" component={DestinationScreen} />
      <Stack.Screen name="PlanDetail" component={PlanDetailScreen} />
      <Stack.Screen name="Route" component={RouteScreen} />
      <Stack.Screen name="Trip" component={TripScreen} options={slideUpOptions} />
      <Stack.Screen name="Folder" component={FolderScreen} />
      <Stack.Screen name="JoinFolder" component={JoinFolderScreen} />
      <Stack.Screen name="HostApplication" component={HostApplicationScreen} />
      <Stack.Screen name="HostForm" component={HostFormScreen} />
      <Stack.Screen name="BlockedUsers" component={BlockedUsersScreen} />
      <Stack.Screen name="Moderation" component={ModerationScreen} />
      <Stack.Screen name="Badges" component={BadgesScreen} />
      <Stack.Screen name="Leaderboard" component={LeaderboardScreen} />
      <Stack.Screen name="PostDetail" component={PostDetailScreen} />
      <Stack.Screen name="PostPhotos" component={PostPhotosScreen} options={slideUpOptions} />
      <Stack.Screen name="PostComposer" component={PostComposerScreen} options={slideUpOptions} />
      <Stack.Screen name="Profile" component={ProfileScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="EditProfile" component={EditProfileScreen} />
      <Stack.Screen name="Credits" component={CreditsScreen} />
      <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
    </Stack.Navigator>
  );
}
