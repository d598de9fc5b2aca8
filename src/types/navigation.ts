// ─── navigation ──────────────────────────────────────────────────────────────
// The app's routes and their parameters.

import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';
import type { AppKey } from '@domain/apps/app';
import type { CallKey } from '@domain/calls/call';
import type { ConversationKey } from '@domain/conversations/conversation';
import type { DecisionKey } from '@domain/decisions/decision';
import type { MessageKey } from '@domain/messages/message';
import type { RecordSource } from '@domain/tasks/recordSource';
import type { TaskKey } from '@domain/tasks/task';
import type { ThreadKey } from '@domain/threads/thread';

/** `view` names an entry of HOME_VIEWS. `query` replaces the search, and is then removed. */
export type TabParams = { Home: { view?: string } | undefined; Search: { query?: string } | undefined } & Record<
  'Tasks' | 'Notifications',
  undefined
>;
export type TabName = keyof TabParams;

/** A route with a `workspaceId` parameter switches to that workspace when it gains focus. */
export type RouteParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;

  // auth
  Welcome: undefined;
  EmailSignIn: undefined;
  SsoSignIn: { domain?: string; inviteCode?: string } | undefined;
  TwoStepPrompt: undefined;
  SignUp: undefined;
  PasswordReset: undefined;
  /** Firebase appends these parameters to the action URL. */
  EmailLink: { mode?: string; oobCode?: string } | undefined;
  EmailVerification: undefined;

  // account security
  LoginCodeScanner: undefined;
  SecuritySettings: undefined;
  TwoStepSetup: undefined;
  TwoStepDisable: undefined;
  RecoveryCodes: undefined;
  PasswordChange: undefined;
  AccountDeletion: undefined;
  LoginCode: undefined;

  // workspaces
  WorkspaceSetup: { code?: string } | undefined;
  WorkspaceAdmin: undefined;
  WorkspaceMembers: { workspaceId: string };
  WorkspaceRename: undefined;
  CustomEmoji: undefined;
  UserGroups: undefined;
  UserGroupEdit: { groupId?: string } | undefined;
  UserGroupMembers: { groupId: string };
  WorkspaceDeletion: undefined;
  Invites: undefined;
  NewInvitations: undefined;
  InvitationList: undefined;
  DefaultChannels: undefined;
  GuestAccess: { workspaceId: string; userId: string };
  SlackImport: undefined;
  WorkspaceExport: undefined;
  PersonalExport: undefined;
  SsoSettings: undefined;
  WorkspaceSignIn: { lockedWorkspaceId?: string; domain?: string; inviteCode?: string } | undefined;

  // apps
  AppList: undefined;
  AppDetails: AppKey;
  AppChannelPicker: AppKey;
  AppEvents: AppKey;
  AppCommandEdit: AppKey & { commandName?: string };

  // people
  MemberProfile: { workspaceId: string; userId: string };
  StatusEdit: undefined;

  // moderation
  NewReport: { workspaceId: string; userId: string; conversationId?: string; messageId?: string };
  ReportList: { workspaceId: string };
  AuditLog: undefined;
  Retention: undefined;
  RetentionEdit: { workspaceId: string; channelId?: string };
  BlockList: undefined;

  // conversations
  /** `tab` names an entry of CONVERSATION_TABS. */
  Conversation: ConversationKey & { messageId?: string; tab?: string };
  Thread: ThreadKey & { messageId?: string };
  ForwardMessage: MessageKey;
  ReminderEdit: MessageKey;
  NewPoll: ConversationKey & { parentId?: string; draftId?: string };
  ScheduledMessages: { workspaceId: string };
  ScheduledMessageEdit: MessageKey;
  PinnedMessages: ConversationKey;
  ConversationDetails: ConversationKey;
  ConversationFiles: ConversationKey;
  ConversationMembers: ConversationKey;
  ConversationSearch: ConversationKey;
  AddChannelMembers: ConversationKey;
  ChannelPosters: ConversationKey;
  ChannelDirectory: undefined;
  NewChannel: undefined;
  NewDirectConversation: undefined;

  // home
  SectionEdit: { sectionId?: string; movedConversationId?: string } | undefined;

  // calls
  Call: ConversationKey;

  // billing
  Plans: undefined;

  // notes
  /** `lineId` is highlighted. */
  MeetingNotes: CallKey & { lineId?: string };
  MeetingReview: CallKey;

  // decisions
  NewDecision: RecordSource & { workspaceId: string; titleId?: string };
  DecisionDetails: DecisionKey;
  DecisionEdit: DecisionKey;

  // tasks
  NewTask: Partial<RecordSource> & { workspaceId: string; titleId?: string };
  TaskEdit: TaskKey;

  // notifications
  NotificationPreferences: undefined;

  // settings
  Settings: undefined;
  ThemeSettings: undefined;
  KeyboardShortcuts: undefined;
  ProfileEdit: undefined;
};

export type RouteName = keyof RouteParams;
export type ScreenProps<Name extends RouteName> = NativeStackScreenProps<RouteParams, Name>;
export type RootNavigation = NativeStackNavigationProp<RouteParams>;
