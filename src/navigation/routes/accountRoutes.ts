// ─── accountRoutes ───────────────────────────────────────────────────────────
// The screens of signing in, account security and settings.

import { WelcomeScreen } from '@/screens/auth/WelcomeScreen';
import type { RouteTable } from './routeDefinition';

export const accountRoutes = {
  // auth
  Welcome: { path: 'welcome', access: 'signedOut', component: WelcomeScreen },
  EmailSignIn: {
    path: 'sign-in',
    access: 'signedOut',
    loadComponent: async () => (await import('@/screens/auth/accountScreens')).EmailSignInScreen,
  },
  SsoSignIn: {
    path: 'sign-in/sso',
    access: 'signedOut',
    loadComponent: async () => (await import('@/screens/auth/accountScreens')).SsoSignInScreen,
  },
  WorkspaceSignIn: {
    path: 'sign-in/workspace',
    access: 'account',
    loadComponent: async () => (await import('@/screens/auth/accountScreens')).WorkspaceSignInScreen,
  },
  TwoStepPrompt: {
    path: 'sign-in/verify',
    access: 'signedOut',
    loadComponent: async () => (await import('@/screens/auth/accountScreens')).TwoStepPromptScreen,
  },
  SignUp: {
    path: 'sign-up',
    access: 'signedOut',
    loadComponent: async () => (await import('@/screens/auth/accountScreens')).SignUpScreen,
  },
  PasswordReset: {
    path: 'reset-password',
    access: 'signedOut',
    loadComponent: async () => (await import('@/screens/auth/accountScreens')).PasswordResetScreen,
  },
  EmailLink: {
    path: 'email-link',
    access: 'public',
    loadComponent: async () => (await import('@/screens/auth/accountScreens')).EmailLinkScreen,
  },
  EmailVerification: {
    path: 'settings/email',
    access: 'account',
    loadComponent: async () => (await import('@/screens/auth/accountScreens')).EmailVerificationScreen,
  },

  // account security
  LoginCodeScanner: {
    path: 'scan',
    access: 'signedOut',
    loadComponent: async () => (await import('@/screens/auth/LoginCodeScannerScreen')).LoginCodeScannerScreen,
  },
  SecuritySettings: {
    path: 'settings/security',
    access: 'account',
    loadComponent: async () => (await import('@/screens/auth/accountScreens')).SecuritySettingsScreen,
  },
  TwoStepSetup: {
    path: 'settings/security/two-step',
    access: 'account',
    loadComponent: async () => (await import('@/screens/auth/accountScreens')).TwoStepSetupScreen,
  },
  TwoStepDisable: {
    path: 'settings/security/two-step/off',
    access: 'account',
    loadComponent: async () => (await import('@/screens/auth/accountScreens')).TwoStepDisableScreen,
  },
  RecoveryCodes: {
    path: 'settings/security/recovery-codes',
    access: 'account',
    loadComponent: async () => (await import('@/screens/auth/accountScreens')).RecoveryCodesScreen,
  },
  PasswordChange: {
    path: 'settings/security/password',
    access: 'account',
    loadComponent: async () => (await import('@/screens/auth/accountScreens')).PasswordChangeScreen,
  },
  AccountDeletion: {
    path: 'settings/delete-account',
    access: 'account',
    loadComponent: async () => (await import('@/screens/auth/accountScreens')).AccountDeletionScreen,
  },
  LoginCode: {
    path: 'settings/security/sign-in-code',
    access: 'account',
    loadComponent: async () => (await import('@/screens/auth/accountScreens')).LoginCodeScreen,
  },

  // settings
  Settings: {
    path: 'settings',
    access: 'member',
    loadComponent: async () => (await import('@/screens/settings/SettingsMenuScreen')).SettingsMenuScreen,
  },
  ThemeSettings: {
    path: 'settings/appearance',
    access: 'member',
    loadComponent: async () => (await import('@/screens/settings/ThemeSettingsScreen')).ThemeSettingsScreen,
  },
  KeyboardShortcuts: {
    path: 'settings/shortcuts',
    access: 'member',
    isSidePane: true,
    loadComponent: async () => (await import('@/screens/settings/KeyboardShortcutsScreen')).KeyboardShortcutsScreen,
  },
  ProfileEdit: {
    path: 'settings/profile',
    access: 'member',
    loadComponent: async () => (await import('@/screens/settings/ProfileEditScreen')).ProfileEditScreen,
  },
} satisfies Partial<RouteTable>;
