import { StackActions, useNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useState, type ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { ConnectivityProvider } from '../components/network/ConnectivityProvider';
import { useAccountStatusSync } from '../hooks/account/useAccountStatus';
import { useCurrentUserSync } from '../hooks/auth/useCurrentUserSync';
import { useShelfPrefetch } from '../hooks/shelves/useShelfPrefetch';
import { AccountStatusScreen } from '../screens/account/AccountStatusScreen';
import { DeleteAccountScreen } from '../screens/account/DeleteAccountScreen';
import { BookDetailScreen } from '../screens/book/BookDetailScreen';
import { SuggestBookScreen } from '../screens/book/SuggestBookScreen';
import { SuggestEditScreen } from '../screens/book/SuggestEditScreen';
import { CorrectBookScreen } from '../screens/catalogModeration/CorrectBookScreen';
import { MergeDuplicateScreen } from '../screens/catalogModeration/MergeDuplicateScreen';
import { SplitWorkScreen } from '../screens/catalogModeration/SplitWorkScreen';
import { ClubFormScreen } from '../screens/clubs/ClubFormScreen';
import { ClubHomeScreen } from '../screens/clubs/ClubHomeScreen';
import { ClubInviteLinksScreen } from '../screens/clubs/ClubInviteLinksScreen';
import { ClubInviteScreen } from '../screens/clubs/ClubInviteScreen';
import { ClubMembersScreen } from '../screens/clubs/ClubMembersScreen';
import { ClubSettingsScreen } from '../screens/clubs/ClubSettingsScreen';
import { ComposerScreen } from '../screens/composer/ComposerScreen';
import { DraftsScreen } from '../screens/composer/DraftsScreen';
import { EventFormScreen } from '../screens/events/EventFormScreen';
import { EventScreen } from '../screens/events/EventScreen';
import { EventsScreen } from '../screens/events/EventsScreen';
import { ContributorScreen } from '../screens/library/ContributorScreen';
import { PublisherScreen } from '../screens/library/PublisherScreen';
import { ScannerScreen } from '../screens/library/ScannerScreen';
import { MeetingScreen } from '../screens/meeting/MeetingScreen';
import { ConversationScreen } from '../screens/messages/ConversationScreen';
import { NewConversationScreen } from '../screens/messages/NewConversationScreen';
import { ModerationScreen } from '../screens/moderation/ModerationScreen';
import { ReportScreen } from '../screens/moderation/ReportScreen';
import { NotificationSettingsScreen } from '../screens/notifications/NotificationSettingsScreen';
import { NotificationsScreen } from '../screens/notifications/NotificationsScreen';
import { BlockedReadersScreen } from '../screens/people/BlockedReadersScreen';
import { FollowListScreen } from '../screens/people/FollowListScreen';
import { FollowRequestsScreen } from '../screens/people/FollowRequestsScreen';
import { MutedReadersScreen } from '../screens/people/MutedReadersScreen';
import { PrivacySettingsScreen } from '../screens/people/PrivacySettingsScreen';
import { ReaderSearchScreen } from '../screens/people/ReaderSearchScreen';
import { PostDetailScreen } from '../screens/post/PostDetailScreen';
import { PostLikesScreen } from '../screens/post/PostLikesScreen';
import { SavedPostsScreen } from '../screens/post/SavedPostsScreen';
import { ShareImageScreen } from '../screens/post/ShareImageScreen';
import { EditProfileScreen } from '../screens/profile/EditProfileScreen';
import { ProfileScreen } from '../screens/profile/ProfileScreen';
import { ClubPollsScreen } from '../screens/reading/ClubPollsScreen';
import { ClubReadingScreen } from '../screens/reading/ClubReadingScreen';
import { NominationsScreen } from '../screens/reading/NominationsScreen';
import { PastClubBooksScreen } from '../screens/reading/PastClubBooksScreen';
import { PollFormScreen } from '../screens/reading/PollFormScreen';
import { ReadingHistoryScreen } from '../screens/reading/ReadingHistoryScreen';
import { ScheduleFormScreen } from '../screens/reading/ScheduleFormScreen';
import { StatisticsScreen } from '../screens/reading/StatisticsScreen';
import { CommunityRulesScreen } from '../screens/settings/CommunityRulesScreen';
import { DevicesScreen } from '../screens/settings/DevicesScreen';
import { LegalDocumentScreen } from '../screens/settings/LegalDocumentScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { ChangeEditionScreen } from '../screens/shelf/ChangeEditionScreen';
import { MyLibraryScreen } from '../screens/shelf/MyLibraryScreen';
import { ShelfImportScreen } from '../screens/shelf/ShelfImportScreen';
import { ShelfNoteScreen } from '../screens/shelf/ShelfNoteScreen';
import { UserShelvesScreen } from '../screens/shelf/UserShelvesScreen';
import type { LinkTarget } from '../services/deepLinks';
import { AppNavigationContainer } from './AppNavigationContainer';
import { TabNavigator } from './TabNavigator';
import type { RootStackParamList } from './types';

const Stack = createNativeStackNavigator<RootStackParamList>();

// A card that looks like a modal: iOS presents a native modal above the root's sheets and toasts.
const MODAL_OPTIONS = {
  animationDuration: 280,
  gestureEnabled: false,
} as const;

interface MainNavigatorProps {
  pendingLink: LinkTarget | null;
  onLinkOpened: () => void;
}

/** The screens of a signed-in reader. A deep link is pushed on top, so Back leads to the tabs. */
export function MainNavigator({ pendingLink, onLinkOpened }: MainNavigatorProps): ReactElement {
  const navigationRef = useNavigationContainerRef();
  const [isReady, setIsReady] = useState(false);
  const modalOptions = {
    ...MODAL_OPTIONS,
    animation: useReducedMotion() ? 'fade' : 'slide_from_bottom',
  } as const;
  useCurrentUserSync();
  useShelfPrefetch();
  useAccountStatusSync();

  useEffect(() => {
    if (!isReady || !pendingLink) return;
    navigationRef.dispatch(StackActions.push(pendingLink.name, pendingLink.params));
    onLinkOpened();
  }, [isReady, navigationRef, onLinkOpened, pendingLink]);

  return (
    <AppNavigationContainer navigationRef={navigationRef} onReady={() => setIsReady(true)}>
      <Stack.Navigator
        // From iOS 26 a swipe anywhere goes back, and would take over replying and rating by drag.
        screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }}
        layout={({ children }) => <ConnectivityProvider>{children}</ConnectivityProvider>}
      >
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="Composer" component={ComposerScreen} options={modalOptions} />
        <Stack.Screen name="PostDetail" component={PostDetailScreen} />
        <Stack.Screen name="PostLikes" component={PostLikesScreen} />
        <Stack.Screen name="SavedPosts" component={SavedPostsScreen} />
        <Stack.Screen name="Drafts" component={DraftsScreen} />
        <Stack.Screen name="ShareImage" component={ShareImageScreen} />
        <Stack.Screen name="BookDetail" component={BookDetailScreen} />
        <Stack.Screen name="Contributor" component={ContributorScreen} />
        <Stack.Screen name="Publisher" component={PublisherScreen} />
        <Stack.Screen name="Scanner" component={ScannerScreen} />
        <Stack.Screen name="SuggestBook" component={SuggestBookScreen} />
        <Stack.Screen name="SuggestEdit" component={SuggestEditScreen} />
        <Stack.Screen name="ChangeEdition" component={ChangeEditionScreen} />
        <Stack.Screen name="ShelfNote" component={ShelfNoteScreen} />
        <Stack.Screen name="ShelfImport" component={ShelfImportScreen} />
        <Stack.Screen name="CorrectBook" component={CorrectBookScreen} />
        <Stack.Screen name="MergeDuplicate" component={MergeDuplicateScreen} />
        <Stack.Screen name="SplitWork" component={SplitWorkScreen} />
        <Stack.Screen name="MyLibrary" component={MyLibraryScreen} />
        <Stack.Screen name="UserShelves" component={UserShelvesScreen} />
        <Stack.Screen name="Profile" component={ProfileScreen} />
        <Stack.Screen name="EditProfile" component={EditProfileScreen} />
        <Stack.Screen name="FollowList" component={FollowListScreen} />
        <Stack.Screen name="FollowRequests" component={FollowRequestsScreen} />
        <Stack.Screen name="ReaderSearch" component={ReaderSearchScreen} />
        <Stack.Screen name="Notifications" component={NotificationsScreen} />
        <Stack.Screen name="ClubHome" component={ClubHomeScreen} />
        <Stack.Screen name="ClubInvite" component={ClubInviteScreen} />
        <Stack.Screen name="ClubForm" component={ClubFormScreen} options={modalOptions} />
        <Stack.Screen name="ClubSettings" component={ClubSettingsScreen} />
        <Stack.Screen name="ClubMembers" component={ClubMembersScreen} />
        <Stack.Screen name="ClubInviteLinks" component={ClubInviteLinksScreen} />
        <Stack.Screen name="ClubPolls" component={ClubPollsScreen} />
        <Stack.Screen name="ClubReading" component={ClubReadingScreen} />
        <Stack.Screen name="Nominations" component={NominationsScreen} />
        <Stack.Screen name="PastClubBooks" component={PastClubBooksScreen} />
        <Stack.Screen name="PollForm" component={PollFormScreen} options={modalOptions} />
        <Stack.Screen name="ScheduleForm" component={ScheduleFormScreen} options={modalOptions} />
        <Stack.Screen name="ReadingHistory" component={ReadingHistoryScreen} />
        <Stack.Screen name="Statistics" component={StatisticsScreen} />
        <Stack.Screen name="Conversation" component={ConversationScreen} />
        <Stack.Screen name="NewConversation" component={NewConversationScreen} />
        <Stack.Screen name="Event" component={EventScreen} />
        <Stack.Screen name="EventForm" component={EventFormScreen} options={modalOptions} />
        <Stack.Screen name="Events" component={EventsScreen} />
        <Stack.Screen name="Meeting" component={MeetingScreen} options={modalOptions} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="NotificationSettings" component={NotificationSettingsScreen} />
        <Stack.Screen name="PrivacySettings" component={PrivacySettingsScreen} />
        <Stack.Screen name="BlockedReaders" component={BlockedReadersScreen} />
        <Stack.Screen name="MutedReaders" component={MutedReadersScreen} />
        <Stack.Screen name="Devices" component={DevicesScreen} />
        <Stack.Screen name="CommunityRules" component={CommunityRulesScreen} />
        <Stack.Screen name="LegalDocument" component={LegalDocumentScreen} />
        <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
        <Stack.Screen name="AccountStatus" component={AccountStatusScreen} />
        <Stack.Screen name="Report" component={ReportScreen} />
        <Stack.Screen name="Moderation" component={ModerationScreen} />
      </Stack.Navigator>
    </AppNavigationContainer>
  );
}
