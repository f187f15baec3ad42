import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type { StackNavigationProp, StackScreenProps } from '@react-navigation/stack';

export type TabParamList = {
  Explore: { placeId?: string; destinationId?: string } | undefined;
  Plans: undefined;
};

export type RootParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Assistant: { threadId?: string; planId?: string; draftText?: string } | undefined;
  PlaceDetail: { placeId: string };
  Destination: { destinationId: string };
  PlanDetail: { planId: string };
  Route: { planId: string; dayNumber: number | null };
  Settings: undefined;
};

export type RootScreenProps<Name extends keyof RootParamList> = StackScreenProps<
  RootParamList,
  Name
>;

export function useRootNavigation(): StackNavigationProp<RootParamList> {
  return useNavigation<StackNavigationProp<RootParamList>>();
}
