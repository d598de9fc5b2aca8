// ─── workspaceRoutes ─────────────────────────────────────────────────────────
// The screens of a workspace, its people, plans, tasks and notifications.

import { CONVERSATION_PATH, type RouteTable } from './routeDefinition';

export const workspaceRoutes = {
  // workspaces
  WorkspaceSetup: {
    path: 'join/:code?',
    access: 'account',
    loadComponent: async () => (await import('@/screens/workspaces/WorkspaceSetupScreen')).WorkspaceSetupScreen,
  },
  WorkspaceAdmin: {
    path: 'admin',
    access: 'member',
    permission: 'manageWorkspace',
    loadComponent: async () => (await import('@/screens/workspaces/WorkspaceAdminScreen')).WorkspaceAdminScreen,
  },
  SsoSettings: {
    path: 'admin/sso',
    access: 'member',
    permission: 'manageSso',
    loadComponent: async () => (await import('@/screens/auth/accountScreens')).SsoSettingsScreen,
  },
  WorkspaceMembers: {
    path: 'w/:workspaceId/admin/members',
    access: 'member',
    permission: 'manageMembers',
    loadComponent: async () => (await import('@/screens/workspaces/WorkspaceMembersScreen')).WorkspaceMembersScreen,
  },
  WorkspaceDeletion: {
    path: 'admin/delete',
    access: 'member',
    permission: 'manageWorkspace',
    loadComponent: async () => (await import('@/screens/workspaces/WorkspaceDeletionScreen')).WorkspaceDeletionScreen,
  },
  CustomEmoji: {
    path: 'admin/emoji',
    access: 'member',
    permission: 'manageEmoji',
    loadComponent: async () => (await import('@/screens/emoji/CustomEmojiScreen')).CustomEmojiScreen,
  },
  UserGroups: {
    path: 'admin/groups',
    access: 'member',
    permission: 'manageUserGroups',
    loadComponent: async () => (await import('@/screens/userGroups/UserGroupScreens')).UserGroupListScreen,
  },
  UserGroupEdit: {
    path: 'admin/group/:groupId?',
    access: 'member',
    permission: 'manageUserGroups',
    loadComponent: async () => (await import('@/screens/userGroups/UserGroupScreens')).UserGroupEditScreen,
  },
  UserGroupMembers: {
    path: 'admin/group/:groupId/add',
    access: 'member',
    permission: 'manageUserGroups',
    loadComponent: async () => (await import('@/screens/userGroups/UserGroupScreens')).UserGroupMembersScreen,
  },
  WorkspaceRename: {
    path: 'admin/name',
    access: 'member',
    permission: 'manageWorkspace',
    loadComponent: async () => (await import('@/screens/workspaces/WorkspaceRenameScreen')).WorkspaceRenameScreen,
  },
  Invites: {
    path: 'admin/invites',
    access: 'member',
    permission: 'manageInvites',
    loadComponent: async () => (await import('@/screens/workspaces/invitationScreens')).InvitesScreen,
  },
  NewInvitations: {
    path: 'admin/invites/new',
    access: 'member',
    permission: 'manageInvites',
    loadComponent: async () => (await import('@/screens/workspaces/invitationScreens')).NewInvitationsScreen,
  },
  InvitationList: {
    path: 'admin/invites/pending',
    access: 'member',
    permission: 'manageInvites',
    loadComponent: async () => (await import('@/screens/workspaces/invitationScreens')).InvitationListScreen,
  },
  DefaultChannels: {
    path: 'admin/invites/channels',
    access: 'member',
    permission: 'manageInvites',
    loadComponent: async () => (await import('@/screens/workspaces/invitationScreens')).DefaultChannelsScreen,
  },
  GuestAccess: {
    path: 'w/:workspaceId/admin/members/:userId/guest',
    access: 'member',
    permission: 'manageMembers',
    loadComponent: async () => (await import('@/screens/workspaces/invitationScreens')).GuestAccessScreen,
  },

  // audit and retention
  AuditLog: {
    path: 'admin/audit-log',
    access: 'member',
    permission: 'readAuditLog',
    loadComponent: async () => (await import('@/screens/audit/AuditLogScreen')).AuditLogScreen,
  },
  Retention: {
    path: 'admin/retention',
    access: 'member',
    permission: 'manageWorkspace',
    loadComponent: async () => (await import('@/screens/retention/RetentionScreen')).RetentionScreen,
  },
  RetentionEdit: {
    path: 'w/:workspaceId/admin/retention/edit',
    access: 'member',
    permission: 'manageWorkspace',
    loadComponent: async () => (await import('@/screens/retention/RetentionEditScreen')).RetentionEditScreen,
  },

  // imports and exports
  SlackImport: {
    path: 'admin/import',
    access: 'member',
    permission: 'importHistory',
    loadComponent: async () => (await import('@/screens/imports/SlackImportScreen')).SlackImportScreen,
  },
  WorkspaceExport: {
    path: 'admin/export',
    access: 'member',
    permission: 'exportWorkspace',
    loadComponent: async () => (await import('@/screens/exports/ExportScreens')).WorkspaceExportScreen,
  },
  PersonalExport: {
    path: 'settings/export',
    access: 'member',
    loadComponent: async () => (await import('@/screens/exports/ExportScreens')).PersonalExportScreen,
  },

  // apps
  AppList: {
    path: 'admin/apps',
    access: 'member',
    permission: 'manageApps',
    loadComponent: async () => (await import('@/screens/apps/appScreens')).AppListScreen,
  },
  AppDetails: {
    path: 'w/:workspaceId/admin/apps/:appId',
    access: 'member',
    permission: 'manageApps',
    loadComponent: async () => (await import('@/screens/apps/appScreens')).AppDetailsScreen,
  },
  AppChannelPicker: {
    path: 'w/:workspaceId/admin/apps/:appId/channels',
    access: 'member',
    permission: 'manageApps',
    loadComponent: async () => (await import('@/screens/apps/appScreens')).AppChannelPickerScreen,
  },
  AppEvents: {
    path: 'w/:workspaceId/admin/apps/:appId/events',
    access: 'member',
    permission: 'manageApps',
    loadComponent: async () => (await import('@/screens/apps/appScreens')).AppEventsScreen,
  },
  AppCommandEdit: {
    path: 'w/:workspaceId/admin/apps/:appId/command',
    access: 'member',
    permission: 'manageApps',
    loadComponent: async () => (await import('@/screens/apps/appScreens')).AppCommandEditScreen,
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
    path: 'w/:workspaceId/admin/reports',
    access: 'member',
    permission: 'manageReports',
    loadComponent: async () => (await import('@/screens/moderation/ReportListScreen')).ReportListScreen,
  },
  BlockList: {
    path: 'settings/blocked',
    access: 'member',
    loadComponent: async () => (await import('@/screens/moderation/BlockListScreen')).BlockListScreen,
  },

  // billing
  Plans: {
    path: 'settings/plans',
    access: 'member',
    permission: 'makePurchases',
    loadComponent: async () => (await import('@/screens/billing/PlansScreen')).PlansScreen,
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

  // decisions and meetings
  NewDecision: {
    path: `${CONVERSATION_PATH}/new-decision`,
    access: 'member',
    isSidePane: true,
    loadComponent: async () => (await import('@/screens/tasks/taskScreens')).taskScreens.NewDecisionScreen,
  },
  DecisionDetails: {
    path: 'w/:workspaceId/decisions/:decisionId',
    access: 'member',
    isSidePane: true,
    loadComponent: async () => (await import('@/screens/tasks/taskScreens')).taskScreens.DecisionDetailsScreen,
  },
  DecisionEdit: {
    path: 'w/:workspaceId/decisions/:decisionId/edit',
    access: 'member',
    isSidePane: true,
    loadComponent: async () => (await import('@/screens/tasks/taskScreens')).taskScreens.DecisionEditScreen,
  },
  MeetingReview: {
    path: 'w/:workspaceId/c/:conversationId/review/:callId',
    access: 'member',
    isSidePane: true,
    loadComponent: async () => (await import('@/screens/tasks/taskScreens')).taskScreens.MeetingReviewScreen,
  },

  // notifications
  NotificationPreferences: {
    path: 'settings/notifications',
    access: 'member',
    loadComponent: async () =>
      (await import('@/screens/notifications/NotificationPreferencesScreen')).NotificationPreferencesScreen,
  },
} satisfies Partial<RouteTable>;
