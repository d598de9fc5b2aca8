// ─── conversationRoutes ──────────────────────────────────────────────────────
// The screens of conversations, their calls and their meeting notes.

import { ConversationScreen } from '@/screens/conversations/ConversationScreen';
import { CONVERSATION_PATH, type RouteTable } from './routeDefinition';

export const conversationRoutes = {
  // conversations
  Conversation: { path: CONVERSATION_PATH, access: 'member', component: ConversationScreen },
  Thread: {
    path: `${CONVERSATION_PATH}/thread/:parentId`,
    access: 'member',
    isSidePane: true,
    loadComponent: async () => (await import('@/screens/messages/ThreadScreen')).ThreadScreen,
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
  NewPoll: {
    path: `${CONVERSATION_PATH}/new-poll`,
    access: 'member',
    isSidePane: true,
    loadComponent: async () => (await import('@/screens/messages/NewPollScreen')).NewPollScreen,
  },
  ScheduledMessages: {
    path: 'w/:workspaceId/scheduled',
    access: 'member',
    isSidePane: true,
    loadComponent: async () => (await import('@/screens/scheduled/ScheduledScreens')).ScheduledMessagesScreen,
  },
  ScheduledMessageEdit: {
    path: `${CONVERSATION_PATH}/scheduled/:messageId`,
    access: 'member',
    isSidePane: true,
    loadComponent: async () => (await import('@/screens/scheduled/ScheduledScreens')).ScheduledMessageEditScreen,
  },
  PinnedMessages: {
    path: `${CONVERSATION_PATH}/pins`,
    access: 'member',
    isSidePane: true,
    loadComponent: async () => (await import('@/screens/messages/PinnedMessagesScreen')).PinnedMessagesScreen,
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
    permission: 'editChannels',
    isSidePane: true,
    loadComponent: async () =>
      (await import('@/screens/conversations/AddChannelMembersScreen')).AddChannelMembersScreen,
  },
  ChannelPosters: {
    path: `${CONVERSATION_PATH}/posters`,
    access: 'member',
    permission: 'editChannels',
    isSidePane: true,
    loadComponent: async () => (await import('@/screens/conversations/ChannelPostersScreen')).ChannelPostersScreen,
  },
  ChannelDirectory: {
    path: 'channels',
    access: 'member',
    permission: 'readPublicChannels',
    loadComponent: async () => (await import('@/screens/conversations/ChannelDirectoryScreen')).ChannelDirectoryScreen,
  },
  NewChannel: {
    path: 'channels/new',
    access: 'member',
    permission: 'createChannels',
    loadComponent: async () => (await import('@/screens/conversations/NewChannelScreen')).NewChannelScreen,
  },
  NewDirectConversation: {
    path: 'dms/new',
    access: 'member',
    loadComponent: async () =>
      (await import('@/screens/conversations/NewDirectConversationScreen')).NewDirectConversationScreen,
  },

  // home
  SectionEdit: {
    path: 'sections/:sectionId?',
    access: 'member',
    isSidePane: true,
    loadComponent: async () => (await import('@/screens/home/SectionEditScreen')).SectionEditScreen,
  },

  // calls
  Call: {
    path: `${CONVERSATION_PATH}/call`,
    access: 'member',
    isFullWidth: true,
    loadComponent: async () => (await import('@/screens/calls/callViews')).callViews.CallScreen,
  },

  // notes
  MeetingNotes: {
    path: `${CONVERSATION_PATH}/notes/:callId`,
    access: 'member',
    isSidePane: true,
    loadComponent: async () => (await import('@/screens/meetings/MeetingNotesScreen')).MeetingNotesScreen,
  },
} satisfies Partial<RouteTable>;
