// ─── workspaceRoutes ─────────────────────────────────────────────────────────
// The screens of a workspace, its people, plans, tasks and notifications.

import { CONVERSATION_PATH, type RouteTable } from './routeDefinition';

export const workspaceRoutes = {
  // workspaces
  WorkspaceSetup: {
    path: 'join/:code?',
    access: 'account',
    selectView: (views) => views.WorkspaceSetupScreen,
  },
  WorkspaceAdmin: {
    path: 'admin',
    access: 'member',
    permission: 'manageWorkspace',
    selectView: (views) => views.WorkspaceAdminScreen,
  },
  SsoSettings: {
    path: 'admin/sso',
    access: 'member',
    permission: 'manageSso',
    selectView: (views) => views.SsoSettingsScreen,
  },
  WorkspaceMembers: {
    path: 'w/:workspaceId/admin/members',
    access: 'member',
    permission: 'manageMembers',
    selectView: (views) => views.WorkspaceMembersScreen,
  },
  WorkspaceDeletion: {
    path: 'admin/delete',
    access: 'member',
    permission: 'manageWorkspace',
    selectView: (views) => views.WorkspaceDeletionScreen,
  },
  CustomEmoji: {
    path: 'admin/emoji',
    access: 'member',
    permission: 'manageEmoji',
    selectView: (views) => views.CustomEmojiScreen,
  },
  UserGroups: {
    path: 'admin/groups',
    access: 'member',
    permission: 'manageUserGroups',
    selectView: (views) => views.UserGroupListScreen,
  },
  UserGroupEdit: {
    path: 'admin/group/:groupId?',
    access: 'member',
    permission: 'manageUserGroups',
    selectView: (views) => views.UserGroupEditScreen,
  },
  UserGroupMembers: {
    path: 'admin/group/:groupId/add',
    access: 'member',
    permission: 'manageUserGroups',
    selectView: (views) => views.UserGroupMembersScreen,
  },
  WorkspaceRename: {
    path: 'admin/name',
    access: 'member',
    permission: 'manageWorkspace',
    selectView: (views) => views.WorkspaceRenameScreen,
  },
  Invites: {
    path: 'admin/invites',
    access: 'member',
    permission: 'manageInvites',
    selectView: (views) => views.InvitesScreen,
  },
  NewInvitations: {
    path: 'admin/invites/new',
    access: 'member',
    permission: 'manageInvites',
    selectView: (views) => views.NewInvitationsScreen,
  },
  InvitationList: {
    path: 'admin/invites/pending',
    access: 'member',
    permission: 'manageInvites',
    selectView: (views) => views.InvitationListScreen,
  },
  DefaultChannels: {
    path: 'admin/invites/channels',
    access: 'member',
    permission: 'manageInvites',
    selectView: (views) => views.DefaultChannelsScreen,
  },
  GuestAccess: {
    path: 'w/:workspaceId/admin/members/:userId/guest',
    access: 'member',
    permission: 'manageMembers',
    selectView: (views) => views.GuestAccessScreen,
  },

  // audit and retention
  AuditLog: {
    path: 'admin/audit-log',
    access: 'member',
    permission: 'readAuditLog',
    selectView: (views) => views.AuditLogScreen,
  },
  Retention: {
    path: 'admin/retention',
    access: 'member',
    permission: 'manageWorkspace',
    selectView: (views) => views.RetentionScreen,
  },
  RetentionEdit: {
    path: 'w/:workspaceId/admin/retention/edit',
    access: 'member',
    permission: 'manageWorkspace',
    selectView: (views) => views.RetentionEditScreen,
  },

  // imports and exports
  SlackImport: {
    path: 'admin/import',
    access: 'member',
    permission: 'importHistory',
    selectView: (views) => views.SlackImportScreen,
  },
  WorkspaceExport: {
    path: 'admin/export',
    access: 'member',
    permission: 'exportWorkspace',
    selectView: (views) => views.WorkspaceExportScreen,
  },
  PersonalExport: {
    path: 'settings/export',
    access: 'member',
    selectView: (views) => views.PersonalExportScreen,
  },

  // apps
  AppList: {
    path: 'admin/apps',
    access: 'member',
    permission: 'manageApps',
    selectView: (views) => views.AppListScreen,
  },
  AppDetails: {
    path: 'w/:workspaceId/admin/apps/:appId',
    access: 'member',
    permission: 'manageApps',
    selectView: (views) => views.AppDetailsScreen,
  },
  AppChannelPicker: {
    path: 'w/:workspaceId/admin/apps/:appId/channels',
    access: 'member',
    permission: 'manageApps',
    selectView: (views) => views.AppChannelPickerScreen,
  },
  AppEvents: {
    path: 'w/:workspaceId/admin/apps/:appId/events',
    access: 'member',
    permission: 'manageApps',
    selectView: (views) => views.AppEventsScreen,
  },
  AppCommandEdit: {
    path: 'w/:workspaceId/admin/apps/:appId/command',
    access: 'member',
    permission: 'manageApps',
    selectView: (views) => views.AppCommandEditScreen,
  },

  // people
  MemberProfile: {
    path: 'w/:workspaceId/people/:userId',
    access: 'member',
    isSidePane: true,
    selectView: (views) => views.MemberProfileScreen,
  },
  StatusEdit: {
    path: 'settings/status',
    access: 'member',
    selectView: (views) => views.StatusEditScreen,
  },

  // moderation
  NewReport: {
    path: 'w/:workspaceId/people/:userId/report',
    access: 'member',
    isSidePane: true,
    selectView: (views) => views.NewReportScreen,
  },
  ReportList: {
    path: 'w/:workspaceId/admin/reports',
    access: 'member',
    permission: 'manageReports',
    selectView: (views) => views.ReportListScreen,
  },
  BlockList: {
    path: 'settings/blocked',
    access: 'member',
    selectView: (views) => views.BlockListScreen,
  },

  // billing
  Plans: {
    path: 'settings/plans',
    access: 'member',
    permission: 'makePurchases',
    selectView: (views) => views.PlansScreen,
  },

  // tasks
  NewTask: {
    path: 'w/:workspaceId/new-task',
    access: 'member',
    isSidePane: true,
    selectView: (views) => views.NewTaskScreen,
  },
  TaskEdit: {
    path: 'w/:workspaceId/tasks/:taskId',
    access: 'member',
    isSidePane: true,
    selectView: (views) => views.TaskEditScreen,
  },

  // decisions and meetings
  NewDecision: {
    path: `${CONVERSATION_PATH}/new-decision`,
    access: 'member',
    isSidePane: true,
    selectView: (views) => views.NewDecisionScreen,
  },
  DecisionDetails: {
    path: 'w/:workspaceId/decisions/:decisionId',
    access: 'member',
    isSidePane: true,
    selectView: (views) => views.DecisionDetailsScreen,
  },
  DecisionEdit: {
    path: 'w/:workspaceId/decisions/:decisionId/edit',
    access: 'member',
    isSidePane: true,
    selectView: (views) => views.DecisionEditScreen,
  },
  MeetingReview: {
    path: 'w/:workspaceId/c/:conversationId/review/:callId',
    access: 'member',
    isSidePane: true,
    selectView: (views) => views.MeetingReviewScreen,
  },

  // notifications
  NotificationPreferences: {
    path: 'settings/notifications',
    access: 'member',
    selectView: (views) => views.NotificationPreferencesScreen,
  },
} satisfies Partial<RouteTable>;
