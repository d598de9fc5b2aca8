export const accountDeletion = {
  chooseAdmin: 'Choose a new admin',
  confirmationLabel: 'Type {{text}} to confirm',
  consequences: {
    devices: 'You’re signed out on every device and leave all your workspaces.',
    messages: 'Messages and files you sent stay, and show as from “Deleted user”.',
    profile: 'Your profile, photo and private data are erased within 30 days.',
    subscriptions: 'Subscriptions don’t end by themselves. Cancel them in the App Store or Google Play.',
  },
  done: 'Your account was deleted',
  headline: 'This can’t be undone',
  submit: 'Delete my account',
  title: 'Delete account',
  transferRequired:
    'You’re the only admin of {{workspaceName}}. Make someone else an admin before you delete your account.',
  transferTitle: 'Transfer the admin role first',
  workspaceDeleted:
    'You’re the only member of {{workspaceName}}, so it’s deleted too, with all its messages, files and purchases.',
};
