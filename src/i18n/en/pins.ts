export const pins = {
  description: 'What everyone here should be able to find',
  emptyDescription: 'Choose Pin in a message’s menu to keep it here for everyone.',
  emptyTitle: 'Nothing pinned yet',
  pin: 'Pin',
  pinned: 'Pinned for everyone here',
  pinnedBy: 'Pinned by {{name}}',
  title: 'Pinned messages',
  unpin: 'Unpin',
  unpinned: 'Unpinned',
  view: 'View',
};
