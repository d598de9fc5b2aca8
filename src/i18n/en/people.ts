export const people = {
  message: 'Message',
  profile: 'Profile',
  viewProfile: 'View profile of {{name}}',
};
