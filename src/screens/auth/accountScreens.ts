// ─── accountScreens ──────────────────────────────────────────────────────────
// One lazy chunk for the sign-in and security screens. Metro would move the modules that separate chunks share, such
// as the QR encoder and the SSO popup, into the initial script.

export { SsoSettingsScreen } from '../sso/SsoSettingsScreen';
export { SsoSignInScreen } from '../sso/SsoSignInScreen';
export { WorkspaceSignInScreen } from '../sso/WorkspaceSignInScreen';
export { AccountDeletionScreen } from './AccountDeletionScreen';
export { EmailLinkScreen } from './EmailLinkScreen';
export { EmailSignInScreen } from './EmailSignInScreen';
export { EmailVerificationScreen } from './EmailVerificationScreen';
export { LoginCodeScreen } from './LoginCodeScreen';
export { PasswordChangeScreen } from './PasswordChangeScreen';
export { PasswordResetScreen } from './PasswordResetScreen';
export { RecoveryCodesScreen } from './RecoveryCodesScreen';
export { SecuritySettingsScreen } from './SecuritySettingsScreen';
export { SignUpScreen } from './SignUpScreen';
export { TwoStepDisableScreen } from './TwoStepDisableScreen';
export { TwoStepPromptScreen } from './TwoStepPromptScreen';
export { TwoStepSetupScreen } from './TwoStepSetupScreen';
