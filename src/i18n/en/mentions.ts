export const mentions = {
  channelConfirm: 'Notify everyone',
  channelDescription: 'Notify everyone in this channel',
  channelTitle: 'Notify {{count, number}} people?',
  channelWarning: '@channel notifies everyone in #{{name}}.',
  notInConversation: 'Not here, won’t be notified',
  suggestions: 'People to mention',
};
