import type {
  Book,
  BookDetail,
  BookFields,
  BookSummary,
  ContributorRole,
  LegalDocumentName,
  PostKind,
  ReportTarget,
  Shelf,
  ShelfEntry,
  UserSummary,
} from '@derkenar/contract';
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ScheduleFormParams } from '../services/reading/scheduleForm';
import type { CodeRequest } from '../services/session/signIn';

export type ReportParams = ReportTarget & {
  /** The reader whom the reporter is then offered to block. Omit one who is blocked already. */
  author?: Pick<UserSummary, 'id' | 'displayName'>;
};

export type TabParamList = {
  Feed: undefined;
  Library: undefined;
  Clubs: undefined;
  Messages: undefined;
};

/** The screens of a signed-in reader. */
export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Composer:
    | {
        bookId?: string;
        clubId?: string;
        postId?: string;
        outboxEntryId?: string;
        draftId?: string;
        /** What a new post starts as: by default a review with `bookId`, and otherwise text. */
        kind?: PostKind;
      }
    | undefined;
  PostDetail: { postId: string; commentId?: string; focusComposer?: boolean };
  PostLikes: { postId: string };
  SavedPosts: undefined;
  Drafts: undefined;
  ShareImage: { postId: string };
  BookDetail: { bookId: string };
  Contributor: { contributorId: string; role: ContributorRole };
  Publisher: { publisherId: string };
  /** With `shelf`, it starts by shelving each scanned book. */
  Scanner: { shelf?: Shelf } | undefined;
  SuggestBook: { query: string; pickerId?: string };
  SuggestEdit: { book: Book };
  ChangeEdition: { book: BookSummary };
  ShelfNote: { book: BookSummary; entry: ShelfEntry };
  ShelfImport: undefined;
  CorrectBook: {
    bookId: string;
    fields: Partial<BookFields>;
    suggestion?: { id: string; acceptsCover: boolean };
  };
  MergeDuplicate:
    | { kind: 'work' | 'edition'; book: BookDetail }
    | { kind: 'contributor' | 'publisher'; id: string; name: string; editionCount: number };
  SplitWork: { bookId: string; workId: string };
  MyLibrary: { shelf?: Shelf } | undefined;
  UserShelves: { userId: string; shelf?: Shelf };
  Profile: { handle: string };
  EditProfile: undefined;
  FollowList: { userId: string; list: 'followers' | 'following' };
  FollowRequests: undefined;
  ReaderSearch: undefined;
  Notifications: undefined;
  ClubHome: { clubId: string; inviteToken?: string };
  ClubInvite: { token: string };
  ClubForm: { clubId?: string } | undefined;
  ClubSettings: { clubId: string };
  ClubMembers: { clubId: string; state?: 'active' | 'requested' | 'removed' };
  ClubInviteLinks: { clubId: string };
  ClubReading: { clubId: string };
  ScheduleForm: ScheduleFormParams;
  Nominations: { clubId: string };
  ClubPolls: { clubId: string };
  PollForm: { clubId: string; books?: BookSummary[] };
  PastClubBooks: { clubId: string };
  Statistics: undefined;
  ReadingHistory: { book: BookSummary };
  Conversation: { conversationId: string; messageId?: string };
  NewConversation: undefined;
  Event: { eventId: string };
  EventForm: { clubId: string; eventId?: string; isDuplicate?: boolean };
  Events: { clubId?: string } | undefined;
  Meeting: { eventId: string };
  Settings: undefined;
  NotificationSettings: undefined;
  PrivacySettings: undefined;
  BlockedReaders: undefined;
  MutedReaders: undefined;
  Devices: undefined;
  Report: ReportParams;
  Moderation: undefined;
  AccountStatus: undefined;
  CommunityRules: undefined;
  LegalDocument: { name: LegalDocumentName };
  DeleteAccount: undefined;
};

/** The screens before the reader has a session and a profile. */
export type AuthStackParamList = {
  Welcome: undefined;
  SignInCode: CodeRequest;
  ProfileSetup: undefined;
  CommunityRules: undefined;
  LegalDocument: { name: LegalDocumentName };
  DeleteAccount: undefined;
};

export type RootStackScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

export type TabScreenProps<Name extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  RootStackScreenProps<'Tabs'>
>;

export type AuthStackScreenProps<Name extends keyof AuthStackParamList> = NativeStackScreenProps<
  AuthStackParamList,
  Name
>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation's way to type useNavigation
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging
    interface RootParamList extends RootStackParamList {}
  }
}
