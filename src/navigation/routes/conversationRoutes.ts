// ─── conversationRoutes ──────────────────────────────────────────────────────
// The screens of conversations, their calls and their meeting notes.

import { CONVERSATION_PATH, type RouteTable } from './routeDefinition';

export const conversationRoutes = {
  // conversations
  Conversation: { path: CONVERSATION_PATH, access: 'member', selectView: (views) => views.ConversationScreen },
  Thread: {
    path: `${CONVERSATION_PATH}/thread/:parentId`,
    access: 'member',
    isSidePane: true,
    selectView: (views) => views.ThreadScreen,
  },
  ForwardMessage: {
    path: `${CONVERSATION_PATH}/forward/:messageId`,
    access: 'member',
    isSidePane: true,
    selectView: (views) => views.ForwardMessageScreen,
  },
  ReminderEdit: {
    path: `${CONVERSATION_PATH}/remind/:messageId`,
    access: 'member',
    isSidePane: true,
    selectView: (views) => views.ReminderEditScreen,
  },
  NewPoll: {
    path: `${CONVERSATION_PATH}/new-poll`,
    access: 'member',
    isSidePane: true,
    selectView: (views) => views.NewPollScreen,
  },
  ScheduledMessages: {
    path: 'w/:workspaceId/scheduled',
    access: 'member',
    isSidePane: true,
    selectView: (views) => views.ScheduledMessagesScreen,
  },
  ScheduledMessageEdit: {
    path: `${CONVERSATION_PATH}/scheduled/:messageId`,
    access: 'member',
    isSidePane: true,
    selectView: (views) => views.ScheduledMessageEditScreen,
  },
  PinnedMessages: {
    path: `${CONVERSATION_PATH}/pins`,
    access: 'member',
    isSidePane: true,
    selectView: (views) => views.PinnedMessagesScreen,
  },
  ConversationDetails: {
    path: `${CONVERSATION_PATH}/details`,
    access: 'member',
    isSidePane: true,
    selectView: (views) => views.ConversationDetailsScreen,
  },
  ConversationFiles: {
    path: `${CONVERSATION_PATH}/files`,
    access: 'member',
    isSidePane: true,
    selectView: (views) => views.ConversationFilesScreen,
  },
  ConversationMembers: {
    path: `${CONVERSATION_PATH}/members`,
    access: 'member',
    isSidePane: true,
    selectView: (views) => views.ConversationMembersScreen,
  },
  ConversationSearch: {
    path: `${CONVERSATION_PATH}/search`,
    access: 'member',
    isSidePane: true,
    selectView: (views) => views.ConversationSearchScreen,
  },
  AddChannelMembers: {
    path: `${CONVERSATION_PATH}/members/add`,
    access: 'member',
    permission: 'editChannels',
    isSidePane: true,
    selectView: (views) => views.AddChannelMembersScreen,
  },
  ChannelPosters: {
    path: `${CONVERSATION_PATH}/posters`,
    access: 'member',
    permission: 'editChannels',
    isSidePane: true,
    selectView: (views) => views.ChannelPostersScreen,
  },
  ChannelDirectory: {
    path: 'channels',
    access: 'member',
    permission: 'readPublicChannels',
    selectView: (views) => views.ChannelDirectoryScreen,
  },
  NewChannel: {
    path: 'channels/new',
    access: 'member',
    permission: 'createChannels',
    selectView: (views) => views.NewChannelScreen,
  },
  NewDirectConversation: {
    path: 'dms/new',
    access: 'member',
    selectView: (views) => views.NewDirectConversationScreen,
  },

  // home
  SectionEdit: {
    path: 'sections/:sectionId?',
    access: 'member',
    isSidePane: true,
    selectView: (views) => views.SectionEditScreen,
  },

  // calls
  Call: {
    path: `${CONVERSATION_PATH}/call`,
    access: 'member',
    isFullWidth: true,
    selectView: (views) => views.CallScreen,
  },

  // notes
  MeetingNotes: {
    path: `${CONVERSATION_PATH}/notes/:callId`,
    access: 'member',
    isSidePane: true,
    selectView: (views) => views.MeetingNotesScreen,
  },
} satisfies Partial<RouteTable>;
