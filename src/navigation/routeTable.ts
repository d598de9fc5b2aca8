// ─── routeTable ──────────────────────────────────────────────────────────────
// Every stack screen with its URL and the sign-in state that it needs.
// Screens beyond the first ones load lazily, which keeps the initial script small.

import type { ComponentType } from 'react';
import { WelcomeScreen } from '@/screens/auth/WelcomeScreen';
import { ConversationScreen } from '@/screens/conversations/ConversationScreen';
import type { RouteName, ScreenProps } from '@/types/navigation';
import { MainTabs } from './MainTabs';

/** `account` needs a signed-in user, `member` a workspace as well, and `admin` that role in it. */
export type RouteAccess = 'signedOut' | 'account' | 'member' | 'admin';

export type RouteDefinition<Name extends RouteName> = {
  path: string;
  access: RouteAccess;
  /** In the wide layout, opens beside the conversation instead of covering it. */
  isSidePane?: boolean;
} & (
  { component: ComponentType<ScreenProps<Name>> } | { loadComponent: () => Promise<ComponentType<ScreenProps<Name>>> }
);

const CONVERSATION_PATH = 'w/:workspaceId/c/:conversationId';

export const routeTable: { [Name in RouteName]: RouteDefinition<Name> } = {
  Tabs: { path: '', access: 'member', component: MainTabs },

  // auth
  Welcome: { path: 'welcome', access: 'signedOut', component: WelcomeScreen },
  EmailSignIn: {
    path: 'sign-in',
    access: 'signedOut',
    loadComponent: async () => (await import('@/screens/auth/EmailSignInScreen')).EmailSignInScreen,
  },
  SsoSignIn: {
    path: 'sign-in/sso',
    access: 'signedOut',
    loadComponent: async () => (await import('@/screens/sso/SsoSignInScreen')).SsoSignInScreen,
  },
  TwoStepPrompt: {
    path: 'sign-in/verify',
    access: 'signedOut',
    loadComponent: async () => (await import('@/screens/auth/securityScreens')).TwoStepPromptScreen,
  },
  SignUp: {
    path: 'sign-up',
    access: 'signedOut',
    loadComponent: async () => (await import('@/screens/auth/SignUpScreen')).SignUpScreen,
  },
  PasswordReset: {
    path: 'reset-password',
    access: 'signedOut',
    loadComponent: async () => (await import('@/screens/auth/PasswordResetScreen')).PasswordResetScreen,
  },
  EmailVerification: {
    path: 'settings/email',
    access: 'account',
    loadComponent: async () => (await import('@/screens/auth/EmailVerificationScreen')).EmailVerificationScreen,
  },

  // account security
  LoginCodeScanner: {
    path: 'scan',
    access: 'signedOut',
    loadComponent: async () => (await import('@/screens/auth/LoginCodeScannerScreen')).LoginCodeScannerScreen,
  },
  SecuritySettings: {
    path: 'settings/security',
    access: 'account',
    loadComponent: async () => (await import('@/screens/auth/securityScreens')).SecuritySettingsScreen,
  },
  TwoStepSetup: {
    path: 'settings/security/two-step',
    access: 'account',
    loadComponent: async () => (await import('@/screens/auth/securityScreens')).TwoStepSetupScreen,
  },
  TwoStepDisable: {
    path: 'settings/security/two-step/off',
    access: 'account',
    loadComponent: async () => (await import('@/screens/auth/securityScreens')).TwoStepDisableScreen,
  },
  RecoveryCodes: {
    path: 'settings/security/recovery-codes',
    access: 'account',
    loadComponent: async () => (await import('@/screens/auth/securityScreens')).RecoveryCodesScreen,
  },
  PasswordChange: {
    path: 'settings/security/password',
    access: 'account',
    loadComponent: async () => (await import('@/screens/auth/securityScreens')).PasswordChangeScreen,
  },
  AccountDeletion: {
    path: 'settings/delete-account',
    access: 'account',
    loadComponent: async () => (await import('@/screens/auth/securityScreens')).AccountDeletionScreen,
  },
  LoginCode: {
    path: 'settings/security/sign-in-code',
    access: 'account',
    loadComponent: async () => (await import('@/screens/auth/securityScreens')).LoginCodeScreen,
  },

  // workspaces
  WorkspaceSetup: {
    path: 'join/:code?',
    access: 'account',
    loadComponent: async () => (await import('@/screens/workspaces/WorkspaceSetupScreen')).WorkspaceSetupScreen,
  },
  WorkspaceAdmin: {
    path: 'admin',
    access: 'admin',
    loadComponent: async () => (await import('@/screens/workspaces/WorkspaceAdminScreen')).WorkspaceAdminScreen,
  },
  SsoSettings: {
    path: 'admin/sso',
    access: 'admin',
    loadComponent: async () => (await import('@/screens/sso/SsoSettingsScreen')).SsoSettingsScreen,
  },
  WorkspaceMembers: {
    path: 'w/:workspaceId/admin/members',
    access: 'admin',
    loadComponent: async () => (await import('@/screens/workspaces/WorkspaceMembersScreen')).WorkspaceMembersScreen,
  },
  WorkspaceRename: {
    path: 'admin/name',
    access: 'admin',
    loadComponent: async () => (await import('@/screens/workspaces/WorkspaceRenameScreen')).WorkspaceRenameScreen,
  },
  Invites: {
    path: 'admin/invites',
    access: 'admin',
    loadComponent: async () => (await import('@/screens/workspaces/InvitesScreen')).InvitesScreen,
  },

  // people
  MemberProfile: {
    path: 'w/:workspaceId/people/:userId',
    access: 'member',
    isSidePane: true,
    loadComponent: async () => (await import('@/screens/people/MemberProfileScreen')).MemberProfileScreen,
  },
  StatusEdit: {
    path: 'settings/status',
    access: 'member',
    loadComponent: async () => (await import('@/screens/people/StatusEditScreen')).StatusEditScreen,
  },

  // moderation
  NewReport: {
    path: 'w/:workspaceId/people/:userId/report',
    access: 'member',
    isSidePane: true,
    loadComponent: async () => (await import('@/screens/moderation/NewReportScreen')).NewReportScreen,
  },
  ReportList: {
    path: 'admin/reports',
    access: 'admin',
    loadComponent: async () => (await import('@/screens/moderation/ReportListScreen')).ReportListScreen,
  },
  BlockList: {
    path: 'settings/blocked',
    access: 'member',
    loadComponent: async () => (await import('@/screens/moderation/BlockListScreen')).BlockListScreen,
  },

  // conversations
  Conversation: { path: CONVERSATION_PATH, access: 'member', component: ConversationScreen },
  Thread: {
    path: `${CONVERSATION_PATH}/thread/:parentId`,
    access: 'member',
    isSidePane: true,
    loadComponent: async () => (await import('@/screens/threads/ThreadScreen')).ThreadScreen,
  },
  ForwardMessage: {
    path: `${CONVERSATION_PATH}/forward/:messageId`,
    access: 'member',
    isSidePane: true,
    loadComponent: async () => (await import('@/screens/messages/ForwardMessageScreen')).ForwardMessageScreen,
  },
  ReminderEdit: {
    path: `${CONVERSATION_PATH}/remind/:messageId`,
    access: 'member',
    isSidePane: true,
    loadComponent: async () => (await import('@/screens/saved/ReminderEditScreen')).ReminderEditScreen,
  },
  PinnedMessages: {
    path: `${CONVERSATION_PATH}/pins`,
    access: 'member',
    isSidePane: true,
    loadComponent: async () => (await import('@/screens/pins/PinnedMessagesScreen')).PinnedMessagesScreen,
  },
  ConversationDetails: {
    path: `${CONVERSATION_PATH}/details`,
    access: 'member',
    isSidePane: true,
    loadComponent: async () =>
      (await import('@/screens/conversations/ConversationDetailsScreen')).ConversationDetailsScreen,
  },
  ConversationFiles: {
    path: `${CONVERSATION_PATH}/files`,
    access: 'member',
    isSidePane: true,
    loadComponent: async () => (await import('@/screens/media/ConversationFilesScreen')).ConversationFilesScreen,
  },
  ConversationMembers: {
    path: `${CONVERSATION_PATH}/members`,
    access: 'member',
    isSidePane: true,
    loadComponent: async () =>
      (await import('@/screens/conversations/ConversationMembersScreen')).ConversationMembersScreen,
  },
  ConversationSearch: {
    path: `${CONVERSATION_PATH}/search`,
    access: 'member',
    isSidePane: true,
    loadComponent: async () => (await import('@/screens/search/searchScreens')).ConversationSearchScreen,
  },
  AddChannelMembers: {
    path: `${CONVERSATION_PATH}/members/add`,
    access: 'member',
    isSidePane: true,
    loadComponent: async () =>
      (await import('@/screens/conversations/AddChannelMembersScreen')).AddChannelMembersScreen,
  },
  ChannelDirectory: {
    path: 'channels',
    access: 'member',
    loadComponent: async () => (await import('@/screens/conversations/ChannelDirectoryScreen')).ChannelDirectoryScreen,
  },
  NewChannel: {
    path: 'channels/new',
    access: 'member',
    loadComponent: async () => (await import('@/screens/conversations/NewChannelScreen')).NewChannelScreen,
  },
  NewDirectConversation: {
    path: 'dms/new',
    access: 'member',
    loadComponent: async () =>
      (await import('@/screens/conversations/NewDirectConversationScreen')).NewDirectConversationScreen,
  },

  // calls
  Call: {
    path: `${CONVERSATION_PATH}/call`,
    access: 'member',
    loadComponent: async () => (await import('@/screens/calls/callViews')).callViews.CallScreen,
  },

  // billing
  Plans: {
    path: 'settings/plans',
    access: 'member',
    loadComponent: async () => (await import('@/screens/billing/PlansScreen')).PlansScreen,
  },

  // notes
  MeetingNotes: {
    path: `${CONVERSATION_PATH}/notes/:callId`,
    access: 'member',
    isSidePane: true,
    loadComponent: async () => (await import('@/screens/notes/MeetingNotesScreen')).MeetingNotesScreen,
  },

  // tasks
  NewTask: {
    path: 'w/:workspaceId/new-task',
    access: 'member',
    isSidePane: true,
    loadComponent: async () => (await import('@/screens/tasks/taskScreens')).taskScreens.NewTaskScreen,
  },
  TaskEdit: {
    path: 'w/:workspaceId/tasks/:taskId',
    access: 'member',
    isSidePane: true,
    loadComponent: async () => (await import('@/screens/tasks/taskScreens')).taskScreens.TaskEditScreen,
  },

  // notifications
  NotificationPreferences: {
    path: 'settings/notifications',
    access: 'member',
    loadComponent: async () =>
      (await import('@/screens/notifications/NotificationPreferencesScreen')).NotificationPreferencesScreen,
  },

  // settings
  Settings: {
    path: 'settings',
    access: 'member',
    loadComponent: async () => (await import('@/screens/settings/SettingsMenuScreen')).SettingsMenuScreen,
  },
  ThemeSettings: {
    path: 'settings/appearance',
    access: 'member',
    loadComponent: async () => (await import('@/screens/settings/ThemeSettingsScreen')).ThemeSettingsScreen,
  },
  KeyboardShortcuts: {
    path: 'settings/shortcuts',
    access: 'member',
    isSidePane: true,
    loadComponent: async () => (await import('@/screens/settings/KeyboardShortcutsScreen')).KeyboardShortcutsScreen,
  },
  ProfileEdit: {
    path: 'settings/profile',
    access: 'member',
    loadComponent: async () => (await import('@/screens/settings/ProfileEditScreen')).ProfileEditScreen,
  },
};
