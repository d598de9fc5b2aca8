export const billing = {
  addOn: 'Storage +{{size}}',
  addOnDescription: 'Extra room on top of any plan, billed monthly',
  currentPlan: 'Current plan',
  moreStorage: 'More storage',
  plans: { free: 'Free', plus: 'Plus' },
  planScope: 'Applies to everyone in {{name}}',
  plusDescription: '{{size}} of storage, larger calls and AI summaries',
  storage: 'Storage',
  storageLevels: {
    normal: 'Deleting a message frees the space of its files.',
    almostFull: 'Storage is almost full. Deleting a message frees the space of its files.',
    full: 'Storage is full. Your files stay available, but new ones can’t be uploaded.',
  },
  storageUsed: '{{used}} of {{quota}} used',
  title: 'Plans and Purchases',
  upgrade: 'Upgrade',
};
