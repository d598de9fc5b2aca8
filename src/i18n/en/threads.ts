export const threads = {
  composerPlaceholder: 'Reply in thread',
  title: 'Thread',
};
