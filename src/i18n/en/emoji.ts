export const emoji = {
  add: 'Add emoji',
  choosePicture: 'Choose a picture',
  emptyDescription: 'Add one, and everyone can use it in messages and reactions.',
  emptyTitle: 'No emoji of your own yet',
  name: 'Name',
  nameHint: 'People type it between colons, like :shipit:',
  remove: 'Delete :{{name}}:',
  removeTitle: 'Delete :{{name}}:?',
  removeWarning: 'Messages and reactions that use it will show its name instead.',
  title: 'Workspace emoji',
  unlistedCount: 'Search to find the other {{count, number}}.',
};
