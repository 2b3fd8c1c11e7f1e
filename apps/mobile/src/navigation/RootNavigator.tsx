import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { RecordSheet } from '@/components/record/RecordSheet';
import { ComposePostScreen } from '@/screens/compose-post/ComposePostScreen';
import { GutRecordScreen } from '@/screens/journal/GutRecordScreen';
import { MealDetailScreen } from '@/screens/journal/MealDetailScreen';
import { LegalDocumentScreen } from '@/screens/legal/LegalDocumentScreen';
import { AnalyzingScreen } from '@/screens/meal/AnalyzingScreen';
import { ReviewMealScreen } from '@/screens/meal/ReviewMealScreen';
import { ModerationQueueScreen } from '@/screens/moderation/ModerationQueueScreen';
import { NotificationsScreen } from '@/screens/notifications/NotificationsScreen';
import { PaywallScreen } from '@/screens/paywall/PaywallScreen';
import { BlockedUsersScreen } from '@/screens/people/BlockedUsersScreen';
import { EditProfileScreen } from '@/screens/people/EditProfileScreen';
import { FollowListScreen } from '@/screens/people/FollowListScreen';
import { UserProfileScreen } from '@/screens/people/UserProfileScreen';
import { PostDetailScreen } from '@/screens/post-detail/PostDetailScreen';
import { SearchScreen } from '@/screens/search/SearchScreen';
import { DeleteAccountScreen } from '@/screens/settings/DeleteAccountScreen';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';
import { CodeEntryScreen } from '@/screens/sign-in/CodeEntryScreen';
import { ProfileSetupScreen } from '@/screens/sign-in/ProfileSetupScreen';
import { WelcomeScreen } from '@/screens/sign-in/WelcomeScreen';
import { SourcesScreen } from '@/screens/sources/SourcesScreen';
import { type Session, useSessionStore } from '@/state/sessionStore';

import { SignedInEffects } from './SignedInEffects';
import { TabNavigator } from './TabNavigator';
import type { RootStackParamList } from './types';
import { useNavigationTheme } from './useNavigationTheme';

const Stack = createNativeStackNavigator<RootStackParamList>();

function getAccountStatus(session: Session | null) {
  if (!session) {
    return 'signedOut';
  }
  return session.user.isSetupComplete ? 'signedIn' : 'setupRequired';
}

export function RootNavigator() {
  const accountStatus = useSessionStore((state) => getAccountStatus(state.session));
  const isModerator = useSessionStore((state) => state.session?.user.role === 'moderator');
  const theme = useNavigationTheme();

  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {accountStatus === 'signedOut' && (
          <>
            <Stack.Screen name="Welcome" component={WelcomeScreen} />
            <Stack.Screen name="CodeEntry" component={CodeEntryScreen} />
          </>
        )}
        {accountStatus === 'setupRequired' && (
          <Stack.Screen name="ProfileSetup" component={ProfileSetupScreen} />
        )}
        {accountStatus === 'signedIn' && (
          <>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            <Stack.Screen name="Analyzing" component={AnalyzingScreen} />
            <Stack.Screen name="ReviewMeal" component={ReviewMealScreen} />
            <Stack.Screen name="MealDetail" component={MealDetailScreen} />
            <Stack.Screen name="GutRecord" component={GutRecordScreen} />
            <Stack.Screen name="UserProfile" component={UserProfileScreen} />
            <Stack.Screen name="FollowList" component={FollowListScreen} />
            <Stack.Screen name="EditProfile" component={EditProfileScreen} />
            <Stack.Screen name="Search" component={SearchScreen} />
            <Stack.Screen name="Notifications" component={NotificationsScreen} />
            <Stack.Screen name="BlockedUsers" component={BlockedUsersScreen} />
            <Stack.Screen name="ComposePost" component={ComposePostScreen} />
            <Stack.Screen name="PostDetail" component={PostDetailScreen} />
            <Stack.Screen name="Sources" component={SourcesScreen} />
            <Stack.Screen
              name="Paywall"
              component={PaywallScreen}
              options={{ animation: 'slide_from_bottom' }}
            />
            <Stack.Screen name="Settings" component={SettingsScreen} />
            <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
            {isModerator && (
              <Stack.Screen name="ModerationQueue" component={ModerationQueueScreen} />
            )}
          </>
        )}
        <Stack.Screen name="LegalDocument" component={LegalDocumentScreen} />
      </Stack.Navigator>
      {accountStatus === 'signedIn' && <SignedInEffects />}
      {/* Not inside Tabs: a screen that another covers is detached and cannot present a modal. */}
      {accountStatus === 'signedIn' && <RecordSheet />}
    </NavigationContainer>
  );
}
