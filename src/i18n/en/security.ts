export const security = {
  currentPassword: 'Current password',
  prompt: {
    lockedDescription: 'Too many incorrect codes. Try again in {{time}}.',
    lockedTitle: 'Sign-in is locked',
    recovery: {
      alternative: 'Use your authenticator app',
      description: 'Use one of the codes you saved when you turned on two-step verification. Each works once.',
      title: 'Enter a recovery code',
    },
    totp: {
      alternative: 'Use a recovery code',
      description: 'Open your authenticator app and enter the code for Halyard.',
      title: 'Enter your code',
    },
  },
  recoveryCode: 'Recovery code',
  secondStepCode: 'Authenticator or recovery code',
  totpCode: '6-digit code',
  twoStep: 'Two-step verification',
  verify: 'Verify',
};
