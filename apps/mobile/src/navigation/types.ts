import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

/** Every `date` parameter is a local date, YYYY-MM-DD. */
export type TabParamList = {
  Feed: undefined;
  Log: { date?: string } | undefined;
  Reports: undefined;
  Profile: undefined;
};

export type RootStackParamList = {
  Welcome: undefined;
  CodeEntry: { email: string };
  ProfileSetup: undefined;

  Tabs: NavigatorScreenParams<TabParamList> | undefined;

  Analyzing: { mealId: string };
  ReviewMeal: { mealId: string };
  MealDetail: { mealId: string };
  GutRecord: { recordId?: string; date?: string } | undefined;

  ComposePost: { mealId: string };
  PostDetail: { postId: string };
  UserProfile: { userId: string };
  FollowList: { userId: string; kind: 'followers' | 'following' };
  EditProfile: undefined;
  Search: undefined;
  Notifications: undefined;

  Paywall: undefined;
  Settings: undefined;
  BlockedUsers: undefined;
  DeleteAccount: undefined;
  LegalDocument: { document: 'terms' | 'privacy' | 'disclaimer' };
  Sources: undefined;
  ModerationQueue: undefined;
};

export type RootStackScreenProps<RouteName extends keyof RootStackParamList> =
  NativeStackScreenProps<RootStackParamList, RouteName>;

export type TabScreenProps<RouteName extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, RouteName>,
  RootStackScreenProps<keyof RootStackParamList>
>;
