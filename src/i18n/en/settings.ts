export const settings = {
  about: 'About',
  account: 'Account',
  operatorLinks: { privacy: 'Privacy policy', terms: 'Terms of service', support: 'Support' },
  profile: 'Profile',
  signOut: 'Sign out',
  signOutTitle: 'Sign out?',
  signOutWarning: 'Messages and drafts saved on this device will be removed from it.',
  signOutUnsentWarning_one:
    '{{count}} message or change hasn’t been sent. If you sign out now, it will be lost, along with your drafts.',
  signOutUnsentWarning_other:
    '{{count}} messages or changes haven’t been sent. If you sign out now, they will be lost, along with your drafts.',
  thisDevice: 'This device',
  title: 'Settings',
};
