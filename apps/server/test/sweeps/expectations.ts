/**
 * Who may call each route.
 * - `anyone`: no account is needed.
 * - `own`: any account, for its own data.
 * - `visible`: whoever may see the record that it names, which the blocked may not.
 * - `veiled`: the same, and the blocked are told that there is none.
 * - `unblockable`: the same, and a block makes no difference.
 * - `private`: only those whom the record concerns. Others are refused.
 * - `ignored`: the same, but others get an empty answer, and nothing changes.
 *
 * A `$` marks a route that asks for payment once the plan has expired.
 */
export const EXPECTED = {
  system: { anyone: 'health ready settings openApi iosLinks androidLinks' },
  auth: {
    anyone: 'signUp signIn appleNonce appleSignIn forgotPassword resetPassword verifyEmail',
    own: 'signOut changePassword sendVerification sessions endOtherSessions mailCode startSecondFactor enableSecondFactor renewRecoveryCodes disableSecondFactor enterCode',
    private: 'endSession',
  },
  people: { own: 'me saveProfile saveSettings blocked', visible: 'get', unblockable: 'block unblock' },
  follows: { own: 'requests', visible: 'follow unfollow followers following', ignored: 'approve remove' },
  search: { own: 'people suggestions' },
  billing: { anyone: 'appStoreNotice playNotice', own: 'subscriptions claim sandboxPurchase' },
  media: { anyone: 'upload download', own: 'startUpload' },
  places: { own: 'search locate saveVenue' },
  events: {
    anyone: 'shared sharedCard sharedPage',
    own: 'create mine openShared',
    visible: 'get join leave participants dates calendar shareLink',
    private: 'edit$ cancel revokeShareLink',
  },
  wishes: {
    own: 'create list games proposals demand',
    private: 'edit host gap fillGap$ stopFilling',
    ignored: 'delete pass',
  },
  map: { own: 'search eventsNear', unblockable: 'venue' },
  activities: { own: 'list create syncHealth csv deleteCopies', private: 'get edit delete keepBoth gpx' },
  imports: { own: 'file archive list', private: 'results' },
  analysis: {
    own: 'totals years summaries records weights saveWeight deleteWeight settings saveSettings addZone',
    ignored: 'removeZone',
  },
  goals: { own: 'list create', private: 'edit delete' },
  gear: { own: 'list create', private: 'edit delete' },
  plan: { own: 'list create', private: 'get edit delete complete reopen' },
  week: {
    own: 'get switches setSwitches latestReceipt dismissReceipts',
    private: 'receipt undo redo company link unlink',
  },
  library: {
    own: 'exercises addExercise importExercises trainings addTraining$',
    private: 'editExercise deleteExercise editTraining$ deleteTraining$',
  },
  workouts: { own: 'log import progress', private: 'get correct', ignored: 'history' },
  coaching: {
    own: 'invite$ inviteMany$ invites previewInvite redeem clients week leaveCoach saveProfile$ deleteProfile',
    veiled: 'profile',
    private: 'client editClient$ notes addNote$ editNote$ deleteNote$',
    ignored: 'revokeInvite endClient',
  },
  programmes: { own: 'list create$', private: 'edit$ delete$ assign$' },
  followUps: {
    own: 'mine dietTemplates saveDietTemplate$ checkIn checkIns',
    private: 'routine setDiet$ deleteDiet$ addTask$ deleteTask$ deleteCheckIn reply$',
    ignored: 'tick',
  },
  clubs: {
    own: 'create$ search mine',
    unblockable: 'get follow unfollow join leave',
    private:
      'edit$ delete handOver inviteLink$ revokeInviteLink members addMember$ editMember$ deleteMember addTeam$ renameTeam$ deleteTeam$ teamChat',
  },
  clubSessions: {
    anyone: 'page mailed replyByMail',
    unblockable: 'list',
    private: 'answers reply$ remind$ takeRegister$ attendance attendanceFile',
  },
  rosterFiles: { private: 'preview$ import$ export' },
  calendars: {
    anyone: 'feedFile',
    own: 'feeds makeFeed',
    private: 'previewFixtures$ importFixtures$',
    ignored: 'revokeFeed',
  },
  clubPosts: { unblockable: 'list', private: 'manage$ vote voters' },
  listings: {
    own: 'search create favourites ofGear savedSearches saveSearch',
    visible: 'get ofSeller seller reviews favour enquire',
    unblockable: 'unfavour',
    private: 'edit enquiry offer',
    ignored: 'forgetSearch',
  },
  orders: {
    own: 'create list sales',
    visible: 'meetings',
    private:
      'get meet pay confirmPayment ship code handOver confirm useSession cancel refund explain rate thread coachInvite',
  },
  payments: { anyone: 'stripeWebhook', own: 'payouts openPayouts' },
  fees: { private: 'list create$ delete payers order record$ remind$' },
  feed: {
    own: 'home create',
    visible: 'byAuthor get activity like unlike likers comments comment',
    private: 'edit$ delete editComment deleteComment',
  },
  chat: { own: 'threads unread openDirect', private: 'openForEvent get change messages send markRead' },
  notifications: { own: 'list registerDevice markRead' },
  moderation: { anyone: 'page', own: 'report', private: 'queue decide record reinstate' },
  privacy: { anyone: 'export', own: 'exportLink deleteAccount' },
};

/** For routes that want more than their required fields. */
export const BODIES = {
  'feed.create': { text: 'Hello' },
  'clubs.editMember': { name: 'Cara' },
  'chat.send': { text: 'Hello' },
  'followUps.addTask': { weekdays: [1] },
};
