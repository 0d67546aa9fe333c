import {
  ActivityDetailScreen,
  DuplicatesScreen,
  EditActivityScreen,
  NewActivityScreen,
  PostActivityScreen,
} from '@/features/activities';
import { ExerciseHistoryScreen } from '@/features/analysis';
import { PaywallScreen } from '@/features/billing';
import { DietScreen, ProgrammeScreen, TrainingScreen } from '@/features/builders';
import { CalendarFeedsScreen, FixturesScreen } from '@/features/calendars';
import { ChatsScreen, ThreadScreen } from '@/features/chat';
import { ClubPageScreen, ClubScreen, ClubsScreen, EditClubScreen, NewClubScreen } from '@/features/clubs';
import { ClientScreen, CoachProfileScreen, CoachScreen } from '@/features/coach';
import {
  EditEventScreen,
  EventDatesScreen,
  EventPlayersScreen,
  EventScreen,
  MailedReplyScreen,
  MyEventsScreen,
  NewEventScreen,
  RegisterScreen,
  RepliesScreen,
  SharedEventScreen,
} from '@/features/events';
import { EditPostScreen, NewPostScreen, PostScreen } from '@/features/feed';
import { GearScreen } from '@/features/gear';
import { ImportResultsScreen, ImportScreen } from '@/features/imports';
import {
  CheckoutScreen,
  EditListingScreen,
  ListingScreen,
  NewListingScreen,
  SavedScreen,
  ShopScreen,
} from '@/features/market';
import { ModerationScreen } from '@/features/moderation';
import { CheckInsScreen, CoachInviteScreen, NewCheckInScreen } from '@/features/my-coach';
import { InboxScreen } from '@/features/notifications';
import { OnboardingScreen } from '@/features/onboarding';
import { OrderScreen, PurchasesScreen, SalesScreen } from '@/features/orders';
import {
  FindPeopleScreen,
  FollowersScreen,
  FollowingScreen,
  FollowRequestsScreen,
  LikersScreen,
} from '@/features/people';
import { EditSessionScreen, NewSessionScreen, SessionScreen } from '@/features/plan';
import { PersonScreen } from '@/features/profile';
import { FinishRecordingScreen, RecordScreen } from '@/features/recording';
import { RosterImportScreen } from '@/features/roster-import';
import {
  AboutScreen,
  BlockedScreen,
  ChangePasswordScreen,
  DevicesScreen,
  EditProfileScreen,
  NotificationSettingsScreen,
  OutboxScreen,
  PreferencesScreen,
  SettingsScreen,
  TrainingSettingsScreen,
  TwoStepScreen,
  YourDataScreen,
} from '@/features/settings';
import { DemandScreen, EditWishScreen, NewWishScreen, WishesScreen } from '@/features/wishes';
import { CorrectSetsScreen, FinishWorkoutScreen, WorkoutScreen } from '@/features/workouts';
import { ENTRANCE } from './entrance';
import { NotFoundScreen } from './not-found';
import type { Screens } from './stages';
import { Tabs } from './tabs';

