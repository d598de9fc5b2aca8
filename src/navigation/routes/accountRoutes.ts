// ─── accountRoutes ───────────────────────────────────────────────────────────
// The screens of signing in, account security and settings.

import { WelcomeScreen } from '@/screens/auth/WelcomeScreen';
import type { RouteTable } from './routeDefinition';

export const accountRoutes = {
  // auth
  Welcome: { path: 'welcome', access: 'signedOut', getComponent: () => WelcomeScreen },
  EmailSignIn: {
    path: 'sign-in',
    access: 'signedOut',
    selectView: (views) => views.EmailSignInScreen,
  },
  SsoSignIn: {
    path: 'sign-in/sso',
    access: 'signedOut',
    selectView: (views) => views.SsoSignInScreen,
  },
  WorkspaceSignIn: {
    path: 'sign-in/workspace',
    access: 'account',
    selectView: (views) => views.WorkspaceSignInScreen,
  },
  TwoStepPrompt: {
    path: 'sign-in/verify',
    access: 'signedOut',
    selectView: (views) => views.TwoStepPromptScreen,
  },
  SignUp: {
    path: 'sign-up',
    access: 'signedOut',
    selectView: (views) => views.SignUpScreen,
  },
  PasswordReset: {
    path: 'reset-password',
    access: 'signedOut',
    selectView: (views) => views.PasswordResetScreen,
  },
  EmailLink: {
    path: 'email-link',
    access: 'public',
    selectView: (views) => views.EmailLinkScreen,
  },
  EmailVerification: {
    path: 'settings/email',
    access: 'account',
    selectView: (views) => views.EmailVerificationScreen,
  },

  // account security
  LoginCodeScanner: {
    path: 'scan',
    access: 'signedOut',
    selectView: (views) => views.LoginCodeScannerScreen,
  },
  SecuritySettings: {
    path: 'settings/security',
    access: 'account',
    selectView: (views) => views.SecuritySettingsScreen,
  },
  TwoStepSetup: {
    path: 'settings/security/two-step',
    access: 'account',
    selectView: (views) => views.TwoStepSetupScreen,
  },
  TwoStepDisable: {
    path: 'settings/security/two-step/off',
    access: 'account',
    selectView: (views) => views.TwoStepDisableScreen,
  },
  RecoveryCodes: {
    path: 'settings/security/recovery-codes',
    access: 'account',
    selectView: (views) => views.RecoveryCodesScreen,
  },
  PasswordChange: {
    path: 'settings/security/password',
    access: 'account',
    selectView: (views) => views.PasswordChangeScreen,
  },
  AccountDeletion: {
    path: 'settings/delete-account',
    access: 'account',
    selectView: (views) => views.AccountDeletionScreen,
  },
  LoginCode: {
    path: 'settings/security/sign-in-code',
    access: 'account',
    selectView: (views) => views.LoginCodeScreen,
  },

  // settings
  Settings: {
    path: 'settings',
    access: 'member',
    selectView: (views) => views.SettingsMenuScreen,
  },
  ThemeSettings: {
    path: 'settings/appearance',
    access: 'member',
    selectView: (views) => views.ThemeSettingsScreen,
  },
  KeyboardShortcuts: {
    path: 'settings/shortcuts',
    access: 'member',
    isSidePane: true,
    selectView: (views) => views.KeyboardShortcutsScreen,
  },
  ProfileEdit: {
    path: 'settings/profile',
    access: 'member',
    selectView: (views) => views.ProfileEditScreen,
  },
} satisfies Partial<RouteTable>;
