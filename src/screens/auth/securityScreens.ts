// ─── securityScreens ─────────────────────────────────────────────────────────
// One lazy chunk for the security screens. Metro would move the modules that separate chunks share, such as the
// QR encoder, into the initial script.

export { AccountDeletionScreen } from './AccountDeletionScreen';
export { LoginCodeScreen } from './LoginCodeScreen';
export { PasswordChangeScreen } from './PasswordChangeScreen';
export { RecoveryCodesScreen } from './RecoveryCodesScreen';
export { SecuritySettingsScreen } from './SecuritySettingsScreen';
export { TwoStepDisableScreen } from './TwoStepDisableScreen';
export { TwoStepPromptScreen } from './TwoStepPromptScreen';
export { TwoStepSetupScreen } from './TwoStepSetupScreen';