export const SCREENS: Screens = {
  ...ENTRANCE,
  Onboarding: { for: 'newcomer', title: 'Welcome', component: OnboardingScreen },
  Tabs: { for: 'member', title: 'Map', component: Tabs },
  NewEvent: { for: 'member', title: 'Create event', component: NewEventScreen },
  Event: { for: 'member', title: 'Event', component: EventScreen },
  EditEvent: { for: 'member', title: 'Edit event', component: EditEventScreen },
  EventPlayers: { for: 'member', title: 'Players', component: EventPlayersScreen },
  EventDates: { for: 'member', title: 'Dates', component: EventDatesScreen },
  MyEvents: { for: 'member', title: 'My events', component: MyEventsScreen },
  Inbox: { for: 'member', title: 'Inbox', component: InboxScreen },
  Person: { for: 'member', title: 'Profile', component: PersonScreen },
  Settings: { for: 'member', title: 'Settings', component: SettingsScreen },
  EditProfile: { for: 'member', title: 'Edit profile', component: EditProfileScreen },
  ChangePassword: { for: 'member', title: 'Password', component: ChangePasswordScreen },
  TwoStep: { for: 'member', title: 'Two-step sign-in', component: TwoStepScreen },
  Devices: { for: 'member', title: 'Devices', component: DevicesScreen },
  Blocked: { for: 'member', title: 'Blocked people', component: BlockedScreen },
  YourData: { for: 'member', title: 'Your data', component: YourDataScreen },
  About: { for: 'member', title: 'About', component: AboutScreen },
  FindPeople: { for: 'member', title: 'Find people', component: FindPeopleScreen },
  Followers: { for: 'member', title: 'Followers', component: FollowersScreen },
  Following: { for: 'member', title: 'Following', component: FollowingScreen },
  FollowRequests: { for: 'member', title: 'Follow requests', component: FollowRequestsScreen },
  NewPost: { for: 'member', title: 'New post', component: NewPostScreen },
  Post: { for: 'member', title: 'Post', component: PostScreen },
  EditPost: { for: 'member', title: 'Edit post', component: EditPostScreen },
  Likers: { for: 'member', title: 'Likes', component: LikersScreen },
  Chats: { for: 'member', title: 'Chats', component: ChatsScreen },
  Thread: { for: 'member', title: 'Chat', component: ThreadScreen },
  Moderation: { for: 'member', title: 'Moderation', component: ModerationScreen },
  Preferences: { for: 'member', title: 'Privacy and display', component: PreferencesScreen },
  NotificationSettings: { for: 'member', title: 'Notifications', component: NotificationSettingsScreen },
  Outbox: { for: 'member', title: 'Waiting to send', component: OutboxScreen },
  NewActivity: { for: 'member', title: 'Add activity', component: NewActivityScreen },
  Duplicates: { for: 'member', title: 'Recorded twice', component: DuplicatesScreen },
  ActivityDetail: { for: 'member', title: 'Activity', component: ActivityDetailScreen },
  EditActivity: { for: 'member', title: 'Edit activity', component: EditActivityScreen },
  PostActivity: { for: 'member', title: 'Shared activity', component: PostActivityScreen },
  Import: { for: 'member', title: 'Import activities', component: ImportScreen },
  ImportResults: { for: 'member', title: 'Import results', component: ImportResultsScreen },
  Record: { for: 'member', title: 'Record', component: RecordScreen },
  FinishRecording: { for: 'member', title: 'Save recording', component: FinishRecordingScreen },
  Gear: { for: 'member', title: 'Gear', component: GearScreen },
  NewSession: { for: 'member', title: 'Schedule a session', component: NewSessionScreen },
  Session: { for: 'member', title: 'Session', component: SessionScreen },
  EditSession: { for: 'member', title: 'Edit session', component: EditSessionScreen },
  TrainingSettings: { for: 'member', title: 'Health and training', component: TrainingSettingsScreen },
  Paywall: { for: 'member', title: 'Plans', component: PaywallScreen },
  Workout: { for: 'member', title: 'Workout', component: WorkoutScreen },
  FinishWorkout: { for: 'member', title: 'Save workout', component: FinishWorkoutScreen },
  CorrectSets: { for: 'member', title: 'Correct sets', component: CorrectSetsScreen },
  ExerciseHistory: { for: 'member', title: 'Exercise', component: ExerciseHistoryScreen },
  CoachInvite: { for: 'member', title: 'Invite', component: CoachInviteScreen },
  CheckIns: { for: 'member', title: 'Check-ins', component: CheckInsScreen },
  NewCheckIn: { for: 'member', title: 'Check in', component: NewCheckInScreen },
  Coach: { for: 'member', title: 'Coach dashboard', component: CoachScreen },
  Client: { for: 'member', title: 'Client', component: ClientScreen },
  CoachProfile: { for: 'member', title: 'Coach profile', component: CoachProfileScreen },
  NewTraining: { for: 'member', title: 'New training', component: TrainingScreen },
  NewProgramme: { for: 'member', title: 'New programme', component: ProgrammeScreen },
  Diet: { for: 'member', title: 'Diet', component: DietScreen },
  EditTraining: { for: 'member', title: 'Edit training', component: TrainingScreen },
  EditProgramme: { for: 'member', title: 'Edit programme', component: ProgrammeScreen },
  RosterImport: { for: 'member', title: 'Import roster', component: RosterImportScreen },
  CalendarFeeds: { for: 'member', title: 'Calendar feeds', component: CalendarFeedsScreen },
  Fixtures: { for: 'member', title: 'Import fixtures', component: FixturesScreen },
  Clubs: { for: 'member', title: 'Clubs', component: ClubsScreen },
  NewClub: { for: 'member', title: 'Create a club', component: NewClubScreen },
  Club: { for: 'member', title: 'Club', component: ClubScreen },
  EditClub: { for: 'member', title: 'Edit club', component: EditClubScreen },
  ClubPage: { for: 'anyone', title: 'Club', component: ClubPageScreen },
  Replies: { for: 'member', title: 'Replies', component: RepliesScreen },
  Register: { for: 'member', title: 'Register', component: RegisterScreen },
  MailedReply: { for: 'anyone', title: 'Reply', component: MailedReplyScreen },
  Listing: { for: 'member', title: 'Listing', component: ListingScreen },
  NewListing: { for: 'member', title: 'Create listing', component: NewListingScreen },
  EditListing: { for: 'member', title: 'Edit listing', component: EditListingScreen },
  Checkout: { for: 'member', title: 'Buy', component: CheckoutScreen },
  Saved: { for: 'member', title: 'Saved', component: SavedScreen },
  Shop: { for: 'member', title: 'Shop', component: ShopScreen },
  Order: { for: 'member', title: 'Order', component: OrderScreen },
  Purchases: { for: 'member', title: 'Purchases', component: PurchasesScreen },
  Sales: { for: 'member', title: 'Sales', component: SalesScreen },
  Wishes: { for: 'member', title: 'Wishes', component: WishesScreen },
  NewWish: { for: 'member', title: 'Make a wish', component: NewWishScreen },
  EditWish: { for: 'member', title: 'Your wish', component: EditWishScreen },
  Demand: { for: 'member', title: 'Wished for nearby', component: DemandScreen },
  SharedEvent: { for: 'anyone', title: 'Invitation', component: SharedEventScreen },
  NotFound: { for: 'anyone', title: 'Not found', component: NotFoundScreen },
};
