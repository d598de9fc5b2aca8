export const notes = {
  title: 'Meeting Notes',
};
