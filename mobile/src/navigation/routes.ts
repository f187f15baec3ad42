import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type { StackNavigationProp, StackScreenProps } from '@react-navigation/stack';
import type { ImportRequest } from '../services/import.api';
import type {
  HostApplication,
  Itinerary,
  NewThread,
  Place,
  PostPhoto,
  Reply,
} from '@wayfinch/common';

export type TabParamList = {
  /** Moves the map to `place` or to the destination. */
  Explore: { place?: Place; destinationId?: string } | undefined;
  Plans: undefined;
  Passport: undefined;
  Community: undefined;
};

export type RootParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Assistant:
    { threadId?: string; isNewThread?: boolean; planId?: string; draftText?: string } | undefined;
  ThreadHistory: { currentThreadId: string };
  TripInterests: { thread: NewThread };
  ItineraryMap: {
    threadId: string;
    targetPlanId: string | null;
    reply: Reply & { itinerary: Itinerary };
    dayNumber: number;
  };
  /** `place` renders with no request: offline, and for a private place. */
  PlaceDetail: { placeId: string; place?: Place };
  PlaceMap: { place: Place };
  Destination: { destinationId: string };
  /** `sharedRequest` comes from another app, and starts at once. */
  Import: { sharedRequest: ImportRequest } | undefined;
  ImportJob: { jobId: string };
  PlanDetail: { planId: string; initialDayNumber?: number | null };
  Route: { planId: string; dayNumber: number | null; shouldOptimize?: boolean };
  Trip: undefined;
  Folder: { folderId: string };
  JoinFolder: { inviteCode: string };
  HostApplication: undefined;
  HostForm: { application: HostApplication | null };
  BlockedUsers: undefined;
  Moderation: undefined;
  Badges: undefined;
  Leaderboard: undefined;
  PostDetail: { postId: string; opensAtComments?: boolean };
  PostPhotos: { photos: PostPhoto[]; initialIndex: number };
  PostComposer: undefined;
  Profile: { userId: string };
  Settings: undefined;
  EditProfile: undefined;
  Credits: undefined;
  DeleteAccount: undefined;
};

export type RootScreenProps<Name extends keyof RootParamList> = StackScreenProps<
  RootParamList,
  Name
>;

export function useRootNavigation(): StackNavigationProp<RootParamList> {
  return useNavigation<StackNavigationProp<RootParamList>>();
}
