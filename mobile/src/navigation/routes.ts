import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabRoutes = {
  Home: { isSuggestionOpen: boolean } | undefined;
  Rooms: undefined;
  Letters: undefined;
  Settings: undefined;
};

export type StackRoutes = {
  Welcome: undefined;
  SignIn: { email: string } | undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Progress: undefined;
  RoomDetail: { roomId: string };
  DescribeChore: { roomId: string } | undefined;
  /** Opens a stored plan, or starts a manual one in `roomId`. */
  PlanPreview: { planId: string } | { roomId: string; title?: string };
  StarterPlans: { roomId?: string };
  StarterPreview: { starterId: string; roomId: string };
  RegeneratePlan: { planId: string };
  Session: { sessionId: string };
  Letter: { letterId: string };
  AfterPhoto: { sessionId: string };
  Celebration: { sessionId: string };
  SessionDetail: { sessionId: string };
  /** `roomId` is the room in which the Paywall offers starter plans. */
  Paywall:
    | { reason: 'planLimit'; roomId?: string }
    | { reason: 'voice'; sessionId: string }
    | { reason: 'settings' };
};

export type StackScreenProps<Route extends keyof StackRoutes> = NativeStackScreenProps<
  StackRoutes,
  Route
>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation's typing mechanism
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging
    interface RootParamList extends StackRoutes {}
  }
}
