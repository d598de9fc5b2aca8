// ─── lazyViews ───────────────────────────────────────────────────────────────
// The screens and overlays that the first screen does not need. A browser loads them as one script after it.
// They share one `import()`, because Expo moves a module that two lazy scripts import into the start script.
// Use them through `createLazyView`. Each is evaluated when it is first selected.

import '@/i18n/lazyTexts';
// Evaluated with this script, so that they delay neither the first screen nor a sign-in.
import 'expo-device';
import '@domain/callables';

export { PurchaseRecovery } from '@/components/billing/PurchaseRecovery';
export { CallOverlays } from '@/components/calls/CallOverlays';
export { CatchUpView } from '@/components/home/CatchUpView';
export { FirstRunCard } from '@/components/home/FirstRunCard';
export { QuickSwitcher } from '@/components/keyboard/QuickSwitcher';
export { MediaHost } from '@/components/media/MediaHost';
export { PdfReader } from '@/components/media/viewer/PdfReader';
export { HomeThreadList } from '@/components/messages/HomeThreadList';
export { TranscriptionHost } from '@/components/notes/TranscriptionHost';
export { PushCoordinator } from '@/components/notifications/PushCoordinator';
export { UnsentList } from '@/components/outbox/UnsentList';
export { ReactionSheetHost } from '@/components/reactions/ReactionSheetHost';
export { SavedMessageList } from '@/components/saved/SavedMessageList';
export { ScheduledMessageList } from '@/components/saved/ScheduledMessageList';
export { WorkspaceDecisionList } from '@/components/tasks/DecisionList';
export { ActionMenu } from '@/components/ui/ActionMenu';
export { BottomSheet } from '@/components/ui/BottomSheet';
export { ConfirmationDialog } from '@/components/ui/ConfirmationDialog';
export { Popover } from '@/components/ui/Popover';
export { Toast } from '@/components/ui/Toast';
export { ProfilePhoto } from '@/components/workspaces/ProfilePhoto';
export { AppChannelPickerScreen } from '@/screens/apps/AppChannelPickerScreen';
export { AppCommandEditScreen } from '@/screens/apps/AppCommandEditScreen';
export { AppDetailsScreen } from '@/screens/apps/AppDetailsScreen';
export { AppEventsScreen } from '@/screens/apps/AppEventsScreen';
export { AppListScreen } from '@/screens/apps/AppListScreen';
export { AccountDeletionScreen } from '@/screens/auth/AccountDeletionScreen';
export { EmailLinkScreen } from '@/screens/auth/EmailLinkScreen';
export { EmailSignInScreen } from '@/screens/auth/EmailSignInScreen';
export { EmailVerificationScreen } from '@/screens/auth/EmailVerificationScreen';
export { LoginCodeScannerScreen } from '@/screens/auth/LoginCodeScannerScreen';
export { LoginCodeScreen } from '@/screens/auth/LoginCodeScreen';
export { PasswordChangeScreen } from '@/screens/auth/PasswordChangeScreen';
export { PasswordResetScreen } from '@/screens/auth/PasswordResetScreen';
export { RecoveryCodesScreen } from '@/screens/auth/RecoveryCodesScreen';
export { SecuritySettingsScreen } from '@/screens/auth/SecuritySettingsScreen';
export { SignUpScreen } from '@/screens/auth/SignUpScreen';
export { TwoStepDisableScreen } from '@/screens/auth/TwoStepDisableScreen';
export { TwoStepPromptScreen } from '@/screens/auth/TwoStepPromptScreen';
export { TwoStepSetupScreen } from '@/screens/auth/TwoStepSetupScreen';
export { PlansScreen } from '@/screens/billing/PlansScreen';
export { CallScreen } from '@/screens/calls/CallScreen';
export { AddChannelMembersScreen } from '@/screens/conversations/AddChannelMembersScreen';
export { ChannelDirectoryScreen } from '@/screens/conversations/ChannelDirectoryScreen';
export { ChannelPostersScreen } from '@/screens/conversations/ChannelPostersScreen';
export { ConversationDetailsScreen } from '@/screens/conversations/ConversationDetailsScreen';
export { ConversationMembersScreen } from '@/screens/conversations/ConversationMembersScreen';
export { ConversationScreen } from '@/screens/conversations/ConversationScreen';
export { NewChannelScreen } from '@/screens/conversations/NewChannelScreen';
export { NewDirectConversationScreen } from '@/screens/conversations/NewDirectConversationScreen';
export { SectionEditScreen } from '@/screens/home/SectionEditScreen';
export { ConversationFilesScreen } from '@/screens/media/ConversationFilesScreen';
export { CustomEmojiScreen } from '@/screens/media/CustomEmojiScreen';
export { MeetingNotesScreen } from '@/screens/meetings/MeetingNotesScreen';
export { MeetingReviewScreen } from '@/screens/meetings/MeetingReviewScreen';
export { ForwardMessageScreen } from '@/screens/messages/ForwardMessageScreen';
export { NewPollScreen } from '@/screens/messages/NewPollScreen';
export { PinnedMessagesScreen } from '@/screens/messages/PinnedMessagesScreen';
export { ThreadScreen } from '@/screens/messages/ThreadScreen';
export { BlockListScreen } from '@/screens/moderation/BlockListScreen';
export { NewReportScreen } from '@/screens/moderation/NewReportScreen';
export { ReportListScreen } from '@/screens/moderation/ReportListScreen';
export { NotificationListScreen } from '@/screens/notifications/NotificationListScreen';
export { NotificationPreferencesScreen } from '@/screens/notifications/NotificationPreferencesScreen';
export { MemberProfileScreen } from '@/screens/people/MemberProfileScreen';
export { StatusEditScreen } from '@/screens/people/StatusEditScreen';
export { ReminderEditScreen } from '@/screens/saved/ReminderEditScreen';
export { ScheduledMessageEditScreen, ScheduledMessagesScreen } from '@/screens/saved/ScheduledScreens';
export { ConversationSearchScreen } from '@/screens/search/ConversationSearchScreen';
export { WorkspaceSearchScreen } from '@/screens/search/WorkspaceSearchScreen';
export { KeyboardShortcutsScreen } from '@/screens/settings/KeyboardShortcutsScreen';
export { ProfileEditScreen } from '@/screens/settings/ProfileEditScreen';
export { SettingsMenuScreen } from '@/screens/settings/SettingsMenuScreen';
export { ThemeSettingsScreen } from '@/screens/settings/ThemeSettingsScreen';
export { SsoSettingsScreen } from '@/screens/sso/SsoSettingsScreen';
export { SsoSignInScreen } from '@/screens/sso/SsoSignInScreen';
export { WorkspaceSignInScreen } from '@/screens/sso/WorkspaceSignInScreen';
export { DecisionDetailsScreen } from '@/screens/tasks/DecisionDetailsScreen';
export { DecisionEditScreen, NewDecisionScreen } from '@/screens/tasks/DecisionFormScreens';
export { NewTaskScreen } from '@/screens/tasks/NewTaskScreen';
export { TaskEditScreen } from '@/screens/tasks/TaskEditScreen';
export { TaskListScreen } from '@/screens/tasks/TaskListScreen';
export { AuditLogScreen } from '@/screens/workspaces/AuditLogScreen';
export { DefaultChannelsScreen } from '@/screens/workspaces/DefaultChannelsScreen';
export { PersonalExportScreen, WorkspaceExportScreen } from '@/screens/workspaces/ExportScreens';
export { GuestAccessScreen } from '@/screens/workspaces/GuestAccessScreen';
export { InvitationListScreen } from '@/screens/workspaces/InvitationListScreen';
export { InvitesScreen } from '@/screens/workspaces/InvitesScreen';
export { NewInvitationsScreen } from '@/screens/workspaces/NewInvitationsScreen';
export { RetentionEditScreen } from '@/screens/workspaces/RetentionEditScreen';
export { RetentionScreen } from '@/screens/workspaces/RetentionScreen';
export { SlackImportScreen } from '@/screens/workspaces/SlackImportScreen';
export {
  UserGroupEditScreen,
  UserGroupListScreen,
  UserGroupMembersScreen,
} from '@/screens/workspaces/UserGroupScreens';
export { WorkspaceAdminScreen } from '@/screens/workspaces/WorkspaceAdminScreen';
export { WorkspaceDeletionScreen } from '@/screens/workspaces/WorkspaceDeletionScreen';
export { WorkspaceMembersScreen } from '@/screens/workspaces/WorkspaceMembersScreen';
export { WorkspaceRenameScreen } from '@/screens/workspaces/WorkspaceRenameScreen';
export { WorkspaceSetupScreen } from '@/screens/workspaces/WorkspaceSetupScreen';
